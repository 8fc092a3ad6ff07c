import type { WorksheetLine } from '../worksheet';

/** The lines that every sale has, in order. A loss takes the gain's place. */
const PLAIN_LINES = {
  'sale-price': {
    label: 'Sale price',
    role: 'start',
    explanation: 'All that the buyer pays for the home, including any debt that they take over, but not for furniture.',
    source: 'Pub. 523, Worksheet 2, line 1f',
  },
  'selling-expenses': {
    label: 'Selling expenses',
    role: 'subtract',
    explanation: 'Commission, transfer tax and other costs of selling. A mortgage payoff is never one of them.',
    source: 'Pub. 523, Worksheet 2, line 2f',
  },
  'amount-realized': {
    label: 'Amount realized',
    role: 'total',
    explanation: 'The sale price less the costs of selling.',
    source: 'Pub. 523, Worksheet 2, line 3',
  },
  'adjusted-basis': {
    label: 'Adjusted basis',
    role: 'subtract',
    explanation: 'What the home has cost you for tax purposes, from your records up to the sale date.',
    source: 'Pub. 523, Worksheet 2, line 6',
  },
  gain: {
    label: 'Gain',
    role: 'total',
    explanation: 'The amount realized less the adjusted basis.',
    source: 'Pub. 523, Worksheet 2, line 7',
  },
  loss: {
    label: 'Loss',
    role: 'total',
    explanation: 'The home sells for less than its basis. A loss on your own home cannot be deducted.',
    source: 'Pub. 523, Worksheet 2, line 7',
  },
  'exclusion-limit': {
    label: 'Exclusion limit',
    role: 'note',
    explanation: 'The most gain on a main home that can go untaxed: $250,000, or $500,000 for most married couples.',
    source: 'Pub. 523, Worksheet 1',
  },
  'exclusion-applied': {
    label: 'Exclusion applied',
    role: 'subtract',
    explanation: 'The part of your gain that goes untaxed: all that is eligible, up to the limit.',
    source: 'Pub. 523, Worksheet 3, sections C and D',
  },
  'taxable-gain': {
    label: 'Estimated taxable gain',
    role: 'total',
    explanation: 'The gain that is left after the exclusion. It is what gets taxed, and the tax is a fraction of it.',
    source: 'Pub. 523, Worksheet 3, section D',
  },
} satisfies Record<string, Omit<WorksheetLine, 'key' | 'amountCents'>>;

type PlainKey = keyof typeof PLAIN_LINES;

export function plainLine(key: PlainKey, amountCents: number | null): WorksheetLine {
  return { key, amountCents, ...PLAIN_LINES[key] };
}

/** Until there is a price, only the basis is known. */
export function linesBeforePrice(adjustedBasisCents: number): WorksheetLine[] {
  return (Object.keys(PLAIN_LINES) as PlainKey[])
    .filter((key) => key !== 'loss')
    .map((key) => plainLine(key, key === 'adjusted-basis' ? adjustedBasisCents : null));
}

import type { Classification } from '../records/expense';

export const PUB_523 = 'IRS Publication 523';
export const PUB_530 = 'IRS Publication 530';
export const PUB_551 = 'IRS Publication 551';
const REGULATION = '26 CFR 1.263(a)-3';

export interface Guidance {
  classification: Classification;
  /** What the IRS says of such work, in everyday words. */
  guidance: string;
  source: string;
}

function ruling(classification: Classification, source: string, guidance: string): Guidance {
  return { classification, guidance, source };
}

/** A cost that can never count is classified as a repair, the one settled way to keep it on record uncounted. */
export const RULINGS = {
  improvement: ruling(
    'improvement',
    PUB_523,
    'The IRS counts lasting work that adds value to a home, prolongs its life or adapts it to a new use.',
  ),
  remodel: ruling(
    'improvement',
    PUB_523,
    'The IRS counts the whole of an extensive remodel or an addition, even the painting and patching within it.',
  ),
  casualty: ruling(
    'improvement',
    PUB_523,
    'The IRS counts repairing storm, fire or flood damage. Any insurance payout is then subtracted.',
  ),
  fee: ruling('improvement', PUB_523, 'The IRS counts the fees that building or improving a home requires.'),
  repair: ruling(
    'repair',
    PUB_523,
    'The IRS does not count fixes, unless they are part of an extensive remodel or follow a storm, fire or flood.',
  ),
  painting: ruling(
    'repair',
    PUB_523,
    'The IRS names painting, inside or out, as a repair, unless it is part of an extensive remodel.',
  ),
  upkeep: ruling('repair', PUB_523, 'The IRS does not count routine upkeep, or anything that lasts under a year.'),
  movable: ruling(
    'repair',
    PUB_523,
    'Furniture, tools and free-standing appliances are not part of the home, so they do not count. Built-in appliances do.',
  ),
  own_labor: ruling(
    'repair',
    PUB_523,
    'The IRS does not count your own labor, or any that was unpaid. Log the materials and any paid help instead.',
  ),
  running_cost: ruling('repair', PUB_523, 'Loan payments, insurance, dues and bills are not part of a home’s basis.'),
  part: ruling(
    'unsure',
    REGULATION,
    'The IRS draws no clear line for one part of a larger system. A major part or a real upgrade counts; a small swap does not.',
  ),
  refinishing: ruling(
    'unsure',
    REGULATION,
    'Renewing a surface can go either way. It counts when it is part of an extensive remodel or restoration.',
  ),
  assessment: ruling(
    'unsure',
    PUB_523,
    'The IRS counts a special assessment that pays for an improvement, such as a new road or roof, but not one for upkeep.',
  ),
  mixed: ruling(
    'unsure',
    PUB_523,
    'This sounds like an improvement together with something that does not count. Unless it was all one job, log them apart.',
  ),
  store: ruling(
    'unsure',
    PUB_523,
    'Materials count when they go into an improvement, and not when they go into a repair.',
  ),
  unclear: ruling(
    'unsure',
    PUB_523,
    'It depends on what was done. The IRS counts adding or wholly replacing something, but not fixing it.',
  ),
};

export type Ruling = keyof typeof RULINGS;

const VERDICTS: Record<Classification, string> = {
  improvement: 'Usually counts',
  repair: 'Usually does not count',
  unsure: 'Could go either way',
};

export function verdictOf({ classification }: Guidance): string {
  return VERDICTS[classification];
}

export function formatGuidance({ guidance, source }: Guidance): string {
  return `${guidance} Source: ${source}.`;
}

import { ACQUISITION_KINDS } from '../basis/acquisition-kinds';
import { ADJUSTMENT_KINDS } from '../basis/adjustment-kinds';
import { formatShare } from '../basis/share';
import { formatDate } from '../dates';
import { formatMoney } from '../money';
import { CATEGORY_LABELS } from '../records/expense';
import { FILING_STATUS_LABELS } from '../records/filing-status';
import { shareSchema } from '../records/property-history';

export interface Fact {
  label: string;
  value: string;
}

export interface Difference {
  label: string;
  current: string;
  other: string;
}

/** The title of the expense, adjustment or project that a row points to. */
export type TitleOf = (id: string) => string;

const BLANK = 'None';

const NOT_ENTERED_BY_THE_USER = new Set([
  ...['id', 'propertyId', 'importId', 'format', 'changeId', 'replaces', 'updatedAt', 'createdAt'],
  ...['mime', 'sizeBytes', 'sha256', 'disclaimerAckAt'],
]);

const FREE_TEXT = new Set(['title', 'name', 'nickname', 'address', 'contractor', 'notes', 'label']);

/** Any other field is labelled by its own name, so one that is added to a record can never go unmentioned. */
const FIELD_LABELS: Record<string, string> = {
  history: '',
  circumstances: '',
  acquisition: 'How you got it',
  spouseDeath: 'Spouse’s death',
  residence: 'Your time there',
  spouseResidence: 'Spouse’s time there',
  absences: 'Time away',
  primaryResidence: 'Is or was your main home',
  ownershipUseMet: 'Owned and lived in for 2 of 5 years',
  estimated: 'Amount is an estimate',
  replacedDate: 'Replaced or removed',
  received1099S: 'Received Form 1099-S',
};

const CHOICE_LABELS: Record<string, string> = {
  ...CATEGORY_LABELS,
  ...FILING_STATUS_LABELS,
  ...Object.fromEntries(
    Object.entries({ ...ACQUISITION_KINDS, ...ADJUSTMENT_KINDS }).map(([kind, { label }]) => [kind, label]),
  ),
};

/** What the user filled in, in words. */
export function rowFacts(row: object, titleOf: TitleOf): Fact[] {
  return factsOf(row, '', titleOf).filter(({ value }) => value !== BLANK && value !== 'No');
}

export function rowDifferences(current: object, other: object, titleOf: TitleOf): Difference[] {
  const byLabel = new Map<string, Difference>();
  for (const [version, row] of [
    ['current', current],
    ['other', other],
  ] as const) {
    for (const { label, value } of factsOf(row, '', titleOf)) {
      byLabel.set(label, { label, current: BLANK, other: BLANK, ...byLabel.get(label), [version]: value });
    }
  }
  return [...byLabel.values()].filter((difference) => difference.current !== difference.other);
}

function factsOf(fields: object, group: string, titleOf: TitleOf): Fact[] {
  return Object.entries(fields).flatMap(([key, value]: [string, unknown]) => {
    if (NOT_ENTERED_BY_THE_USER.has(key)) return [];
    const name = FIELD_LABELS[key] ?? inWords(key.replace(/(Cents|BasisPoints|Id)$/, ''));
    const label = group === '' ? name : `${group}: ${name.toLowerCase()}`;
    const isGroup = typeof value === 'object' && value !== null && !Array.isArray(value) && key !== 'share';
    if (isGroup) return factsOf(value, label, titleOf);
    // Within a group, "title" is how the home was held, not something typed.
    return [{ label, value: describe(group !== '' && key === 'title' ? 'kind' : key, value, titleOf) }];
  });
}

/** A field's name ends in its unit. */
function describe(key: string, value: unknown, titleOf: TitleOf): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return key.endsWith('BasisPoints') ? `${value / 100}%` : formatMoney(value);
  if (typeof value === 'string') {
    if (key.endsWith('Id')) return titleOf(value);
    if (/date$/i.test(key)) return formatDate(value);
    return FREE_TEXT.has(key) ? value : (CHOICE_LABELS[value] ?? inWords(value));
  }
  if (!value) return BLANK;
  if (key === 'share') return formatShare(shareSchema.parse(value));
  if (Array.isArray(value)) return value.map((line) => describe(key, line, titleOf)).join('\n') || BLANK;
  return rowFacts(value, titleOf)
    .map((fact) => fact.value)
    .join(' · ');
}

/** "moneyBack" and "transfer_tax" become "Money back" and "Transfer tax". */
function inWords(name: string): string {
  const words = name.replace(/_|(?=[A-Z])/g, ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

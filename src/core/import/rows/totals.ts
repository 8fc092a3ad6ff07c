import { couldBeDate } from '../cells/value';
import { wordsOf } from '../cells/words';
import { cellAt } from '../files/sheet';
import { nameWords } from '../layout/column-names';
import type { Table } from '../layout/table';
import type { Entry } from './entry';

const ONLY_A_TOTAL =
  /^(?:(?:grand|net|running|year|yearly|annual|overall|project|\d{4}) )*(?:(?:sub ?)?totals?|sum)(?: (?:for|of|to date|so far|all|years?|costs?|spent|paid|amount|expenses|improvements|repairs|(?:in|out)flows|debits|credits|\d{4}))*$/;
const ONLY_A_BALANCE =
  /^(?:(?:beginning|starting|opening|ending|closing|previous|new|available|daily) balance\b|balance (?:as of|forward|brought|carried|\d))/;

const ONLY_A_SUMMARY =
  /^(?:(?:total|new|current|adjusted|adj|estimated|est|home|tax|cost|market) )+(?:basis|value)$|^total invest(?:ed|ment)\b|^all years$|^(?:spent )?(?:so far|to date)$|^average(?: per \w+| cost)?$/;

const REPORT_PERIOD = /^\d+\/\d+\/\d+ - \d+\/\d+\/\d+$/;

const WHOLE_JOB = /^total (?!for|of|cost).*\b(?:remodel|renovation|replacement|rebuild|rewire|repipe|rehab|gut)/;

/**
 * The entries that only add up others. The word "total" is not enough, since a "Total kitchen remodel" is a cost:
 * a line that says more than that has to lack a date, or equal the sum of its neighbors.
 */
export function findTotals(entries: readonly Entry[], cents: readonly number[]): Set<Entry> {
  const totals = new Set<Entry>();
  let sum = 0;
  let count = 0;
  /** For each sum at which a section began, how many costs had come before it. */
  const sectionStarts = new Map([[0, 0]]);

  entries.forEach((entry, index) => {
    const own = cents[index] ?? 0;
    const costsAddedUp = count - (sectionStarts.get(sum - own) ?? count);
    const isTotal = isLabeledTotal(entry, costsAddedUp) || (own !== 0 && headsItsParts(entries, cents, index));
    const followsBlankLine = entry.line.number > (entries[index - 1]?.line.number ?? 0) + 1;
    if (isTotal) totals.add(entry);
    if (isTotal || own === 0 || followsBlankLine) sectionStarts.set(sum, count);
    if (isTotal || own === 0) return;
    sum += own;
    count += 1;
  });
  return totals;
}

/** An export with one row per product may repeat the order's total on each. Returns all but the first of them. */
export function findRepeatedOrderTotals({ names, roles }: Table, entries: readonly Entry[]): Set<Entry> {
  const repeats = new Set<Entry>();
  const [, unit] = /^(order|invoice|receipt) total$/.exec(nameWords(names[roles.indexOf('amount')] ?? '')) ?? [];
  if (unit === undefined) return repeats;
  const idIndex = names.findIndex((name) => new RegExp(`^${unit}(?:$| (?:number|no|id)\\b)`).test(nameWords(name)));
  const seen = new Set<string>();
  for (const entry of entries.filter(({ line }) => cellAt(line, idIndex) !== '')) {
    const key = [cellAt(entry.line, idIndex), entry.date, ...entry.amounts, ...entry.kinds].join('|');
    if (seen.has(key)) repeats.add(entry);
    seen.add(key);
  }
  return repeats;
}

function isLabeledTotal(entry: Entry, costsAddedUp: number): boolean {
  const labels = entry.line.cells
    .filter(
      (cell) =>
        /total|sum|balance|basis|value|average|all years|so far|to date/i.test(cell) &&
        (isBare(entry) || !entry.notes.includes(cell)),
    )
    .map(wordsOf);
  if (labels.length === 0) return isBare(entry) && isUnlabeledTotal(entry, costsAddedUp);

  const isDated = couldBeDate(entry.date || entry.year);
  const subjects = isDated && !isBare(entry) ? [wordsOf(entry.title || entry.contractor || entry.category)] : labels;
  if (
    subjects.some((label) =>
      [ONLY_A_TOTAL, ONLY_A_BALANCE, ONLY_A_SUMMARY, /\bsub ?total\b/].some((pattern) => pattern.test(label)),
    )
  )
    return true;
  const isLabeled = subjects.some((label) => /^(?:grand )?totals?\b|\btotals?$/.test(label) && !WHOLE_JOB.test(label));
  return isLabeled && (costsAddedUp >= 2 || !isDated);
}

function isUnlabeledTotal({ date, year }: Entry, costsAddedUp: number): boolean {
  return REPORT_PERIOD.test(date) || (costsAddedUp >= 1 && (date + year === '' || date.includes(' - ')));
}

function isBare({ title, job, contractor, category }: Entry): boolean {
  return title + job + contractor + category === '';
}

/** A year, a job or a split transaction with its sum, followed by the lines that make it up. */
function headsItsParts(entries: readonly Entry[], cents: readonly number[], index: number): boolean {
  const parts = entries[index] && partsUnder(entries[index]);
  let sum = 0;
  for (let end = index + 1, part = entries[end]; part && parts?.include(part); part = entries[++end]) {
    sum += cents[end] ?? 0;
    if (sum === cents[index] && end - index >= parts.fewest) return true;
  }
  return false;
}

function partsUnder(head: Entry): { fewest: number; include(entry: Entry): boolean } | null {
  const isUndated = ({ date, year, contractor }: Entry): boolean => date + year + contractor === '';
  if (isUndated(head)) return { fewest: 2, include: (entry) => entry.date + entry.year !== '' };
  if (isBare(head)) return { fewest: 1, include: (entry) => !isBare(entry) };
  return /^$|split/i.test(head.category) ? { fewest: 2, include: isUndated } : null;
}

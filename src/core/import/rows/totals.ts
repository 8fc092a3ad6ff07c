import { isValue } from '../cells/value';
import { wordsOf } from '../cells/words';
import type { Entry } from './entry';

const ONLY_A_TOTAL =
  /^(?:(?:grand|net|running|year|yearly|annual|overall|project|\d{4}) )*(?:(?:sub ?)?totals?|sum)(?: (?:for|of|to date|so far|all|years?|costs?|spent|paid|amount|expenses|improvements|repairs|(?:in|out)flows|debits|credits|\d{4}))*$/;
const ONLY_A_BALANCE =
  /^(?:(?:beginning|starting|opening|ending|closing|previous|new|available|daily) balance\b|balance (?:as of|forward|brought|carried|\d))/;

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
    const isTotal = saysTotal(entry, costsAddedUp) || (own !== 0 && headsItsParts(entries, cents, index));
    const followsBlankLine = entry.line.number > (entries[index - 1]?.line.number ?? 0) + 1;
    if (isTotal) totals.add(entry);
    if (isTotal || own === 0 || followsBlankLine) sectionStarts.set(sum, count);
    if (isTotal || own === 0) return;
    sum += own;
    count += 1;
  });
  return totals;
}

function saysTotal(entry: Entry, costsAddedUp: number): boolean {
  const when = entry.date || entry.year;
  const labels = entry.line.cells.filter((cell) => /total|sum|balance/i.test(cell) && !entry.notes.includes(cell));
  if (labels.length === 0) return when === '' && entry.contractor === '' && costsAddedUp >= 2 && isBare(entry);
  const words = labels.map(wordsOf);
  const isDated = isValue(when);
  const isSubject = (label: string): boolean =>
    !isDated || label === wordsOf(entry.titles[0] ?? entry.contractor) || isBare(entry);
  if (words.some((label) => (ONLY_A_TOTAL.test(label) || ONLY_A_BALANCE.test(label)) && isSubject(label))) return true;
  if (words.some((label) => /\bsub ?total\b/.test(label))) return true;
  if (!words.some((label) => /^totals?\b|\btotals?$/.test(label))) return false;
  return costsAddedUp >= 2 || (!isDated && (costsAddedUp === 1 || when !== '' || entry.contractor === ''));
}

function isBare(entry: Entry): boolean {
  return entry.titles.length === 0 && entry.contractor === '' && entry.category === '' && entry.notes.length === 0;
}

/** A year, a job or a split transaction with its sum, followed by the lines that make it up. */
function headsItsParts(entries: readonly Entry[], cents: readonly number[], index: number): boolean {
  const head = entries[index];
  if (!head) return false;
  const isHeading =
    head.contractor === '' && (head.date === '' ? head.year === '' : /^\d{4}$/.test(head.date) && isBare(head));
  const isPart = (entry: Entry): boolean =>
    isHeading && head.date === ''
      ? entry.date !== ''
      : isHeading
        ? !isBare(entry)
        : entry.date + entry.year + entry.contractor === '';
  if (isPart(head)) return false;
  let sum = 0;
  let end = index + 1;
  for (let part = entries[end]; part && isPart(part); part = entries[++end]) {
    sum += cents[end] ?? 0;
    if (sum === cents[index] && (end > index + 1 || (isHeading && head.date !== ''))) return true;
  }
  return false;
}

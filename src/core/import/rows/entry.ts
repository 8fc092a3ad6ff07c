import type { CalendarDate } from '../../dates';
import type { Standing } from '../../records/expense';
import { expandYear, SHORT_YEAR } from '../cells/date';
import { NO, standingIn, YES } from '../cells/keywords';
import { wordsOf } from '../cells/words';
import { cellAt, type Line } from '../files/sheet';
import { nameRank, nameWords } from '../layout/column-names';
import { isOwnExport } from '../layout/own-export';
import type { Role, Table } from '../layout/table';

/** A line's cells, sorted by what their columns are for. Text is '' where there is none. */
export interface Entry {
  line: Line;
  date: string;
  year: string;
  amounts: readonly string[];
  moneyIn: readonly string[];
  quantity: string;
  surcharges: readonly string[];
  /** Dollars per unit of the amount column: 1,000 under "Cost ($000)". */
  scale: number;
  currency: string;
  estimated: boolean;
  title: string;
  job: string;
  contractor: string;
  notes: readonly string[];
  category: string;
  source: string;
  standing: Standing | null;
  /** The words of its type and status cells. */
  kinds: readonly string[];
}

/** Our own CSV puts one apostrophe before text that a spreadsheet would run as a formula. */
const FORMULA_GUARD = /^'(?='*[=+\-@＝＋－＠])/;

export function readEntries(table: Table, today: CalendarDate): Entry[] {
  const columns: Partial<Record<Role, number[]>> = {};
  table.roles.forEach((role, index) => (columns[role] ??= []).push(index));
  const amountColumns = (columns.amount ?? []).map((index) => ({ index, name: nameWords(table.names[index] ?? '') }));
  const allEstimated = amountColumns.some(({ name }) => nameRank(name, 'plannedCost') > 0);
  const scale = findScale(amountColumns[0]?.name ?? '');
  const kindColumns = (columns.kind ?? []).map((index) => ({
    index,
    isRefund: nameRank(nameWords(table.names[index] ?? ''), 'refund') > 0,
  }));
  // In the app's own CSV, "None" or "N/A" is text that the user typed.
  const readCell = isOwnExport(table) ? (line: Line, index: number): string => line.cells[index] ?? '' : cellAt;
  const accountHolder = findAccountHolder(table.lines, columns.contractor ?? []);

  return table.lines.map((line) => {
    const getAll = (role: Role): string[] =>
      columns[role]?.map((index) => readCell(line, index).replace(FORMULA_GUARD, '')).filter(Boolean) ?? [];
    const getFirst = (role: Role): string => getAll(role)[0] ?? '';
    const classification = wordsOf(getFirst('classification'));
    const kinds = kindColumns.map(({ index, isRefund }) => readKind(cellAt(line, index), isRefund)).filter(Boolean);
    const year = getFirst('year').replace(SHORT_YEAR, (_, digits: string) => String(expandYear(Number(digits), today)));
    return {
      line,
      date: getFirst('date') || dateFromParts(year, getFirst('month'), getFirst('day')),
      year,
      amounts: getAll('amount'),
      moneyIn: getAll('moneyIn'),
      quantity: getFirst('quantity'),
      surcharges: getAll('surcharge'),
      scale,
      currency: getFirst('currency'),
      estimated: allEstimated || YES.test(wordsOf(getFirst('estimated'))),
      title: getFirst('title'),
      job: getFirst('job'),
      contractor: getAll('contractor').find((name) => name !== accountHolder) ?? '',
      notes: getAll('notes'),
      category: getAll('category').join(': '),
      source: getFirst('source'),
      standing: standingOf(classification) ?? findStandingByColumn(line, amountColumns),
      kinds: classification === '' ? kinds : [...kinds, classification],
    };
  });
}

/** With both a sender and a recipient column, returns the name that is on every payment. Otherwise returns null. */
function findAccountHolder(lines: readonly Line[], partyIndexes: readonly number[]): string | null {
  if (partyIndexes.length !== 2) return null;
  const pairs = lines
    .map((line) => partyIndexes.map((index) => cellAt(line, index)))
    .filter((parties) => !parties.includes(''));
  return pairs[0]?.find((name) => pairs.every((pair) => pair.includes(name))) ?? null;
}

function findScale(amountName: string): number {
  if (/\bcents$/.test(amountName)) return 0.01;
  return /\b(?:000s?|k|thousands)$/.test(amountName) ? 1000 : 1;
}

/** A yes or no answers the column's name, which is either like "Refund?" or like "Paid?". */
function readKind(cell: string, isRefundColumn: boolean): string {
  return isRefundColumn ? wordsOf(cell).replace(YES, 'refund') : wordsOf(cell).replace(NO, 'not paid');
}

/** With amount columns such as "Improvements" and "Repair cost", the filled one classifies the line. */
function findStandingByColumn(line: Line, amountColumns: readonly { index: number; name: string }[]): Standing | null {
  if (amountColumns.length < 2) return null;
  const [filled, ...others] = amountColumns.filter(({ index }) => /[1-9]/.test(cellAt(line, index)));
  return filled && others.length === 0 ? standingIn(filled.name.replace(/ (?:costs?|amount|amt|usd)$/, '')) : null;
}

function dateFromParts(year: string, month: string, day: string): string {
  const parts = /\d{4}|[a-z].*\d/i.test(month) ? [month] : [year, month, day];
  return month === '' ? '' : parts.filter(Boolean).join('/');
}

/** Yes and no answer a column such as "Capital improvement?". */
function standingOf(words: string): Standing | null {
  if (words === '') return null;
  if (YES.test(words)) return 'improvement';
  return NO.test(words) ? 'repair' : standingIn(words);
}

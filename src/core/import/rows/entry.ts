import type { Standing } from '../../records/expense';
import { NO, standingIn, YES } from '../cells/keywords';
import { wordsOf } from '../cells/words';
import { cellAt, type Line } from '../files/sheet';
import { nameRank, nameWords } from '../layout/column-names';
import type { Role, Table } from '../layout/table';

/** A line's cells, sorted by what their columns are for. Text is '' where there is none. */
export interface Entry {
  line: Line;
  date: string;
  year: string;
  amounts: readonly string[];
  moneyIn: readonly string[];
  quantity: string;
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

export function entriesOf(table: Table): Entry[] {
  const columns: Partial<Record<Role, number[]>> = {};
  table.roles.forEach((role, index) => (columns[role] ??= []).push(index));
  const amountNames = (columns.amount ?? []).map((index) => nameWords(table.names[index] ?? ''));
  const allEstimated = amountNames.some((name) => nameRank(name, 'plannedCost') > 0);

  return table.lines.map((line) => {
    const all = (role: Role): string[] =>
      columns[role]?.map((index) => cellAt(line, index).replace(FORMULA_GUARD, '')).filter(Boolean) ?? [];
    const first = (role: Role): string => all(role)[0] ?? '';
    const classification = wordsOf(first('classification'));
    const kinds = all('kind').map((kind) => wordsOf(kind).replace(NO, 'not paid'));
    return {
      line,
      date: first('date') || dateFromParts(first('year'), first('month'), first('day')),
      year: first('year'),
      amounts: all('amount'),
      moneyIn: all('moneyIn'),
      quantity: first('quantity'),
      currency: first('currency'),
      estimated: allEstimated || YES.test(wordsOf(first('estimated'))),
      title: first('title'),
      job: first('job'),
      contractor: first('contractor'),
      notes: all('notes'),
      category: all('category').join(': '),
      source: first('source'),
      standing: standingOf(classification),
      kinds: classification === '' ? kinds : [...kinds, classification],
    };
  });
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

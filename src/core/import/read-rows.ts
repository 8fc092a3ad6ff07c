import type { CalendarDate } from '../dates';
import { countOf } from '../text';
import type { Sheet } from './files/sheet';
import type { ImportRow } from './import-row';
import { findBlocks, isEntry } from './layout/find-blocks';
import { findRoles } from './layout/find-roles';
import type { Role, Table } from './layout/table';
import { collectQuestions, type Ask, type Question } from './questions';
import { readEntries } from './rows/entry';
import { readTable } from './rows/read-table';
import { findSpelling } from './rows/spelling';
import type { Suggester } from './rows/suggester';

/** What the user has said about a file, in place of the reader's guesses. */
export interface Corrections {
  /** By question id. */
  answers: Readonly<Record<string, string>>;
  /** By sheet index: the number of the row of column names, or null for none. */
  headers: Readonly<Record<number, number | null>>;
  /** By table key. */
  roles: Readonly<Record<string, readonly Role[]>>;
}

export interface FileRows {
  tables: readonly Table[];
  rows: readonly ImportRow[];
  questions: readonly Question[];
  assumptions: readonly Question[];
  /** Why no row could be read as an expense. */
  problem: string | null;
}

const NOT_THE_LIST =
  /\b(?:summary|total|overview|dashboard|budget|quote|estimate|bid|plan(?:ned|ning)?|wish ?(?:list)?|future|to[ -]?do|pivot|chart|mortgage|loan|utilities|utility bill|copy|backup|old|example|sample|template)s?\d*\b|\(\d\)$/i;

export function readRows(
  sheets: readonly Sheet[],
  suggester: Suggester,
  today: CalendarDate,
  corrections: Partial<Corrections> = {},
): FileRows {
  const { ask, questions } = collectQuestions(corrections.answers ?? {});
  const tables = sheets
    .flatMap((sheet, index) => findBlocks(sheet, index, corrections.headers?.[index]))
    .filter((block) => block.lines.length > 0)
    .map((block): Table => ({ ...block, roles: corrections.roles?.[block.key] ?? findRoles(block, ask) }));
  const entries = tables.map((table) => readEntries(table, today));
  const reading = { ...findSpelling(entries.flat(), today, ask), today, ask, suggester };

  const readAsLeftOut = (table: Table, reason: string): ImportRow[] =>
    readTable(table, readEntries(table, today), { ...reading, ask: ({ guess }) => guess }).map((row) =>
      leaveOut(row, reason),
    );
  const sheetsWithList = new Set(tables.filter(isList).map((table) => table.sheetIndex));
  const rows = tables.flatMap((table, index) => [
    ...readAsLeftOut({ ...table, lines: table.above.filter(isEntry) }, 'It is above the column names.'),
    ...(sheetsWithList.has(table.sheetIndex) && isSummary(table)
      ? readAsLeftOut(table, 'It is part of a summary of other rows.')
      : readTable(table, entries[index] ?? [], reading)),
  ]);
  return {
    tables,
    rows: applySheetChoice(rows, tables, ask),
    questions: questions.filter(({ isAssumed }) => !isAssumed),
    assumptions: questions.filter(({ isAssumed }) => isAssumed),
    problem: problemWith(tables, rows),
  };
}

/** A workbook may have a sheet for each year or job, but also a summary that repeats them, or another home. */
function applySheetChoice(rows: readonly ImportRow[], tables: readonly Table[], ask: Ask): readonly ImportRow[] {
  const counts = new Map<string, number>();
  for (const { sheetName, leftOut } of rows) {
    if (sheetName !== null && leftOut === null) counts.set(sheetName, (counts.get(sheetName) ?? 0) + 1);
  }
  const names = [...counts.keys()];
  if (names.length < 2) return rows;

  const lists = names.filter(
    (name) => !NOT_THE_LIST.test(name) && tables.some((table) => table.sheetName === name && isList(table)),
  );
  const choices = new Map(
    [lists, names, ...names.map((name) => [name])]
      .filter((choice) => choice.length > 0)
      .map((choice) => [choice.join('/'), choice]),
  );
  const options = [...choices].map(([value, choice]) => {
    const rowCount = choice.reduce((sum, name) => sum + (counts.get(name) ?? 0), 0);
    return {
      value,
      label: `${choice.length === names.length ? 'All of them' : choice.join(', ')} (${countOf(rowCount, 'row')})`,
    };
  });
  const text = 'Several sheets hold dates and amounts. Which are this home’s expenses?';
  const chosen = new Set(choices.get(ask({ id: 'sheets', text, options, guess: options[0]?.value ?? '' })));
  return rows.map((row) =>
    row.leftOut !== null || chosen.has(row.sheetName ?? '') ? row : leaveOut(row, 'Its sheet is not chosen.'),
  );
}

function isList({ roles }: Table): boolean {
  return roles.includes('title') || roles.includes('contractor');
}

/** Such as "Year, Total" or "Category, Total". */
function isSummary(table: Table): boolean {
  return (
    !isList(table) &&
    !table.roles.includes('date') &&
    /total|sum/i.test(table.names[table.roles.indexOf('amount')] ?? '')
  );
}

function leaveOut(row: ImportRow, reason: string): ImportRow {
  return { ...row, leftOut: reason, flag: null };
}

function problemWith(tables: readonly Table[], rows: readonly ImportRow[]): string | null {
  if (rows.some((row) => row.date !== null && row.amountCents !== null)) return null;
  if (rows.length === 0) return 'There are no rows to import: it is empty, or holds only column names.';
  const has = (role: Role): boolean => tables.some((table) => table.roles.includes(role));
  if (!has('amount') && !has('moneyIn')) return 'No column of amounts was found.';
  return has('date') || has('year') ? 'No row has both a date and an amount.' : 'No column of dates was found.';
}

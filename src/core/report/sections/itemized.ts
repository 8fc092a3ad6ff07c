import { formatDate } from '../../dates';
import {
  CATEGORY_LABELS,
  signedAmountCents,
  STANDING_LABELS,
  standingOf,
  sumSignedCents,
  type Expense,
  type Standing,
} from '../../records/expense';
import type { PropertyRecords } from '../../records/property-records';
import { formatCount } from '../../text';
import { heading, paragraph, table, type Cell, type Column, type Html, type LongTable, type Row } from '../html';
import { describeYears, NO_IMPROVEMENTS, selectExpenses, type Selection } from '../selection';
import type { Proof } from './proof';
import { amount } from './worksheet-table';

const UNCOUNTED_STANDINGS: Standing[] = ['unsure', 'replaced', 'repair'];

/** Each amount is in exactly one of these columns, so that both sum to their totals. */
const AMOUNT_COLUMNS: Column[] = [
  { heading: 'Not counted', percent: 16, numeric: true },
  { heading: 'Improvement', percent: 16, numeric: true },
];

export function buildItemizedTable(records: PropertyRecords, selection: Selection, proof: Proof): LongTable {
  const expenses = selectExpenses(records.expenses, selection);
  const projectLabels = new Map(records.projects.map(({ id, name }) => [id, `Project: ${name}`]));
  const years = describeYears(selection);
  const scope = [
    years === null ? 'All years.' : `Years listed: ${years}. The summary and the basis cover all years.`,
    selection.includeRepairs ? 'Repairs are listed.' : 'Repairs are left out.',
  ];
  const expenseRows = expenses.map((expense): Row => ({
    cells: [
      formatDate(expense.date),
      [expense.title, expense.contractor, projectLabels.get(expense.projectId ?? '')],
      CATEGORY_LABELS[expense.category],
      proof.describe(expense.id, expense.projectId),
      ...buildAmountCells(expense),
    ],
  }));
  const totalRow: Row = { cells: ['Total', '', '', '', ...buildTotalCells(expenses)], tone: 'total' };
  const isEmpty = expenses.length === 0;
  return {
    lead: [
      heading('Itemized expenses'),
      paragraph(scope.join(' '), 'quiet'),
      isEmpty ? paragraph(`${NO_IMPROVEMENTS}${years ? ' in these years' : ''}.`) : renderSubtotals(expenses, proof),
    ],
    columns: [
      { heading: 'Date', percent: 13 },
      { heading: 'Description', percent: 30.5 },
      { heading: 'Category', percent: 12 },
      { heading: 'Proof', percent: 12.5 },
      ...AMOUNT_COLUMNS,
    ],
    rows: isEmpty ? [] : [...expenseRows, totalRow],
  };
}

function isCounted(expense: Expense): boolean {
  return standingOf(expense) === 'improvement';
}

function buildAmountCells(expense: Expense): Cell[] {
  const formattedAmount = amount(signedAmountCents(expense));
  const flags = [expense.moneyBack ? 'Money back' : null, expense.estimated ? 'Estimated' : null];
  if (isCounted(expense)) return ['', [formattedAmount, ...flags]];
  const standing = standingOf(expense);
  const replacedDate = standing === 'replaced' ? expense.replacedDate : null;
  return [[formattedAmount, STANDING_LABELS[standing], replacedDate && formatDate(replacedDate), ...flags], ''];
}

function buildTotalCells(expenses: readonly Expense[]): string[] {
  return [formatTotal(expenses.filter((expense) => !isCounted(expense))), formatTotal(expenses.filter(isCounted))];
}

function formatTotal(expenses: readonly Expense[]): string {
  if (expenses.length === 0) return '';
  return amount(sumSignedCents(expenses));
}

/** Partitions `expenses`: improvements by how their amounts are supported, and the rest by standing. */
function renderSubtotals(expenses: readonly Expense[], proof: Proof): Html {
  const improvements = expenses.filter(isCounted);
  const estimated = improvements.filter((expense) => expense.estimated);
  const exact = improvements.filter((expense) => !expense.estimated);
  const documented = exact.filter(({ id, projectId }) => proof.exists(id, projectId));
  const undocumented = exact.filter(({ id, projectId }) => !proof.exists(id, projectId));
  const groups = [
    { label: 'Documented: a receipt or contract is on file', members: documented },
    { label: 'Recorded, with no document on file', members: undocumented },
    { label: 'Estimated by the owner', members: estimated },
    ...UNCOUNTED_STANDINGS.map((standing) => ({
      label: STANDING_LABELS[standing],
      members: expenses.filter((expense) => standingOf(expense) === standing),
    })),
  ];
  const subtotalRows = groups
    .filter(({ members }) => members.length > 0)
    .map(({ label, members }) => buildSubtotalRow(label, members));
  return table(
    [{ heading: 'In this list', percent: 56 }, { heading: 'Entries', percent: 12, numeric: true }, ...AMOUNT_COLUMNS],
    [...subtotalRows, { ...buildSubtotalRow('Total', expenses), tone: 'total' }],
  );
}

function buildSubtotalRow(label: string, expenses: readonly Expense[]): Row {
  return { cells: [label, formatCount(expenses.length), ...buildTotalCells(expenses)] };
}

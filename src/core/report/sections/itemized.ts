import { formatDate } from '../../dates';
import {
  CATEGORY_LABELS,
  signedAmountCents,
  STANDING_LABELS,
  standingOf,
  type Expense,
  type Standing,
} from '../../records/expense';
import type { PropertyRecords } from '../../records/property-records';
import { heading, paragraph, table, type Html, type LongTable, type Row } from '../html';
import { describeYears, NO_IMPROVEMENTS, selectExpenses, type Selection } from '../selection';
import type { Proof } from './proof';
import { amount } from './worksheet-table';

const NOT_COUNTED: Standing[] = ['unsure', 'replaced', 'repair'];

export function itemized(records: PropertyRecords, selection: Selection, proof: Proof): LongTable {
  const listed = selectExpenses(records.expenses, selection);
  const projectNames = new Map(records.projects.map(({ id, name }) => [id, `Project: ${name}`]));
  const years = describeYears(selection);
  const scope = [
    years === null ? 'All years.' : `Years listed: ${years}. The summary and the basis cover all years.`,
    selection.includeRepairs ? 'Repairs are listed.' : 'Repairs are left out.',
  ];
  return {
    lead: [
      heading('Itemized expenses'),
      paragraph(scope.join(' '), 'quiet'),
      listed.length > 0 ? totals(listed, proof) : paragraph(`${NO_IMPROVEMENTS}${years ? ' in these years' : ''}.`),
    ],
    columns: [
      { heading: 'Date', percent: 13.5 },
      { heading: 'Description', percent: 30 },
      { heading: 'Category', percent: 13 },
      { heading: 'Classification', percent: 14 },
      { heading: 'Proof', percent: 13.5 },
      { heading: 'Amount', percent: 16, numeric: true },
    ],
    rows: listed.map((expense): Row => {
      const standing = standingOf(expense);
      const replaced = standing === 'replaced' ? expense.replacedDate : null;
      return {
        cells: [
          formatDate(expense.date),
          [expense.title, expense.contractor, projectNames.get(expense.projectId ?? '')],
          CATEGORY_LABELS[expense.category],
          [
            STANDING_LABELS[standing],
            replaced && formatDate(replaced),
            standing === 'improvement' ? null : 'not counted',
          ],
          proof.describe(expense.id, expense.projectId),
          [
            amount(signedAmountCents(expense)),
            expense.moneyBack ? 'money back' : null,
            expense.estimated ? 'estimated' : null,
          ],
        ],
      };
    }),
  };
}

/** What the listed rows add up to, by how well each amount is supported. */
function totals(listed: readonly Expense[], proof: Proof): Html {
  const withStanding = (standing: Standing): Expense[] => listed.filter((row) => standingOf(row) === standing);
  const improvements = withStanding('improvement');
  const exact = improvements.filter((row) => !row.estimated);
  const notCounted = NOT_COUNTED.filter((standing) => withStanding(standing).length > 0);
  return table(
    [
      { heading: 'Totals of this list', percent: 70 },
      { heading: 'Entries', percent: 12, numeric: true },
      { heading: 'Amount', percent: 18, numeric: true },
    ],
    [
      total(
        'Documented: a receipt or contract is on file',
        exact.filter((row) => proof.exists(row.id, row.projectId)),
      ),
      total(
        'Recorded, with no document on file',
        exact.filter((row) => !proof.exists(row.id, row.projectId)),
      ),
      total(
        'Estimated by the owner',
        improvements.filter((row) => row.estimated),
      ),
      { ...total('Improvements listed', improvements), tone: 'strong' },
      ...notCounted.map((standing) => total(`${STANDING_LABELS[standing]}, not counted`, withStanding(standing))),
    ],
  );
}

function total(label: string, expenses: readonly Expense[]): Row {
  const cents = expenses.reduce((sum, expense) => sum + signedAmountCents(expense), 0);
  return { cells: [label, expenses.length.toLocaleString('en-US'), amount(cents)] };
}

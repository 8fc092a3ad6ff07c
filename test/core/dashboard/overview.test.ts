import fc from 'fast-check';

import { buildOverview } from '../../../src/core/dashboard/overview';
import type { PropertyRecords } from '../../../src/core/records/property-records';
import { aDocument, aLargeHome, anExpense, aProject, aSaleEstimate } from '../../support/records';

const TODAY = '2027-01-07';
const PROJECT_ID = aProject().id;

type Change = (records: PropertyRecords) => Partial<PropertyRecords>;

const rowIndex = fc.nat(7);
const expenseFields = fc.record({
  date: fc.constantFrom('1996', '1996-08-01', '1997-03', '2010-01-01', '2026'),
  amountCents: fc.constantFrom(100_00, 250_50),
  classification: fc.constantFrom('improvement', 'repair', 'unsure'),
  moneyBack: fc.boolean(),
  projectId: fc.constantFrom(null, PROJECT_ID),
});

const addExpense = expenseFields.map((fields): Change => {
  return ({ expenses }) => ({ expenses: [...expenses, anExpense(fields)] });
});
const editExpense = fc.tuple(rowIndex, expenseFields).map(([editedIndex, fields]): Change => {
  return ({ expenses }) => ({
    expenses: expenses.map((row, index) => (index === editedIndex ? { ...row, ...fields } : row)),
  });
});
const deleteRow = fc.tuple(fc.constantFrom('expenses', 'documents'), rowIndex).map(([table, deletedIndex]): Change => {
  return (records) => ({ [table]: records[table].filter((_, index) => index !== deletedIndex) });
});
const attachToExpense = rowIndex.map((index): Change => {
  return ({ expenses, documents }) => ({
    documents: [...documents, aDocument({ expenseId: expenses[index]?.id ?? null })],
  });
});
const otherChange = fc.constantFrom<Change>(
  ({ documents }) => ({ documents: [aDocument({ projectId: PROJECT_ID }), ...documents] }),
  ({ expenses }) => ({ expenses: [...expenses].reverse() }),
  ({ property }) => ({ property: { ...property, purchaseDate: '1998-01-01' } }),
  () => ({ saleEstimates: [aSaleEstimate({ saleDate: '2026-06-30' })] }),
);
const transaction = fc.array(fc.oneof(addExpense, editExpense, deleteRow, attachToExpense, otherChange), {
  maxLength: 3,
});

test('an overview that reuses the previous one equals one built from scratch', () => {
  const equalsFullBuild = fc.property(fc.array(transaction), (transactions) => {
    let overview = buildOverview(aLargeHome(6), TODAY);
    for (const changes of transactions) {
      const records = changes.reduce((current, change) => ({ ...current, ...change(current) }), overview.records);
      overview = buildOverview(records, TODAY, overview);
      expect(overview).toEqual(buildOverview(records, TODAY));
    }
  });
  fc.assert(equalsFullBuild, { seed: 523 });
});

test('an expense with a receipt recomputes only its own year', () => {
  const home = aLargeHome(60);
  const previous = buildOverview(home, TODAY);
  const expense = anExpense({ date: '2018-05-10' });
  const records = { ...home, expenses: [...home.expenses, expense], documents: [aDocument({ expenseId: expense.id })] };

  const { years } = buildOverview(records, TODAY, previous);

  expect(years.filter((summary) => !previous.years.includes(summary))).toMatchObject([{ year: 2018 }]);
});

test('a future date stops being a problem on that day', () => {
  const home = { ...aLargeHome(0), expenses: [anExpense({ date: '2027-01-08' })] };
  const previous = buildOverview(home, TODAY);
  expect(previous.toDo.problems.size).toBe(1);
  expect(buildOverview(home, '2027-01-08', previous).toDo.problems.size).toBe(0);
});

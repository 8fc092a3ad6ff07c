import { randomUUID } from 'node:crypto';

import { listExpenseGroups, NO_FILTER } from '../../../src/core/dashboard/expense-list';
import { buildOverview } from '../../../src/core/dashboard/overview';
import { createExpenseSearch } from '../../../src/core/dashboard/search';
import { aDocument, aHome, anExpense, aProject, aProperty, dollars } from '../../support/records';

const project = aProject();
const roof = anExpense({ title: 'New roof', date: '2018-05-01', amountCents: dollars(20_000) });
const kitchen = anExpense({
  title: 'Cabinets',
  date: '2021-03',
  amountCents: 18_900_50,
  category: 'kitchen',
  contractor: 'Peña & Sons',
  projectId: project.id,
});
const deck = anExpense({
  title: 'Deck',
  date: '2021',
  amountCents: dollars(3_000),
  category: 'additions',
  notes: 'Lumber from Lowe’s',
});
const fence = anExpense({ title: 'Fence', date: '2012-07-04', amountCents: dollars(7_000), category: 'exterior' });
const gutters = anExpense({
  title: 'Gutters',
  date: '2021-09-09',
  amountCents: dollars(900),
  classification: 'unsure',
});
const documents = [aDocument({ expenseId: roof.id }), aDocument({ projectId: project.id })];
const expenses = [roof, kitchen, deck, fence, gutters];

function createOverview(overrides: Parameters<typeof aHome>[0] = {}) {
  return buildOverview(aHome({ expenses, projects: [project], documents, ...overrides }), '2027-01-07');
}

function listGroups(filter: object) {
  return listExpenseGroups(createOverview().years, { ...NO_FILTER, ...filter }, createExpenseSearch());
}

function listTitles(filter: object) {
  return listGroups(filter).flatMap((group) => [group.heading, ...group.expenses.map(({ title }) => title)]);
}

test('expenses are grouped by year, newest first, with a vague date last in its period', () => {
  expect(listTitles({})).toEqual(['2021', 'Gutters', 'Cabinets', 'Deck', '2018', 'New roof', '2012', 'Fence']);
});

test('a year’s total includes expenses that are not in the basis', () => {
  expect(listGroups({ year: 2021 })).toMatchObject([{ spentCents: 22_800_50 }]);
});

test('a year’s total includes only the expenses that match the filter', () => {
  expect(listGroups({ year: 2021, showing: 'improvement' })).toMatchObject([{ spentCents: 21_900_50 }]);
});

test('filters combine', () => {
  expect(listTitles({ year: 2021, showing: 'improvement' })).toEqual(['2021', 'Cabinets', 'Deck']);
  expect(listTitles({ year: 2018, category: 'kitchen' })).toEqual([]);
});

test.each([
  ['ROOF', 'New roof'],
  ['pena', 'Cabinets'],
  ['lowes deck', 'Deck'],
  ['$18,900.5', 'Cabinets'],
  ['7000', 'Fence'],
  ['$900', 'Gutters'],
])('searching for %s finds %s', (query, title) => {
  expect(listTitles({ query }).slice(1)).toEqual([title]);
});

test('missing receipts are listed from the largest down', () => {
  expect(listTitles({ showing: 'without_receipt' })).toEqual(['Largest first', 'Fence', 'Deck']);
});

test('receipts back their improvements, a contract its project, and the closing statement the purchase', () => {
  expect(createOverview().toDo).toMatchObject({ backedCents: 38_900_50, hasClosingStatement: false, unsureCount: 1 });
  const withStatement = createOverview({ documents: [...documents, aDocument({ closingStatement: true })] }).toDo;
  expect(withStatement.backedCents).toBe(446_900_50);
});

test('rows that two valid edits put out of line are pointed out', () => {
  const crowd = Array.from({ length: 21 }, () => aDocument({ id: randomUUID(), expenseId: deck.id }));
  const { problems } = createOverview({ property: aProperty({ purchaseDate: '2015-01-01' }), documents: crowd }).toDo;
  expect(Object.fromEntries(problems)).toEqual({
    [fence.id]: expect.stringContaining('before the purchase date'),
    [deck.id]: 'It has more than 20 documents.',
  });
});

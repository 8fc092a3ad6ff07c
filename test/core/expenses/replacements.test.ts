import { findReplacements } from '../../../src/core/expenses/replacements';
import type { Expense } from '../../../src/core/records/expense';
import { anExpense, aProject } from '../../support/records';

const oldKitchen = aProject({ name: 'Kitchen remodel' });

function listCandidates(logged: Partial<Expense>, ...others: Partial<Expense>[]) {
  const expenses = others.map((fields) => anExpense({ date: '2011', ...fields }));
  const found = findReplacements(anExpense({ date: '2020-05', ...logged }), { expenses, projects: [oldKitchen] });
  return found.map(({ old, by }) => `${old.title} until ${by.date}`);
}

test.each([
  ['New roof', 'Re-roof'],
  ['Roof', 'Roof replacement'],
  ['New roof after hail damage', 'New roof'],
  ['Heat pump', 'Furnace'],
  ['Heat pump', 'Central air'],
  ['New furnace and AC', 'Central air'],
  ['Hardwood floors', 'Carpet'],
  ['Kitchen remodel', 'Granite countertops'],
])('“%s” asks about an earlier “%s”', (title, earlier) => {
  expect(listCandidates({ title }, { title: earlier })).toEqual([`${earlier} until 2020-05`]);
});

test.each<[string, Partial<Expense>, Partial<Expense>]>([
  ['other work of the same category', { title: 'New gutters' }, {}],
  ['a furnace, for an air conditioner', { title: 'AC' }, { title: 'Furnace' }],
  ['an earlier repair', {}, { classification: 'repair' }],
  ['anything, for a repair', { classification: 'repair' }, {}],
  ['a roof that was only mended after a storm', { title: 'Storm damage roof repair' }, {}],
  ['anything, for a refund', { moneyBack: true }, {}],
  ['what is already replaced', {}, { replacedDate: '2015' }],
  ['a payment five months earlier', {}, { date: '2019-12-01' }],
  ['a deposit a year earlier', {}, { title: 'New roof deposit', date: '2019-05' }],
  ['work in an unknown month of the same year', { date: '2020-11' }, { date: '2020' }],
  ['the same project', { projectId: oldKitchen.id }, { projectId: oldKitchen.id }],
])('nothing is asked about %s', (_, logged, other) => {
  expect(listCandidates(logged, other)).toEqual([]);
});

test('a roof lost within a year is asked about', () => {
  expect(listCandidates({ title: 'New roof after hail' }, { date: '2019-08' })).toEqual(['New roof until 2020-05']);
});

test('the largest candidate comes first', () => {
  const floors = [
    { title: 'Carpet', amountCents: 100 },
    { title: 'Vinyl plank', amountCents: 200 },
  ];
  expect(listCandidates({ title: 'Hardwood floors' }, ...floors)).toEqual([
    'Vinyl plank until 2020-05',
    'Carpet until 2020-05',
  ]);
});

test('every payment and return of an earlier project is offered', () => {
  const projectId = oldKitchen.id;
  const job = [
    { title: 'Deposit', projectId },
    { title: 'Tile', projectId },
    { title: 'Unused boxes', projectId, moneyBack: true },
  ];
  expect(listCandidates({ title: 'Kitchen renovation' }, ...job)).toEqual(
    job.map(({ title }) => `${title} until 2020-05`),
  );
});

test('an old roof logged after its successors is itself asked about', () => {
  const later = [
    { title: 'Metal roof', date: '2025' },
    { title: 'Reroof', date: '2018' },
  ];
  expect(listCandidates({ title: 'New roof', date: '2011' }, ...later)).toEqual(['New roof until 2018']);
});

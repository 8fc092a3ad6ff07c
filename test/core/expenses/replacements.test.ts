import { findReplacements } from '../../../src/core/expenses/replacements';
import type { Expense } from '../../../src/core/records/expense';
import { anExpense, aProject } from '../../support/records';

const oldKitchen = aProject({ name: 'Kitchen remodel' });

function askedAbout(logged: Partial<Expense>, ...others: Partial<Expense>[]) {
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
  expect(askedAbout({ title }, { title: earlier })).toEqual([`${earlier} until 2020-05`]);
});

test.each<[string, Partial<Expense>, Partial<Expense>]>([
  ['other work of the same category', { title: 'New gutters' }, {}],
  ['a furnace, for an air conditioner', { title: 'AC' }, { title: 'Furnace' }],
  ['an earlier repair', {}, { classification: 'repair' }],
  ['anything, for a repair', { classification: 'repair' }, {}],
  ['a roof that was only mended after a storm', { title: 'Storm damage roof repair' }, {}],
  ['anything, for a refund', { moneyBack: true }, {}],
  ['what is already replaced', {}, { replacedDate: '2015' }],
  ['last December’s deposit', {}, { date: '2019-12-01' }],
  ['the same project', { projectId: oldKitchen.id }, { projectId: oldKitchen.id }],
])('nothing is asked about %s', (_, logged, other) => {
  expect(askedAbout(logged, other)).toEqual([]);
});

test('every payment and return of an earlier project is offered', () => {
  const projectId = oldKitchen.id;
  const job = [
    { title: 'Deposit', projectId },
    { title: 'Tile', projectId },
    { title: 'Unused boxes', projectId, moneyBack: true },
  ];
  expect(askedAbout({ title: 'Kitchen renovation' }, ...job)).toEqual(job.map(({ title }) => `${title} until 2020-05`));
});

test('an old roof logged after its successors is itself asked about', () => {
  const later = [
    { title: 'Metal roof', date: '2025' },
    { title: 'Reroof', date: '2018' },
  ];
  expect(askedAbout({ title: 'New roof', date: '2011' }, ...later)).toEqual(['New roof until 2018']);
});

import { completeContractor, knownContractors } from '../../../src/core/expenses/contractors';
import { expenseDateLimits } from '../../../src/core/expenses/expense-date';
import {
  expenseFormSchema,
  expenseValuesOf,
  NEW_PROJECT,
  soundsLikeMoneyBack,
  type ExpenseValues,
} from '../../../src/core/expenses/expense-form';
import { aHome, anExpense, aProject } from '../../support/records';

const kitchen = aProject({ name: 'Kitchen remodel' });
const schema = expenseFormSchema(expenseDateLimits(aHome(), '2026-03-10'), [kitchen]);
const filled = (values: Partial<ExpenseValues>) =>
  schema.safeParse({ ...expenseValuesOf({}), title: 'New roof', amount: '20,000', date: '5/10/2018', ...values });

test('a title, an amount and a date are enough', () => {
  expect(filled({ title: '  New\troof\u0000 ', amount: '$1,200.5', date: 'June 2014' }).data?.fields).toMatchObject({
    title: 'New roof',
    amountCents: 120_050,
    date: '2014-06',
    category: 'roofing',
    classification: 'improvement',
    contractor: null,
    notes: null,
  });
});

test.each<[string, Partial<ExpenseValues>, string, string]>([
  ['an unknown title', { title: 'Bob' }, 'other', 'unsure'],
  ['the owner’s own choices', { category: 'exterior', classification: 'repair' }, 'exterior', 'repair'],
  [
    'furniture in a project',
    { title: 'Chairs', projectId: NEW_PROJECT, newProjectName: 'New deck' },
    'other',
    'repair',
  ],
  ['painting alone', { title: 'Painting' }, 'other', 'repair'],
  ['painting in a remodel project', { title: 'Painting', projectId: kitchen.id }, 'kitchen', 'improvement'],
  [
    'a deposit in a new project',
    { title: 'Deposit', projectId: NEW_PROJECT, newProjectName: 'New roof' },
    'roofing',
    'improvement',
  ],
])('the category and classification follow %s', (_, values, category, classification) => {
  expect(filled(values).data?.fields).toMatchObject({ category, classification });
});

test.each<[Partial<ExpenseValues>, string, string]>([
  [{ title: ' ' }, 'title', 'Enter a title'],
  [{ title: 'x'.repeat(81) }, 'title', 'Shorten this to 80'],
  [{ amount: '' }, 'amount', 'Enter an amount'],
  [{ amount: '-45' }, 'amount', 'choose “Money back”'],
  [{ amount: '100,000,000.01' }, 'amount', 'The most you can enter'],
  [{ date: '6/14/2010' }, 'date', 'before the purchase date'],
  [{ notes: 'x'.repeat(2001) }, 'notes', 'Shorten this to 2,000'],
  [{ replaced: true }, 'replacedDate', 'Enter the date on which it was replaced'],
  [{ replaced: true, replacedDate: '2017' }, 'replacedDate', 'before the date of the work'],
  [{ projectId: NEW_PROJECT }, 'newProjectName', 'Name the project'],
])('bad input %# is refused beside its field', (values, field, message) => {
  expect(filled(values).error?.issues).toMatchObject([{ path: [field], message: expect.stringContaining(message) }]);
});

test('text left in a field that is no longer shown is neither checked nor saved', () => {
  const hidden = { replacedDate: 'soon', newProjectName: 'x'.repeat(99) };
  const expected = { fields: { replacedDate: null }, newProjectName: null };
  expect(filled(hidden).data).toMatchObject(expected);
  expect(filled({ ...hidden, replaced: true, classification: 'repair' }).data).toMatchObject(expected);
});

test('a project that no longer exists is not saved', () => {
  expect(filled({ projectId: aProject().id }).data?.fields.projectId).toBeNull();
});

test('an expense comes back from the form as it went in', () => {
  const expense = anExpense({
    date: '2012',
    amountCents: 100_000_000_00,
    contractor: 'Peña & Sons',
    notes: 'Two\nlines',
    estimated: true,
    moneyBack: true,
    replacedDate: '2020-03',
    projectId: kitchen.id,
  });
  expect(expense).toMatchObject(schema.parse(expenseValuesOf(expense)).fields);
});

test('a refund is noticed, and a return duct is not one', () => {
  expect(['Tile refund', 'Returned lumber', 'Cold air return', 'New roof'].filter(soundsLikeMoneyBack)).toEqual([
    'Tile refund',
    'Returned lumber',
  ]);
});

describe('contractors', () => {
  const names = ['Summit Roofing', 'Peña & Sons', 'PENA & SONS', 'Peña & Sons', 'O’Brien Plumbing', null];
  const known = knownContractors(names.map((contractor) => ({ contractor })));

  test.each([
    ['p', ['Peña & Sons', 'O’Brien Plumbing']],
    ['pena', ['Peña & Sons']],
    ["o'b", ['O’Brien Plumbing']],
    ['ROOF', ['Summit Roofing']],
    ['oofing', []],
    ['Summit Roofing', []],
    [' ', []],
  ])('“%s” completes to %j', (typed, completions) => {
    expect(completeContractor(typed, known)).toEqual(completions);
  });
});

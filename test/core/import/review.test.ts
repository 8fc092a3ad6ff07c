import { expenseDateLimits } from '../../../src/core/expenses/expense-date';
import { groupRows } from '../../../src/core/import/narrowing';
import { reviewRows } from '../../../src/core/import/review';
import { applyChanges, INCLUDE, withChange } from '../../../src/core/import/row-changes';
import { aHome, aHomeWithRoof, anExpense } from '../../support/records';
import { readImport, TODAY } from './read-import';

// Bought on June 15, 2010 for $400,000, with $8,000 of closing costs and a $20,000 roof on May 10, 2018.
const home = aHomeWithRoof();

async function reviewLines(...lines) {
  const { rows } = await readImport(['Date,What,Cost', ...lines].join('\n'));
  return reviewRows(rows, home, TODAY);
}

test.each([
  ['2018-05-10,New roof,20000', /duplicate of “New roof”/],
  ['2018-05-14,ACME ROOFING,20000', /duplicate of “New roof”/],
  ['2010-06-15,Wire to escrow,400000', /price of the home/],
  ['2010,Bought the house,395000', /price of the home/],
  ['2010-06-15,Paid to the attorney,8000', /closing cost/],
  ['2009,New deck,3000', /before the purchase date/],
  ['2031,New deck,3000', /future/],
  ['2020,New deck,about half', /cannot be read as an amount/],
  ['2020,New deck,€300', /not in US dollars/],
])('leaves out and flags %s', async (line, reason) => {
  const [row] = await reviewLines(line, '2021,New fence,900');
  expect(row).toMatchObject({ leftOut: expect.stringMatching(reason), flag: expect.stringMatching(reason) });
});

test('a payment that posts in January duplicates an expense from late December', async () => {
  const { rows } = await readImport('Date,What,Cost\n2019-01-02,ACME ROOFING,20000');
  const [row] = reviewRows(rows, aHome({ expenses: [anExpense({ date: '2018-12-30' })] }), TODAY);
  expect(row!.leftOut).toMatch(/duplicate of “New roof”/);
});

test('one saved expense matches at most one row', async () => {
  const rows = await reviewLines('2018-05-10,New roof,20000', '2018-05-10,New roof,20000');
  expect(rows.map((row) => row.leftOut)).toEqual([expect.stringContaining('duplicate'), null]);
});

test('a row that repeats another in the file is flagged and included', async () => {
  const rows = await reviewLines('2020-01-15,New door,500', '2020-01-15,New door,500');
  expect(rows[1]).toMatchObject({ leftOut: null, flag: expect.stringContaining('duplicate of row 2') });
});

test('a row dated before the purchase cannot be included', async () => {
  const rows = await reviewLines('2009,New deck,3000');
  const [row] = applyChanges(rows, withChange(new Map(), rows, INCLUDE), expenseDateLimits(home, TODAY));
  expect(row!.leftOut).toMatch(/before the purchase date/);
});

test.each([
  ['New furnace', 'hvac', 'improvement'],
  ['Fix leaking faucet', 'plumbing', 'repair'],
  ['Acme Roofing LLC', 'roofing', 'unsure'],
  ['Paid Joe', 'other', 'unsure'],
])('suggests for "%s" the category %s and the classification %s', async (title, category, standing) => {
  expect(await reviewLines(`2020,${title},500`)).toMatchObject([{ category, standing }]);
});

test('amount columns named Improvements and Repairs classify their rows', async () => {
  const { included } = await readImport('Date,What,Improvements,Repairs\n2019,Paid Joe,5000,\n2020,Paid Sam,,120');
  expect(included.map((row) => row.standing)).toEqual(['improvement', 'repair']);
});

test('an approximate amount is marked as an estimate', async () => {
  expect(await reviewLines('2020,New deck,about 3000')).toMatchObject([{ amountCents: 3_000_00, estimated: true }]);
});

test('payees are grouped without their codes, with those about the home first', async () => {
  const rows = await reviewLines(
    '2020,SAFEWAY #12,-90',
    '2020,POS DEBIT 0412 LOWES #1234,-20',
    '2021,LOWES #907,-30',
    '2021,SQ *LUNA CAFE,-5',
  );
  expect(groupRows(rows, 'payee').map(({ name, totalCents }) => [name, totalCents])).toEqual([
    ['LOWES', 50_00],
    ['SAFEWAY', 90_00],
    ['LUNA CAFE', 5_00],
  ]);
});

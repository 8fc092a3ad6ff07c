import { checkExpenseDate, expenseDateLimits, typedReplacedDate } from '../../../src/core/expenses/expense-date';
import { PLAIN_HISTORY, type SpouseDeath } from '../../../src/core/records/property-history';
import { aHome, aProperty, aSaleEstimate, dollars } from '../../support/records';

const TODAY = '2026-03-10';
const plain = expenseDateLimits(aHome({ property: aProperty({ purchaseDate: '2010-06-15' }) }), TODAY);

function widowed(date: string, title: SpouseDeath['title'] = 'joint') {
  const history = { ...PLAIN_HISTORY, spouseDeath: { date, title, valueCents: dollars(700_000), remarried: false } };
  return expenseDateLimits(aHome({ property: aProperty({ history }) }), TODAY);
}

function sold(saleDate: string) {
  return expenseDateLimits(aHome({ saleEstimates: [aSaleEstimate({ saleDate })] }), TODAY);
}

function verdict(date: string, limits = plain) {
  const checked = checkExpenseDate(date, limits);
  return checked.ok ? 'valid' : checked.code;
}

test.each([
  ['2010-06-14', 'before_purchase'],
  ['2010-05', 'before_purchase'],
  ['2009', 'before_purchase'],
  ['2010-06-15', 'valid'],
  ['2010-06', 'valid'],
  ['2010', 'valid'],
  ['2026-03-10', 'valid'],
  ['2026-03', 'valid'],
  ['2026', 'valid'],
  ['2026-03-11', 'future'],
  ['2026-04', 'future'],
  ['2027', 'future'],
])('bought on 2010-06-15, and today is 2026-03-10: %s is %s', (date, expected) => {
  expect(verdict(date)).toBe(expected);
});

test('a year or month with days on both sides of a spouse’s death is asked about', () => {
  const limits = widowed('2015-06-10');
  expect(checkExpenseDate('2015', limits)).toMatchObject({
    message: 'Was this before or after your spouse died on Jun 10, 2015? Add the month, as near as you remember.',
  });
  expect(checkExpenseDate('2015-06', limits)).toMatchObject({ message: expect.stringContaining('Add the day') });
  for (const date of ['2015-05', '2015-06-10', '2015-07', '2016']) expect(verdict(date, limits)).toBe('valid');
});

test('nothing is asked when the answer could not change the basis', () => {
  expect(verdict('2015', widowed('2015-12-31'))).toBe('valid');
  expect(verdict('2015', widowed('2015-06-10', 'owner_alone'))).toBe('valid');
  expect(verdict('2026', sold('2026-08-01'))).toBe('valid');
});

test('a year with days on both sides of a past sale is asked about', () => {
  expect(verdict('2025', sold('2025-06-30'))).toBe('straddles_sale');
  expect(verdict('2025-06', sold('2025-06-30'))).toBe('valid');
});

test('work is replaced between its own date and today', () => {
  const field = typedReplacedDate('2015-05-10', widowed('2015-06-10'));
  expect(field.parse('2015')).toBe('2015');
  expect(field.safeParse('4/2015').error?.issues[0]?.message).toContain('before the date of the work');
  expect(field.safeParse('2027').error?.issues[0]?.message).toContain('future');
});

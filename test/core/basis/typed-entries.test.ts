import { checkAdjustmentDate } from '../../../src/core/basis/adjustment-date';
import { CLOSING_COSTS } from '../../../src/core/basis/closing-costs';
import { recognizeCost } from '../../../src/core/basis/cost-catalog';
import { formatShare, prorate, typedShare } from '../../../src/core/basis/share';
import { typedSellingAmount } from '../../../src/core/sale/form/sale-fields';
import { SELLING_EXPENSES } from '../../../src/core/sale/selling-expenses';

test.each([
  ['Loan origination', 'loan_fees'],
  ['0.25% of Loan Amount (Points)', 'loan_fees'],
  ['Appraisal Fee', 'loan_fees'],
  ['Flood Determination Fee', 'loan_fees'],
  ['Mortgage recording tax', 'loan_fees'],
  ['Title – Lender’s Title Insurance', 'lender_title'],
  ["TITLE - OWNER'S TITLE INSURANCE", 'title'],
  ['Title – Settlement Agent Fee', 'settlement'],
  ['escrow', 'escrow_deposit'],
  ['Escrow fee', 'settlement'],
  ['Homeowner’s Insurance Premium', 'prepaid'],
  ['Pre-paid interest', 'prepaid'],
  ['Property Taxes', 'prepaid'],
  ['Seller’s back property taxes', 'seller_debts'],
  ['Real estate transfer tax', 'transfer_tax'],
  ['Pest Inspection Fee', 'inspection'],
  ['County taxes', 'prepaid'],
  ['City/County tax/stamps', 'transfer_tax'],
  ['HOA fees', 'prepaid'],
  ['Insurance', 'prepaid'],
  ['Courier', null],
])('the closing cost “%s” is %s', (label, kind) => {
  expect(recognizeCost(CLOSING_COSTS, label)).toBe(kind);
});

test.each([
  ['Mortgage payoff', 'mortgage_payoff'],
  ['Pay-off Wells Fargo', 'mortgage_payoff'],
  ['HELOC', 'mortgage_payoff'],
  ['Buyer’s loan points', 'buyer_costs'],
  ['County transfer tax', 'transfer_tax'],
  ['County taxes', 'owner_bills'],
  ['Property tax credit to buyer', 'owner_bills'],
  ['Payoff to mortgage broker', 'mortgage_payoff'],
  ['Painting before listing', 'fix_up'],
  ['Photographer', 'staging'],
  ['Courier', null],
])('the selling expense “%s” is %s', (label, kind) => {
  expect(recognizeCost(SELLING_EXPENSES, label)).toBe(kind);
});

test.each([
  ['50', '50%'],
  [' 12.5 % ', '12.5%'],
  ['2/6', '1/3'],
  ['⅓', '1/3'],
  ['100%', '100%'],
])('the share “%s” is %s', (text, shown) => {
  expect(formatShare(typedShare.parse(text))).toBe(shown);
});

test.each(['', '0', '0.5', '1', '101', '4/3', '1/0', 'half'])('the share “%s” is refused', (text) => {
  expect(typedShare.safeParse(text).success).toBe(false);
});

test('a product beyond 2^53 is still rounded to the right cent', () => {
  // The quotient is 4,999,999,999.5 less one part in twenty billion.
  expect(prorate(9_999_999_998, 5_000_000_000, 9_999_999_999)).toBe(4_999_999_999);
  expect(prorate(-101, 1, 2)).toBe(-51);
});

test('a selling expense is dollars or a percentage', () => {
  expect(typedSellingAmount.parse('$40,000')).toEqual({ amountCents: 4_000_000, rateBasisPoints: null });
  expect(typedSellingAmount.parse('4.35 %')).toMatchObject({ rateBasisPoints: 435 });
  expect(typedSellingAmount.parse('%')).toBeNull();
  expect(typedSellingAmount.safeParse('101%').success).toBe(false);
});

test.each([
  ['depreciation', '1997', 'straddles_1997'],
  ['depreciation', '1997-04', undefined],
  ['easement', '1997', undefined],
  ['easement', '1994', 'before_purchase'],
  ['postponed_gain', '1994', undefined],
  ['easement', '2020', 'straddles_death'],
  ['easement', '2028', 'future'],
] as const)('%s dated %s: %s', (kind, date, code) => {
  const limits = { purchaseDate: '1995-06-15', today: '2027-01-07', spouseDeathDate: '2020-03-01', saleDate: null };
  expect(checkAdjustmentDate(kind, date, limits)).toMatchObject(code ? { code } : { ok: true });
});

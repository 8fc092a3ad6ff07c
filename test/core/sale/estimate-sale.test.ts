import { specialSaleSchema } from '../../../src/core/records/sale-circumstances';
import { estimateSale } from '../../../src/core/sale/estimate-sale';
import { anExpense, aSellingExpense, dollars } from '../../support/records';
import {
  adjusted,
  away,
  died,
  figuresFor,
  JOINT,
  livedBut,
  recordsOf,
  spouseFrom,
  type Owner,
} from '../../support/sales';

const HALF = { numerator: 1, denominator: 2 };
const at = (price: number) => ({ salePriceCents: dollars(price) });
const aid = (owner: Owner, key: string) => figuresFor(owner).aids.find((each) => each.key === key)?.title;
const warningKeys = (owner: Owner) => figuresFor(owner).warnings.map(({ key }) => key);

test('the plain joint sale applies $332,000 of a $500,000 limit', () => {
  const { lines, warnings } = figuresFor({ property: JOINT });
  expect(lines.map(({ label, amountCents }) => [label, amountCents! / 100])).toEqual([
    ['Sale price', 800_000],
    ['Selling expenses', 40_000],
    ['Amount realized', 760_000],
    ['Adjusted basis', 428_000],
    ['Gain', 332_000],
    ['Exclusion limit', 500_000],
    ['Exclusion applied', 332_000],
    ['Estimated taxable gain', 0],
  ]);
  expect(warnings).toEqual([]);
});

test('a loss is a word, is not deductible, and leaves nothing taxable', () => {
  const { lines, taxableCents, warnings } = figuresFor({ sale: at(450_000) });
  expect(lines).toContainEqual(expect.objectContaining({ label: 'Loss', amountCents: dollars(18_000) }));
  expect(taxableCents).toBe(0);
  expect(warnings[0]?.title).toMatch(/cannot be deducted/);
});

test('a loss on an inherited home that was never lived in may be deductible', () => {
  const { warnings } = figuresFor({
    property: { primaryResidence: false },
    acquisition: { kind: 'inherited' },
    sale: at(450_000),
  });
  expect(warnings).toMatchObject([{ key: 'loss', text: expect.stringContaining('may be deductible') }]);
});

test.each<[string, Owner, number]>([
  ['a commission of 5.5%', { sale: { sellingExpenses: [aSellingExpense({ rateBasisPoints: 550 })] } }, 78_000],
  ['exactly a third', { share: { numerator: 1, denominator: 3 }, sale: at(1_368_000) }, 50_000],
  ['depreciation never claimed', { property: JOINT, adjustments: [adjusted('unclaimed_depreciation', 10_000)] }, 0],
  [
    'depreciation on either side of May 6, 1997',
    {
      property: { ...JOINT, purchaseDate: '1990-01-01' },
      adjustments: [adjusted('depreciation', 7_000, '1997-05-06'), adjusted('depreciation', 3_000, '1997-05-07')],
    },
    3_000,
  ],
  ['more depreciation than gain', { sale: at(450_000), adjustments: [adjusted('depreciation', 30_000)] }, 12_000],
  [
    'a late spouse’s half sheds its depreciation',
    { spouseDeath: died('2020-03-01', 600_000), adjustments: [adjusted('depreciation', 10_000)] },
    5_000,
  ],
  [
    'half a duplex bears its own depreciation',
    { separateUnit: { share: HALF, costCents: null }, adjustments: [adjusted('unit_depreciation', 60_000)] },
    226_000,
  ],
  ['a unit that cost more than its share', { separateUnit: { share: HALF, costCents: dollars(224_000) } }, 156_000],
  [
    'a unit’s gain is not offset by a loss on the rest',
    {
      sale: at(440_000),
      separateUnit: { share: HALF, costCents: null },
      adjustments: [adjusted('unit_depreciation', 60_000)],
    },
    46_000,
  ],
])('taxable gain: %s', (_name, owner, taxable) => {
  expect(figuresFor(owner).taxableCents).toBe(dollars(taxable));
});

test.each([
  [480_000, 12_000],
  [400_000, 0],
  [350_000, -18_000],
])('a gift worth $100,000 less than the giver’s basis, sold for %d, has a gain of %d', (price, gain) => {
  const owner: Owner = { acquisition: { kind: 'gift', valueCents: dollars(300_000) }, sale: at(price) };
  expect(figuresFor(owner).gainCents).toBe(dollars(gain));
});

test.each<[string, string, Owner['acquisition'], boolean]>([
  ['2024-06-30', '2025-06-30', {}, false],
  ['2024-06-29', '2025-06-30', {}, true],
  ['2024-02-29', '2025-02-28', {}, false],
  ['2024-02-29', '2025-03-01', {}, true],
  ['2023-02-28', '2024-02-29', {}, false],
  ['2025-06-01', '2025-06-30', { kind: 'inherited' }, true],
  ['2025-06-01', '2025-06-30', { kind: 'gift', earlierOwnerSinceDate: '2001-01-01' }, true],
  ['2025-06-01', '2025-06-30', { kind: 'family_sale', earlierOwnerSinceDate: '2001-01-01', giverPaidCents: 1 }, false],
])('held from %s to %s, %j, long-term is %s', (purchaseDate, saleDate, acquisition, longTerm) => {
  expect(figuresFor({ property: { purchaseDate }, sale: { saleDate }, acquisition }).longTerm).toBe(longTerm);
});

test.each(specialSaleSchema.options)('%s gets a referral in place of figures', (kind) => {
  const { home, sale } = recordsOf({ specialSales: [kind] });
  expect(estimateSale(home, sale)).toEqual({ kind: 'referral', referrals: [expect.objectContaining({ key: kind })] });
});

describe('reporting', () => {
  test.each<[string, Owner, string]>([
    ['a taxable gain', {}, 'yes'],
    ['no tax at a price that brings a Form 1099-S', { property: JOINT, sale: at(500_001) }, 'likely'],
    ['no tax at a price that need not', { property: JOINT, sale: at(500_000) }, 'no'],
    ['the same with a Form 1099-S', { property: JOINT, sale: at(500_000), received1099S: true }, 'yes'],
    [
      'no tax on a home that is rented at the sale',
      { property: JOINT, received1099S: false, residence: livedBut(away('rented', '2025-01-01')) },
      'yes',
    ],
    ['no tax and no form', { property: JOINT, received1099S: false }, 'no'],
  ])('%s', (_name, owner, required) => {
    expect(figuresFor(owner).reporting.required).toBe(required);
  });

  test.each<[Owner, string[]]>([
    [{}, ['$800,000', '$428,000', 'EH', '($290,000)', '$82,000']],
    [{ received1099S: false }, ['$760,000', '$428,000', 'H', '($250,000)', '$82,000']],
    [{ sale: at(450_000) }, ['$450,000', '$428,000', 'EL', '($22,000)', '$0']],
    [{ share: HALF }, ['$400,000', '$214,000', 'EH', '($186,000)', '$0']],
  ])('Form 8949 for %j', (owner, columnsDToH) => {
    const values = figuresFor(owner).reporting.form8949.entries.map(({ value }) => value);
    expect(values).toEqual(['Part II, box F', 'Maple Street', '06/15/2010', '06/30/2025', ...columnsDToH]);
  });
});

describe('what helps to decide', () => {
  test('the price at which tax starts allows for a percentage commission', () => {
    expect(aid({}, 'tax-free-price')).toBe('Tax starts above $718,000');
    const sellingExpenses = [aSellingExpense({ rateBasisPoints: 400 })];
    expect(aid({ sale: { sellingExpenses } }, 'tax-free-price')).toBe('Tax starts above $706,250');
  });

  test.each<[Owner, string]>([
    [{ property: { purchaseDate: '2024-09-10' } }, 'You qualify on Sep 10, 2026'],
    [{ priorSaleDate: '2024-03-15' }, 'You qualify on Mar 15, 2026'],
    [{ priorSaleDate: '2023-09-01', residence: livedBut(away('rented', '2023-03-01')) }, 'You qualify on Sep 1, 2025'],
  ])('the day of qualifying, for %j', (owner, title) => {
    expect(aid(owner, 'qualify-date')).toBe(title);
  });

  test.each<[Owner, string | undefined]>([
    [{}, undefined],
    [{ residence: livedBut(away('rented', '2023-03-01')) }, 'Sell by Mar 1, 2026 to keep the exclusion'],
    [{ spouseDeath: died('2024-11-20', 600_000) }, 'Sell by Nov 20, 2026 to keep the exclusion'],
  ])('the last day, for %j', (owner, title) => {
    expect(aid(owner, 'last-date')).toBe(title);
  });

  test('a sale planned too late is told the deadline', () => {
    expect(aid({ residence: livedBut(away('rented', '2022-01-10')) }, 'earlier-date')).toMatch(/Jan 11, 2025$/);
    expect(aid({ spouseDeath: died('2023-02-01', 600_000) }, 'earlier-date')).toMatch(/Feb 1, 2025$/);
  });

  test('what the improvements save, which may be nothing', () => {
    expect(aid({}, 'savings')).toBe('Your improvements take $20,000 off the taxable gain');
    expect(aid({ incomeCents: dollars(80_000) }, 'savings')).toBe('Your improvements save you $3,000 in tax');
    expect(aid({ property: JOINT }, 'savings')).toBe('Your improvements save you $0 at this price');
  });
});

test.each<[string, Owner]>([
  ['unconfirmed', { sale: { ownershipUseMet: false } }],
  ['close-call', { residence: livedBut(away('elsewhere', '2022-07-02')) }],
  ['may-qualify', { property: { purchaseDate: '2024-01-01' }, movingReason: 'other_hardship' }],
  ['no-joint-limit', { spouseDeath: died('2024-06-30', 600_000), spouseResidence: spouseFrom('2024-01-01') }],
  ['short-term', { property: { purchaseDate: '2025-01-01' } }],
  ['no-depreciation', { homeOffice: true }],
  ['separate-return', { property: { filingStatus: 'married_separate' } }],
  ['death-not-recorded', { property: { filingStatus: 'qualifying_surviving_spouse' } }],
  ['straddles-death', { expenses: [anExpense({ date: '2020' })], spouseDeath: died('2020-03-01', 600_000) }],
  ['after-sale', { expenses: [anExpense({ date: '2026' })] }],
  ['filing-status', { property: JOINT, spouseDeath: died('2020-03-01', 600_000) }],
  [
    'large-expenses',
    { sale: { sellingExpenses: [aSellingExpense({ kind: 'other', amountCents: dollars(250_000) })] } },
  ],
])('warns: %s', (key, owner) => {
  expect(warningKeys(owner)).toEqual([key]);
});

import { adjustedBasis } from '../../../src/core/basis/adjusted-basis';
import { expenseEffect } from '../../../src/core/basis/expense-effect';
import { aClosingCost, anExpense, dollars } from '../../support/records';
import { adjusted, died, recordsOf, type Owner } from '../../support/sales';

const basisOf = (owner: Owner, saleDate?: string) => adjustedBasis(recordsOf(owner).home, saleDate);
const basisDollars = (owner: Owner, saleDate?: string) => basisOf(owner, saleDate).adjustedBasisCents / 100;
const work = (amount: number, fields: Parameters<typeof anExpense>[0] = {}) =>
  anExpense({ amountCents: dollars(amount), ...fields });
const earlier = (amount: number) => [{ id: 'line', label: 'Work', amountCents: dollars(amount) }];

test('the plain case has four lines', () => {
  expect(basisOf({}).lines.map(({ label, amountCents }) => [label, amountCents])).toEqual([
    ['Purchase price', dollars(400_000)],
    ['Closing costs', dollars(8_000)],
    ['Improvements', dollars(20_000)],
    ['Adjusted basis', dollars(428_000)],
  ]);
});

test('only improvements still in place are totaled, less their money back', () => {
  const { improvements } = basisOf({
    expenses: [
      work(20_000),
      work(5_000, { date: '2012', category: 'kitchen' }),
      work(300, { date: '2012-07', category: 'kitchen', moneyBack: true }),
      work(500, { classification: 'repair' }),
      work(50, { classification: 'repair', moneyBack: true }),
      work(700, { classification: 'unsure' }),
      work(9_000, { replacedDate: '2020' }),
    ],
  });
  expect(improvements).toMatchObject({
    totalCents: dollars(24_700),
    count: 2,
    byYear: [
      { year: 2018, amountCents: dollars(20_000) },
      { year: 2012, amountCents: dollars(4_700) },
    ],
    byCategory: [
      { category: 'roofing', amountCents: dollars(20_000) },
      { category: 'kitchen', amountCents: dollars(4_700) },
    ],
  });
});

test('costs of the loan stay out, by kind or by the label of an "other" line', () => {
  const closingCosts = [
    aClosingCost({ kind: 'survey', amountCents: dollars(600) }),
    aClosingCost({ kind: 'other', label: 'Courier', amountCents: dollars(40) }),
    aClosingCost({ kind: 'other', label: 'Loan Origination' }),
    ...(['loan_fees', 'lender_title', 'prepaid', 'escrow_deposit'] as const).map((kind) => aClosingCost({ kind })),
  ];
  expect(basisDollars({ property: { closingCosts } })).toBe(420_640);
});

test.each([
  ['special_assessment', 429_000],
  ['casualty_repair', 429_000],
  ['title_defense', 429_000],
  ['upkeep_assessment', 428_000],
  ['energy_credit', 427_000],
  ['insurance_payout', 427_000],
  ['casualty_loss', 427_000],
  ['depreciation', 427_000],
  ['unit_depreciation', 427_000],
  ['unclaimed_depreciation', 427_000],
  ['seller_paid_points', 427_000],
  ['seller_credit', 427_000],
  ['easement', 427_000],
  ['postponed_gain', 427_000],
  ['adoption_credit', 427_000],
  ['canceled_debt', 427_000],
  ['other_decrease', 427_000],
] as const)('$1,000 of %s leaves a basis of %d', (kind, expected) => {
  expect(basisDollars({ adjustments: [adjusted(kind, 1_000)] })).toBe(expected);
});

test('seller-paid points lower the basis only for a purchase after 1990', () => {
  const adjustments = [adjusted('seller_paid_points', 4_000, '1991')];
  expect(basisDollars({ adjustments, property: { purchaseDate: '1990-12-31' } })).toBe(428_000);
  expect(basisDollars({ adjustments, property: { purchaseDate: '1991-01-01' } })).toBe(424_000);
});

test('seller-paid points belong to the purchase, so a step-up halves them whatever their date', () => {
  const adjustments = [adjusted('seller_paid_points', 4_000, '2024')];
  expect(basisDollars({ adjustments, spouseDeath: died('2020-03-01', 760_000) })).toBe(424_000 / 2 + 380_000);
});

test.each([
  ['insurance_payout', 427_000],
  ['energy_credit', 427_000],
  ['depreciation', 428_000],
] as const)('$1,000 of %s dated the spring after the sale leaves a basis of %d', (kind, expected) => {
  expect(basisDollars({ adjustments: [adjusted(kind, 1_000, '2026-04-15')] }, '2025-06-30')).toBe(expected);
});

test('a value at death below the basis steps the basis down', () => {
  expect(basisDollars({ spouseDeath: died('2020-03-01', 300_000) })).toBe(214_000 + 150_000);
});

test('the basis stops at zero', () => {
  expect(basisDollars({ adjustments: [adjusted('canceled_debt', 500_000)] })).toBe(0);
});

describe('a credit tied to work', () => {
  const solar = work(30_000);
  const adjustments = [adjusted('energy_credit', 9_000, '2019', solar.id)];

  test('lowers the basis while the work is in it', () => {
    expect(basisDollars({ expenses: [solar], adjustments })).toBe(429_000);
  });

  test.each([
    ['replaced', [{ ...solar, replacedDate: '2024' }]],
    ['unsure', [{ ...solar, classification: 'unsure' as const }]],
    ['deleted', []],
  ])('leaves with work that is %s', (_state, expenses) => {
    expect(basisDollars({ expenses, adjustments })).toBe(408_000);
  });

  test('is unlike an insurance payout, which lowers the basis whatever the work is', () => {
    const payout = adjusted('insurance_payout', 9_000, '2019', solar.id);
    expect(basisDollars({ expenses: [{ ...solar, classification: 'repair' }], adjustments: [payout] })).toBe(399_000);
  });
});

test('a sale takes the home as it stood that day', () => {
  const expenses = [
    work(20_000, { replacedDate: '2025-07' }),
    work(25_000, { date: '2025-07' }),
    work(1, { date: '2025' }),
  ];
  const adjustments = [
    adjusted('depreciation', 1_000, '2025-12-31'),
    adjusted('special_assessment', 500, '2025-12-31'),
  ];
  expect(basisDollars({ expenses, adjustments, spouseDeath: died('2025-07-01', 900_000) }, '2025-06-30')).toBe(427_001);
});

test.each<[string, Owner['acquisition'], number]>([
  ['built: the land and the building costs', { kind: 'built', earlierCosts: earlier(250_000) }, 678_000],
  ['a gift: what the giver paid and put in', { kind: 'gift', earlierCosts: earlier(30_000) }, 458_000],
  ['a divorce: no buyout', { kind: 'divorce', buyoutCents: dollars(50_000), earlierCosts: earlier(2_000) }, 430_000],
  [
    'a cheap sale: the giver’s basis when it is higher',
    { kind: 'family_sale', giverPaidCents: dollars(390_000), earlierCosts: earlier(30_000) },
    448_000,
  ],
  [
    'a cheap sale: the price alone when it is higher',
    { kind: 'family_sale', giverPaidCents: dollars(100_000), earlierCosts: earlier(30_000) },
    428_000,
  ],
])('%s', (_name, acquisition, expected) => {
  expect(basisDollars({ acquisition })).toBe(expected);
});

test('gift tax paid before 1977 raises the basis no higher than the value', () => {
  const acquisition = { kind: 'gift', valueCents: dollars(401_000), giftTaxCents: dollars(5_000) } as const;
  expect(basisDollars({ acquisition, property: { purchaseDate: '1976-12-31' } })).toBe(429_000);
});

describe('a spouse died in March 2020, when the home was worth $760,000', () => {
  const solar = work(30_000, { date: '2019-11-01' });
  const expenses = [work(20_000), solar, work(10_000, { date: '2020-03-02' })];
  const adjustments = [
    adjusted('energy_credit', 9_000, '2020-04-15', solar.id),
    adjusted('depreciation', 7_000, '2019'),
    adjusted('depreciation', 1_000, '2022'),
  ];

  // The basis just before was 428,000 + 30,000 − 9,000 − 7,000 = 442,000, and 9,000 net came later.
  test.each([
    ['joint', 221_000 + 380_000 + 9_000],
    ['community', 760_000 + 9_000],
    ['spouse_alone', 760_000 + 9_000],
    ['owner_alone', 442_000 + 9_000],
  ] as const)('title: %s', (title, expected) => {
    expect(basisDollars({ expenses, adjustments, spouseDeath: died('2020-03-01', 760_000, title) })).toBe(expected);
  });

  test.each([
    ['joint', '2020-03-01', 5_000],
    ['joint', '2020-03-02', 10_000],
    ['joint', '2020', 5_000],
    ['community', '2019', 0],
  ] as const)('under %s title, $10,000 of work dated %s adds %d', (title, date, expected) => {
    const { property } = recordsOf({ spouseDeath: died('2020-03-01', 760_000, title) }).home;
    expect(expenseEffect(property, work(10_000, { date })).countedCents).toBe(dollars(expected));
  });
});

// Owners to whom several rules apply at once. Each comment derives the expected value from the law.
import { anExpense, dollars } from '../../support/records';
import { adjusted, away, died, figuresFor, JOINT, livedBut, spouseFrom } from '../../support/sales';

const HALF = { numerator: 1, denominator: 2 };

test('a step-up applies to half of the couple’s share of a co-owned home', () => {
  // The couple's basis of 214,000 becomes 107,000 + 600,000 / 4, and their half realizes 380,000.
  const { gainCents } = figuresFor({ share: HALF, spouseDeath: died('2020-03-01', 600_000) });
  expect(gainCents).toBe(dollars(380_000 - 257_000));
});

test('work replaced after a step-up takes its credit out of the surviving half', () => {
  const solar = anExpense({ amountCents: dollars(30_000), date: '2015', replacedDate: '2023' });
  const { basis } = figuresFor({
    expenses: [solar],
    adjustments: [adjusted('energy_credit', 9_000, '2016', solar.id)],
    spouseDeath: died('2020-03-01', 600_000),
  });
  expect(basis.adjustedBasisCents).toBe(dollars(408_000 / 2 + 300_000));
});

test('depreciation is taxed first, then nonqualified use, and the limit applies to the rest', () => {
  // 730 of 3,650 days are nonqualified, and the gain is 352,000.
  const figures = figuresFor({
    property: { purchaseDate: '2015-07-03' },
    residence: livedBut(away('rented', '2017-01-01', '2019-01-01')),
    adjustments: [adjusted('depreciation', 20_000, '2018')],
  });
  expect(figures).toMatchObject({
    depreciationGainCents: dollars(20_000),
    nonqualifiedGainCents: dollars(332_000 / 5),
    excludedCents: dollars(250_000),
    taxableCents: dollars(102_000),
  });
});

test('a half-owner of a duplex is taxed on half of the rented unit’s gain', () => {
  // The unit realizes 380,000 against a basis of 214,000 − 60,000.
  const figures = figuresFor({
    share: HALF,
    separateUnit: { share: HALF, costCents: null },
    adjustments: [adjusted('unit_depreciation', 60_000)],
  });
  expect(figures).toMatchObject({ taxableCents: dollars(113_000), section1250GainCents: dollars(30_000) });
});

describe('$60,000 of depreciation on a duplex', () => {
  // Before depreciation, each half realizes 380,000 against a basis of 214,000: a gain of 166,000.
  const separateUnit = { share: HALF, costCents: null };

  test('lowers the unit’s basis if it was never claimed, and is not section 1250 gain', () => {
    const figures = figuresFor({ separateUnit, adjustments: [adjusted('unclaimed_depreciation', 60_000)] });
    expect(figures).toMatchObject({ taxableCents: dollars(226_000), section1250GainCents: 0 });
  });

  test('is the unit’s when the dwelling had no business use', () => {
    const figures = figuresFor({ separateUnit, adjustments: [adjusted('depreciation', 60_000)] });
    expect(figures.separateUnit).toMatchObject({ gainCents: dollars(226_000), depreciationGainCents: dollars(60_000) });
  });

  test('is the dwelling’s when it had a home office', () => {
    const figures = figuresFor({ separateUnit, homeOffice: true, adjustments: [adjusted('depreciation', 60_000)] });
    expect(figures).toMatchObject({ homeGainCents: dollars(226_000), depreciationGainCents: dollars(60_000) });
  });
});

test.each(['service', 'temporary', 'care'] as const)(
  'a rental during a %s absence is not nonqualified use',
  (reason) => {
    const residence = livedBut(away('rented', '2015-01-01', '2016-07-01'), away(reason, '2015-01-01', '2016-07-01'));
    expect(figuresFor({ residence }).nonqualifiedDays).toBe(0);
  },
);

describe('a home that a spouse owned alone until dying 18 months before the sale', () => {
  const spouseDeath = died('2024-01-01', 500_000, 'spouse_alone');

  test('passes the ownership test for an unmarried survivor', () => {
    expect(figuresFor({ spouseDeath }).fullExclusionAvailable).toBe(true);
  });

  test('fails it after a remarriage', () => {
    const figures = figuresFor({ property: JOINT, spouseDeath: { ...spouseDeath, remarried: true } });
    expect(figures.exclusionLimitCents).toBe(0);
  });
});

test('a gift sold below its value starts a new holding period', () => {
  const { longTerm } = figuresFor({
    property: { purchaseDate: '2025-01-01' },
    acquisition: { kind: 'gift', valueCents: dollars(300_000), earlierOwnerSinceDate: '2001-01-01' },
    sale: { salePriceCents: dollars(290_000) },
  });
  expect(longTerm).toBe(false);
});

describe('$30,000 of depreciation from before May 7, 1997', () => {
  const adjustments = [adjusted('depreciation', 30_000, '1996')];

  test('is section 1250 gain once the gain exceeds the exclusion', () => {
    // 112,000 is taxable. Taxable income starts at 284,250, above the 24% band and inside the 15% gain band.
    const { tax } = figuresFor({
      property: { purchaseDate: '1990-01-01' },
      adjustments,
      incomeCents: dollars(300_000),
    });
    expect(tax?.incomeTaxCents).toBe(dollars(0.25 * 30_000 + 0.15 * 82_000));
  });

  test('is not taxed while the exclusion covers it', () => {
    const { section1250GainCents } = figuresFor({ property: { ...JOINT, purchaseDate: '1990-01-01' }, adjustments });
    expect(section1250GainCents).toBe(0);
  });
});

describe('a new spouse on a joint return', () => {
  const createDeathWithRemarriage = (date: string) => ({ ...died(date, 500_000), remarried: true });

  test('is not credited with an ex-spouse’s use', () => {
    const figures = figuresFor({ property: JOINT, residence: livedBut(away('ex_spouse', '2023-01-01')) });
    expect(figures.exclusionLimitCents).toBe(dollars(250_000));
  });

  test('is not credited with the time before the first spouse died', () => {
    const figures = figuresFor({ property: JOINT, spouseDeath: createDeathWithRemarriage('2024-01-01') });
    expect(figures.exclusionLimitCents).toBe(dollars(250_000));
  });

  test('can qualify two years after that death', () => {
    const figures = figuresFor({ property: JOINT, spouseDeath: createDeathWithRemarriage('2020-01-01') });
    expect(figures.exclusionLimitCents).toBe(dollars(500_000));
  });
});

describe('a separate return with a spouse who stayed in the home', () => {
  const figures = figuresFor({
    property: { filingStatus: 'married_separate' },
    residence: livedBut(away('elsewhere', '2013-01-01', '2016-01-01')),
    spouseResidence: spouseFrom('2010-06-15'),
  });

  test('has no nonqualified use', () => expect(figures.nonqualifiedDays).toBe(0));
  test('has one person’s limit', () => expect(figures.exclusionLimitCents).toBe(dollars(250_000)));
});

describe('leap days', () => {
  test('730 days that include February 29 are enough, a day short of two years', () => {
    const figures = figuresFor({ property: { purchaseDate: '2023-03-01' }, sale: { saleDate: '2025-02-28' } });
    expect(figures.exclusionLimitCents).toBe(dollars(250_000));
  });

  test('a partial exclusion counts February 29', () => {
    const { exclusionLimitCents } = figuresFor({
      property: { purchaseDate: '2024-01-01' },
      sale: { saleDate: '2025-01-01' },
      movingReason: 'work',
    });
    // 250,000 × 366 / 730.
    expect(exclusionLimitCents).toBe(125_342_47);
  });

  test.each([
    ['2022-02-28', 250_000],
    ['2022-03-01', 0],
  ])('a sale on February 29, 2024 after another on %s has a limit of %d', (priorSaleDate, expected) => {
    expect(figuresFor({ priorSaleDate, sale: { saleDate: '2024-02-29' } }).exclusionLimitCents).toBe(dollars(expected));
  });
});

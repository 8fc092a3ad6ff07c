import fc from 'fast-check';

import { filingStatusSchema } from '../../../src/core/records/filing-status';
import { incomeTaxCents } from '../../../src/core/sale/schedule-d';
import { INVESTMENT_TAX_THRESHOLD_CENTS, ratesFor } from '../../../src/core/sale/tax-rates';
import published from '../../fixtures/tax/brackets.json';
import { dollars } from '../../support/records';
import { adjusted, figuresFor, JOINT } from '../../support/sales';

function singleTaxIn2025(total: number, gain: number, depreciation: number) {
  const income = {
    totalCents: dollars(total),
    longTermGainCents: dollars(gain),
    depreciationGainCents: dollars(depreciation),
  };
  return incomeTaxCents(income, ratesFor(2025, 'single').bands);
}

test.each(Object.entries(published.years))('the rates for %s are the published ones', (year, byStatus) => {
  for (const status of filingStatusSchema.options) {
    const row = byStatus[status];
    expect(ratesFor(Number(year), status).bands).toEqual({
      ordinaryTopsCents: row.ordinary_tops.map(dollars),
      zeroGainTopCents: dollars(row.ltcg_0_top),
      fifteenGainTopCents: dollars(row.ltcg_15_top),
      standardDeductionCents: dollars(row.standard_deduction),
    });
    expect(INVESTMENT_TAX_THRESHOLD_CENTS[status]).toBe(dollars(published.niit_threshold[status]));
  }
});

// The first term of each sum is the ordinary tax from the 2025 rate schedule.
test.each([
  ['no gain', 700_000, 0, 0, 188_769.75 + 0.37 * 73_650],
  ['gain at 0%', 40_000, 20_000, 0, 2_161.5],
  ['a deduction larger than the other income', 30_000, 45_750, 0, 0],
  ['gain across 0% and 15%', 100_000, 60_000, 0, 4_561.5 + 0.15 * 51_650],
  ['gain across 15% and 20%', 700_000, 600_000, 0, 16_914 + 0.15 * 433_400 + 0.2 * 166_600],
  ['depreciation at ordinary rates', 150_000, 50_000, 20_000, 21_647 + 0.15 * 30_000],
  ['depreciation across 24% and 25%', 250_000, 60_000, 30_000, 40_199 + 0.25 * 22_700 + 0.15 * 30_000],
  ['depreciation capped at 25%', 400_000, 100_000, 40_000, 74_547.25 + 0.25 * 40_000 + 0.15 * 60_000],
])('Schedule D: %s', (_name, total, gain, depreciation, tax) => {
  expect(singleTaxIn2025(total, gain, depreciation)).toBe(dollars(tax));
});

test('the worksheet agrees with stacking wages, depreciation and gain in slices of $25', () => {
  const { ordinary_tops: tops, ltcg_0_top: zeroTop, ltcg_15_top: fifteenTop } = published.years[2025].single;
  const ordinaryRate = (top: number) => published.ordinary_rates[tops.filter((each) => each < top).length]!;
  const gainRate = (top: number) => (top <= zeroTop ? 0 : top <= fifteenTop ? 15 : 20);
  const amount = fc.nat(16_000).map((slices) => slices * 25);
  fc.assert(
    fc.property(amount, amount, amount, (wages, depreciation, gain) => {
      // §1(h)(1)(C): depreciation that is taxed at 25% uses up none of the 15% band.
      const at25 = Math.max(0, wages + depreciation - Math.max(wages, tops[3]!));
      let stacked = 0;
      let allOrdinary = 0;
      for (let top = 25; top <= wages + depreciation + gain; top += 25) {
        const ordinary = ordinaryRate(top);
        allOrdinary += 25 * ordinary;
        stacked +=
          25 * (top <= wages ? ordinary : top <= wages + depreciation ? Math.min(25, ordinary) : gainRate(top - at25));
      }
      const tax = singleTaxIn2025(wages + depreciation + gain, depreciation + gain, depreciation);
      expect(tax).toBe(Math.min(stacked, allOrdinary));
    }),
    { seed: 1040, numRuns: 60 },
  );
});

test('there is no tax figure without an income', () => {
  expect(figuresFor({ stateRateBasisPoints: 500 }).tax).toBeNull();
});

test('$82,000 of gain on $150,000 of income, with a state rate of 4.25%', () => {
  expect(figuresFor({ incomeCents: dollars(150_000), stateRateBasisPoints: 425 }).tax).toMatchObject({
    ratesYear: 2025,
    incomeTaxCents: dollars(12_300),
    investmentTaxCents: dollars(0.038 * 32_000),
    stateTaxCents: dollars(3_485),
    totalCents: dollars(17_001),
  });
});

test('excluded gain brings no investment tax, and depreciation is taxed at ordinary rates', () => {
  const { tax } = figuresFor({
    property: JOINT,
    incomeCents: dollars(150_000),
    adjustments: [adjusted('depreciation', 10_000)],
  });
  expect(tax).toMatchObject({ incomeTaxCents: dollars(2_200), investmentTaxCents: 0 });
});

test('a short-term gain is taxed like wages', () => {
  const owner = { property: { purchaseDate: '2025-01-01' }, sale: { salePriceCents: dollars(478_000) } };
  expect(figuresFor({ ...owner, incomeCents: dollars(150_000) }).tax?.totalCents).toBe(dollars(2_400));
});

test('a later year uses the newest rates, and says so', () => {
  const { tax } = figuresFor({ incomeCents: 0, sale: { saleDate: '2099-01-01' } });
  expect(tax?.assumptions).toMatch(/^Uses 2027 federal rates, the nearest to 2099/);
});

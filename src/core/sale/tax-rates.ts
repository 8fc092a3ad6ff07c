import type { FilingStatus } from '../records/filing-status';

/** Each figure is the top of its band of taxable income. */
export interface Bands {
  /** One for each of `ORDINARY_PERCENTS` but the last. */
  ordinaryTopsCents: readonly number[];
  zeroGainTopCents: number;
  fifteenGainTopCents: number;
  standardDeductionCents: number;
}

export const ORDINARY_PERCENTS = [10, 12, 22, 24, 32, 35, 37];

export const INVESTMENT_TAX_BASIS_POINTS = 380;

/** §1411(b), which is not indexed for inflation. */
export const INVESTMENT_TAX_THRESHOLD_CENTS: Record<FilingStatus, number> = {
  single: 200_000_00,
  married_joint: 250_000_00,
  married_separate: 125_000_00,
  head_of_household: 200_000_00,
  qualifying_surviving_spouse: 250_000_00,
};

// In dollars, from Rev. Procs. 2023-34, 2024-40, 2025-32 and 2026-35. A new year needs only a new entry.
const BANDS_BY_YEAR = {
  2024: {
    single: bands([11_600, 47_150, 100_525, 191_950, 243_725, 609_350], 47_025, 518_900, 14_600),
    married_joint: bands([23_200, 94_300, 201_050, 383_900, 487_450, 731_200], 94_050, 583_750, 29_200),
    married_separate: bands([11_600, 47_150, 100_525, 191_950, 243_725, 365_600], 47_025, 291_850, 14_600),
    head_of_household: bands([16_550, 63_100, 100_500, 191_950, 243_700, 609_350], 63_000, 551_350, 21_900),
  },
  2025: {
    single: bands([11_925, 48_475, 103_350, 197_300, 250_525, 626_350], 48_350, 533_400, 15_750),
    married_joint: bands([23_850, 96_950, 206_700, 394_600, 501_050, 751_600], 96_700, 600_050, 31_500),
    married_separate: bands([11_925, 48_475, 103_350, 197_300, 250_525, 375_800], 48_350, 300_000, 15_750),
    head_of_household: bands([17_000, 64_850, 103_350, 197_300, 250_500, 626_350], 64_750, 566_700, 23_625),
  },
  2026: {
    single: bands([12_400, 50_400, 105_700, 201_775, 256_225, 640_600], 49_450, 545_500, 16_100),
    married_joint: bands([24_800, 100_800, 211_400, 403_550, 512_450, 768_700], 98_900, 613_700, 32_200),
    married_separate: bands([12_400, 50_400, 105_700, 201_775, 256_225, 384_350], 49_450, 306_850, 16_100),
    head_of_household: bands([17_700, 67_450, 105_700, 201_750, 256_200, 640_600], 66_200, 579_600, 24_150),
  },
  2027: {
    single: bands([12_800, 52_025, 109_125, 208_325, 264_550, 661_375], 51_050, 563_200, 16_600),
    married_joint: bands([25_600, 104_050, 218_250, 416_650, 529_100, 793_650], 102_100, 633_600, 33_200),
    married_separate: bands([12_800, 52_025, 109_125, 208_325, 264_550, 396_825], 51_050, 316_800, 16_600),
    head_of_household: bands([18_250, 69_650, 109_100, 208_300, 264_550, 661_350], 68_350, 598_400, 24_925),
  },
};

/** The rates of that year, or of the nearest year in the table. */
export function ratesFor(saleYear: number, status: FilingStatus): { year: number; bands: Bands } {
  const years = Object.keys(BANDS_BY_YEAR).map(Number);
  const year = Math.min(Math.max(saleYear, Math.min(...years)), Math.max(...years)) as keyof typeof BANDS_BY_YEAR;
  return { year, bands: BANDS_BY_YEAR[year][status === 'qualifying_surviving_spouse' ? 'married_joint' : status] };
}

function bands(ordinaryTops: number[], zeroGainTop: number, fifteenGainTop: number, standardDeduction: number): Bands {
  return {
    ordinaryTopsCents: ordinaryTops.map((top) => top * 100),
    zeroGainTopCents: zeroGainTop * 100,
    fifteenGainTopCents: fifteenGainTop * 100,
    standardDeductionCents: standardDeduction * 100,
  };
}

import { ORDINARY_PERCENTS, type Bands } from './tax-rates';

export interface TaxableIncome {
  /** After deductions, gains included. */
  totalCents: number;
  longTermGainCents: number;
  /** The part of that gain that is unrecaptured §1250 gain. */
  depreciationGainCents: number;
}

const LAST_BAND_UNDER_25_PERCENT = ORDINARY_PERCENTS.indexOf(24);

/** The Schedule D Tax Worksheet, without collectibles, qualified dividends or Form 4952. */
export function incomeTaxCents(income: TaxableIncome, bands: Bands): number {
  const { totalCents: total, longTermGainCents: gain, depreciationGainCents: depreciation } = income;
  const plainGain = gain - depreciation;
  const belowPlainGain = Math.max(0, total - plainGain);
  const atZero = Math.max(0, Math.min(total, bands.zeroGainTopCents) - belowPlainGain);
  // Depreciation bears ordinary rates for as long as they are under 25%.
  const lowBandsTop = bands.ordinaryTopsCents[LAST_BAND_UNDER_25_PERCENT] ?? Infinity;
  const atOrdinary = Math.max(total - gain, Math.min(belowPlainGain, lowBandsTop));
  const aboveZero = Math.min(total, plainGain) - atZero;
  const atFifteen = Math.min(aboveZero, Math.max(0, Math.min(total, bands.fifteenGainTopCents) - atOrdinary - atZero));
  const atTwenty = aboveZero - atFifteen;
  const atTwentyFive = Math.max(0, depreciation - Math.max(0, gain + atOrdinary - total));

  const withGainRates = ordinaryHundredths(atOrdinary, bands) + 15 * atFifteen + 20 * atTwenty + 25 * atTwentyFive;
  return Math.round(Math.min(ordinaryHundredths(total, bands), withGainRates) / 100);
}

/** In hundredths of a cent, so that only the final tax is rounded. */
function ordinaryHundredths(incomeCents: number, { ordinaryTopsCents: tops }: Bands): number {
  return ORDINARY_PERCENTS.reduce((tax, percent, band) => {
    const inBand = Math.min(incomeCents, tops[band] ?? Infinity) - (tops[band - 1] ?? 0);
    return tax + percent * Math.max(0, inBand);
  }, 0);
}

import { prorate } from '../basis/share';
import { formatMoney } from '../money';
import { FILING_STATUS_LABELS, type FilingStatus } from '../records/filing-status';
import type { WorksheetLine } from '../worksheet';
import type { Gain, TaxEstimate } from './sale-result';
import { incomeTaxCents } from './schedule-d';
import { INVESTMENT_TAX_BASIS_POINTS, INVESTMENT_TAX_THRESHOLD_CENTS, ratesFor } from './tax-rates';

export interface Taxpayer {
  saleYear: number;
  filingStatus: FilingStatus;
  longTerm: boolean;
  incomeCents: number | null;
  stateRateBasisPoints: number | null;
}

/** The year's tax with the sale, less the tax without it. */
export function estimateTax(gain: Gain, taxpayer: Taxpayer): TaxEstimate | null {
  const { saleYear, filingStatus, longTerm, incomeCents, stateRateBasisPoints } = taxpayer;
  if (incomeCents === null) return null;
  const { year, bands } = ratesFor(saleYear, filingStatus);
  const calculateYearTax = (gainCents: number, depreciationCents: number): number =>
    incomeTaxCents(
      {
        totalCents: Math.max(0, incomeCents + gainCents - bands.standardDeductionCents),
        longTermGainCents: longTerm ? gainCents : 0,
        depreciationGainCents: longTerm ? depreciationCents : 0,
      },
      bands,
    );
  const addedCents = calculateYearTax(gain.taxableCents, gain.section1250GainCents) - calculateYearTax(0, 0);

  // What the sale adds to this tax is the same whatever part of the other income is from investments.
  const overThresholdCents = incomeCents + gain.taxableCents - INVESTMENT_TAX_THRESHOLD_CENTS[filingStatus];
  const investmentCents = Math.max(0, Math.min(gain.taxableCents, overThresholdCents));
  const investmentTaxCents = prorate(investmentCents, INVESTMENT_TAX_BASIS_POINTS, 10_000);
  const stateTaxCents = prorate(gain.taxableCents, stateRateBasisPoints ?? 0, 10_000);
  const totalCents = addedCents + investmentTaxCents + stateTaxCents;

  const nearest = year === saleYear ? '' : `, the nearest to ${saleYear} that the app has`;
  return {
    lines: [
      ...federalLines(addedCents, investmentTaxCents, taxpayer),
      ...(stateRateBasisPoints === null ? [] : stateLines(stateRateBasisPoints, stateTaxCents, totalCents)),
    ],
    ratesYear: year,
    assumptions: `Uses ${year} federal rates${nearest}. Assumes the standard deduction and the status “${FILING_STATUS_LABELS[filingStatus]}”.`,
    incomeTaxCents: addedCents,
    investmentTaxCents,
    stateTaxCents,
    totalCents,
  };
}

function federalLines(addedCents: number, investmentTaxCents: number, taxpayer: Taxpayer): WorksheetLine[] {
  const threshold = formatMoney(INVESTMENT_TAX_THRESHOLD_CENTS[taxpayer.filingStatus]);
  return [
    {
      key: 'income-tax',
      label: 'Income tax on the gain',
      role: 'start',
      amountCents: addedCents,
      explanation: taxpayer.longTerm
        ? 'The gain sits on top of your other income, and is taxed at 0%, 15% or 20%. Gain from depreciation is taxed at your ordinary rate, up to 25%.'
        : 'Gain on a home that you owned for a year or less is taxed like wages.',
      source: 'Schedule D Tax Worksheet',
    },
    {
      key: 'investment-tax',
      label: '3.8% investment tax',
      role: 'add',
      amountCents: investmentTaxCents,
      explanation: `The net investment income tax falls on the part of the taxable gain that lifts your income above ${threshold}.`,
      source: 'Form 8960',
    },
    {
      key: 'federal-tax',
      label: 'Estimated federal tax',
      role: 'total',
      amountCents: addedCents + investmentTaxCents,
      explanation:
        'What the sale adds to your federal tax for the year. A taxable gain can also raise Medicare premiums and the tax on Social Security, which are not included.',
    },
  ];
}

function stateLines(rateBasisPoints: number, stateTaxCents: number, totalCents: number): WorksheetLine[] {
  return [
    {
      key: 'state-tax',
      label: `State tax at ${rateBasisPoints / 100}%`,
      role: 'add',
      amountCents: stateTaxCents,
      explanation: 'The rate that you typed, on the taxable gain. Your state’s own rules may differ.',
    },
    {
      key: 'total-tax',
      label: 'Estimated total tax',
      role: 'total',
      amountCents: totalCents,
      explanation: 'Federal and state tax together.',
    },
  ];
}

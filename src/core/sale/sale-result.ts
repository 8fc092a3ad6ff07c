import type { Basis } from '../basis/adjusted-basis';
import type { SaleEstimate } from '../records/sale-estimate';
import type { WorksheetLine } from '../worksheet';

/** A saved estimate, or one that is still being typed. */
export type Sale = Pick<
  SaleEstimate,
  'saleDate' | 'salePriceCents' | 'sellingExpenses' | 'ownershipUseMet' | 'circumstances'
>;

/** A finding in everyday words. */
export interface Remark {
  key: string;
  title: string;
  text: string;
}

export interface ExclusionTest extends Remark {
  passed: boolean;
}

/** The sale's own figures. From `gainCents` on they are the owner's share. */
export interface Gain {
  sellingExpensesCents: number;
  amountRealizedCents: number;
  /** The adjusted basis, except for a gift that is sold for less than the giver's basis. */
  basisUsedCents: number;
  /** Negative for a loss. It includes a separate unit's part. */
  gainCents: number;
  separateUnit: {
    amountRealizedCents: number;
    gainCents: number;
    taxableCents: number;
    depreciationGainCents: number;
  } | null;
  homeGainCents: number;
  depreciationGainCents: number;
  nonqualifiedGainCents: number;
  exclusionLimitCents: number;
  excludedCents: number;
  taxableCents: number;
  /** The part of `taxableCents` that is unrecaptured §1250 gain, taxed at up to 25% (§1(h)(6)). */
  section1250GainCents: number;
}

/** The tax that the sale adds to the year's bill. */
export interface TaxEstimate {
  lines: WorksheetLine[];
  ratesYear: number;
  /** A sentence on which year's rates were used, and what was assumed. */
  assumptions: string;
  incomeTaxCents: number;
  investmentTaxCents: number;
  stateTaxCents: number;
  totalCents: number;
}

export interface Form8949 {
  code: string;
  adjustmentCents: number;
  gainCents: number;
  /** The part, the box and columns (a) to (h), as they are written on the form. */
  entries: { label: string; value: string }[];
}

export interface Reporting extends Remark {
  required: 'yes' | 'likely' | 'no';
  /** Worth showing unless `required` is `no`. */
  form8949: Form8949;
}

export interface SaleFigures extends Gain {
  kind: 'figures';
  /** As the home stood on the day of the sale. */
  basis: Basis;
  /** From the sale price to the taxable gain. */
  lines: WorksheetLine[];
  /** Ownership, use and look-back, for each spouse. */
  tests: ExclusionTest[];
  /** The owner's own limit is the whole $250,000. */
  fullExclusionAvailable: boolean;
  nonqualifiedDays: number;
  longTerm: boolean;
  /** Null until the owner gives an income. */
  tax: TaxEstimate | null;
  reporting: Reporting;
  /** What could make the figures wrong or surprising. */
  warnings: Remark[];
  /** The price at which tax starts, the dates that matter, and what the improvements save. */
  aids: Remark[];
}

/** A sale that the app does not model gets no figures. */
export interface SaleReferral {
  kind: 'referral';
  referrals: Remark[];
}

export type SaleResult = SaleFigures | SaleReferral;

import type { Adjustment } from './adjustment';
import type { DocumentRow } from './document';
import type { Expense } from './expense';
import type { Project } from './project';
import type { Property } from './property';
import type { SaleEstimate } from './sale-estimate';

/** One home's rows that are not deleted, in no particular order. Every figure is worked out from these. */
export interface PropertyRecords {
  property: Property;
  expenses: readonly Expense[];
  adjustments: readonly Adjustment[];
  projects: readonly Project[];
  documents: readonly DocumentRow[];
  saleEstimates: readonly SaleEstimate[];
  /** Rows that this version of the app cannot read. While there are any, the totals are incomplete. */
  unreadableCount: number;
}

export function latestSaleEstimate(records: PropertyRecords): SaleEstimate | null {
  return records.saleEstimates.reduce<SaleEstimate | null>(
    (latest, estimate) => (latest === null || estimate.updatedAt > latest.updatedAt ? estimate : latest),
    null,
  );
}

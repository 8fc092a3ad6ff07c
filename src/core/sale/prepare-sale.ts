import { adjustedBasis } from '../basis/adjusted-basis';
import type { BasisRecords } from '../basis/adjustment-effects';
import type { Property } from '../records/property';
import { sumDepreciation } from './depreciation';
import { exclusionFor, type Exclusion, type SaleTiming } from './exclusion';
import { listExclusionWarnings } from './exclusion-warnings';
import type { GainTerms } from './gain';
import { nonqualifiedUse } from './nonqualified-use';
import { listRecordWarnings } from './record-warnings';
import type { Remark } from './sale-result';
import { timingAids } from './timing-aids';

type FixedTerms = Omit<GainTerms, 'sellingExpenses'>;

export interface PreparedSale {
  property: Property;
  exclusion: Exclusion;
  terms: FixedTerms;
  termsWithoutImprovements: FixedTerms;
  warnings: Remark[];
  timingAids: Remark[];
}

/** The part of an estimate that depends on neither price nor selling expenses. It holds every pass over the records. */
export function prepareSale(records: BasisRecords, timing: SaleTiming): PreparedSale {
  const { property } = records;
  const exclusion = exclusionFor(property, timing);
  return {
    property,
    exclusion,
    terms: buildTerms(records, timing, exclusion),
    termsWithoutImprovements: buildTerms({ ...records, expenses: [] }, timing, exclusion),
    warnings: [...listRecordWarnings(records, timing), ...listExclusionWarnings(property, timing, exclusion)],
    timingAids: timingAids(property, timing, exclusion),
  };
}

function buildTerms(records: BasisRecords, timing: SaleTiming, exclusion: Exclusion): FixedTerms {
  const basis = adjustedBasis(records, timing.saleDate);
  return {
    basis,
    depreciation: sumDepreciation(basis.adjustments, timing.circumstances),
    share: records.property.history.share,
    separateUnit: timing.circumstances.separateUnit,
    nonqualified: nonqualifiedUse(records.property, exclusion),
    limitCents: exclusion.limitCents,
  };
}

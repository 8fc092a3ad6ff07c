import type { AdjustmentEffect } from '../basis/adjustment-effects';
import { isDepreciation, LAST_DAY_OF_EXCLUDABLE_DEPRECIATION } from '../basis/adjustment-kinds';
import { lastDayOf } from '../dates';
import type { AdjustmentKind } from '../records/adjustment';
import type { SaleCircumstances } from '../records/sale-circumstances';

/** Depreciation that still reduces the basis, so excluding the share that stepped up at a death. */
export interface Depreciation {
  totalCents: number;
  /** Claimed on the dwelling in any year. */
  claimedCents: number;
  /** The part of `claimedCents` after May 6, 1997, which cannot be excluded (§121(d)(6)). */
  barredCents: number;
  /** On the separate unit, claimed or not. */
  unitCents: number;
  unitClaimedCents: number;
}

export function sumDepreciation(effects: readonly AdjustmentEffect[], circumstances: SaleCircumstances): Depreciation {
  const depreciation = { totalCents: 0, claimedCents: 0, barredCents: 0, unitCents: 0, unitClaimedCents: 0 };
  for (const { adjustment, countedCents } of effects) {
    const { kind, date } = adjustment;
    if (!isDepreciation(kind)) continue;
    const amountCents = Math.abs(countedCents);
    const claimedCents = kind === 'unclaimed_depreciation' ? 0 : amountCents;
    depreciation.totalCents += amountCents;
    if (circumstances.separateUnit !== null && isUnitDepreciation(kind, circumstances)) {
      depreciation.unitCents += amountCents;
      depreciation.unitClaimedCents += claimedCents;
    } else {
      depreciation.claimedCents += claimedCents;
      if (lastDayOf(date) > LAST_DAY_OF_EXCLUDABLE_DEPRECIATION) depreciation.barredCents += claimedCents;
    }
  }
  return depreciation;
}

/** For a home with a separate unit. The general kind is the dwelling's only if the dwelling had business use too. */
export function isUnitDepreciation(kind: AdjustmentKind, circumstances: SaleCircumstances): boolean {
  return kind === 'depreciation' ? !hasDwellingBusinessUse(circumstances) : isDepreciation(kind);
}

export function hasDwellingBusinessUse({ homeOffice, residence }: SaleCircumstances): boolean {
  return homeOffice || residence.absences.some(({ reason }) => reason === 'rented');
}

import type { AdjustmentEffect } from '../basis/adjustment-effects';
import { isDepreciation, LAST_DAY_OF_EXCLUDABLE_DEPRECIATION } from '../basis/adjustment-kinds';
import { lastDayOf } from '../dates';

/** Depreciation that still reduces the basis, so excluding the share that stepped up at a death. */
export interface Depreciation {
  totalCents: number;
  /** Claimed on the dwelling in any year. */
  claimedCents: number;
  /** The part of `claimedCents` after May 6, 1997, which cannot be excluded (§121(d)(6)). */
  barredCents: number;
  unitCents: number;
}

export function sumDepreciation(effects: readonly AdjustmentEffect[], hasSeparateUnit: boolean): Depreciation {
  const depreciation = { totalCents: 0, claimedCents: 0, barredCents: 0, unitCents: 0 };
  for (const { adjustment, countedCents } of effects) {
    const { kind, date } = adjustment;
    if (!isDepreciation(kind)) continue;
    const amountCents = Math.abs(countedCents);
    depreciation.totalCents += amountCents;
    if (kind === 'unit_depreciation' && hasSeparateUnit) {
      depreciation.unitCents += amountCents;
    } else if (kind !== 'unclaimed_depreciation') {
      depreciation.claimedCents += amountCents;
      if (lastDayOf(date) > LAST_DAY_OF_EXCLUDABLE_DEPRECIATION) depreciation.barredCents += amountCents;
    }
  }
  return depreciation;
}

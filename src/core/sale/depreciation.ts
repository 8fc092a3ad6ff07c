import type { AdjustmentEffect } from '../basis/adjustment-effects';
import { isDepreciation, LAST_DAY_OF_EXCLUDABLE_DEPRECIATION } from '../basis/adjustment-kinds';
import { lastDayOf } from '../dates';

/** What is still in the basis: the share that stepped up at a death has shed its own. */
export interface Depreciation {
  totalCents: number;
  /** Claimed on the dwelling after May 6, 1997, which cannot be excluded (§121(d)(6)). */
  barredCents: number;
  unitCents: number;
}

export function depreciationIn(effects: readonly AdjustmentEffect[], hasSeparateUnit: boolean): Depreciation {
  const depreciation = { totalCents: 0, barredCents: 0, unitCents: 0 };
  for (const { adjustment, countedCents } of effects) {
    const { kind, date } = adjustment;
    if (!isDepreciation(kind)) continue;
    depreciation.totalCents -= countedCents;
    if (kind === 'unit_depreciation' && hasSeparateUnit) {
      depreciation.unitCents -= countedCents;
    } else if (kind !== 'unclaimed_depreciation' && lastDayOf(date) > LAST_DAY_OF_EXCLUDABLE_DEPRECIATION) {
      depreciation.barredCents -= countedCents;
    }
  }
  return depreciation;
}

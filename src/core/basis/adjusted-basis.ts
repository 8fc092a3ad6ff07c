import type { CalendarDate } from '../dates';
import { sumCents } from '../money';
import type { WorksheetLine } from '../worksheet';
import { adjustmentEffects, type AdjustmentEffect, type BasisRecords } from './adjustment-effects';
import { adjustmentLines, costLines, totalLines } from './basis-lines';
import { CLOSING_COSTS } from './closing-costs';
import { costCounts } from './cost-catalog';
import { totalImprovements, type Improvements } from './improvements';
import { startingBasis } from './starting-basis';
import { precedes, steppedUpCents, stepUpLines, stepUpOf } from './step-up';

/** Every amount is the whole home's. A part owner's share is taken at the sale. */
export interface Basis {
  lines: WorksheetLine[];
  adjustedBasisCents: number;
  /** What a loss is measured from. It is lower only for a gift that was worth less than the giver's basis. */
  basisForLossCents: number;
  /** Those that count. */
  closingCostsCents: number;
  improvements: Improvements;
  adjustments: AdjustmentEffect[];
}

/** Pub. 523, Worksheet 2, lines 4 to 6: from all the records, or as the home stood on the day of a sale. */
export function adjustedBasis(records: BasisRecords, saleDate?: CalendarDate): Basis {
  const { property } = records;
  const start = startingBasis(property);
  const stepUp = stepUpOf(property, saleDate);
  const closingCostsCents = sumCents(property.closingCosts.filter((line) => costCounts(CLOSING_COSTS, line)));
  const improvements = totalImprovements(records.expenses, stepUp, saleDate);
  const adjustments = adjustmentEffects(records, saleDate);

  let earlierCents = closingCostsCents + improvements.beforeDeathCents;
  let laterCents = improvements.totalCents - improvements.beforeDeathCents;
  for (const { effectiveDate, beforeStepUpCents } of adjustments) {
    if (precedes(effectiveDate, stepUp)) earlierCents += beforeStepUpCents;
    else laterCents += beforeStepUpCents;
  }
  const totalFrom = (startCents: number): number =>
    (stepUp ? steppedUpCents(startCents + earlierCents, stepUp) : startCents + earlierCents) + laterCents;
  const totalCents = totalFrom(start.cents);

  return {
    lines: [
      ...start.lines,
      ...costLines(closingCostsCents, sumCents(property.closingCosts) - closingCostsCents, improvements),
      ...adjustmentLines(adjustments),
      ...(stepUp ? stepUpLines(start.cents + earlierCents, stepUp) : []),
      ...totalLines(totalCents, property.history.share),
    ],
    adjustedBasisCents: Math.max(0, totalCents),
    basisForLossCents: Math.max(0, totalFrom(start.forLossCents)),
    closingCostsCents,
    improvements,
    adjustments,
  };
}

import fc from 'fast-check';

import { addDays } from '../../../src/core/dates';
import { adjustmentKindSchema } from '../../../src/core/records/adjustment';
import { filingStatusSchema } from '../../../src/core/records/filing-status';
import { acquisitionSchema, spouseDeathSchema } from '../../../src/core/records/property-history';
import { absenceSchema, movingReasonSchema } from '../../../src/core/records/sale-circumstances';
import { anAdjustment, anExpense, aSellingExpense, dollars } from '../../support/records';
import type { Owner } from '../../support/sales';

const SALE_DATE = '2025-06-30';

const upTo = (most: number) => fc.nat(dollars(most));
const sometimes = <Value>(value: fc.Arbitrary<Value>) => fc.oneof(fc.constant(null), fc.constant(null), value);
const daysBack = (most: number) => fc.integer({ min: 1, max: most }).map((days) => addDays(SALE_DATE, -days));
const pastDate = fc.oneof(daysBack(1_500), daysBack(14_000));
const few = <Value>(value: fc.Arbitrary<Value>) => fc.array(value, { maxLength: 4 });
const oneIn = (...denominators: number[]) =>
  fc.constantFrom(...denominators.map((denominator) => ({ numerator: 1, denominator })));

const absence = fc
  .tuple(
    fc.constantFrom(...absenceSchema.shape.reason.options),
    pastDate,
    fc.option(fc.integer({ min: 1, max: 2_000 })),
  )
  .map(([reason, fromDate, days]) => ({ reason, fromDate, toDate: days === null ? null : addDays(fromDate, days) }));

const expense = fc
  .record({
    date: pastDate,
    amountCents: upTo(60_000),
    classification: fc.constantFrom('improvement', 'improvement', 'repair', 'unsure'),
    moneyBack: fc.constantFrom(false, false, false, true),
    replacedDate: sometimes(pastDate),
  })
  .map((fields) => anExpense(fields));

const adjustment = fc
  .record({ kind: fc.constantFrom(...adjustmentKindSchema.options), date: pastDate, amountCents: upTo(40_000) })
  .map((fields) => anAdjustment(fields));

export const owners: fc.Arbitrary<Owner> = fc.record({
  property: fc.record({
    purchaseDate: pastDate,
    purchasePriceCents: upTo(900_000),
    filingStatus: fc.constantFrom('married_joint', ...filingStatusSchema.options),
    primaryResidence: fc.constantFrom(true, true, true, true, false),
  }),
  acquisition: fc.record({
    kind: fc.constantFrom(...acquisitionSchema.shape.kind.options),
    earlierOwnerSinceDate: sometimes(fc.constant('1980-01-01')),
    giverPaidCents: upTo(900_000),
    valueCents: upTo(900_000),
    giftTaxCents: sometimes(upTo(50_000)),
  }),
  share: oneIn(1, 1, 1, 2, 3),
  spouseDeath: sometimes(
    fc.record({
      date: pastDate,
      title: fc.constantFrom(...spouseDeathSchema.shape.title.options),
      valueCents: upTo(1_500_000),
      remarried: fc.boolean(),
    }),
  ),
  expenses: few(expense),
  adjustments: few(adjustment),
  sale: fc.record({
    salePriceCents: upTo(2_000_000),
    ownershipUseMet: fc.boolean(),
    sellingExpenses: fc.option(fc.nat(800)).map((rateBasisPoints) => [aSellingExpense({ rateBasisPoints })]),
  }),
  residence: fc.record({ movedInDate: sometimes(pastDate), absences: few(absence) }),
  spouseResidence: sometimes(
    fc.record({
      livedThere: fc.constant(true),
      ownedSinceDate: sometimes(pastDate),
      movedInDate: pastDate,
      absences: few(absence),
    }),
  ),
  priorSaleDate: sometimes(pastDate),
  spousePriorSaleDate: sometimes(pastDate),
  movingReason: fc.option(fc.constantFrom(...movingReasonSchema.options)),
  separateUnit: sometimes(fc.record({ share: oneIn(2, 3, 4), costCents: sometimes(upTo(300_000)) })),
  received1099S: fc.option(fc.boolean()),
  incomeCents: upTo(700_000),
});

import type { CalendarDate } from '../../src/core/dates';
import {
  PLAIN_CIRCUMSTANCES,
  type MovingReason,
  type Residence,
  type SaleCircumstances,
} from '../../src/core/records/sale-circumstances';
import { span, without } from '../../src/core/sale/periods';
import { datesOf } from './example-dates';
import type { Facts, PersonFacts } from './facts';

/** The answers that an owner with these facts would give on the Sale estimate screen. */
export function circumstancesOf(facts: Facts): SaleCircumstances {
  const { purchaseDate, saleDate } = datesOf(facts);
  const spouse = facts.spouse === 'same' ? facts : facts.spouse;
  return {
    ...PLAIN_CIRCUMSTANCES,
    residence: residenceOf(facts, purchaseDate, saleDate),
    spouseResidence: spouseResidenceOf(facts, purchaseDate, saleDate),
    priorSaleDate: facts.prior_exclusion_sale_date ?? null,
    spousePriorSaleDate: spouse?.prior_exclusion_sale_date ?? null,
    movingReason: movingReasonOf(facts.qualifying_reason),
    received1099S: facts.received_1099s ?? null,
    incomeCents: facts.agi_before_gain ?? null,
  };
}

function spouseResidenceOf(
  facts: Facts,
  purchaseDate: CalendarDate,
  saleDate: CalendarDate,
): SaleCircumstances['spouseResidence'] {
  const { spouse } = facts;
  if (typeof spouse !== 'object') return null;
  // After a remarriage the late spouse's time no longer counts, and the example says nothing of the new spouse's.
  if (facts.remarried) return { movedInDate: null, absences: [], livedThere: false, ownedSinceDate: null };
  const statesUse = spouse.used !== undefined || spouse.meets_tests !== undefined;
  const person = statesUse ? spouse : { ...spouse, used: facts.used, meets_tests: facts.meets_tests };
  return {
    ...residenceOf(person, purchaseDate, saleDate),
    livedThere: true,
    ownedSinceDate: spouse.owned?.[0]?.fromDate ?? null,
  };
}

function residenceOf(person: PersonFacts, purchaseDate: CalendarDate, saleDate: CalendarDate): Residence {
  const used = person.used ?? (person.meets_tests ? span(purchaseDate, saleDate) : []);
  const duty = without(person.extended_duty ?? [], used);
  const movedInDate = used[0]?.fromDate ?? purchaseDate;
  const elsewhere = without(span(movedInDate, saleDate), [...used, ...duty]);
  return {
    movedInDate,
    absences: [
      ...duty.map((period) => ({ ...period, reason: 'service' as const })),
      ...elsewhere.map((period) => ({ ...period, reason: 'elsewhere' as const })),
    ],
  };
}

function movingReasonOf(reason: Facts['qualifying_reason']): MovingReason | null {
  if (!reason || reason === 'none') return null;
  return reason === 'work' || reason === 'health' ? reason : 'unforeseen';
}

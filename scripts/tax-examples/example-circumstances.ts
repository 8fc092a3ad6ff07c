import {
  PLAIN_CIRCUMSTANCES,
  type Absence,
  type MovingReason,
  type Residence,
  type SaleCircumstances,
} from '../../src/core/records/sale-circumstances';
import { overlap, span, without, type Period } from '../../src/core/sale/periods';
import { resolveDates, type ExampleDates } from './example-dates';
import { getSpouseFacts, hasFormerSpouse, type Facts, type PersonFacts } from './facts';

/** The answers that an owner with these facts would give on the Sale estimate screen. */
export function buildCircumstances(facts: Facts): SaleCircumstances {
  const dates = resolveDates(facts);
  const spouse = facts.spouse === 'same' ? facts : getSpouseFacts(facts);
  return {
    ...PLAIN_CIRCUMSTANCES,
    residence: buildResidence(facts, dates, hasFormerSpouse(facts) ? spouse.used : []),
    spouseResidence: buildSpouseResidence(facts, dates),
    priorSaleDate: facts.prior_exclusion_sale_date ?? null,
    spousePriorSaleDate: spouse.prior_exclusion_sale_date ?? null,
    movingReason: toMovingReason(facts.qualifying_reason),
    // With `separate_part`, `depreciation` is the dwelling's own.
    homeOffice: facts.separate_part !== undefined && facts.depreciation !== undefined,
    received1099S: facts.received_1099s ?? null,
    incomeCents: facts.agi_before_gain ?? null,
  };
}

function buildSpouseResidence(facts: Facts, dates: ExampleDates): SaleCircumstances['spouseResidence'] {
  if (facts.spouse === undefined) return null;
  // After a remarriage the late spouse's periods no longer count, and the example gives none for the new spouse.
  if (facts.remarried && facts.spouse !== 'same') {
    return { movedInDate: null, absences: [], livedThere: false, ownedSinceDate: null };
  }
  const spouse = facts.spouse === 'same' ? facts : facts.spouse;
  const hasOwnUse = spouse.used !== undefined || spouse.meets_tests !== undefined;
  const person = hasOwnUse ? spouse : { ...spouse, used: facts.used, meets_tests: facts.meets_tests };
  return { ...buildResidence(person, dates), livedThere: true, ownedSinceDate: spouse.owned?.[0]?.fromDate ?? null };
}

function buildResidence(person: PersonFacts, dates: ExampleDates, formerSpouseUse: Period[] = []): Residence {
  const { purchaseDate, saleDate } = dates;
  const use = person.used ?? (person.meets_tests ? span(purchaseDate, saleDate) : []);
  const duty = without(person.extended_duty ?? [], use);
  const movedInDate = use[0]?.fromDate ?? purchaseDate;
  const otherAbsences = without(span(movedInDate, saleDate), [...use, ...duty]);
  return {
    movedInDate,
    absences: [
      ...toAbsences(duty, 'service'),
      ...toAbsences(overlap(otherAbsences, formerSpouseUse), 'ex_spouse'),
      ...toAbsences(without(otherAbsences, formerSpouseUse), 'elsewhere'),
    ],
  };
}

function toAbsences(periods: Period[], reason: Absence['reason']): Absence[] {
  return periods.map((period) => ({ ...period, reason }));
}

/** Every safe harbor gives the same limit, so any other qualifying reason maps to `unforeseen`. */
function toMovingReason(reason: Facts['qualifying_reason']): MovingReason | null {
  if (!reason || reason === 'none') return null;
  return reason === 'work' || reason === 'health' ? reason : 'unforeseen';
}

import { addYears, type CalendarDate } from '../../src/core/dates';
import { laterOf } from '../../src/core/sale/periods';
import type { Facts } from './facts';

const UNDATED_SALE = '2025-06-30';

export interface ExampleDates {
  purchaseDate: CalendarDate;
  deathDate: CalendarDate | null;
  saleDate: CalendarDate;
}

/** The example's own dates. Where it gives none, dates that leave every test met. */
export function datesOf(facts: Facts): ExampleDates {
  const spouse = typeof facts.spouse === 'object' ? facts.spouse : {};
  const owned = facts.owned?.length ? facts.owned : spouse.owned;
  const giftDate = facts.gift_year === undefined ? undefined : `${facts.gift_year}-01-01`;
  const lastEventDate = facts.spouse_death_date ?? facts.prior_exclusion_sale_date;
  const saleDate =
    facts.sale_date ??
    (owned ?? facts.used)?.at(-1)?.toDate ??
    (lastEventDate ? addYears(lastEventDate, 1) : laterOf(UNDATED_SALE, addYears(giftDate ?? '2000-01-01', 3)));
  const stepsUp = facts.title !== undefined || facts.basis_before_death !== undefined;
  const deathDate = facts.spouse_death_date ?? (stepsUp ? addYears(saleDate, -1) : null);
  const purchaseDate =
    owned?.[0]?.fromDate ?? giftDate ?? facts.used?.[0]?.fromDate ?? addYears(deathDate ?? saleDate, -10);
  return { purchaseDate, deathDate, saleDate };
}

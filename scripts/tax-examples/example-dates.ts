import { addDays, addYears, type CalendarDate } from '../../src/core/dates';
import { laterOf } from '../../src/core/sale/periods';
import { getSpouseFacts, type Facts } from './facts';

const DEFAULT_SALE_DATE = '2025-06-30';

export interface ExampleDates {
  purchaseDate: CalendarDate;
  deathDate: CalendarDate | null;
  saleDate: CalendarDate;
}

/** The example's own dates, with defaults that satisfy the ownership and use tests for those that it omits. */
export function resolveDates(facts: Facts): ExampleDates {
  const ownership = facts.owned?.[0] ?? getSpouseFacts(facts).owned?.[0];
  if (facts.owned && !ownership) throw new Error('owned is empty, and spouse.owned has no period either');
  const giftDate = facts.gift_year === undefined ? undefined : `${facts.gift_year}-01-01`;
  const saleDate = facts.sale_date ?? (ownership ?? facts.used?.at(-1))?.toDate ?? getDefaultSaleDate(facts, giftDate);
  const purchaseDate =
    ownership?.fromDate ?? giftDate ?? facts.used?.[0]?.fromDate ?? addYears(facts.spouse_death_date ?? saleDate, -10);
  const deathDate = facts.spouse_death_date ?? getDefaultDeathDate(facts, purchaseDate, saleDate);
  return { purchaseDate, deathDate, saleDate };
}

function getDefaultSaleDate(facts: Facts, giftDate: CalendarDate | undefined): CalendarDate {
  const eventDate = facts.spouse_death_date ?? facts.prior_exclusion_sale_date;
  if (eventDate !== undefined) return addYears(eventDate, 1);
  return giftDate === undefined ? DEFAULT_SALE_DATE : laterOf(DEFAULT_SALE_DATE, addYears(giftDate, 3));
}

/** An undated death brings the surviving spouse's $500,000 limit only where the filing status implies a recent one. */
function getDefaultDeathDate(facts: Facts, purchaseDate: CalendarDate, saleDate: CalendarDate): CalendarDate | null {
  if (facts.title === undefined && facts.basis_before_death === undefined) return null;
  const isRecent = facts.filing_status === 'married_joint' || facts.filing_status === 'qualifying_surviving_spouse';
  return laterOf(addYears(saleDate, isRecent ? -1 : -3), addDays(purchaseDate, 1));
}

import { addDays, firstDayOf, lastDayOf, type CalendarDate } from '../dates';
import { checkExpenseDate, expenseDateLimits } from '../expenses/expense-date';
import { sumCents } from '../money';
import type { Property } from '../records/property';
import type { PropertyRecords } from '../records/property-records';
import { flagDuplicates } from './duplicates';
import { isIncluded, type CompleteRow, type ImportRow } from './import-row';
import { CLOSING_COST, HOME_PRICE } from './rows/home-price';

const CLOSING_WINDOW_DAYS = 45;

/** Holds a file's rows against what the home already has on record. */
export function reviewRows(rows: readonly ImportRow[], records: PropertyRecords, today: CalendarDate): ImportRow[] {
  const limits = expenseDateLimits(records, today);
  const partOfPurchase = purchaseMatcher(records.property);
  const checked = rows.map((row) => {
    if (!isIncluded(row)) return row;
    const date = checkExpenseDate(row.date, limits);
    const reason = partOfPurchase(row) ?? (date.ok ? null : date.message);
    return reason === null ? row : { ...row, leftOut: reason, flag: reason };
  });
  return flagDuplicates(checked, records.expenses);
}

function purchaseMatcher({
  purchaseDate,
  purchasePriceCents,
  closingCosts,
}: Property): (row: CompleteRow) => string | null {
  const closingCents = sumCents(closingCosts);
  const prices = [purchasePriceCents, purchasePriceCents + closingCents];
  const costs = [closingCents, ...closingCosts.map((cost) => cost.amountCents)];
  const [from, until] = [addDays(purchaseDate, -CLOSING_WINDOW_DAYS), addDays(purchaseDate, CLOSING_WINDOW_DAYS)];
  return ({ amountCents, date, aboutHouse, standing }) => {
    if (amountCents === 0 || (aboutHouse && standing !== 'unsure')) return null;
    if (prices.includes(amountCents)) return HOME_PRICE;
    const isAtClosing = firstDayOf(date) <= until && lastDayOf(date) >= from;
    return isAtClosing && standing !== 'improvement' && costs.includes(amountCents) ? CLOSING_COST : null;
  };
}

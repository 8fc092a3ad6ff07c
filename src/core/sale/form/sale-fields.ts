import { firstDayOf, precisionOf, type CalendarDate } from '../../dates';
import { parseTypedMoney } from '../../money';
import type { SellingExpense } from '../../records/sale-estimate';
import { failure, success, type Result } from '../../result';
import { typedField, typedPartialDate, type TypedField } from '../../typed-fields';

function parseTypedPercent(text: string): Result<number> {
  const bare = text.normalize('NFKC').replace('%', '').trim();
  const isPercent = /^(\d{1,3}(\.\d{0,2})?|\.\d{1,2})$/.test(bare) && Number(bare) <= 100;
  return isPercent
    ? success(Math.round(Number(bare) * 100))
    : failure('unreadable', 'Enter a percentage up to 100, with at most two decimals, like 5.25.');
}

/** In basis points. */
export const typedPercent: TypedField<number> = typedField(parseTypedPercent);

type SellingAmount = Pick<SellingExpense, 'amountCents' | 'rateBasisPoints'> | null;

/** Dollars, or with a % sign a share of the sale price. Null when blank. */
export const typedSellingAmount: TypedField<SellingAmount> = typedField<SellingAmount>((text) => {
  if (text.replace('%', '').trim() === '') return success(null);
  const isRate = text.includes('%');
  const parsed = isRate ? parseTypedPercent(text) : parseTypedMoney(text);
  if (!parsed.ok) return parsed;
  return success({ amountCents: isRate ? 0 : parsed.value, rateBasisPoints: isRate ? parsed.value : null });
});

/** Few remember the day of a move, so a month stands for its first day. */
export function typedMoveDate(today: CalendarDate): TypedField<CalendarDate> {
  return typedPartialDate(today)
    .refine((date) => precisionOf(date) !== 'year', { message: 'Add the month, like 6/2004.', abort: true })
    .transform(firstDayOf);
}

import { formatDate } from '../../core/dates';
import { formatMoney } from '../../core/money';
import { signedAmountCents, type Expense } from '../../core/records/expense';
import type { Option } from '../../ui/fields/choice';

/** An expense in a list to choose from. */
export function expenseOption(expense: Expense): Option<string> {
  return {
    value: expense.id,
    label: expense.title,
    hint: `${formatDate(expense.date)} · ${formatMoney(signedAmountCents(expense))}`,
  };
}

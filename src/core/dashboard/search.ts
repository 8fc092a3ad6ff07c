import { formatDecimalDollars } from '../money';
import type { Expense } from '../records/expense';

export type ExpenseSearch = (query: string) => (expense: Expense) => boolean;

/** Matches when every word is in the title, contractor, notes or amount. It prepares each version of a row once. */
export function createExpenseSearch(): ExpenseSearch {
  const texts = new WeakMap<Expense, string>();

  function textOf(expense: Expense): string {
    const { title, contractor, notes, amountCents } = expense;
    const text =
      texts.get(expense) ?? plain(`${title} ${contractor ?? ''} ${notes ?? ''} $${formatDecimalDollars(amountCents)}`);
    texts.set(expense, text);
    return text;
  }

  return (query) => {
    const words = plain(query).split(/\s+/).filter(Boolean);
    return (expense) => words.every((word) => textOf(expense).includes(word));
  };
}

/** "Peña" is found as "pena", "Lowe’s" as "lowes", and "$18,900" as "18900". */
function plain(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|[,'’]/g, '')
    .toLowerCase();
}

import { yearOf } from '../dates';
import { formatDecimalDollars } from '../money';
import { signedAmountCents, standingOf, type Expense } from '../records/expense';
import type { Property } from '../records/property';
import { NO_IMPROVEMENTS } from './selection';

const COLUMNS = ['property', 'date', 'year', 'category', 'title', 'contractor', 'classification', 'amount_usd'];

/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';

/**
 * What a spreadsheet would run as a formula, which a negative amount is not. Text that already starts
 * with an apostrophe gets another, so that importing can always take exactly one off.
 */
const FORMULA = /^(?!-\d+\.\d\d$)'*[=+\-@＝＋－＠\t\r]/;

export async function expensesCsv(property: Property, expenses: readonly Expense[]): Promise<string> {
  const { default: Papa } = await import('papaparse');
  const rows = expenses.map((expense) => [
    property.nickname,
    expense.date,
    yearOf(expense.date),
    expense.category,
    expense.title,
    expense.contractor,
    standingOf(expense),
    formatDecimalDollars(signedAmountCents(expense)),
  ]);
  const data = rows.length > 0 ? rows : [[property.nickname, '', '', '', NO_IMPROVEMENTS, '', '', '']];
  return `${BYTE_ORDER_MARK}${Papa.unparse({ fields: COLUMNS, data }, { escapeFormulae: FORMULA })}\r\n`;
}

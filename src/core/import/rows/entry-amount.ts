import { formatMoney, MAX_AMOUNT_CENTS } from '../../money';
import { failure, success, type Result } from '../../result';
import { amountIn, type CellAmount, type DecimalMark } from '../cells/amount';
import type { Table } from '../layout/table';
import type { Entry } from './entry';

/** A line's money as the file writes it, before it is known which sign is spending. */
export interface EntryAmount extends CellAmount {
  moneyInCents: number;
}

export const NO_AMOUNT = failure('missing', 'It has no amount.');

const OTHER_CURRENCY = /[€£¥₹]|\b(?:eur|gbp|cad|aud|mxn|chf|jpy|inr)\b|\b(?:c|ca|a|mx)\$/i;

export function entryAmount(entry: Entry, table: Table, decimalMark: DecimalMark): Result<EntryAmount> {
  const cells = [...entry.amounts, ...entry.moneyIn];
  if (cells.length === 0) return NO_AMOUNT;
  if (!/^(?:usd|us ?\$|\$|(?:us )?dollars?|)$/i.test(entry.currency)) {
    return failure('currency', `It is in ${entry.currency}, not US dollars.`);
  }
  if (isCutAtComma(entry, table)) return failure('cut', 'A comma has cut its amount into two cells.');

  const total: EntryAmount = { cents: 0, moneyInCents: 0, estimated: entry.estimated, credit: false };
  for (const [index, cell] of cells.entries()) {
    const amount = amountIn(cell, decimalMark);
    if (amount === null) {
      const problem = OTHER_CURRENCY.test(cell) ? 'is not in US dollars' : 'cannot be read as an amount';
      return failure('unreadable', `“${cell}” ${problem}.`);
    }
    if (index < entry.amounts.length) total.cents += amount.cents;
    else total.moneyInCents += Math.abs(amount.cents);
    total.estimated ||= amount.estimated;
    total.credit ||= amount.credit;
  }

  if (entry.quantity !== '') {
    const number = entry.quantity.replace(/^x|[a-z][a-z .]*$/gi, '');
    const hundredths = amountIn(number, decimalMark)?.cents;
    if (hundredths === undefined) return failure('unreadable', `“${entry.quantity}” cannot be read as a quantity.`);
    // A return has a minus on its price, its quantity or both.
    const sign = Math.min(total.cents, hundredths) < 0 ? -1 : 1;
    total.cents = sign * Math.round(Math.abs(total.cents * hundredths) / 100);
  }
  if (Math.abs(total.cents) + total.moneyInCents <= MAX_AMOUNT_CENTS) return success(total);
  return failure('too_large', `Its amount is over the limit of ${formatMoney(MAX_AMOUNT_CENTS)}.`);
}

/** In a CSV typed by hand, $3,200 with no quotes around it becomes "$3" and "200". */
function isCutAtComma({ line: { cells } }: Entry, { header, roles }: Table): boolean {
  if (cells.length <= (header?.cells.length ?? Infinity)) return false;
  return roles.some(
    (role, index) =>
      role === 'amount' &&
      /^\D*\d{1,3}$/.test(cells[index] ?? '') &&
      /^\d{3}(?:\.\d\d)?\)?$/.test(cells[index + 1] ?? ''),
  );
}

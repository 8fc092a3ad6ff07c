import { formatMoney, MAX_AMOUNT_CENTS } from '../../money';
import { failure, success, type Result } from '../../result';
import { parseAmount, roundCents, type CellAmount, type DecimalMark } from '../cells/amount';
import type { Role, Table } from '../layout/table';
import type { Entry } from './entry';

/** A line's money as the file writes it, before it is known which sign is spending. */
export interface EntryAmount extends CellAmount {
  moneyInCents: number;
}

export interface PricedEntry {
  entry: Entry;
  amount: EntryAmount;
}

export const NO_AMOUNT = failure('missing', 'It has no amount.');

const TEXT_ROLES: readonly Role[] = ['title', 'contractor', 'category', 'notes'];
const US_DOLLARS = /^(?:usd|us ?\$|\$|(?:us )?dollars?|)$/i;
const OTHER_CURRENCY = /[€£¥₹]|\b(?:eur|gbp|cad|aud|mxn|chf|jpy|inr)\b|\b(?:c|ca|a|mx)\$/i;

export function readEntryAmount(entry: Entry, table: Table, decimalMark: DecimalMark): Result<EntryAmount> {
  if (entry.amounts.length + entry.moneyIn.length === 0) return NO_AMOUNT;
  if (!US_DOLLARS.test(entry.currency)) return failure('currency', `It is in ${entry.currency}, not US dollars.`);
  if (isSplitAtComma(entry, table)) return failure('split', 'A comma has cut its amount into two cells.');

  const amount = sumCells(entry.amounts, decimalMark);
  if (!amount.ok) return amount;
  const moneyIn = sumCells(entry.moneyIn, decimalMark);
  if (!moneyIn.ok) return moneyIn;
  const surcharge = sumCells(entry.surcharges, decimalMark);
  if (!surcharge.ok) return surcharge;
  const quantity = parseQuantity(entry.quantity, decimalMark);
  if (quantity === null) return failure('unreadable', `“${entry.quantity}” cannot be read as a quantity.`);

  // A return has a minus on its price, its quantity or both.
  const sign = Math.min(amount.value.cents, quantity) < 0 ? -1 : 1;
  const cents =
    sign * roundCents(Math.abs(amount.value.cents * quantity) * entry.scale + Math.abs(surcharge.value.cents));
  const moneyInCents = roundCents(Math.abs(moneyIn.value.cents) * entry.scale);
  if (Math.abs(cents) + moneyInCents > MAX_AMOUNT_CENTS) {
    return failure('too_large', `Its amount is over the limit of ${formatMoney(MAX_AMOUNT_CENTS)}.`);
  }
  return success({
    cents,
    moneyInCents,
    estimated: entry.estimated || amount.value.estimated,
    credit: amount.value.credit,
  });
}

function sumCells(cells: readonly string[], decimalMark: DecimalMark): Result<CellAmount> {
  const total: CellAmount = { cents: 0, estimated: false, credit: false };
  for (const cell of cells) {
    const amount = parseAmount(cell, decimalMark);
    if (amount === null) {
      const problem = OTHER_CURRENCY.test(cell) ? 'is not in US dollars' : 'cannot be read as an amount';
      return failure('unreadable', `“${cell}” ${problem}.`);
    }
    total.cents += amount.cents;
    total.estimated ||= amount.estimated;
    total.credit ||= amount.credit;
  }
  return success(total);
}

/** Accepts "3", "x3" and "12.5 sq ft". An empty cell means 1. */
function parseQuantity(text: string, decimalMark: DecimalMark): number | null {
  if (text === '') return 1;
  const amount = parseAmount(text.replace(/^x|[a-z][a-z .]*$/gi, ''), decimalMark);
  return amount && amount.cents / 100;
}

/** In a CSV, $3,200 with no quotes around it becomes "$3" and "200". */
function isSplitAtComma({ line: { cells } }: Entry, { header, roles }: Table): boolean {
  const isWiderThanHeader = cells.length > (header?.cells.length ?? Infinity);
  return roles.some((role, index) => {
    if (role !== 'amount' && role !== 'moneyIn') return false;
    const [cell = '', nextCell = ''] = cells.slice(index, index + 2);
    if (!/^\D*\d{1,3}$/.test(cell) || !/^\d{3}(?:\.\d\d)?\)?$/.test(nextCell)) return false;
    // An empty last cell may be only a trailing comma, unless the two numbers are also formatted differently.
    const isFormatMixed = cell.includes('$') || nextCell.includes('.');
    const hasExtraCell = isWiderThanHeader && (cells.at(-1) !== '' || isFormatMixed);
    return hasExtraCell || TEXT_ROLES.includes(roles[index + 1] ?? 'unused');
  });
}

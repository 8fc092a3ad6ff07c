import { isAmount } from '../cells/value';
import { highestFirst, isRunning, named, shareOf, type Column } from './column';
import { nameRank } from './column-names';

/** One way to work out what each line cost. */
export interface MoneyColumns {
  amounts: readonly Column[];
  moneyIn?: Column;
  quantity?: Column;
}

/** The likeliest way first. More than one means that the file leaves it open. */
export function findMoneyColumns(columns: readonly Column[]): MoneyColumns[] {
  const numbers = columns.filter((column) => shareOf(column, isAmount) >= (column.name === '' ? 0.7 : 0.3));
  const costs = numbers.filter((column) => /^(?:amount|cost)$/.test(column.name) || !isRunning(column, numbers));
  const empty = columns.filter((column) => column.values.length === 0);
  const ways = [outAndIn([...costs, ...empty]), byName(costs), byContents(costs)];
  return ways.find((found) => found.length > 0) ?? [];
}

function outAndIn(columns: readonly Column[]): MoneyColumns[] {
  const [out] = named(columns, 'moneyOut');
  const moneyIn = named(columns, 'moneyIn').find((column) => column !== out);
  const isPair = out && moneyIn && out.values.length + moneyIn.values.length > 0 && takeTurns(out, moneyIn);
  return isPair ? [{ amounts: [out], moneyIn }] : [];
}

function byName(columns: readonly Column[]): MoneyColumns[] {
  const [quantity] = named(columns, 'quantity');
  const [unitPrice] = named(columns, 'unitPrice');
  const parts = named(columns, 'partOfCost');
  const wholes = [...named(columns, 'cost'), ...named(columns, 'moneyOut')];
  const [whole, ...others] = wholes.filter((column) => !quantity || column !== unitPrice);
  const [refund] = named(columns, 'refund');
  if (!whole) {
    if (unitPrice && !parts.some((part) => /sub ?total/.test(part.name))) return [{ amounts: [unitPrice], quantity }];
    if (parts.length > 0) return [{ amounts: parts, moneyIn: refund }];
    return named(columns, 'plannedCost').map((column) => ({ amounts: [column] }));
  }

  const moneyIn = /\bnet\b/.test(whole.name) ? undefined : refund;
  const rivals = others.filter((other) => nameRank(other.name, 'cost') === nameRank(whole.name, 'cost'));
  const ways: MoneyColumns[] = [whole, ...rivals.filter((rival) => !addUpTo(whole, [rival]))].map((column) => ({
    amounts: [column],
    moneyIn,
  }));
  if (/\b(?:total|paid|spent|actual|amount|ext|extended|net)\b/.test(whole.name)) return ways;
  // A bare "Cost" or "Price" may or may not take in the columns beside it.
  if (parts.length > 0 && !addUpTo(whole, parts)) ways.push({ amounts: [whole, ...parts], moneyIn });
  const hasSeveral = quantity?.cents.some((hundredths) => hundredths !== null && hundredths !== 100);
  if (hasSeveral && !unitPrice) ways.push({ amounts: [whole], moneyIn, quantity });
  return ways;
}

function byContents(columns: readonly Column[]): MoneyColumns[] {
  const possible = columns.filter((column) => nameRank(column.name, 'notMoney') === 0 && !countsUp(column));
  const withCents = possible.filter((column) => shareOf(column, (value) => /[$(-]|[.,]\d\d/.test(value)) >= 0.3);
  const likely = highestFirst(
    withCents.length > 0 ? withCents : possible,
    (column) => column.cents.filter(Boolean).length,
  );
  const [left, right] = withCents;
  // With no names to go by, banks put withdrawals before deposits.
  if (left && right && takeTurns(left, right)) {
    return [
      { amounts: [left], moneyIn: right },
      { amounts: [right], moneyIn: left },
    ];
  }
  return likely.map((column) => ({ amounts: [column] }));
}

function takeTurns(one: Column, other: Column): boolean {
  const both = one.cents.filter((cents, line) => cents && other.cents[line]).length;
  // A line of totals fills both.
  return both <= (one.cents.length > 2 ? 1 : 0) + one.cents.length / 10;
}

function addUpTo(whole: Column, parts: readonly Column[]): boolean {
  return whole.cents.every((cents, line) => {
    const sum = parts.reduce((total, part) => total + (part.cents[line] ?? 0), 0);
    return sum === 0 || Math.abs(sum) === Math.abs(cents ?? 0);
  });
}

/** Row or check numbers. */
function countsUp({ cents }: Column): boolean {
  return (
    cents.length > 1 && cents.every((hundredths, line) => line === 0 || hundredths === (cents[line - 1] ?? 0) + 100)
  );
}

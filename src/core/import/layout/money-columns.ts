import { isAmount } from '../cells/value';
import { highestFirst, isRunning, named, shareOf, type Column } from './column';
import { nameRank } from './column-names';

/** One way to work out what each line cost. */
export interface MoneyColumns {
  amounts: readonly Column[];
  moneyIn?: Column;
  quantity?: Column;
  surcharges?: readonly Column[];
}

const COST_WORD =
  /^(?:total|grand|amount|amt|paid|spent|costs?|price|actuals?|final|net|line|item|order|invoice|project|ext|extended|usd|incl?|including|with|w|after|plus|tax|out|of|pocket|to|date|we|i)$/;

/** The likeliest way first. More than one means that the file leaves it open. */
export function findMoneyColumns(columns: readonly Column[]): MoneyColumns[] {
  const numbers = columns.filter((column) => shareOf(column, isAmount) >= (column.name === '' ? 0.7 : 0.3));
  const costs = numbers.filter((column) => /^(?:amount|cost)$/.test(column.name) || !isRunning(column, numbers));
  const empty = columns.filter((column) => column.values.length === 0);
  const nonZero = costs.filter((column) => column.values.some((value) => /[1-9]/.test(value)));
  const ways = [
    findDebitAndCredit([...costs, ...empty]),
    findByName(nonZero),
    findByName(costs),
    findByContents(nonZero),
  ];
  return ways.find((found) => found.length > 0) ?? [];
}

function findDebitAndCredit(columns: readonly Column[]): MoneyColumns[] {
  const [out] = named(columns, 'moneyOut');
  const moneyIn = named(columns, 'moneyIn').find((column) => column !== out);
  const isPair = out && moneyIn && out.values.length + moneyIn.values.length > 0 && areRarelyBothFilled(out, moneyIn);
  return isPair ? [{ amounts: [out], moneyIn }] : [];
}

function findByName(columns: readonly Column[]): MoneyColumns[] {
  const [quantity] = named(columns, 'quantity');
  const [unitPrice] = named(columns, 'unitPrice');
  const [refund] = named(columns, 'refund');
  const parts = named(columns, 'partOfCost');
  const costs = [...new Set([...named(columns, 'cost'), ...named(columns, 'moneyOut')])];
  const [cost, ...alternatives] = rankCosts(costs.filter((column) => !quantity || column !== unitPrice));
  if (!cost) {
    const [extendedPrice] = named(columns, 'extendedPrice');
    if (extendedPrice && !(unitPrice && quantity && isDiscountedUnitPrice(unitPrice, quantity, extendedPrice)))
      return [{ amounts: [extendedPrice], surcharges: parts }];
    if (unitPrice && !parts.some((part) => /sub ?total/.test(part.name)))
      return [{ amounts: [unitPrice], quantity, surcharges: parts }];
    if (parts.length > 0) return [{ amounts: parts, moneyIn: refund }];
    return named(columns, 'plannedCost').map((column) => ({ amounts: [column] }));
  }

  const moneyIn = /\bnet\b/.test(cost.name) ? undefined : refund;
  const candidates = [cost, ...alternatives.filter((other) => !addUpTo(cost, [other]))];
  const options: MoneyColumns[] = candidates.map((column) => ({ amounts: [column], moneyIn }));
  // "Improvement cost" and "Repair cost", with one filled per row.
  if (candidates.length > 1 && hasUnknownQualifier(cost) && areMutuallyExclusive(candidates))
    options.unshift({ amounts: candidates, moneyIn });
  if (/\b(?:total|paid|spent|actual|amount|ext|extended|net)\b/.test(cost.name)) return options;

  // A bare "Cost" or "Price" may or may not include the columns beside it.
  if (parts.length > 0 && !addUpTo(cost, parts)) options.push({ amounts: [cost, ...parts], moneyIn });
  const hasMultiples = quantity?.cents.some((hundredths) => hundredths !== null && hundredths !== 100);
  if (hasMultiples && !unitPrice) options.push({ amounts: [cost], moneyIn, quantity });
  return options;
}

/**
 * Returns the best cost column and those that could be it instead. `costs` is sorted by name rank,
 * but "Insurance paid" must not silently outrank "Cost".
 */
function rankCosts(costs: readonly Column[]): Column[] {
  const best = costs.find((column) => column.name.includes('total') || !hasUnknownQualifier(column)) ?? costs[0];
  if (!best) return [];
  return [
    best,
    ...costs.filter((other) => other !== best && nameRank(other.name, 'cost') >= nameRank(best.name, 'cost')),
  ];
}

/** A store's "Net unit price" can hold the whole line's price, which must not be multiplied by `quantity` again. */
function isDiscountedUnitPrice(unitPrice: Column, quantity: Column, extendedPrice: Column): boolean {
  const discounts = extendedPrice.cents.map((extendedCents, index) => {
    const lineCents = ((unitPrice.cents[index] ?? 0) * (quantity.cents[index] ?? 100)) / 100;
    return Math.abs(extendedCents ?? 0) - Math.round(Math.abs(lineCents));
  });
  return discounts.some((cents) => cents > 0) && discounts.every((cents) => cents >= 0);
}

function hasUnknownQualifier({ name }: Column): boolean {
  return name.split(' ').some((word) => !COST_WORD.test(word));
}

function findByContents(columns: readonly Column[]): MoneyColumns[] {
  const possible = columns.filter((column) => nameRank(column.name, 'notMoney') === 0 && !isSequence(column));
  const withCents = possible.filter((column) => shareOf(column, (value) => /[$(-]|[.,]\d\d/.test(value)) >= 0.3);
  const likely = highestFirst(
    withCents.length > 0 ? withCents : possible,
    (column) => column.cents.filter(Boolean).length,
  );
  const [left, right] = withCents;
  // Banks put withdrawals before deposits.
  const options: MoneyColumns[] =
    left && right && areRarelyBothFilled(left, right)
      ? [
          { amounts: [left], moneyIn: right },
          { amounts: [right], moneyIn: left },
        ]
      : likely.map((column) => ({ amounts: [column] }));
  // One column per room or kind of work, such as "Improvements" and "Repairs".
  if (likely.length > 1 && likely.every(({ name }) => name !== '') && areMutuallyExclusive(likely)) {
    options.unshift({ amounts: possible.filter((column) => likely.includes(column)) });
  }
  return options;
}

function areMutuallyExclusive(columns: readonly Column[]): boolean {
  return columns.every((column, index) =>
    columns.slice(index + 1).every((other) => areRarelyBothFilled(column, other)),
  );
}

function areRarelyBothFilled(one: Column, other: Column): boolean {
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
function isSequence({ cents }: Column): boolean {
  return (
    cents.length > 1 && cents.every((hundredths, line) => line === 0 || hundredths === (cents[line - 1] ?? 0) + 100)
  );
}

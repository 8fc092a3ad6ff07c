import { guessCents } from '../cells/amount';
import { cellAt } from '../files/sheet';
import type { Entry } from './entry';
import type { PricedEntry } from './entry-amount';

/**
 * For unsigned amounts, returns the entries that move the balance against the majority, which are money in.
 * Spending lowers a bank account's balance and raises a card's, and the file may be sorted in either direction.
 */
export function findCreditsByBalance(entries: readonly PricedEntry[], balanceIndex: number): Entry[] {
  const balances = entries.map(({ entry }) => guessCents(cellAt(entry.line, balanceIndex)) ?? NaN);
  const findChanges = (previousOffset: number, sign: number): Entry[] =>
    entries
      .filter(
        ({ amount }, index) =>
          (balances[index] ?? NaN) - (balances[index + previousOffset] ?? NaN) === sign * amount.cents,
      )
      .map(({ entry }) => entry);
  const countChanges = (previousOffset: number): number =>
    findChanges(previousOffset, 1).length + findChanges(previousOffset, -1).length;

  const previousOffset = countChanges(-1) >= countChanges(1) ? -1 : 1;
  const increases = findChanges(previousOffset, 1);
  const decreases = findChanges(previousOffset, -1);
  return increases.length <= decreases.length ? increases : decreases;
}

import { formatMoney } from '../../money';
import { CARD_CHARGE } from '../cells/keywords';
import { wordsOf } from '../cells/words';
import { nameWords } from '../layout/column-names';
import type { Table } from '../layout/table';
import type { Ask } from '../questions';
import type { PricedEntry } from './entry-amount';
import { CARD_THANKS, entryWords, SAYS_REFUND } from './money-movement';

const SAYS_MONEY_IN =
  /\b(?:payroll|paychecks?|salary|direct dep\w*|cash ?back|payments and credits)\b|\bincome\b(?! tax)/;

/** `entries` are those with no type that states the direction of their money. */
export function findSpendingSign(entries: readonly PricedEntry[], table: Table, hasBalance: boolean, ask: Ask): 1 | -1 {
  const negative = entries.filter(({ amount }) => amount.cents < 0);
  const positive = entries.filter(({ amount }) => amount.cents > 0);
  if (!negative[0]) return 1;

  const names = table.names.map(nameWords);
  const amountName = names[table.roles.indexOf('amount')] ?? '';
  const { sign, isConfident } = guessSpendingSign(positive, negative, amountName, hasBalance);
  const { entry, amount } = negative[0];
  const example = `${formatMoney(-amount.cents, true)} for “${entry.title || entry.contractor || entry.date}”`;
  const answer = ask({
    // Tables with the same columns share a question, but each keeps its own assumption.
    id: `sign:${isConfident ? table.key : names.join()}`,
    text: `Some amounts are negative, like the ${example}. What are those?`,
    options: [
      { value: 'negative', label: 'Money that I spent' },
      { value: 'positive', label: 'Money that came in, such as a refund' },
    ],
    guess: sign < 0 ? 'negative' : 'positive',
    isAssumed: isConfident,
  });
  return answer === 'negative' ? -1 : 1;
}

function guessSpendingSign(
  positive: readonly PricedEntry[],
  negative: readonly PricedEntry[],
  amountName: string,
  hasBalance: boolean,
): { sign: number; isConfident: boolean } {
  if (positive.length === 0) {
    // A store's export that has only a few negative totals is more likely a list of returns.
    const mayBeReturns = negative.length <= 3 && /^(?:order total|total amount paid)$/.test(amountName);
    return { sign: mayBeReturns ? 1 : -1, isConfident: !mayBeReturns };
  }
  if (negative.some(isTypedAsSpending) && !positive.some(isTypedAsSpending)) return { sign: -1, isConfident: true };
  const majoritySign = (positive.length - negative.length || sizeOf(positive) - sizeOf(negative)) < 0 ? -1 : 1;
  const [majority, minority] = majoritySign === 1 ? [positive, negative] : [negative, positive];
  if (majoritySign === 1 && /\b(?:cost|price|paid|spent|total|debit|extended)\b/.test(amountName))
    return { sign: 1, isConfident: true };

  const majorityMoneyIn = moneyInShare(majority, minority);
  const minorityMoneyIn = moneyInShare(minority, majority);
  const isDominant = minority.length * 4 <= majority.length || (hasBalance && majoritySign === -1);
  if (minorityMoneyIn > majorityMoneyIn || (majorityMoneyIn === 0 && isDominant))
    return { sign: majoritySign, isConfident: true };
  return {
    sign: majorityMoneyIn >= 0.3 || (hasBalance && majoritySign === 1) ? -majoritySign : majoritySign,
    isConfident: majorityMoneyIn > 0.6 && minorityMoneyIn === 0,
  };
}

function isTypedAsSpending({ entry }: PricedEntry): boolean {
  return entry.kinds.some((kind) => CARD_CHARGE.test(kind));
}

function sizeOf(entries: readonly PricedEntry[]): number {
  return entries.reduce((total, { amount }) => total + Math.abs(amount.cents), 0);
}

/** The share of one sign's entries that read as pay, as a card payment, or as a refund from a payee of the other sign. */
function moneyInShare(entries: readonly PricedEntry[], opposite: readonly PricedEntry[]): number {
  const [back, paid] = [sizeByPayee(entries), sizeByPayee(opposite)];
  const moneyIn = entries.filter(({ entry }) => {
    const payee = entry.contractor || entry.title;
    if (payee !== '' && (back.get(payee) ?? 0) < (paid.get(payee) ?? 0)) return true;
    const words = `${entryWords(entry)} ${wordsOf(entry.category)}`;
    return [SAYS_REFUND, CARD_THANKS, SAYS_MONEY_IN].some((pattern) => pattern.test(words));
  });
  return moneyIn.length / entries.length;
}

function sizeByPayee(entries: readonly PricedEntry[]): Map<string, number> {
  const sizes = new Map<string, number>();
  for (const { entry, amount } of entries) {
    const payee = entry.contractor || entry.title;
    sizes.set(payee, (sizes.get(payee) ?? 0) + Math.abs(amount.cents));
  }
  return sizes;
}

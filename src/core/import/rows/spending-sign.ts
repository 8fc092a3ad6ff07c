import { formatMoney } from '../../money';
import { ACCOUNT_CREDIT, ACCOUNT_DEBIT, CARD_CHARGE, CARD_CREDIT, RETURN } from '../cells/keywords';
import { wordsOf } from '../cells/words';
import { nameWords } from '../layout/column-names';
import type { Table } from '../layout/table';
import type { Ask } from '../questions';
import type { Entry } from './entry';
import type { EntryAmount } from './entry-amount';
import { CARD_THANKS, entryWords, SAYS_REFUND } from './money-movement';

export interface PricedEntry {
  entry: Entry;
  amount: EntryAmount;
}

export interface Direction {
  /** A bank's, card's or budget's history, where descriptions are payees and not every line is a cost. */
  isAccount: boolean;
  /** Positive for spending, negative for money in. */
  spentCents(priced: PricedEntry): number;
}

const ACCOUNT_COLUMN =
  /^(?:post(?:ed|ing)? date|running bal\w*|card (?:no|number|member)|account (?:name|number)|original \w+|debits?|withdrawals?|outflow)\b/;
const PAYCHECK = /\b(?:payroll|paycheck|salary|direct dep\w*)\b/;

export function findDirection(table: Table, entries: readonly PricedEntry[], ask: Ask): Direction {
  const names = table.names.map(nameWords);
  const isCommon = (kind: RegExp): boolean =>
    entries.filter(({ entry }) => entry.kinds.some((each) => kind.test(each))).length > entries.length / 4;
  // "Deposit" and "Payment" mean money in only where the other lines say "Withdrawal" or "Sale".
  const credits = [
    ...(isCommon(ACCOUNT_DEBIT) ? [ACCOUNT_CREDIT] : []),
    ...(isCommon(CARD_CHARGE) ? [CARD_CREDIT] : []),
  ];
  const isCredit = ({ entry, amount }: PricedEntry): boolean =>
    amount.credit || entry.kinds.some((kind) => credits.some((credit) => credit.test(kind)));
  const isReturn = ({ entry }: PricedEntry): boolean =>
    [...entry.kinds, wordsOf(entry.category)].some((kind) => RETURN.test(kind));

  const signed = entries.filter(({ amount }) => amount.cents !== 0);
  const marked = new Set(signed.filter((priced) => isCredit(priced) || isReturn(priced)));
  const sign = spendingSign(
    signed.filter((priced) => !marked.has(priced)),
    table,
    names,
    ask,
  );
  return {
    isAccount:
      sign < 0 ||
      credits.length > 0 ||
      names.some((name) => ACCOUNT_COLUMN.test(name)) ||
      (table.header === null && table.roles.includes('moneyIn')) ||
      entries.some(({ entry }) => CARD_THANKS.test(entryWords(entry))),
    spentCents: (priced) => {
      const { cents, moneyInCents } = priced.amount;
      return (isCredit(priced) || isReturn(priced) ? -Math.abs(cents) : sign * cents) - moneyInCents;
    },
  };
}

/** `entries` are those with no type that says which way their money went. */
function spendingSign(entries: readonly PricedEntry[], table: Table, names: readonly string[], ask: Ask): 1 | -1 {
  const negative = entries.filter(({ amount }) => amount.cents < 0);
  const positive = entries.filter(({ amount }) => amount.cents > 0);
  const isOwnExport = names.includes('classification') && names.includes('amount usd');
  if (isOwnExport || !negative[0]) return 1;
  if (!positive[0]) return -1;

  const commoner = negative.length > positive.length ? -1 : 1;
  const hints = countMoneyIn(negative, positive) - countMoneyIn(positive, negative);
  const amountName = names[table.roles.indexOf('amount')] ?? '';
  const isCostColumn = /\b(?:cost|price|paid|spent|total|debit|extended)\b/.test(amountName);
  const hinted =
    Math.sign(hints) || (isCostColumn ? 1 : 0) || (names.some((name) => /\bbal(?:ance)?$/.test(name)) ? -1 : 0);
  const isLopsided = Math.min(negative.length, positive.length) * 4 <= entries.length;
  const guess = hinted === 1 || hinted === -1 ? hinted : commoner;
  if (hinted === 0 ? isLopsided : guess === commoner || !isLopsided) return guess;

  const example = ({ entry, amount }: PricedEntry): string =>
    `${formatMoney(amount.cents, true)} (${entry.titles[0] ?? (entry.contractor || entry.date)})`;
  const answer = ask({
    id: `sign:${names.join()}`,
    text: 'Some amounts are negative and some are positive. Which sign is money that you spent?',
    options: [
      { value: 'negative', label: `Negative, like ${example(negative[0])}` },
      { value: 'positive', label: `Positive, like ${example(positive[0])}` },
    ],
    guess: (isLopsided ? commoner : guess) < 0 ? 'negative' : 'positive',
  });
  return answer === 'negative' ? -1 : 1;
}

/** How many of one sign's entries read as pay, as a card payment, or as a refund of an entry of the other sign. */
function countMoneyIn(entries: readonly PricedEntry[], opposite: readonly PricedEntry[]): number {
  const payeeOf = (entry: Entry): string => entry.contractor || (entry.titles[0] ?? '');
  const totals = (side: readonly PricedEntry[]): Map<string, number> => {
    const byPayee = new Map<string, number>();
    for (const { entry, amount } of side) {
      byPayee.set(payeeOf(entry), (byPayee.get(payeeOf(entry)) ?? 0) + Math.abs(amount.cents));
    }
    return byPayee;
  };
  const paid = totals(opposite);
  const partRefunds = [...totals(entries)].filter(([payee, cents]) => payee !== '' && cents < (paid.get(payee) ?? 0));
  const worded = entries.filter(({ entry }) => {
    const words = `${entryWords(entry)} ${wordsOf(entry.category)}`;
    return [SAYS_REFUND, CARD_THANKS, PAYCHECK].some((pattern) => pattern.test(words));
  });
  return partRefunds.length + worded.length;
}

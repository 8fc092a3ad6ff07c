import { formatMoney } from '../../money';
import { ACCOUNT_CREDIT, ACCOUNT_DEBIT, CARD_CHARGE, CARD_CREDIT, RETURN } from '../cells/keywords';
import { wordsOf } from '../cells/words';
import { nameRank, nameWords } from '../layout/column-names';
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
const SAYS_MONEY_IN =
  /\b(?:payroll|paychecks?|salary|direct dep\w*|cash ?back|payments and credits)\b|\bincome\b(?! tax)/;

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
      table.roles.some((role, index) => role === 'moneyIn' && nameRank(names[index] ?? '', 'refund') === 0) ||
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

  const commoner = (positive.length - negative.length || sizeOf(positive) - sizeOf(negative)) < 0 ? -1 : 1;
  const [more, fewer] = commoner === 1 ? [positive, negative] : [negative, positive];
  const amountName = names[table.roles.indexOf('amount')] ?? '';
  if (commoner === 1 && /\b(?:cost|price|paid|spent|total|debit|extended)\b/.test(amountName)) return 1;

  const [moreIn, fewerIn] = [moneyInShare(more, fewer), moneyInShare(fewer, more)];
  const hasBalance = names.some((name) => /\bbal(?:ance)?$/.test(name));
  const isClear = moreIn === 0 && (fewer.length * 5 <= entries.length || (hasBalance && commoner === -1));
  if (fewerIn > moreIn || isClear) return commoner;
  const guess = moreIn >= 0.5 || (hasBalance && commoner === 1) ? -commoner : commoner;
  if (moreIn > 0.6 && fewerIn === 0) return guess < 0 ? -1 : 1;

  const example = ({ entry, amount }: PricedEntry): string =>
    `${formatMoney(amount.cents, true)} (${entry.title || entry.contractor || entry.date})`;
  const answer = ask({
    id: `sign:${names.join()}`,
    text: 'Some amounts are negative and some are positive. Which sign is money that you spent?',
    options: [
      { value: 'negative', label: `Negative, like ${example(negative[0])}` },
      { value: 'positive', label: `Positive, like ${example(positive[0])}` },
    ],
    guess: guess < 0 ? 'negative' : 'positive',
  });
  return answer === 'negative' ? -1 : 1;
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

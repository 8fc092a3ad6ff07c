import { ACCOUNT_CREDIT, ACCOUNT_DEBIT, BANK_CHANNEL, CARD_CHARGE, CARD_CREDIT, RETURN } from '../cells/keywords';
import { wordsOf } from '../cells/words';
import { nameRank, nameWords } from '../layout/column-names';
import { isOwnExport } from '../layout/own-export';
import type { Table } from '../layout/table';
import type { Ask } from '../questions';
import type { Entry } from './entry';
import type { PricedEntry } from './entry-amount';
import { CARD_THANKS, entryWords } from './money-movement';
import { findCreditsByBalance } from './running-balance';
import { findSpendingSign } from './spending-sign';

export interface Direction {
  /** A bank's, card's or budget's history, where descriptions are payees and not every line is a cost. */
  isAccount: boolean;
  /** A "Payment" or a "Charge" is between two people and can go either way, so only its sign tells. */
  isPaymentApp?: boolean;
  /** Positive for spending, negative for money in. */
  getSpentCents(priced: PricedEntry): number;
}

const ACCOUNT_COLUMN =
  /^(?:post(?:ed|ing)? date|running bal\w*|card (?:no|number|member)|account (?:name|number|mask|type)|original (?:description|statement|date)|debits?|withdrawals?|outflow)\b/;

export function findDirection(table: Table, entries: readonly PricedEntry[], ask: Ask): Direction {
  if (isOwnExport(table)) return { isAccount: false, getSpentCents: ({ amount }) => amount.cents };
  const names = table.names.map(nameWords);
  if (names.includes('from') && names.includes('to') && entries.some(isOutgoingPeerPayment))
    return { isAccount: true, isPaymentApp: true, getSpentCents: ({ amount }) => -amount.cents };
  const hasAccountColumn = names.some((name) => ACCOUNT_COLUMN.test(name));
  const creditKinds = findCreditKinds(entries, hasAccountColumn || names.some(isBalance), ask);
  const moneyIn = new Set(
    entries.flatMap(({ entry, amount }) => {
      const isCredit = amount.credit || creditKinds.some((pattern) => hasKind(entry, pattern));
      return isCredit || hasKind(entry, RETURN) || RETURN.test(wordsOf(entry.category)) ? [entry] : [];
    }),
  );
  if (moneyIn.size === 0 && isUnsigned(entries) && names.some(isBalance)) {
    for (const entry of findCreditsByBalance(entries, names.findIndex(isBalance))) moneyIn.add(entry);
  }
  const untyped = entries.filter(({ entry, amount }) => amount.cents !== 0 && !moneyIn.has(entry));
  const sign = findSpendingSign(untyped, table, names.some(isBalance), ask);
  return {
    isAccount:
      sign < 0 ||
      creditKinds.length > 0 ||
      hasAccountColumn ||
      (moneyIn.size > 0 && names.some(isBalance)) ||
      table.roles.some((role, index) => role === 'moneyIn' && nameRank(names[index] ?? '', 'refund') === 0) ||
      entries.some(({ entry }) => CARD_THANKS.test(entryWords(entry))),
    getSpentCents: ({ entry, amount: { cents, moneyInCents } }) =>
      (moneyIn.has(entry) ? -Math.abs(cents) : sign * cents) - moneyInCents,
  };
}

function hasKind(entry: Entry, pattern: RegExp): boolean {
  return entry.kinds.some((kind) => pattern.test(kind));
}

function isOutgoingPeerPayment({ entry, amount }: PricedEntry): boolean {
  return amount.cents < 0 && hasKind(entry, /^(?:payment|charge)$/);
}

function isUnsigned(entries: readonly PricedEntry[]): boolean {
  return entries.every(({ amount }) => amount.cents >= 0 && amount.moneyInCents === 0);
}

function isBalance(columnName: string): boolean {
  return /\bbal(?:ance)?$/.test(columnName);
}

/** Returns the patterns for types that mean money in. In an owner's list, "Deposit", "Payment" and "Credit" are spending. */
function findCreditKinds(entries: readonly PricedEntry[], hasAccountColumn: boolean, ask: Ask): RegExp[] {
  const countKind = (pattern: RegExp): number => entries.filter(({ entry }) => hasKind(entry, pattern)).length;
  const cardKinds = countKind(CARD_CHARGE) > entries.length / 4 ? [CARD_CREDIT] : [];
  const debitCount = countKind(ACCOUNT_DEBIT);
  const creditCount = countKind(/^credit$/);
  let isLedger =
    debitCount > entries.length / 4 || (hasAccountColumn && debitCount + creditCount + countKind(BANK_CHANNEL) > 0);

  if (isUnsigned(entries) && !hasAccountColumn && cardKinds.length === 0 && creditCount > (isLedger ? debitCount : 0)) {
    const answer = ask({
      id: 'credit',
      text: 'Some rows are marked “Credit”. What does that mean here?',
      options: [
        { value: 'spending', label: 'I paid by credit card' },
        { value: 'money_in', label: 'Money came in, such as a refund' },
      ],
      guess: isLedger && debitCount + creditCount === entries.length ? 'money_in' : 'spending',
    });
    isLedger = answer === 'money_in';
  }
  return isLedger ? [ACCOUNT_CREDIT, ...cardKinds] : cardKinds;
}

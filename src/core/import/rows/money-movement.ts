import { TRANSFER } from '../cells/keywords';
import { wordsOf } from '../cells/words';
import type { Entry } from './entry';

export const SAYS_REFUND =
  /\b(?:refund(?:ed)?|rebate|reimburse\w+|return(?:ed|s)?\b(?! (?:air|duct|vent|grille?|line|visit)))/;
export const CARD_THANKS = /\b(?:payment|pymt|autopay|directpay)\b.*\bthank|\bpayment received\b/;
const INCOME =
  /\b(?:payroll|paychecks?|salary|ready to assign|to be budgeted|direct dep\w*|dir dep|social security|soc sec|pension|dividends?|interest|tax ref\w*|income|cash ?back|rewards?)\b/;

const CARD_PAYMENT = /\b(?:payment|pymt|pmt|autopay|directpay|e ?pay\w*)\b/;
const PAYS_A_CARD =
  /\b(?:credit (?:card|crd)|crcard|amex|discover) ?(?:des )?(?:auto ?pay|e ?pay\w*|payment|pmt)\b(?! to)|\bpayment to .*\b(?:card|crd)\b/;
const OWN_ACCOUNTS =
  /\b(?:transfer|xfer|trnsfr)\b.*\b(?:to|from) (?:\w+ ){0,4}(?:savings|checking|chk|sav|share|brokerage|money market)\b/;
const DEPOSIT = /^(?:(?:atm|mobile|remote|online|check|cash|branch|counter) )*e?deposit\b/;

/** What an entry says of itself, as words. */
export function entryWords(entry: Entry): string {
  return wordsOf(`${entry.title} ${entry.contractor}`);
}

/** Why a line of an account's history is neither a cost nor a refund, or null when it is one of those. */
export function moneyMovement(entry: Entry, isMoneyIn: boolean, isAccount: boolean): string | null {
  const words = entryWords(entry);
  const category = wordsOf(entry.category);
  const labels = [category, ...entry.kinds];
  if (CARD_THANKS.test(words) || PAYS_A_CARD.test(`${words} ${category}`)) return PAID_CARD;
  // YNAB writes "Transfer : Savings" as the payee, and Quicken "[Savings]" as the category.
  const namesAccount = /^transfer ?:/i.test(entry.contractor) || /^\[.+\]$/.test(entry.category);
  const isLabeled =
    isAccount && labels.some((label) => TRANSFER.test(label)) && !/\b(?:zelle|venmo|wire)\b/.test(words);
  if (namesAccount || isLabeled || OWN_ACCOUNTS.test(words)) return 'It is a transfer between your own accounts.';
  if (!isMoneyIn) return null;

  const all = `${words} ${labels.join(' ')}`;
  if (INCOME.test(all)) return MONEY_IN;
  if (!isAccount || SAYS_REFUND.test(`${words} ${entry.kinds.join(' ')}`)) return null;
  if (CARD_PAYMENT.test(words) || entry.kinds.includes('payment')) return PAID_CARD;
  return DEPOSIT.test(words) ? MONEY_IN : null;
}

const PAID_CARD = 'It is a payment to a card or an account, not a purchase or a refund.';
const MONEY_IN = 'It is income or a deposit, not a purchase or a refund.';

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
const PAYS_AN_ISSUER =
  /^(?:american express|amex|discover|capital one|citi(?: ?card|bank)?|chase|barclay\w*|synchrony|apple ?card|cardmember) (?:\w+ ){0,2}(?:auto ?pay|e ?pay\w*|payment|pmt|pymt)\b(?! to)|\btransfer\b.*\bto .*\b(?:visa|credit) card\b/;
const DEPOSIT =
  /\b(?:e?deposit|zelle|venmo|cash ?out|fedwire|wire (?:in\w*|from|type)|ach credit|ppd|treas|transfer|xfer|loan|heloc|tenant)\b/;

/** What an entry says of itself, as words. */
export function entryWords(entry: Entry): string {
  return wordsOf(`${entry.title} ${entry.contractor}`);
}

/** Returns the reason if `entry` is a transfer, a card payment or income, and null if it is a cost or a refund. */
export function matchMoneyMovement(
  entry: Entry,
  { isMoneyIn, isAccount, aboutHouse }: { isMoneyIn: boolean; isAccount: boolean; aboutHouse: boolean },
): string | null {
  const words = entryWords(entry);
  const category = wordsOf(entry.category);
  const labels = [category, ...entry.kinds];
  if (CARD_THANKS.test(words) || PAYS_A_CARD.test(`${words} ${category}`)) return PAID_CARD;
  if (isAccount && PAYS_AN_ISSUER.test(words)) return PAID_CARD;
  // YNAB writes "Transfer : Savings" as the payee, and Quicken "[Savings]" as the category.
  const namesAccount = /^transfer ?:/i.test(entry.contractor) || /^\[.+\]$/.test(entry.category);
  const isLabeled =
    isAccount && labels.some((label) => TRANSFER.test(label)) && !/\b(?:zelle|venmo|wire)\b/.test(words);
  if (namesAccount || isLabeled || OWN_ACCOUNTS.test(words)) return 'It is a transfer between your own accounts.';
  if (!isMoneyIn) return null;

  const noteWords = wordsOf(entry.notes.join(' '));
  if (INCOME.test(`${words} ${labels.join(' ')}`)) return MONEY_IN;
  if (!isAccount || SAYS_REFUND.test(`${words} ${entry.kinds.join(' ')} ${noteWords}`)) return null;
  if (DEPOSIT.test(words) || INCOME.test(noteWords)) return MONEY_IN;
  if (CARD_PAYMENT.test(words) || entry.kinds.includes('payment')) return PAID_CARD;
  // Some banks also give a store's refund the type "Deposit".
  return !aboutHouse && entry.kinds.some((kind) => kind.includes('deposit')) ? MONEY_IN : null;
}

const PAID_CARD = 'It is a payment to a card or an account, not a purchase or a refund.';
const MONEY_IN = 'It is income or a deposit, not a purchase or a refund.';

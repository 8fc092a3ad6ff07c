import { TRANSFER } from '../cells/keywords';
import { wordsOf } from '../cells/words';
import { isIncluded, type ImportRow } from '../import-row';
import type { Entry } from './entry';

const PAID_CARD = 'It is a payment to a card or an account, not a purchase or a refund.';
const MONEY_IN = 'It is income or a deposit, not a purchase or a refund.';
const UNEXPLAINED_CREDIT = 'It is money in, with no matching purchase in this file. Include it if it is a refund.';

export const SAYS_REFUND =
  /\b(?:refund(?:ed)?|rebate|reimburse\w+|(?:point of sale|pos) (?:deposit|credit)|return(?:ed|s)?\b(?! (?:air|duct|vent|grille?|line|visit)))/;
export const CARD_THANKS = /\b(?:payment|pymt|autopay|directpay)\b.*\bthank|\bpayment received\b/;
const INCOME =
  /\b(?:payroll|paychecks?|salary|ready to assign|to be budgeted|direct dep\w*|dir dep|social security|soc sec|pension|dividends?|interest|tax ref\w*|income|cash ?back|rewards?)\b/;

const CARD_PAYMENT = /\b(?:payment|pymt|pmt|autopay|directpay|e ?pay\w*)\b/;
const PAYS_A_CARD =
  /\b(?:credit (?:card|crd)|crcard|amex|discover) ?(?:des )?(?:auto ?pay|e ?pay\w*|payment|pmt)\b(?! to)|\bpayment to .*\b(?:card|crd)\b/;
const OWN_ACCOUNTS =
  /\b(?:transfer|xfer|trnsfr|withdrawal(?= to))\b.*\b(?:to|from) (?:(?:\w+ ){0,4}(?:savings|checking|chk|sav|share|brokerage|money market)|x{4,}\d+)\b|^(?:to|from) (?:savings|checking)\b/;
/** The types with which a payment app moves money between its own balance and a bank or a card. */
const WALLET_FUNDING =
  /^(?:general|user initiated) (?:\w+ )*(?:deposit|withdrawal|conversion)\b|^bank deposit to|^cash out$|^add (?:cash|funds)\b/;
const HOLD = /\bauthorization$|\b(?:account|payment) hold\b|^hold on\b/;
const PAYS_AN_ISSUER =
  /^(?:(?:ach |electronic )?(?:withdrawal|debit) (?:from )?)?(?:american express|amex|discover|capital one|citi(?: ?card|bank)?|chase|barclay\w*|synchrony|apple ?card|cardmember) (?:\w+ ){0,2}(?:auto ?pay|e ?pay\w*|payment|pmt|pymt)\b(?! to)|\btransfer\b.*\bto .*\b(?:visa|credit) card\b/;
const DEPOSIT =
  /\b(?:e?deposit|zelle|venmo|cash ?out|fedwire|wire (?:in\w*|from|type)|ach credit|ppd|treas|transfer|xfer|trnsfr|brokerage|bkg|investment|annuity|redemption|statement credit|loan|heloc|tenant)\b/;

/** What an entry says of itself, as words. */
export function entryWords(entry: Entry): string {
  return wordsOf(`${entry.title} ${entry.contractor}`);
}

interface MovementContext {
  isMoneyIn: boolean;
  isAccount: boolean;
  isPaymentApp?: boolean;
  aboutHouse: boolean;
}

/** Returns the reason if `entry` is a transfer, a card payment or income, and null if it is a cost or a refund. */
export function matchMoneyMovement(
  entry: Entry,
  { isMoneyIn, isAccount, isPaymentApp, aboutHouse }: MovementContext,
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
  const noteWords = wordsOf(entry.notes.join(' '));
  const isFunding =
    isAccount && entry.contractor === '' && [...labels, noteWords].some((label) => WALLET_FUNDING.test(label));
  if (namesAccount || isLabeled || isFunding || OWN_ACCOUNTS.test(words))
    return 'It is a transfer between your own accounts.';
  if (isAccount && labels.some((label) => HOLD.test(label))) return 'It is a temporary hold, not a payment.';
  if (!isMoneyIn) return null;

  if (INCOME.test(`${words} ${labels.join(' ')}`)) return MONEY_IN;
  if (!isAccount || SAYS_REFUND.test(`${words} ${entry.kinds.join(' ')} ${noteWords}`)) return null;
  if (DEPOSIT.test(words) || INCOME.test(noteWords)) return MONEY_IN;
  const isTypedAsPayment = !isPaymentApp && entry.kinds.some((kind) => /^(?:bill )?payment\b/.test(kind));
  if (CARD_PAYMENT.test(words) || isTypedAsPayment) return PAID_CARD;
  // Some banks also give a store's refund the type "Deposit".
  return !aboutHouse && entry.kinds.some((kind) => kind.includes('deposit')) ? MONEY_IN : null;
}

/**
 * No word list covers every source of income. So in an account's history, money in stays a refund
 * only if it says so, comes from a home trade, or comes from a payee whom `rows` also pay.
 */
export function leaveOutUnexplainedCredits(rows: readonly ImportRow[]): ImportRow[] {
  const paidPayees = new Set(rows.filter((row) => isIncluded(row) && row.amountCents > 0).map(getPayeeKey));
  return rows.map((row) => {
    if (!isIncluded(row) || row.amountCents > 0) return row;
    const isRefund =
      row.aboutHouse || paidPayees.has(getPayeeKey(row)) || SAYS_REFUND.test(wordsOf(row.line.cells.join(' ')));
    return isRefund ? row : { ...row, leftOut: UNEXPLAINED_CREDIT, flag: UNEXPLAINED_CREDIT };
  });
}

/** The first word only, because a bank words the rest differently for a purchase and for its refund. */
function getPayeeKey({ groups }: ImportRow): string {
  return wordsOf(groups.payee).replace(/^the /, '').replace(/ .*/, '');
}

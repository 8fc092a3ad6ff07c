// What files write in their type, status and classification columns. Each pattern is tested on `wordsOf` a cell.
import type { Standing } from '../../records/expense';

export const YES = /^(?:y|yes|true|x|1|✓|✔)$/;
export const NO = /^(?:n|no|false|0)$/;

export const ACCOUNT_DEBIT = /\b(?:debit|dbit|withdrawal|outflow)\b|^(?:dr?|out|expense)$/;
export const ACCOUNT_CREDIT = /\b(?:credit|crdt|deposit|inflow)\b(?! card)|^(?:cr?|in|income|interest|dividend)$/;
export const BANK_CHANNEL = /^(?:pos|atm)\b/;
export const CARD_CHARGE = /^(?:sale|purchase|charge)s?$/;
export const CARD_CREDIT = /^(?:credit|payment)s?$/;
export const RETURN =
  /^(?:(?:in )?store |online |purchase |merchandise |order )?(?:return(?:ed|s)?|refund(?:ed|s)?|rebate)(?: completed?| received| issued| processed)?$|^(?:money back|credit memo)$/;
export const NEVER_PAID =
  /^(?:order )?(?:cancell?ed|void(?:ed)?|declined|denied|failed|planned|planning|scheduled|upcoming|future|quoted?|not started|to ?do|wish ?list|idea|on hold|unpaid|not paid)$/;
export const UNSETTLED = /^(?:pending|partial\w*(?: \w+)?)$/;
export const TRANSFER =
  /^(?:(?:acct|account|balance|internal|savings|standard|instant) )?(?:transfers?|xfer)$|^transfers? (?!tax|fee|switch)|^credit card payments?$/;

const STANDINGS: readonly [RegExp, Standing][] = [
  [/^replaced$/, 'replaced'],
  [/^(?:(?:capital )?improvements?|capital|capex|capitalized?)$/, 'improvement'],
  [/^(?:repairs?|maintenance|maint|repairs? (?:and )?maintenance)(?: not counted)?$/, 'repair'],
  [/^(?:unsure|not sure|maybe)(?: not counted)?$/, 'unsure'],
];

export function standingIn(words: string): Standing | null {
  return STANDINGS.find(([pattern]) => pattern.test(words))?.[1] ?? null;
}

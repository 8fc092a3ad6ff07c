import { wordsOf } from '../cells/words';
import type { Entry } from './entry';

export const HOME_PRICE = 'It looks like the price of the home, which is already in your basis.';
export const CLOSING_COST =
  'It looks like a closing cost. Those are entered with the purchase, so it would count twice.';
const HOME_SALE = 'It looks like the sale of the home, which belongs in the sale estimate.';

const HOME = '(?:the |our |my |this |new )*(?:house|home|property|condo|townhouse|townhome|residence)';
/** The phrase has to end there, or go on to an address: "Bought house numbers" and "Purchase Home Depot" are costs. */
const END = '(?:$| (?:at|on|in|for|from|price|cost|incl\\w*|and land|\\d+)\\b)';
const ADDRESS = '\\d+ .*\\b(?:st|street|ave|avenue|rd|road|ln|lane|dr|drive|ct|court|way|blvd)';

const WORDINGS: readonly [RegExp, string][] = [
  [
    new RegExp(
      `^(?:we )?(?:original |initial )?(?:purchased?|bought|buy(?:ing)?|closed on|cost|(?:contract |sales )+price|price) (?:of )?${HOME}${END}`,
    ),
    HOME_PRICE,
  ],
  [
    new RegExp(`^(?:original |initial )?${HOME} (?:purchased?|price|cost|acquisition|bought|down ?payment)${END}`),
    HOME_PRICE,
  ],
  [
    new RegExp(
      `^(?:original |initial )?purchase price\\b|^(?:original|initial|starting) (?:purchase|cost|(?:cost )?basis)$|^earnest money|^down ?payment (?:on |for )?${HOME}$`,
    ),
    HOME_PRICE,
  ],
  [new RegExp(`^(?:purchased?|bought) (?:of )?${ADDRESS}$`), HOME_PRICE],
  [
    /\b(?:closing|settlement) (?:costs?|fees?|charges)\b|^closing$|\btitle (?:insurance|search|fees?)\b|\btransfer tax|\b(?:recording|escrow) fees?\b/,
    CLOSING_COST,
  ],
  [new RegExp(`^(?:sold|sale of) ${HOME}${END}|^(?:sale|selling) price$|^(?:net |sale )+proceeds$`), HOME_SALE],
];

/** These also describe ordinary costs, so they count only from `MIN_HOME_PRICE_CENTS`. */
const AMBIGUOUS_WORDING = new RegExp(`^(?:${HOME}|purchased?|bought(?: it)?|acquisition|down ?payment|${ADDRESS})$`);
const MIN_HOME_PRICE_CENTS = 25_000_00;

/** Returns the reason if `entry` describes buying or selling the home rather than work on it, and null otherwise. */
export function matchHomePrice(entry: Entry, title: string, cents: number): string | null {
  const words = wordsOf(title.replace(/\(.*\)$/, ''));
  const isContractorDeposit = words.startsWith('down') && entry.contractor + entry.job !== '';
  if (cents >= MIN_HOME_PRICE_CENTS && !isContractorDeposit && AMBIGUOUS_WORDING.test(words)) return HOME_PRICE;
  if ([wordsOf(entry.category), ...entry.kinds].some((label) => /^closing(?: costs?)?$/.test(label)))
    return CLOSING_COST;
  return WORDINGS.find(([wording]) => wording.test(words))?.[1] ?? null;
}

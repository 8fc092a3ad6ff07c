import { wordsOf } from '../cells/words';

export const HOME_PRICE = 'It looks like the price of the home, which is already in your basis.';
export const CLOSING_COST =
  'It looks like a closing cost. Those are entered with the purchase, so it would count twice.';
const HOME_SALE = 'It looks like the sale of the home, which belongs in the sale estimate.';

const HOME = '(?:the |our |my |this |new )*(?:house|home|property|condo|townhouse|townhome|residence)';
/** The phrase has to end there, or go on to an address: "Bought house numbers" and "Purchase Home Depot" are costs. */
const END = '(?:$| (?:at|on|in|for|from|price|cost|incl\\w*|and land|\\d+)\\b)';

const WORDINGS: readonly [RegExp, string][] = [
  [
    new RegExp(
      `^(?:we )?(?:original |initial )?(?:purchased?|bought|buy(?:ing)?|closed on|cost|price) (?:of )?${HOME}${END}`,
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
  [
    /^(?:purchased?|bought) (?:of )?\d+ .*\b(?:st|street|ave|avenue|rd|road|ln|lane|dr|drive|ct|court|way|blvd)$/,
    HOME_PRICE,
  ],
  [
    /\b(?:closing|settlement) (?:costs?|fees?|charges)\b|^closing$|\btitle (?:insurance|search|fees?)\b|\btransfer tax|\b(?:recording|escrow) fees?\b/,
    CLOSING_COST,
  ],
  [new RegExp(`^(?:sold|sale of) ${HOME}${END}|^(?:sale|selling) price$`), HOME_SALE],
];

/** Why a title sounds like buying or selling the home rather than work on it, or null. */
export function homePriceWording(title: string): string | null {
  const words = wordsOf(title);
  return WORDINGS.find(([wording]) => wording.test(words))?.[1] ?? null;
}

import { suggestForMerchant, suggestForTitle, type Suggestion } from '../../classification/suggest';

type Suggest = (text: string) => Suggestion | null;

export interface Suggester {
  suggestForTitle: Suggest;
  suggestForMerchant: Suggest;
}

/** Suggestions are the slowest part of a read. One cache serves every read of a file, as the user answers questions. */
export function createSuggester(): Suggester {
  const suggestForName = memoize(suggestForMerchant);
  return {
    suggestForTitle: memoize(suggestForTitle),
    // A bank's history repeats a few names with different store numbers.
    suggestForMerchant: (payee) => suggestForName(payee.replace(/\d{3,}/g, '')),
  };
}

function memoize(suggest: Suggest): Suggest {
  const cache = new Map<string, Suggestion | null>();
  return (text) => {
    if (!cache.has(text)) cache.set(text, suggest(text));
    return cache.get(text) ?? null;
  };
}

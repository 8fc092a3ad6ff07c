const ASCII = /^[ -~]*$/;

/** Lower case, with full-width letters, typographic dashes and curly apostrophes as a keyboard types them. */
export function plainLowerCase(text: string): string {
  if (ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Text as it is compared: lower-case words with single spaces and no punctuation. */
export function wordsOf(text: string): string {
  return plainLowerCase(text)
    .replace(/[^a-z0-9\u00c0-\uffff]+/g, ' ')
    .trim();
}

// With the u flag a whole emoji is one character, so the surrogate range matches only its halves.
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/gu;

/** Removes what a paste can bring and PostgreSQL or JSON cannot hold: control codes and half emoji. */
export function cleanText(text: string): string {
  return text.replace(UNSTORABLE, '').replace(/\r\n?/g, '\n').trim();
}

export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ');
}

/** Avoids `Intl.NumberFormat`, whose first use loads locale data and delays the launch. */
export function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `count` is an integer. */
export function formatCount(count: number): string {
  return groupThousands(String(count));
}

/** "1 receipt", "1,200 receipts". */
export function countOf(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

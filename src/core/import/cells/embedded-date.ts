const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t?ember|t|ober)?\\.?';
const YEAR = '(?:19|20)\\d\\d';
const DATE = `\\d{1,2}/\\d{1,4}(?:/\\d{2,4})?|${YEAR}-\\d\\d(?:-\\d\\d)?|(?:${MONTH} (?:\\d{1,2},? )?)?${YEAR}`;
const SEPARATOR = '[,:]? (?:[–—-] )?';

const LEADING_DATE = new RegExp(`^(?:in )?(${DATE})${SEPARATOR}(.+)$`, 'i');
const TRAILING_DATE = new RegExp(`^(.+?)${SEPARATOR}(?:in )?\\(?(${DATE})\\)?$`, 'i');

/** Splits a leading or trailing date from `text`, such as "June 2004 - New roof" or "Deck (2009)". */
export function extractDate(text: string): { date: string; title: string } | null {
  const [, leadingDate, titleAfter] = LEADING_DATE.exec(text) ?? [];
  if (leadingDate && titleAfter) return { date: leadingDate, title: titleAfter };
  const [, titleBefore, trailingDate] = TRAILING_DATE.exec(text) ?? [];
  return titleBefore && trailingDate ? { date: trailingDate, title: titleBefore } : null;
}

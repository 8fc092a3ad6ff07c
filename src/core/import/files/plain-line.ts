import { extractDate } from '../cells/embedded-date';

const MAX_LINE_LENGTH = 300;
const LIST_MARKER = /^(?:[•·*–—-]|\d{1,3}[.)]) /;

/** A statement's line ends with two amounts when it has a running balance. */
const TRAILING_AMOUNTS = /^(.*?)(?:[,:]| [–—-])? (?:([-(]?\$?[\d,]+\.\d\d\)?) )?([-(~]?\$?\d[\d,]*(?:\.\d\d)?\)?)$/;

/** The only dollar amount of a line, wherever it is, without the punctuation around it. */
const ONLY_DOLLAR_AMOUNT =
  /^(?:([^$]*?)(?:[,:]| [–—-]| for)? )?((?:about |around )?[-(~]?\$\d+(?:,\d{3})*(?:\.\d+)?k?\)?)(?:(?:[,:]| [–—-])? ([^$]*))?$/i;

/** Splits a line with no delimiter, such as "2004 - New roof - $8,500", into a date, a title and its amounts. */
export function splitPlainLine(line: string): string[] {
  const parts = line.length > MAX_LINE_LENGTH ? null : extractAmounts(line.replace(LIST_MARKER, '').replace(/\.$/, ''));
  if (parts === null) return [line];
  const { date, title } = extractDate(parts.text) ?? { date: '', title: parts.text };
  return [date, title, ...parts.amounts];
}

function extractAmounts(line: string): { text: string; amounts: string[] } | null {
  const [, text = '', ...trailing] = TRAILING_AMOUNTS.exec(line) ?? [];
  const amounts = trailing.filter(Boolean);
  const [, before = '', dollars, after = ''] = ONLY_DOLLAR_AMOUNT.exec(line) ?? [];
  // In "Deck $3,200 (2011)", the trailing number is the year.
  if (dollars !== undefined && (amounts.length < 2 || /^\(?\d{4}\)?$/.test(after)))
    return { text: `${before} ${after}`.trim(), amounts: [dollars] };
  return amounts.length > 0 ? { text, amounts } : null;
}

import { plainLowerCase } from './words';

export type DecimalMark = '.' | ',';

export interface CellAmount {
  /** Signed as in the file, and not rounded: a unit price can have fractions of a cent. */
  cents: number;
  /** Written as "about 5,000", "~5000" or "5k". */
  estimated: boolean;
  /** Marked "CR", as statements mark money coming in. */
  credit: boolean;
}

const BARE_NUMBER = /^-?\d+(?:\.\d\d)?$/;
const ROUGHLY = /\b(?:about|around|approx(?:imately)?|roughly|maybe|circa|ca|est(?:imated?)?)\b\.?|[~≈?]|-?ish\b/g;
const DOLLARS = /us ?\$|\$|usd|dollars?|[cd]r\b\.?|^['=]|["*]|\( ?\)/g;
const TRAILING_REMARK =
  / \(?(?:cash|total|paid|installed|(?:by )?check|(?:incl?\.?|including|with|w\/) ?(?:tax|labor|install\w*))\)?$/;
const SIGNED_NUMBER = /^([-+(]?) ?([\d.,' ]*\d\.?)(?:e([-+]?\d{1,2}))? ?(k?) ?([-)]?)$/;
const SPELLINGS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d+|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d+))?$/,
};

/** For telling columns apart, before the file's decimal mark is known. */
export function guessCents(text: string): number | null {
  const amount = parseAmount(text, '.') ?? parseAmount(text, ',');
  return amount && roundCents(amount.cents);
}

/** Rounds half away from zero, as a spreadsheet does, after dropping floating-point error. */
export function roundCents(cents: number): number {
  return Number.isInteger(cents) ? cents : Math.sign(cents) * Math.round(Number(Math.abs(cents).toPrecision(15)));
}

export function parseAmount(text: string, decimalMark: DecimalMark): CellAmount | null {
  if (decimalMark === '.' && BARE_NUMBER.test(text)) {
    return { cents: Number(`${text}e2`), estimated: false, credit: false };
  }
  if (text.length > 40 || !/[\d０-９]/.test(text)) return null;
  // Some banks negate every amount as text, so that a deposit reads "--2400.00".
  const plain = plainLowerCase(text).replace(TRAILING_REMARK, '').replace(/^--/, '');
  const exact = plain.replace(ROUGHLY, '');
  const [, before, digits = '', exponent, thousands, after] =
    SIGNED_NUMBER.exec(exact.replace(DOLLARS, '').trim()) ?? [];
  const spelled = SPELLINGS[decimalMark].exec(digits.trim());
  if (digits === '' || !spelled || (before === '(') !== (after === ')')) return null;

  // Moving the point in the text, not by multiplying, keeps the cents exact.
  const [, whole = '', fraction = ''] = spelled;
  const decimalShift = 2 + Number(exponent ?? 0) + (thousands ? 3 : 0);
  const cents = Number(`0${whole.replace(/\D/g, '')}.${fraction}0e${decimalShift}`);
  return {
    cents: before === '-' || after ? 0 - cents : cents,
    estimated: exact !== plain || Boolean(thousands),
    credit: /cr\b/.test(exact),
  };
}

import { failure, success, type Result } from './result';
import { groupThousands } from './text';

export const MAX_AMOUNT_CENTS = 100_000_000_00;

const TYPED_DOLLARS = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?: \d{3})+)(?:\.(\d*))?$/;

/** Reads dollars as people type them. The digits never pass through a fraction, so the cents are exact. */
export function parseTypedMoney(text: string): Result<number> {
  const bare = text
    .normalize('NFKC')
    .trim()
    .replace(/^(US\$|USD|\$)\s*|\s*(USD|\$)$/gi, '');
  if (bare === '') return failure('empty', 'Enter an amount.');
  if (/^[-−(]/.test(bare)) return failure('negative', 'Enter the amount without a minus sign.');
  const match = TYPED_DOLLARS.exec(bare);
  if (!match || !/\d/.test(bare)) return failure('unreadable', 'Enter dollars like 1,200 or 1,200.50.');
  const [, dollars = '', fraction = ''] = match;
  if (fraction.length > 2) return failure('fraction', 'Use at most two digits after the decimal point.');
  const cents = Number(dollars.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  if (cents > MAX_AMOUNT_CENTS)
    return failure('too_large', `The most you can enter is ${formatMoney(MAX_AMOUNT_CENTS)}.`);
  return success(cents);
}

/** "$428,000", or "$1,200.50". A column of amounts passes `showCents` so that its decimal points line up. */
export function formatMoney(cents: number, showCents: boolean = false): string {
  const [dollars = '', fraction] = formatDecimalDollars(Math.abs(cents)).split('.');
  return `${cents < 0 ? '−' : ''}$${groupThousands(dollars)}${showCents || fraction !== '00' ? `.${fraction}` : ''}`;
}

/** "1200.50" or "-48.60": a number that a spreadsheet can add. */
export function formatDecimalDollars(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function hasCents(cents: number): boolean {
  return cents % 100 !== 0;
}

export function sumCents(lines: readonly { amountCents: number }[]): number {
  return lines.reduce((total, line) => total + line.amountCents, 0);
}

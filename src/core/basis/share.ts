import { MAX_SHARE_TERM, type Share } from '../records/property-history';
import { failure, success, type Result } from '../result';
import { typedField, type TypedField } from '../typed-fields';

/** `cents × numerator ÷ denominator` to the nearest cent. The product can pass 2^53, hence BigInt. */
export function prorate(cents: number, numerator: number, denominator: number): number {
  const doubled = (2n * BigInt(Math.abs(cents)) * BigInt(numerator)) / BigInt(denominator);
  const rounded = Number((doubled + 1n) / 2n);
  return cents < 0 ? 0 - rounded : rounded;
}

export function isWhole(share: Share): boolean {
  return share.numerator >= share.denominator;
}

export function shareOf(cents: number, share: Share): number {
  return isWhole(share) ? cents : prorate(cents, share.numerator, share.denominator);
}

/** "50%", "12.5%", or "1/3" where a percentage would not be exact. */
export function formatShare({ numerator, denominator }: Share): string {
  const hundredths = (numerator * 10_000) / denominator;
  return Number.isInteger(hundredths) ? `${hundredths / 100}%` : `${numerator}/${denominator}`;
}

/** Reads "50", "12.5%", "1/3" or "⅓". */
export const typedShare: TypedField<Share> = typedField((text) => {
  const bare = text.normalize('NFKC').trim();
  const fraction = /^(\d{1,6})\s*[/⁄]\s*(\d{1,6})$/.exec(bare);
  if (fraction) return inLowestTerms(Number(fraction[1]), Number(fraction[2]));
  const percent = /^(\d{1,3}(?:\.\d{0,4})?|\.\d{1,4})\s*(%?)$/.exec(bare);
  if (!percent) return failure('unreadable', 'Enter a percentage like 50%, or a fraction like 1/3.');
  const value = Number(percent[1]);
  if (value > 0 && value <= 1 && percent[2] === '') {
    return failure('ambiguous', 'Add a % sign: half is 50%, and the whole is 100%.');
  }
  return inLowestTerms(Math.round((value * MAX_SHARE_TERM) / 100), MAX_SHARE_TERM);
});

function inLowestTerms(numerator: number, denominator: number): Result<Share> {
  if (numerator === 0 || numerator > denominator) return failure('range', 'Enter a share above 0% and up to 100%.');
  const divisor = greatestCommonDivisor(numerator, denominator);
  return success({ numerator: numerator / divisor, denominator: denominator / divisor });
}

function greatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : greatestCommonDivisor(second, first % second);
}

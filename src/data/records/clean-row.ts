import { cleanText } from '../../core/text';

/** A copy with every text cleaned, whichever form, file name or import it came from. */
export function withCleanText<Value>(value: Value): Value {
  if (typeof value === 'string') return cleanText(value) as Value;
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(withCleanText) as Value;
  const copy = { ...value };
  for (const field in copy) copy[field] = withCleanText(copy[field]);
  return copy;
}

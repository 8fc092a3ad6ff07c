import { formatCount } from '../../core/text';

const MAX_ITEMS = 3;

/** Formats the first `MAX_ITEMS` of `items` as bulleted lines, followed by a count of the rest. */
export function formatShortList(items: readonly string[]): string {
  const bullet = items.length > 1 ? '• ' : '';
  const lines = items.slice(0, MAX_ITEMS).map((item) => bullet + item);
  if (items.length > MAX_ITEMS) lines.push(`and ${formatCount(items.length - MAX_ITEMS)} more`);
  return lines.join('\n');
}

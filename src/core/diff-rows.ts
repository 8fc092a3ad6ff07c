export interface RowDiff<Row> {
  removed: readonly Row[];
  added: readonly Row[];
}

/**
 * Compares two versions of a list by identity, and returns what lies between their common prefix and suffix. An edited
 * row is in both results. So is an unchanged row between two changes.
 */
export function diffRows<Row>(previous: readonly Row[], next: readonly Row[]): RowDiff<Row> {
  let start = 0;
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (start < previousEnd && start < nextEnd && previous[start] === next[start]) start += 1;
  while (start < previousEnd && start < nextEnd && previous[previousEnd - 1] === next[nextEnd - 1]) {
    previousEnd -= 1;
    nextEnd -= 1;
  }
  return { removed: previous.slice(start, previousEnd), added: next.slice(start, nextEnd) };
}

/** The greatest whole number up to `most` for which `holds`, given that it holds at 0 and stops at most once. */
export function lastTrue(most: number, holds: (value: number) => boolean): number {
  let low = 0;
  let high = most;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (holds(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

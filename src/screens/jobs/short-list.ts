const MAX_LINES = 5;

/** One to a line, with a count in place of a long tail. */
export function shortList(lines: readonly string[]): string {
  const more = lines.length - MAX_LINES;
  return [...lines.slice(0, MAX_LINES), ...(more > 0 ? [`and ${more.toLocaleString('en-US')} more`] : [])].join('\n');
}

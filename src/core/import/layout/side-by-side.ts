import type { Line } from '../files/sheet';
import { nameRank, nameWords } from './column-names';
import type { Block } from './table';

/**
 * Splits `block` where a second table or a summary sits beside the first: after an unnamed column,
 * or where the header repeats, as in "Date, Item, Cost, Date, Item, Cost". Column indexes are kept.
 */
export function splitSideBySide(block: Block): Block[] {
  const names = block.names.map(nameWords);
  const firstName = names.find(Boolean);
  const starts = names.flatMap((name, index) =>
    name !== '' && (name === firstName || !names[index - 1]) ? [index] : [],
  );
  const ranges = starts.map((start, index) => ({ start, end: starts[index + 1] ?? names.length }));
  const [mainHeader = [], ...sideHeaders] = ranges.map(({ start, end }) => names.slice(start, end));
  const isSeparateTable = (header: readonly string[]): boolean =>
    hasSubjectAndCost(header) || (header[0] === firstName && hasDateAndCost(header));
  if (sideHeaders.length === 0 || !hasDateAndCost(mainHeader) || !sideHeaders.every(isSeparateTable)) return [block];

  return ranges.map(({ start, end }) => {
    const maskCells = (cells: readonly string[]): string[] =>
      cells.slice(0, end).map((cell, index) => (index < start ? '' : cell));
    const maskLines = (lines: readonly Line[]): Line[] =>
      lines.map((line) => ({ ...line, cells: maskCells(line.cells) })).filter((line) => line.cells.some(Boolean));
    return {
      ...block,
      key: `${block.key}:${start}`,
      firstColumn: start,
      names: maskCells(block.names),
      above: maskLines(block.above),
      lines: maskLines(block.lines),
    };
  });
}

function hasDateAndCost(names: readonly string[]): boolean {
  const dateIndex = names.findIndex((name) => nameRank(name, 'date') + nameRank(name, 'year') > 0);
  return dateIndex >= 0 && names.some((name, index) => index !== dateIndex && nameRank(name, 'cost') > 0);
}

/** Without a subject column of its own, "Date paid, Amount paid" continues the main table. */
function hasSubjectAndCost(names: readonly string[]): boolean {
  const subjectIndex = names.findIndex(
    (name) => nameRank(name, 'title') + nameRank(name, 'category') + nameRank(name, 'year') > 0,
  );
  return subjectIndex >= 0 && names.slice(subjectIndex + 1).some((name) => nameRank(name, 'cost') > 0);
}

// What read-excel-file does not report: a sheet's extent, its date formats and its merged cells.
import { isAmount } from '../cells/value';

type XmlByPath = ReadonlyMap<string, string>;

const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*[^/<>]>/g;
const MERGED_RANGE = /mergeCell ref="([A-Z]+\d+):[A-Z]+(\d+)"/g;
const ISO_DATE_CELL = /<c r="(\w+)"[^<>]* t="d"[^<>]*><v>([\d-]{10})/g;

/** ECMA-376, 18.8.30. Excel gives this format to a cell typed as "June 2004". */
const BUILT_IN_FORMATS: [string, string][] = [['17', 'mmm-yy']];

/** Returns each sheet's XML in the workbook's order, which is also the order of the library's result. */
export function listSheetXml(xmlByPath: XmlByPath): string[] {
  const relationships = findTags(xmlByPath.get('xl/_rels/workbook.xml.rels'), 'Relationship');
  const targets = new Map(relationships.map((tag) => [getAttribute(tag, 'Id'), getAttribute(tag, 'Target')]));
  return findTags(xmlByPath.get('xl/workbook.xml'), 'sheet').map((tag) => {
    const target = targets.get(getAttribute(tag, 'r:id')) ?? '';
    return xmlByPath.get(target.startsWith('/') ? target.slice(1) : `xl/${target}`) ?? '';
  });
}

/** `gridSize` is what the library allocates: it pads the cells to a rectangle, so one value in XFD1048576 makes 17 billion. */
export function measureSheet(sheetXml: string): { filledRowCount: number; gridSize: number } {
  const filledRows = new Set<number>();
  let height = 0;
  let width = 0;
  for (const tag of sheetXml.match(FILLED_CELL) ?? []) {
    const { rowIndex, columnIndex } = parseCellAddress(getAttribute(tag, 'r'));
    filledRows.add(rowIndex);
    height = Math.max(height, rowIndex + 1);
    width = Math.max(width, columnIndex + 1);
  }
  const lastRow = findTags(sheetXml, 'row').reduce((max, tag) => Math.max(max, Number(getAttribute(tag, 'r')) || 0), 0);
  return { filledRowCount: filledRows.size, gridSize: Math.max(height * width, lastRow) };
}

/** Returns the indexes of the cell styles that show a month and a year, and no day. */
export function findMonthStyles(xmlByPath: XmlByPath): Set<string> {
  const stylesXml = xmlByPath.get('xl/styles.xml') ?? '';
  const formats = new Map(BUILT_IN_FORMATS);
  for (const tag of findTags(stylesXml, 'numFmt'))
    formats.set(getAttribute(tag, 'numFmtId'), getAttribute(tag, 'formatCode'));
  const cellStyles = findTags(stylesXml.split('cellXfs')[1], 'xf');
  return new Set(
    cellStyles.flatMap((tag, index) => {
      const format = (formats.get(getAttribute(tag, 'numFmtId')) ?? '').replace(/^\[.*?\]/, '').toLowerCase();
      return format.includes('m') && format.includes('yy') && !format.includes('d') ? [String(index)] : [];
    }),
  );
}

/** Mutates `rows` to hold each date as the sheet shows it. */
export function applyDateFormats(rows: string[][], sheetXml: string, monthStyles: ReadonlySet<string>): void {
  const updateCell = (address: string, update: (text: string) => string): void => {
    const { rowIndex, columnIndex } = parseCellAddress(address);
    const row = rows[rowIndex];
    if (row?.[columnIndex]) row[columnIndex] = update(row[columnIndex]);
  };
  // The library parses these in the device's time zone, which can shift the day.
  for (const [, address = '', date = ''] of sheetXml.matchAll(ISO_DATE_CELL)) updateCell(address, () => date);
  if (monthStyles.size === 0) return;
  for (const tag of sheetXml.match(FILLED_CELL) ?? []) {
    if (monthStyles.has(getAttribute(tag, 's')))
      updateCell(getAttribute(tag, 'r'), (text) => text.replace(/^(\d{4}-\d\d)-01$/, '$1'));
  }
}

/** Mutates `rows` to repeat a vertically merged date or name on each of its rows. An amount stays on the first row. */
export function fillMergedCells(rows: string[][], sheetXml: string): void {
  for (const [, firstAddress = '', lastRowNumber] of sheetXml.matchAll(MERGED_RANGE)) {
    const { rowIndex, columnIndex } = parseCellAddress(firstAddress);
    const text = rows[rowIndex]?.[columnIndex] ?? '';
    if (text === '' || isAmount(text)) continue;
    for (const row of rows.slice(rowIndex + 1, Number(lastRowNumber))) {
      if (row.some(isAmount)) row[columnIndex] = text;
    }
  }
}

function findTags(xml: string | undefined, name: string): string[] {
  return xml?.match(new RegExp(`<(?:\\w+:)?${name}\\s[^<>]*>`, 'g')) ?? [];
}

function getAttribute(tag: string, name: string): string {
  const prefix = ` ${name}="`;
  const start = tag.indexOf(prefix) + prefix.length;
  return start < prefix.length ? '' : tag.slice(start, tag.indexOf('"', start));
}

function parseCellAddress(address: string): { rowIndex: number; columnIndex: number } {
  const [, letters = 'A', digits = '1'] = /^([A-Z]+)(\d+)$/.exec(address) ?? [];
  const columnNumber = [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
  return { rowIndex: Number(digits) - 1, columnIndex: columnNumber - 1 };
}

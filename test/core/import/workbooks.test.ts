import { readFileSync } from 'node:fs';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { openImport } from '../../../src/core/import/open-import';
import { readImport } from './read-import';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const BOMB_BYTES = 48 * 1024 * 1024;
const UNCOMPRESSED_SIZE_OFFSET = 22;

/** The fixtures are invented, and were written with XlsxWriter and openpyxl. */
function loadWorkbook(name) {
  return new Uint8Array(readFileSync(`test/fixtures/import/workbooks/${name}.xlsx`));
}

function replaceInWorkbook(name, path, search, replacement) {
  const entries = unzipSync(loadWorkbook(name));
  const xml = strFromU8(entries[path]!);
  expect(xml).toContain(search);
  return zipSync({ ...entries, [path]: strToU8(xml.replace(search, replacement)) });
}

test.each([
  [
    'sheet-per-year',
    [
      ['2019-03-04', 5200],
      ['2019-07-02', 324.74],
      ['2020-01-05', 900],
      ['2020-02-06', -45.5],
    ],
  ],
  [
    'year-in-date-column',
    [
      ['1999', 3200],
      ['2011-03-09', 500],
    ],
  ],
  [
    'month-format',
    [
      ['2004-06', 4150],
      ['2011-03-01', 500],
    ],
  ],
  ['epoch-1904', [['2011-03-09', 500]]],
  ['iso-date-cells', [['2015-05-06', 1000]]],
  [
    'merged-dates',
    [
      ['2011-03-19', 500],
      ['2011-03-19', 60],
      ['2012-04-20', 70],
    ],
  ],
  [
    'table-with-total',
    [
      ['2011-03-19', 500],
      ['2012-03-19', 700],
    ],
  ],
  ['fractional-unit-price', [['2012-03-19', 2500 * 0.425]]],
])('reads %s.xlsx', async (name, expected) => {
  expect((await readImport(loadWorkbook(name))).figures).toEqual(expected);
});

test('reads the 1904 date system as LibreOffice declares it', async () => {
  const workbook = replaceInWorkbook('epoch-1904', 'xl/workbook.xml', 'date1904="1"', 'date1904="true"');
  expect((await readImport(workbook)).figures).toEqual([['2011-03-09', 500]]);
});

test('imports only the sheet that the user chooses', async () => {
  const { included } = await readImport(loadWorkbook('sheet-per-year'), { answers: { sheets: '2020' } });
  expect(included.map((row) => row.title)).toEqual(['Door', 'Door trim return']);
});

test('refuses a truncated workbook', async () => {
  const workbook = loadWorkbook('sheet-per-year');
  expect(await openImport(workbook.subarray(0, workbook.length / 2))).toMatchObject({ code: 'unreadable_workbook' });
});

test('refuses a workbook with a value in its last cell', async () => {
  expect(await openImport(loadWorkbook('value-in-last-cell'))).toMatchObject({ code: 'too_large' });
});

test('refuses a workbook with an out-of-range row number', async () => {
  const workbook = replaceInWorkbook('month-format', SHEET_PATH, '</sheetData>', '<row r="999999999"/></sheetData>');
  expect(await openImport(workbook)).toMatchObject({ code: 'too_large' });
});

describe('a ZIP bomb', () => {
  const bomb = zipSync({ [SHEET_PATH]: new Uint8Array(BOMB_BYTES) }, { level: 1 });

  test('is refused by its declared size', async () => {
    expect(await openImport(bomb)).toMatchObject({ code: 'too_large' });
  });

  test('is refused when its header understates the size', async () => {
    const understated = bomb.slice();
    new DataView(understated.buffer).setUint32(UNCOMPRESSED_SIZE_OFFSET, 900, true);
    expect(await openImport(understated)).toMatchObject({ code: 'too_large' });
  });
});

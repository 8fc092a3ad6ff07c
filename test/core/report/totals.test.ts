// Checks the arithmetic of the rendered tables, using only the text that an accountant would read.
import fc from 'fast-check';
import { JSDOM } from 'jsdom';

import { renderReportHtml } from '../../../src/core/report/sections/report-html';
import { EVERYTHING } from '../../../src/core/report/selection';
import { aLargeHome } from '../../support/records';
import { recordsOf } from '../../support/sales';
import { owners } from '../sale/generated-owners';

/** The text of each cell, by row. */
type Table = string[][];

function parseTables(html: string): Table[] {
  const bodies: NodeListOf<HTMLTableSectionElement> = JSDOM.fragment(html).querySelectorAll('tbody');
  return Array.from(bodies, (body) =>
    Array.from(body.rows, (row) => Array.from(row.cells, (cell) => cell.firstChild?.textContent ?? '')),
  );
}

/** Returns 0 for a cell that holds no amount. */
function parseCents(cell = '') {
  if (!/^[+−]? ?\$[\d,]+\.\d\d$/.test(cell)) return 0;
  return Number(cell.replace('−', '-').replace(/[^\d-]/g, '')) || 0;
}

function sumCells(cells: (string | undefined)[]) {
  return cells.reduce((totalCents, cell) => totalCents + parseCents(cell), 0);
}

const reports = fc.sample(owners, { seed: 523, numRuns: 40 }).map((owner) => {
  const { home, sale } = recordsOf(owner);
  return renderReportHtml({ ...home, saleEstimates: [sale] }, EVERYTHING, '2027-01-07', null).flatMap(parseTables);
});

const totaledTables = reports.flat().filter((table) => table.at(-1)![0] === 'Total');

/** The by-year and by-category tables hold three label and amount pairs per row, with two gutters. */
const isSubtotalGrid = (table: Table) => table[0]!.length === 8;

test('each amount in a Total row is the sum of its column', () => {
  expect.hasAssertions();
  for (const table of totaledTables.filter((table) => !isSubtotalGrid(table))) {
    table.at(-1)!.forEach((totalCell, columnIndex) => {
      const column = table.slice(0, -1).map((row) => row[columnIndex]);
      if (totalCell.includes('$')) expect(parseCents(totalCell)).toBe(sumCells(column));
    });
  }
});

test('the subtotals by year and by category sum to their Total rows', () => {
  expect.hasAssertions();
  for (const table of totaledTables.filter(isSubtotalGrid)) {
    expect(sumCells(table.at(-1)!)).toBe(sumCells(table.slice(0, -1).flat()));
  }
});

test('the last column of the summary’s basis table sums to the adjusted basis', () => {
  for (const [basisTable] of reports) {
    const totalIndex = basisTable!.findIndex(([label]) => label === 'Adjusted basis');
    const amounts = basisTable!.map((row) => row.at(-1));
    expect(parseCents(amounts[totalIndex])).toBe(sumCells(amounts.slice(0, totalIndex)));
  }
});

test('the total of a list that fills a part exactly is not left alone in the next part', () => {
  const lastPart = renderReportHtml(aLargeHome(500), EVERYTHING, '2027-01-07', null).at(-1)!;
  const [itemizedTable] = parseTables(lastPart);
  expect(itemizedTable!.at(-1)![0]).toBe('Total');
  expect(itemizedTable!.length).toBeGreaterThan(1);
});

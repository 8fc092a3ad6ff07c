import htmlToPdfmake from 'html-to-pdfmake';
import type { Content } from 'pdfmake/interfaces';

import { BODY_FONT_SIZE, CELL_PADDING, CONTENT_WIDTH, INK } from '../../core/report/page';
import { hasUnsupportedCharacters, rasterizeText } from './rasterize-text.web';

/** Needs the DOM, so it runs on the main thread. The result is plain data that can be posted to a worker. */
export function convertHtml(html: string): Content {
  const options = { defaultStyles: { th: null, table: null }, removeTagClasses: true, customTag: completeNode };
  return htmlToPdfmake(html, options) as Content;
}

/** Adds what html-to-pdfmake omits: column widths, repeated headers, page breaks and unsupported characters. */
function completeNode({ element, ret: node }: htmlToPdfmake.CustomTagParams): htmlToPdfmake.Node {
  if (element.nodeName === 'TABLE') {
    const table = element as HTMLTableElement;
    const rowOptions = { headerRows: table.tHead?.rows.length ?? 0, keepWithHeaderRows: 1, dontBreakRows: true };
    return { ...node, layout: 'ruled', table: { ...node.table, ...rowOptions, widths: getColumnWidths(table) } };
  }
  if (element.childElementCount === 0 && hasUnsupportedCharacters(element.textContent)) {
    const { text: _text, fontSize = BODY_FONT_SIZE, bold = false, color = INK.text, ...placement } = node;
    const block = { text: element.textContent, maxWidth: getAvailableWidth(element), fontSize, bold, color };
    return { ...placement, stack: rasterizeText(block) };
  }
  if (element.classList.contains('together')) return { ...node, unbreakable: true };
  return element.classList.contains('new-page') ? { ...node, pageBreak: 'before' } : node;
}

/** In points, without the cell padding. */
function getColumnWidths(table: HTMLTableElement): number[] {
  const columns = table.querySelector('colgroup')?.querySelectorAll('col') ?? [];
  return Array.from(columns, ({ style }) => (parseFloat(style.width) / 100) * CONTENT_WIDTH - 2 * CELL_PADDING.x);
}

function getAvailableWidth(element: HTMLElement): number {
  const cell = element.closest('td');
  const table = element.closest('table');
  return (cell && table && getColumnWidths(table)[cell.cellIndex]) ?? CONTENT_WIDTH;
}

import htmlToPdfmake from 'html-to-pdfmake';
import pdfMake from 'pdfmake/build/pdfmake';
import fonts from 'pdfmake/build/vfs_fonts';
import type { Content, CustomTableLayout } from 'pdfmake/interfaces';

import { BODY_FONT_SIZE, CELL_PADDING, CONTENT_WIDTH, INK, MARGINS, PAGE } from '../core/report/page';
import { drawnText, needsDrawing } from './drawn-text.web';

/** pdfmake reads no style sheet. This is the report's rule for table cells, in its terms. */
const RULED: CustomTableLayout = {
  hLineWidth: (line) => (line === 0 ? 0 : 0.5),
  hLineColor: () => INK.rule,
  vLineWidth: () => 0,
  paddingLeft: () => CELL_PADDING.x,
  paddingRight: () => CELL_PADDING.x,
  paddingTop: () => CELL_PADDING.y,
  paddingBottom: () => CELL_PADDING.y,
};

export async function printWithPdfmake(html: string): Promise<Uint8Array> {
  pdfMake.addVirtualFileSystem(fonts);
  const content = htmlToPdfmake(html, { defaultStyles: { th: null, table: null }, removeTagClasses: true, customTag });
  const pdf = pdfMake.createPdf({
    content: content as Content,
    pageSize: PAGE,
    pageMargins: [MARGINS.left, MARGINS.top, MARGINS.right, MARGINS.bottom],
    defaultStyle: { fontSize: BODY_FONT_SIZE, color: INK.text },
  });
  return new Uint8Array(await pdf.getBuffer());
}

/** Carries over what the converter leaves behind: column widths, repeated headers and page breaks. */
function customTag({ element, ret: node }: htmlToPdfmake.CustomTagParams): htmlToPdfmake.Node {
  if (element.nodeName === 'TABLE') {
    const table = element as HTMLTableElement;
    const rows = { headerRows: table.tHead?.rows.length ?? 0, keepWithHeaderRows: 1, dontBreakRows: true };
    return { ...node, layout: RULED, table: { ...node.table, ...rows, widths: textWidths(table) } };
  }
  if (element.childElementCount === 0 && needsDrawing(element.textContent)) {
    const { text: _undrawn, fontSize = BODY_FONT_SIZE, bold = false, color = INK.text, ...placement } = node;
    const block = { text: element.textContent, width: widthFor(element), fontSize, bold, color };
    return { ...placement, stack: [drawnText(block)] };
  }
  if (element.classList.contains('together')) return { ...node, unbreakable: true };
  return element.classList.contains('new-page') ? { ...node, pageBreak: 'before' } : node;
}

function textWidths(table: HTMLTableElement): number[] {
  const columns = table.querySelector('colgroup')?.querySelectorAll('col') ?? [];
  return Array.from(columns, ({ style }) => (parseFloat(style.width) / 100) * CONTENT_WIDTH - 2 * CELL_PADDING.x);
}

function widthFor(element: HTMLElement): number {
  const cell = element.closest('td');
  const table = element.closest('table');
  return (cell && table && textWidths(table)[cell.cellIndex]) ?? CONTENT_WIDTH;
}

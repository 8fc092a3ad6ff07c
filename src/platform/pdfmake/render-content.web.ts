import pdfMake from 'pdfmake/build/pdfmake';
import fonts from 'pdfmake/build/vfs_fonts';
import type { Content, CustomTableLayout } from 'pdfmake/interfaces';

import { BODY_FONT_SIZE, CELL_PADDING, INK, MARGINS, PAGE } from '../../core/report/page';

/** pdfmake reads no style sheet, so this repeats the `th, td` rule of src/core/report/html.ts. */
const ruled: CustomTableLayout = {
  hLineWidth: (lineIndex) => (lineIndex === 0 ? 0 : 0.5),
  hLineColor: () => INK.rule,
  vLineWidth: () => 0,
  paddingLeft: () => CELL_PADDING.x,
  paddingRight: () => CELL_PADDING.x,
  paddingTop: () => CELL_PADDING.y,
  paddingBottom: () => CELL_PADDING.y,
};

pdfMake.addVirtualFileSystem(fonts);
pdfMake.addTableLayouts({ ruled });

export async function renderContent(content: Content): Promise<Uint8Array> {
  const pdf = pdfMake.createPdf({
    content,
    pageSize: PAGE,
    pageMargins: [MARGINS.left, MARGINS.top, MARGINS.right, MARGINS.bottom],
    defaultStyle: { fontSize: BODY_FONT_SIZE, color: INK.text },
  });
  return new Uint8Array(await pdf.getBuffer());
}

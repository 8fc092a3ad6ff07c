import { ParseSpeeds, PDFDocument, type PDFEmbeddedPage, type PDFImage, type PDFPage } from '@cantoo/pdf-lib';

import type { DocumentMime } from '../../records/document';
import { failure, success, type Result } from '../../result';
import { boxAround, drawAnnotationsInto, drawUndrawnAnswers, type Box } from './annotations';

/** A photo, or one page of a PDF, ready to be drawn. */
export interface Sheet {
  content: PDFImage | PDFEmbeddedPage;
  /** How far a viewer turns it clockwise: 0, 90, 180 or 270 degrees. */
  rotation: number;
}

/** Embeds at once rather than on saving, so that one bad file fails alone. */
export async function embedReceipt(pdf: PDFDocument, mime: DocumentMime, bytes: Uint8Array): Promise<Result<Sheet[]>> {
  try {
    if (mime === 'application/pdf') return success(await embedPages(pdf, bytes));
    const image = await (mime === 'image/png' ? pdf.embedPng(bytes) : pdf.embedJpg(bytes));
    await image.embed();
    return success([measurable({ content: image, rotation: 0 })]);
  } catch (error) {
    return /password/i.test(String(error))
      ? failure('locked', 'It is locked by a password.')
      : failure('unreadable', 'The file is damaged, or of a kind that cannot be merged.');
  }
}

async function embedPages(pdf: PDFDocument, bytes: Uint8Array): Promise<Sheet[]> {
  // Banks and title companies often encrypt with an empty password, which any viewer opens unasked.
  const source = await PDFDocument.load(bytes, { password: '', parseSpeed: ParseSpeeds.Fast });
  const pages = source.getPages();
  // The parser passes over what it cannot read, which would drop pages in silence.
  if (pages.length < Math.max(1, source.catalog.Pages().Count().asNumber())) throw new Error('Pages are missing.');
  drawUndrawnAnswers(source);
  for (const page of pages) {
    // A blank page may have no content stream, and cannot be embedded without one.
    page.pushOperators();
    drawAnnotationsInto(page);
  }
  const embedded = await pdf.embedPages(pages, pages.map(visibleBox));
  for (const content of embedded) await content.embed();
  return embedded.map((content, at) => {
    const quarterTurns = Math.round((pages[at]?.getRotation().angle ?? 0) / 90);
    return measurable({ content, rotation: (quarterTurns & 3) * 90 });
  });
}

function visibleBox(page: PDFPage): Box {
  const { x, y, width, height } = page.getCropBox();
  return boxAround([x, y, x + width, y + height]);
}

function measurable(sheet: Sheet): Sheet {
  if (sheet.content.width > 0 && sheet.content.height > 0) return sheet;
  throw new Error('The page has no size.');
}

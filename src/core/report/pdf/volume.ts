import {
  colorString,
  degrees,
  ParseSpeeds,
  PDFDocument,
  PDFImage,
  StandardFonts,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';

import { DISCLAIMER } from '../../disclaimer';
import { success, type Result } from '../../result';
import { describeSubject, type Exhibit } from '../exhibits';
import { CONTENT_WIDTH, INK, MARGINS, PAGE } from '../page';
import { embedReceipt, type Sheet } from './receipt';

const CAPTION_Y = PAGE.height - MARGINS.top - 10;
const FRAME_HEIGHT = CAPTION_Y - 12 - MARGINS.bottom;
const DISCLAIMER_Y = 42;
const PAGE_NUMBER_Y = 31;
const SMALL_FONT_SIZE = 8;

/** One PDF file in the making. */
export interface Volume {
  addExhibit(exhibit: Exhibit, bytes: Uint8Array): Promise<Result>;
  /** Adds the pages that the printer laid out, ahead of all exhibits. */
  addPrinted(printed: Uint8Array): Promise<void>;
  /** Stamps every page's footer. `number` is null for a report that is one file. */
  finish(title: string, number: number | null): Promise<Uint8Array>;
}

export async function createVolume(): Promise<Volume> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const regularFont = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  const smallStyle = { font: regularFont, size: SMALL_FONT_SIZE, color: colorString(INK.quiet).rgb };
  const labelStyle = { font: boldFont, size: 11, color: colorString(INK.accent).rgb };
  let printedPageCount = 0;

  function drawRightAligned(page: PDFPage, text: string, y: number): void {
    const x = PAGE.width - MARGINS.right - regularFont.widthOfTextAtSize(text, SMALL_FONT_SIZE);
    page.drawText(text, { ...smallStyle, x, y });
  }

  return {
    async addExhibit(exhibit, bytes) {
      const sheets = await embedReceipt(pdf, exhibit.document.mime, bytes);
      if (!sheets.ok) return sheets;
      const subject = describeSubject(exhibit);
      const caption = isStampable(subject, regularFont) ? subject : 'See the list of exhibits';
      sheets.value.forEach((sheet, index, { length: sheetCount }) => {
        const page = pdf.addPage([PAGE.width, PAGE.height]);
        const label = `Exhibit ${exhibit.number}${sheetCount > 1 ? ` (${index + 1} of ${sheetCount})` : ''}`;
        page.drawText(label, { ...labelStyle, x: MARGINS.left, y: CAPTION_Y });
        drawRightAligned(page, caption, CAPTION_Y);
        drawInFrame(page, sheet);
      });
      return success();
    },

    async addPrinted(printed) {
      const source = await PDFDocument.load(printed, { parseSpeed: ParseSpeeds.Fastest });
      for (const page of await pdf.copyPages(source, source.getPageIndices())) pdf.insertPage(printedPageCount++, page);
    },

    finish(title, number) {
      pdf.setTitle(title);
      pdf.setLanguage('en-US');
      const runningTitle = isStampable(title, regularFont) ? title : 'Cost basis report';
      const pagePrefix = number === null ? 'Page' : `Volume ${number}, page`;
      pdf.getPages().forEach((page, index, { length: pageCount }) => {
        page.drawText(DISCLAIMER, { ...smallStyle, x: MARGINS.left, y: DISCLAIMER_Y });
        page.drawText(runningTitle, { ...smallStyle, x: MARGINS.left, y: PAGE_NUMBER_Y });
        drawRightAligned(page, `${pagePrefix} ${index + 1} of ${pageCount}`, PAGE_NUMBER_Y);
      });
      return pdf.save({ objectsPerTick: Infinity });
    },
  };
}

/** Whether `font`, which has Western European characters only, can draw `text` on a line that it shares with a label. */
function isStampable(text: string, font: PDFFont): boolean {
  const codePoints = new Set(font.getCharacterSet());
  const isEncodable = [...text].every((character) => codePoints.has(character.codePointAt(0) ?? 0));
  return isEncodable && font.widthOfTextAtSize(text, SMALL_FONT_SIZE) <= CONTENT_WIDTH * 0.72;
}

/** Upright, as large as fits between the caption and the footer, and centered at the top. */
function drawInFrame(page: PDFPage, { content, rotation }: Sheet): void {
  const [across, down] = rotation % 180 === 0 ? [content.width, content.height] : [content.height, content.width];
  const scale = Math.min(CONTENT_WIDTH / across, FRAME_HEIGHT / down);
  const left = MARGINS.left + (CONTENT_WIDTH - across * scale) / 2;
  const top = MARGINS.bottom + FRAME_HEIGHT;
  // The sheet turns about its own bottom left corner, which ends up at another corner of the frame.
  const placement = {
    x: rotation >= 180 ? left + across * scale : left,
    y: rotation === 90 || rotation === 180 ? top : top - down * scale,
    ...content.scale(scale),
    rotate: degrees(-rotation),
  };
  if (content instanceof PDFImage) page.drawImage(content, placement);
  else page.drawPage(content, placement);
  const edge = { x: left, y: top - down * scale, width: across * scale, height: down * scale };
  page.drawRectangle({ ...edge, borderWidth: 0.5, borderColor: colorString(INK.rule).rgb });
}

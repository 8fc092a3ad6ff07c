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
const FOOTER_Y = 40;
const SMALL = 8;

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
  const regular = await pdf.embedFont(StandardFonts.Helvetica);
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
  const small = { font: regular, size: SMALL, color: colorString(INK.quiet).rgb };
  const flushRight = (text: string): number => PAGE.width - MARGINS.right - regular.widthOfTextAtSize(text, SMALL);
  let printedCount = 0;

  return {
    async addExhibit(exhibit, bytes) {
      const sheets = await embedReceipt(pdf, exhibit.document.mime, bytes);
      if (!sheets.ok) return sheets;
      const subject = captionIn(regular, describeSubject(exhibit));
      sheets.value.forEach((sheet, at, { length }) => {
        const page = pdf.addPage([PAGE.width, PAGE.height]);
        const label = `Exhibit ${exhibit.number}${length > 1 ? ` (${at + 1} of ${length})` : ''}`;
        page.drawText(label, {
          x: MARGINS.left,
          y: CAPTION_Y,
          font: bold,
          size: 11,
          color: colorString(INK.accent).rgb,
        });
        page.drawText(subject, { ...small, x: flushRight(subject), y: CAPTION_Y });
        drawInFrame(page, sheet);
      });
      return success();
    },

    async addPrinted(printed) {
      const source = await PDFDocument.load(printed, { parseSpeed: ParseSpeeds.Fastest });
      for (const page of await pdf.copyPages(source, source.getPageIndices())) pdf.insertPage(printedCount++, page);
    },

    finish(title, number) {
      pdf.setTitle(title);
      pdf.setLanguage('en-US');
      pdf.getPages().forEach((page, at, { length }) => {
        const position = `${number === null ? 'Page' : `Volume ${number}, page`} ${at + 1} of ${length}`;
        page.drawText(DISCLAIMER, { ...small, x: MARGINS.left, y: FOOTER_Y });
        page.drawText(position, { ...small, x: flushRight(position), y: number === null ? FOOTER_Y : FOOTER_Y - 11 });
      });
      return pdf.save({ objectsPerTick: Infinity });
    },
  };
}

/** The built-in font has Western letters only. The list of exhibits gives every subject whole. */
function captionIn(font: PDFFont, subject: string): string {
  const letters = new Set(font.getCharacterSet());
  const printable = [...subject].every((letter) => letters.has(letter.codePointAt(0) ?? 0));
  const fits = printable && font.widthOfTextAtSize(subject, SMALL) <= CONTENT_WIDTH * 0.72;
  return fits ? subject : 'See the list of exhibits';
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

import { PageSizes, PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';
import { createCanvas } from '@napi-rs/canvas';

import { formatDate } from '../../src/core/dates';
import { formatMoney, sumCents } from '../../src/core/money';

export interface Bill {
  issuer: string;
  date: string;
  lines: { label: string; amountCents: number }[];
}

const SMALL_PRINT = 'A sample, drawn for development.';

function linesWithTotal({ lines }: Bill): Bill['lines'] {
  return [...lines, { label: 'Total paid', amountCents: sumCents(lines) }];
}

export async function drawInvoice(bill: Bill): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const regular = await pdf.embedFont(StandardFonts.Helvetica);
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
  const page = pdf.addPage(PageSizes.Letter);
  page.drawRectangle({ x: 0, y: 680, width: 612, height: 112, color: rgb(0.16, 0.24, 0.36) });
  page.drawText(bill.issuer, { x: 56, y: 734, size: 26, font: bold, color: rgb(1, 1, 1) });
  page.drawText(formatDate(bill.date), { x: 56, y: 708, size: 13, font: regular, color: rgb(1, 1, 1) });
  linesWithTotal(bill).forEach(({ label, amountCents }, index) => {
    const style = { y: 620 - index * 36, size: 14, font: index === bill.lines.length ? bold : regular };
    const amount = formatMoney(amountCents, true);
    page.drawText(label, { ...style, x: 56 });
    page.drawText(amount, { ...style, x: 556 - style.font.widthOfTextAtSize(amount, style.size) });
    page.drawRectangle({ x: 56, y: style.y - 12, width: 500, height: 0.5, color: rgb(0.7, 0.7, 0.7) });
  });
  page.drawText(SMALL_PRINT, { x: 56, y: 72, size: 10, font: regular });
  return pdf.save();
}

/** A JPEG of a till receipt on a table, at the size to which the app reduces photos. */
export function drawReceiptPhoto(bill: Bill): Promise<Uint8Array> {
  const canvas = createCanvas(1500, 2000);
  const pen = canvas.getContext('2d');
  pen.fillStyle = '#6f6257';
  pen.fillRect(0, 0, 1500, 2000);
  pen.translate(750, 130);
  pen.rotate(((bill.issuer.length % 5) - 2) / 70);
  pen.fillStyle = '#fbf9f2';
  pen.fillRect(-600, 0, 1200, 1720);
  const write = (text: string, x: number, y: number, textAlign: CanvasTextAlign, size: string): void => {
    Object.assign(pen, { fillStyle: '#262626', textAlign, font: `${size} Menlo, "DejaVu Sans Mono", monospace` });
    pen.fillText(text, x, y);
  };
  write(bill.issuer.toUpperCase(), 0, 240, 'center', 'bold 72px');
  write(formatDate(bill.date), 0, 350, 'center', '48px');
  linesWithTotal(bill).forEach(({ label, amountCents }, index) => {
    const size = index === bill.lines.length ? 'bold 60px' : '44px';
    write(label, -530, 680 + index * 190, 'left', size);
    write(formatMoney(amountCents, true), 530, 680 + index * 190, 'right', size);
  });
  write(SMALL_PRINT, 0, 1560, 'center', '40px');
  return canvas.encode('jpeg', 80);
}

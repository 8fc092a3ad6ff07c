import { PDFDocument, type PDFPage } from '@cantoo/pdf-lib';
import { createCanvas } from '@napi-rs/canvas';

import type { DocumentRow } from '../../src/core/records/document';
import { aDocument, fileFields } from './records';

export function aPicture(width = 300, height = 400, mime: 'image/jpeg' | 'image/png' = 'image/jpeg') {
  const canvas = createCanvas(width, height);
  const pen = canvas.getContext('2d');
  pen.fillStyle = '#c9b99a';
  pen.fillRect(0, 0, width, height);
  return new Uint8Array(canvas.toBuffer(mime as 'image/jpeg'));
}

/** A real JPEG of exactly this size, with noise after its last marker, where readers do not look. */
export function aHeavyPicture(sizeBytes: number, seed = 1) {
  const words = new Uint32Array(Math.ceil(sizeBytes / 4));
  for (let at = 0, state = seed; at < words.length; at++) words[at] = state = Math.imul(state, 1664525) + 1013904223;
  const bytes = new Uint8Array(words.buffer, 0, sizeBytes);
  bytes.set(aPicture(30, 40));
  return bytes;
}

/** One page for each text. */
export async function aPdf(texts: string[], change: (page: PDFPage, at: number) => void = () => {}) {
  const pdf = await PDFDocument.create();
  texts.forEach((text, at) => {
    const page = pdf.addPage([612, 792]);
    if (text) page.drawText(text, { x: 4, y: 4, size: 12 });
    change(page, at);
  });
  return pdf.save();
}

/** Rows for these files, added in this order, and the bytes by document id. */
export function documentsOf(...papers: (Partial<DocumentRow> & { bytes: Uint8Array })[]) {
  const files: Record<string, Uint8Array> = {};
  const documents = papers.map(({ bytes, ...fields }, at) => {
    const mime = bytes[0] === 0x25 ? 'application/pdf' : bytes[0] === 0x89 ? 'image/png' : 'image/jpeg';
    const createdAt = new Date(Date.UTC(2025, 0, 1, 0, 0, at)).toISOString();
    const row = aDocument({ mime, createdAt, ...fileFields(bytes), ...fields });
    files[row.id] = bytes;
    return row;
  });
  return { documents, files };
}

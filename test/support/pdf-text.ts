import { execFileSync } from 'node:child_process';
import path from 'node:path';

export interface PdfPage {
  /** In reading order, with each run of white space as one space. */
  text: string;
  width: number;
  height: number;
  /** Each run of text, with where its baseline starts in points from the bottom left, and its angle in degrees. */
  runs: { text: string; x: number; y: number; width: number; angle: number }[];
  /** The box of each picture, in the same points. */
  pictures: { left: number; bottom: number; right: number; top: number }[];
}

/** pdf.js is an ES module that Jest cannot load, so it reads the file in a process of its own. */
export function readPdfPages(pdf: Uint8Array): PdfPage[] {
  const reader = path.join(__dirname, 'read-pdf.mjs');
  return JSON.parse(execFileSync(process.execPath, [reader], { input: pdf, maxBuffer: 2 ** 28, encoding: 'utf8' }));
}

/** The text of each page. */
export function pdfText(pdf: Uint8Array): string[] {
  return readPdfPages(pdf).map((page) => page.text);
}

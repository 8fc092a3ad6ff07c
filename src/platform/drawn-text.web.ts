// pdfmake's font has Latin, Greek and Cyrillic letters, and prints a blank box for anything else.
// A name in another script, or with an emoji, is drawn by the browser in its own fonts and placed as a picture.
import type { Content } from 'pdfmake/interfaces';

const OUTSIDE_FONT =
  /[^\n -~\u00a0-\u017f\u01a0\u01a1\u01af\u01b0\u0218-\u021b\u0386-\u038a\u038c\u038e-\u03a1\u03a3-\u03ce\u0400-\u045f\u0490-\u04ff\u1ea0-\u1ef9–—‘’“”•…€™−]/gu;
const PIXELS_PER_POINT = 4;
const LINE_HEIGHT = 1.35;

export interface TextBlock {
  text: string;
  width: number;
  fontSize: number;
  bold: boolean;
  color: string;
}

export function needsDrawing(text: string): boolean {
  return text.search(OUTSIDE_FONT) >= 0;
}

export function drawnText({ text, width, fontSize, bold, color }: TextBlock): Content {
  const canvas = document.createElement('canvas');
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  if (pen === null) throw new Error('This browser cannot draw text.');
  const font = `${bold ? 600 : 400} ${fontSize * PIXELS_PER_POINT}px Roboto, Helvetica, Arial, sans-serif`;
  const linePixels = fontSize * LINE_HEIGHT * PIXELS_PER_POINT;

  pen.font = font;
  const lines = wrap(text, (line) => pen.measureText(line).width <= width * PIXELS_PER_POINT);
  canvas.width = Math.ceil(Math.max(1, ...lines.map((line) => pen.measureText(line).width)));
  canvas.height = Math.ceil(lines.length * linePixels);
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  // Resizing a canvas resets its font.
  Object.assign(pen, { font, fillStyle: color, textBaseline: 'middle' });
  lines.forEach((line, index) => pen.fillText(line, 0, (index + 0.5) * linePixels));

  return {
    stack: [
      // Unseen, so that a search of the PDF still finds the letters that the font has.
      { text: text.replace(OUTSIDE_FONT, ''), opacity: 0, relativePosition: { x: 0, y: 0 } },
      { image: canvas.toDataURL('image/jpeg', 0.8), width: canvas.width / PIXELS_PER_POINT },
    ],
  };
}

/** Breaks between words, and inside a word only when it is wider than a line. */
function wrap(text: string, fits: (line: string) => boolean): string[] {
  if (fits(text)) return [text];
  const pieces = segments(text, 'word').flatMap((word) => (fits(word) ? [word] : segments(word, 'grapheme')));
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (line !== '' && !fits((line + piece).trimEnd())) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += piece;
  }
  return [...lines, line];
}

function segments(text: string, granularity: 'word' | 'grapheme'): string[] {
  return Array.from(new Intl.Segmenter(undefined, { granularity }).segment(text), ({ segment }) => segment);
}

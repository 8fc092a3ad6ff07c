// pdfmake's font covers Latin, Greek and Cyrillic, and renders any other character as an empty box.
// Text in another script, or with an emoji, is drawn on a canvas with the browser's fonts and embedded as images.
import type { Content } from 'pdfmake/interfaces';

const UNSUPPORTED_CHARACTER =
  /[^\n -~\u00a0-\u017f\u01a0\u01a1\u01af\u01b0\u0218-\u021b\u0386-\u038a\u038c\u038e-\u03a1\u03a3-\u03ce\u0400-\u045f\u0490-\u04ff\u1ea0-\u1ef9–—‘’“”•…€™−]/gu;
const PIXELS_PER_POINT = 4;
const LINE_HEIGHT = 1.25;

export interface TextBlock {
  text: string;
  /** In points, like `fontSize`. */
  maxWidth: number;
  fontSize: number;
  bold: boolean;
  color: string;
}

export function hasUnsupportedCharacters(text: string): boolean {
  return text.search(UNSUPPORTED_CHARACTER) >= 0;
}

/** Returns one image per line, so that a page can break between lines, over invisible text that stays searchable. */
export function rasterizeText({ text, maxWidth, fontSize, bold, color }: TextBlock): Content[] {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context === null) throw new Error('The canvas has no 2D context.');
  const font = `${bold ? 600 : 400} ${fontSize * PIXELS_PER_POINT}px Roboto, Helvetica, Arial, sans-serif`;
  context.font = font;
  const lines = wrapText(text, (line) => context.measureText(line).width <= maxWidth * PIXELS_PER_POINT);

  const images = lines.map((line) => {
    canvas.width = Math.max(1, Math.ceil(context.measureText(line).width));
    canvas.height = Math.ceil(fontSize * LINE_HEIGHT * PIXELS_PER_POINT);
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    // Resizing a canvas resets its context, including the font.
    context.font = font;
    context.fillStyle = color;
    context.textBaseline = 'middle';
    context.fillText(line, 0, canvas.height / 2);
    return { image: canvas.toDataURL('image/jpeg', 0.8), width: canvas.width / PIXELS_PER_POINT };
  });
  const invisibleText = { text: text.replace(UNSUPPORTED_CHARACTER, ''), opacity: 0, relativePosition: { x: 0, y: 0 } };
  return [invisibleText, ...images];
}

/** Breaks between words, and inside a word only when the word alone exceeds the width. */
function wrapText(text: string, isWithinWidth: (line: string) => boolean): string[] {
  if (isWithinWidth(text)) return [text];
  const segments = segmentText(text, 'word').flatMap((word) =>
    isWithinWidth(word) ? [word] : segmentText(word, 'grapheme'),
  );
  const lines: string[] = [];
  let line = '';
  for (const segment of segments) {
    if (line !== '' && !isWithinWidth((line + segment).trimEnd())) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += segment;
  }
  return [...lines, line];
}

function segmentText(text: string, granularity: 'word' | 'grapheme'): string[] {
  return Array.from(new Intl.Segmenter(undefined, { granularity }).segment(text), ({ segment }) => segment);
}

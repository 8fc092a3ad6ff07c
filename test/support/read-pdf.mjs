// Reads a PDF from standard input and prints its pages as JSON. See pdf-text.ts.
import process from 'node:process';
import { buffer } from 'node:stream/consumers';

import { getDocument, OPS, Util, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

async function picturesOn(page) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const pictures = [];
  const saved = [];
  let matrix = [1, 0, 0, 1, 0, 0];
  fnArray.forEach((operator, index) => {
    if (operator === OPS.save) saved.push(matrix);
    if (operator === OPS.restore) matrix = saved.pop();
    if (operator === OPS.transform) matrix = Util.transform(matrix, argsArray[index]);
    if (operator !== OPS.paintImageXObject) return;
    const [a, b, c, d, x, y] = matrix;
    const [left, right] = [x, x + a + c].sort((one, other) => one - other);
    const [bottom, top] = [y, y + b + d].sort((one, other) => one - other);
    pictures.push({ left, bottom, right, top });
  });
  return pictures;
}

const data = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocument({ data, verbosity: VerbosityLevel.ERRORS }).promise;
const pages = [];
for (let number = 1; number <= pdf.numPages; number++) {
  const page = await pdf.getPage(number);
  const { width, height } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const text = items
    .map((item, at) => item.str + (item.transform[5] === items[at + 1]?.transform[5] ? '' : ' '))
    .join('');
  const runs = items
    .filter((item) => item.str.trim() !== '')
    .map(({ str, width, transform: [a, b, , , x, y] }) => {
      return { text: str, x, y, width, angle: Math.round((Math.atan2(b, a) * 180) / Math.PI) };
    });
  pages.push({ text: text.replace(/\s+/g, ' ').trim(), width, height, runs, pictures: await picturesOn(page) });
}
process.stdout.write(JSON.stringify(pages));

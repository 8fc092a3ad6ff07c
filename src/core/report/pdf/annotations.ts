import {
  concatTransformationMatrix,
  drawObject,
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFRef,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
  type PDFDocument,
  type PDFPage,
} from '@cantoo/pdf-lib';

const HIDDEN_OR_UNSEEN = 0b100010;

export interface Box {
  left: number;
  bottom: number;
  right: number;
  top: number;
}

/** Some programs store a form's answers and leave it to the viewer to draw them. */
export function drawUndrawnAnswers(pdf: PDFDocument): void {
  if (!pdf.catalog.AcroForm()) return;
  const form = pdf.getForm();
  for (const field of form.getFields()) {
    if (field.acroField.V() && field.needsAppearancesUpdate()) field.defaultUpdateAppearances(form.getDefaultFont());
  }
}

/**
 * A form's answers, a signature and a PAID stamp are annotations, which stay behind when a page is placed on another.
 * This draws them into the page itself, as ISO 32000 section 12.5.5 describes.
 */
export function drawAnnotationsInto(page: PDFPage): void {
  const { context } = page.doc;
  for (const entry of page.node.Annots()?.asArray() ?? []) {
    const annotation = context.lookup(entry);
    if (!(annotation instanceof PDFDict)) continue;
    if ((annotation.lookupMaybe(PDFName.of('F'), PDFNumber)?.asNumber() ?? 0) & HIDDEN_OR_UNSEEN) continue;
    const appearance = appearanceOf(annotation);
    const stream = context.lookup(appearance);
    if (!appearance || !(stream instanceof PDFStream)) continue;

    const to = boxAround(numbers(annotation, 'Rect'));
    const from = boxAround(numbers(stream.dict, 'BBox'), numbers(stream.dict, 'Matrix'));
    const xScale = (to.right - to.left) / (from.right - from.left);
    const yScale = (to.top - to.bottom) / (from.top - from.bottom);
    if (!Number.isFinite(xScale * yScale)) continue;
    stream.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
    page.pushOperators(
      pushGraphicsState(),
      concatTransformationMatrix(xScale, 0, 0, yScale, to.left - from.left * xScale, to.bottom - from.bottom * yScale),
      drawObject(page.node.newXObject('Annotation', appearance)),
      popGraphicsState(),
    );
  }
  page.node.delete(PDFName.Annots);
}

/** The upright box around a rectangle, given by any two opposite corners, after a transformation. */
export function boxAround([x1 = 0, y1 = 0, x2 = 0, y2 = 0]: number[], matrix: number[] = []): Box {
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = matrix;
  const xs = [x1, x2].flatMap((x) => [y1, y2].map((y) => a * x + c * y + e));
  const ys = [x1, x2].flatMap((x) => [y1, y2].map((y) => b * x + d * y + f));
  return { left: Math.min(...xs), bottom: Math.min(...ys), right: Math.max(...xs), top: Math.max(...ys) };
}

/** A check box has one appearance for each state. */
function appearanceOf(annotation: PDFDict): PDFRef | undefined {
  const normal = annotation.lookupMaybe(PDFName.of('AP'), PDFDict)?.get(PDFName.of('N'));
  const states = annotation.context.lookup(normal);
  const state = annotation.lookupMaybe(PDFName.of('AS'), PDFName);
  const appearance = states instanceof PDFDict ? state && states.get(state) : normal;
  return appearance instanceof PDFRef ? appearance : undefined;
}

function numbers(dictionary: PDFDict, key: string): number[] {
  const entries = dictionary.lookupMaybe(PDFName.of(key), PDFArray)?.asArray() ?? [];
  return entries.map((entry) => dictionary.context.lookup(entry, PDFNumber).asNumber());
}

import type { Printer } from '../data/services/printer';
import { createPdfRenderer } from './pdfmake/pdf-renderer.web';

/**
 * In a browser expo-print ignores the HTML and prints the screen, so pdfmake renders the report.
 * Its layout is synchronous and takes about a second per 1,000 rows, so two workers take the calls in turn.
 */
export function createPrinter(): Printer {
  const firstRenderer = createPdfRenderer();
  const secondRenderer = createPdfRenderer();
  let callCount = 0;

  function renderPdf(html: string): Promise<Uint8Array> {
    const renderer = callCount % 2 === 0 ? firstRenderer : secondRenderer;
    callCount += 1;
    return renderer.renderPdf(html);
  }

  function preload(): void {
    firstRenderer.preload();
    secondRenderer.preload();
  }

  return { renderPdf, preload, maxConcurrentRenders: 2 };
}

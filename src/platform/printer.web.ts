import type { Printer } from '../data/services/printer';

/** In a browser expo-print ignores the HTML and prints the screen, so pdfmake lays the report out. */
export function createPrinter(): Printer {
  return {
    async renderPdf(html: string): Promise<Uint8Array> {
      const { printWithPdfmake } = await import('./pdfmake-printer.web');
      return printWithPdfmake(html);
    },
  };
}

import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { MARGINS, PAGE } from '../core/report/page';
import type { Printer } from '../data/services/printer';

export function createPrinter(): Printer {
  return {
    async renderPdf(html: string): Promise<Uint8Array> {
      // iOS takes its margins from here, and Android from the document's @page rule.
      // Without a text zoom, Android would print at the phone's font size.
      const { uri } = await printToFileAsync({ html, ...PAGE, margins: MARGINS, textZoom: 100 });
      const printed = new File(uri);
      try {
        return await printed.bytes();
      } finally {
        printed.delete();
      }
    },
  };
}

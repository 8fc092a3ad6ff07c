import { cp } from 'node:fs/promises';
import path from 'node:path';

const SCRIPTS = ['legacy/build/pdf.min.mjs', 'legacy/build/pdf.worker.min.mjs'];
const FOLDERS = ['cmaps', 'iccs', 'standard_fonts', 'wasm'];

/** PDF.js loads its worker, fonts and decoders by address, so it is served as files and not bundled. */
export async function copyPdfViewerFiles(webDir: string): Promise<void> {
  const packageDir = path.dirname(require.resolve('pdfjs-dist/package.json'));
  for (const entry of [...SCRIPTS, ...FOLDERS]) {
    await cp(path.join(packageDir, entry), path.join(webDir, 'pdfjs', path.basename(entry)), { recursive: true });
  }
}

import type * as PdfJs from 'pdfjs-dist';

import { failure, success } from '../../../core/result';
import { DAMAGED_FILE, LOCKED_PDF } from './unviewable';
import type { Opener } from './use-opened';

/** The build copies pdfjs-dist here, so none of it is in the app's own bundle. */
const FOLDER = '/pdfjs';

export interface OpenPdf {
  pdf: PdfJs.PDFDocumentProxy;
  /** The first page's height over its width. */
  tallness: number;
}

export const openPdf: Opener<OpenPdf> = async (files, file) => {
  const loading: Promise<typeof PdfJs> = import(/* @metro-ignore */ `${FOLDER}/pdf.min.mjs`);
  const [bytes, pdfjs] = await Promise.all([files.read(file), loading.catch(() => null)]);
  if (!bytes.ok) return bytes;
  if (!pdfjs) return failure('offline', 'The PDF viewer could not be loaded. Connect, then reload this page.');

  // Left to itself, pdf.js starts a worker for each file, and a grid shows dozens.
  const port = (pdfjs.GlobalWorkerOptions.workerPort ??= new Worker(`${FOLDER}/pdf.worker.min.mjs`, {
    type: 'module',
  }));
  const task = pdfjs.getDocument({
    // The worker takes the buffer away.
    data: bytes.value.slice(),
    worker: pdfjs.PDFWorker.create({ port }),
    isEvalSupported: false,
    cMapUrl: `${FOLDER}/cmaps/`,
    iccUrl: `${FOLDER}/iccs/`,
    standardFontDataUrl: `${FOLDER}/standard_fonts/`,
    wasmUrl: `${FOLDER}/wasm/`,
  });
  const release = (): void => void task.destroy();
  try {
    const pdf = await task.promise;
    const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
    return success({ pdf, tallness: height / width, release });
  } catch (error) {
    release();
    return (error as Error).name === 'PasswordException' ? LOCKED_PDF : DAMAGED_FILE;
  }
};

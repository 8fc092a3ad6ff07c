import type * as PdfJs from 'pdfjs-dist';

import { failure, success, type Result } from '../../../core/result';
import type { AccountFiles, KeptFile } from '../../../data/account';
import { DAMAGED_FILE, LOCKED_PDF } from './unviewable';

/** The build copies pdfjs-dist here, so none of it is in the app's bundle. */
const PDFJS_URL = '/pdfjs';
/** Safari draws nothing on a larger canvas. */
const MAX_CANVAS_EDGE_PIXELS = 4096;

export interface OpenedPdf {
  pdf: PdfJs.PDFDocumentProxy;
  /** The first page's width divided by its height. */
  aspectRatio: number;
  release(): void;
}

export async function openPdf(files: AccountFiles, file: KeptFile): Promise<Result<OpenedPdf>> {
  const importing: Promise<typeof PdfJs> = import(/* @metro-ignore */ `${PDFJS_URL}/pdf.min.mjs`);
  const [bytes, pdfjs] = await Promise.all([files.read(file), importing.catch(() => null)]);
  if (!bytes.ok) return bytes;
  if (!pdfjs) return failure('offline', 'The PDF viewer could not be loaded. Connect, then reload this page.');

  // By default pdf.js starts a worker for each file.
  pdfjs.GlobalWorkerOptions.workerPort ??= new Worker(`${PDFJS_URL}/pdf.worker.min.mjs`, { type: 'module' });
  const task = pdfjs.getDocument({
    // The buffer is transferred to the worker, and another reader may share `bytes`.
    data: bytes.value.slice(),
    worker: pdfjs.PDFWorker.create({ port: pdfjs.GlobalWorkerOptions.workerPort }),
    isEvalSupported: false,
    cMapUrl: `${PDFJS_URL}/cmaps/`,
    iccUrl: `${PDFJS_URL}/iccs/`,
    standardFontDataUrl: `${PDFJS_URL}/standard_fonts/`,
    wasmUrl: `${PDFJS_URL}/wasm/`,
  });
  const release = (): void => void task.destroy();
  try {
    const pdf = await task.promise;
    const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
    return success({ pdf, aspectRatio: width / height, release });
  } catch (error) {
    release();
    return (error as Error).name === 'PasswordException' ? LOCKED_PDF : DAMAGED_FILE;
  }
}

/** Renders to a new, detached canvas. Rejects if the page is damaged or `signal` aborts. */
export async function renderPdfPage(
  pdf: PdfJs.PDFDocumentProxy,
  pageNumber: number,
  widthPixels: number,
  signal?: AbortSignal,
): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(pageNumber);
  signal?.throwIfAborted();
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(widthPixels / width, MAX_CANVAS_EDGE_PIXELS / Math.max(width, height));
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  const task = page.render({ canvas, viewport });
  signal?.addEventListener('abort', () => task.cancel());
  await task.promise.finally(() => page.cleanup());
  return canvas;
}

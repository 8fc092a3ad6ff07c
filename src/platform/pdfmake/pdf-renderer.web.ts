import type { Printer } from '../../data/services/printer';
import type { RenderReply } from './pdf-worker.web';

export type PdfRenderer = Required<Pick<Printer, 'renderPdf' | 'preload'>>;

/** Owns one worker, which starts on first use. */
export function createPdfRenderer(): PdfRenderer {
  let sharedWorker: Worker | null = null;

  function renderPdf(html: string): Promise<Uint8Array> {
    sharedWorker ??= new Worker(new URL('./pdf-worker.web', window.location.href));
    const worker = sharedWorker;
    return new Promise((resolve, reject) => {
      worker.onerror = (): void => {
        // The next call creates a new worker, which requests the script again.
        sharedWorker = null;
        reject(new Error('The PDF worker failed to start.'));
      };
      requestPdf(worker, html).then(resolve, reject);
    });
  }

  function preload(): void {
    if (sharedWorker) return;
    // Rendering loads the worker and both font weights. A failure recurs in the export itself, which reports it.
    renderPdf('<p>Regular <b>bold</b></p>').catch(() => undefined);
  }

  return { renderPdf, preload };
}

async function requestPdf(worker: Worker, html: string): Promise<Uint8Array> {
  const { convertHtml } = await import('./convert-html.web');
  const { port1, port2 } = new MessageChannel();
  worker.postMessage(convertHtml(html), [port2]);
  const reply = await new Promise<RenderReply>((resolve) => {
    port1.onmessage = ({ data }): void => resolve(data);
  });
  port1.close();
  if ('error' in reply) throw new Error(`pdfmake failed: ${reply.error}`);
  return reply.pdf;
}

import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';

/** Safari draws nothing on a larger canvas. */
const MAX_CANVAS_EDGE = 4096;

interface PdfPageProps {
  pdf: PDFDocumentProxy;
  pageNumber: number;
  /** How wide it is shown, in CSS pixels. */
  width: number;
  style: CSSProperties;
  /** Shown if the page cannot be drawn. */
  fallback?: ReactNode;
}

export function PdfPage({ pdf, pageNumber, width, style, fallback }: PdfPageProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [failed, setFailed] = useState(false);
  // In steps, so that a pinch does not redraw the page on every frame.
  const pixels = Math.ceil((width * devicePixelRatio) / 400) * 400;

  useEffect(() => {
    const drawing = new AbortController();
    draw(pdf, pageNumber, pixels, drawing.signal).then(
      (picture) => canvasRef.current?.getContext('bitmaprenderer')?.transferFromImageBitmap(picture),
      () => drawing.signal.aborted || setFailed(true),
    );
    return () => drawing.abort();
  }, [pdf, pageNumber, pixels]);

  if (failed) return <div style={style}>{fallback}</div>;
  return <canvas ref={canvasRef} role="img" aria-label={`Page ${pageNumber}`} style={style} />;
}

/** Draws out of sight, so that the last picture stays up meanwhile. */
async function draw(
  pdf: PDFDocumentProxy,
  pageNumber: number,
  pixels: number,
  signal: AbortSignal,
): Promise<ImageBitmap> {
  const page = await pdf.getPage(pageNumber);
  signal.throwIfAborted();
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: Math.min(pixels / width, MAX_CANVAS_EDGE / Math.max(width, height)) });
  const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
  const rendering = page.render({ canvas, viewport });
  signal.addEventListener('abort', () => rendering.cancel());
  await rendering.promise.finally(() => page.cleanup());
  return createImageBitmap(canvas);
}

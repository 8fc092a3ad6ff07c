import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';

import { Notice } from '../../../ui/notice';
import { renderPdfPage } from './pdfjs.web';

/** The resolution changes in steps, so that a pinch does not render the page on every frame. */
const RESOLUTION_STEP_PIXELS = 400;

interface PdfPageProps {
  pdf: PDFDocumentProxy;
  pageNumber: number;
  /** In CSS pixels. A page of another shape is fitted inside. */
  slot: { top: number; width: number; height: number };
}

export function PdfPage({ pdf, pageNumber, slot }: PdfPageProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [isDamaged, setIsDamaged] = useState(false);
  const widthPixels = Math.ceil((slot.width * devicePixelRatio) / RESOLUTION_STEP_PIXELS) * RESOLUTION_STEP_PIXELS;

  useEffect(() => {
    const controller = new AbortController();
    // The previous resolution stays visible until the new one is complete.
    renderPdfPage(pdf, pageNumber, widthPixels, controller.signal).then(
      (rendered) => {
        if (canvasRef.current) copyCanvas(rendered, canvasRef.current);
      },
      () => {
        if (!controller.signal.aborted) setIsDamaged(true);
      },
    );
    return () => controller.abort();
  }, [pdf, pageNumber, widthPixels]);

  const style: CSSProperties = { ...slot, position: 'absolute', objectFit: 'contain' };
  if (!isDamaged) return <canvas ref={canvasRef} role="img" aria-label={`Page ${pageNumber}`} style={style} />;
  return (
    <div style={style}>
      <Notice tone="caution" message={`Page ${pageNumber} seems to be damaged, and cannot be shown.`} />
    </div>
  );
}

function copyCanvas(source: HTMLCanvasElement, target: HTMLCanvasElement): void {
  target.width = source.width;
  target.height = source.height;
  target.getContext('2d')?.drawImage(source, 0, 0);
}

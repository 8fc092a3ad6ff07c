import type { ReactNode } from 'react';

import { SPACE } from '../../../ui/theme';
import type { NewDocument } from '../../../core/documents/attachments';
import { PdfPage } from './pdf-page.web';
import { openPdf, type OpenedPdf } from './pdfjs.web';
import { PreviewPlaceholder } from './preview-placeholder';
import { useOpenedFile } from './use-opened-file';
import { ZoomFrame, type Viewport } from './zoom-frame.web';

const MAX_UNZOOMED_PAGE_WIDTH = 860;

export function PdfView({ document }: { document: NewDocument }): ReactNode {
  const { result, retry } = useOpenedFile<OpenedPdf>(document, openPdf);
  if (!result?.ok) return <PreviewPlaceholder failure={result} onRetry={retry} />;
  const opened = result.value;
  return (
    <ZoomFrame
      label="PDF"
      caption={(viewport) => `Page ${getCurrentPageNumber(opened, viewport)} of ${opened.pdf.numPages}`}
    >
      {(viewport) => <VisiblePages opened={opened} viewport={viewport} />}
    </ZoomFrame>
  );
}

interface PageLayout {
  width: number;
  height: number;
  /** The distance from the top of one page to the top of the next. */
  stride: number;
  getPageNumber(scrollOffset: number): number;
}

/** Every page gets a slot shaped like the first page, so the layout needs no other page to be parsed. */
function computePageLayout({ pdf, aspectRatio }: OpenedPdf, viewport: Viewport): PageLayout {
  const width = Math.max(1, Math.min(viewport.width - 2 * SPACE.sm, MAX_UNZOOMED_PAGE_WIDTH)) * viewport.zoom;
  const height = width / aspectRatio;
  const stride = height + SPACE.sm * viewport.zoom;
  const getPageNumber = (scrollOffset: number): number =>
    Math.min(pdf.numPages, Math.max(1, Math.ceil(scrollOffset / stride)));
  return { width, height, stride, getPageNumber };
}

function getCurrentPageNumber(opened: OpenedPdf, viewport: Viewport): number {
  const { stride, getPageNumber } = computePageLayout(opened, viewport);
  const { scrollTop, height } = viewport;
  const isAtEnd = scrollTop > 0 && scrollTop + height >= opened.pdf.numPages * stride;
  return isAtEnd ? opened.pdf.numPages : getPageNumber(scrollTop + Math.min(height, stride) / 2);
}

/** Renders the pages in the viewport, and those within one viewport height of it. */
function VisiblePages({ opened, viewport }: { opened: OpenedPdf; viewport: Viewport }): ReactNode {
  const { width, height, stride, getPageNumber } = computePageLayout(opened, viewport);
  const firstPageNumber = getPageNumber(viewport.scrollTop - viewport.height);
  const lastPageNumber = getPageNumber(viewport.scrollTop + 2 * viewport.height);
  const pageNumbers = Array.from(
    { length: lastPageNumber - firstPageNumber + 1 },
    (_, index) => firstPageNumber + index,
  );
  return (
    <div style={{ position: 'relative', width, height: opened.pdf.numPages * stride, margin: `${SPACE.sm}px auto 0` }}>
      {pageNumbers.map((pageNumber) => (
        <PdfPage
          key={pageNumber}
          pdf={opened.pdf}
          pageNumber={pageNumber}
          slot={{ top: (pageNumber - 1) * stride, width, height }}
        />
      ))}
    </div>
  );
}

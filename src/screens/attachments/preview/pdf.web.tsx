import type { ReactNode } from 'react';

import { Notice } from '../../../ui/notice';
import { SPACE } from '../../../ui/theme';
import type { NewDocument } from '../attachments';
import { NotShown } from './not-shown';
import { openPdf, type OpenPdf } from './open-pdf.web';
import { PdfPage } from './pdf-page.web';
import { useOpened } from './use-opened';
import { ZoomFrame, type Viewport } from './zoom-frame.web';

const READING_WIDTH = 860;
const THUMBNAIL_WIDTH = 200;

export function PdfView({ document }: { document: NewDocument }): ReactNode {
  const opened = useOpened(document, openPdf);
  if (!opened?.ok) return <NotShown failure={opened} />;
  const caption = (viewport: Viewport): string => {
    const { pageAt, pitch } = layOut(opened.value, viewport);
    const { numPages } = opened.value.pdf;
    const atEnd = viewport.scrollTop > 0 && viewport.scrollTop + viewport.height >= numPages * pitch;
    return `Page ${atEnd ? numPages : pageAt(viewport.scrollTop + Math.min(viewport.height, pitch) / 2)} of ${numPages}`;
  };
  return (
    <ZoomFrame label="PDF" caption={caption}>
      {(viewport) => <PagesInView opened={opened.value} viewport={viewport} />}
    </ZoomFrame>
  );
}

interface PageLayout {
  width: number;
  height: number;
  /** From the top of one page to the top of the next. */
  pitch: number;
  pageAt(offset: number): number;
}

/** Each page fits a slot shaped like the first, so no other page need be read to place it. */
function layOut({ pdf, tallness }: OpenPdf, viewport: Viewport): PageLayout {
  const width = Math.max(1, Math.min(viewport.width - 2 * SPACE.sm, READING_WIDTH)) * viewport.zoom;
  const height = width * tallness;
  const pitch = height + SPACE.sm * viewport.zoom;
  return { width, height, pitch, pageAt: (offset) => Math.min(pdf.numPages, Math.max(1, Math.ceil(offset / pitch))) };
}

function PagesInView({ opened, viewport }: { opened: OpenPdf; viewport: Viewport }): ReactNode {
  const { width, height, pitch, pageAt } = layOut(opened, viewport);
  const first = pageAt(viewport.scrollTop - viewport.height);
  const last = pageAt(viewport.scrollTop + 2 * viewport.height);
  return (
    <div style={{ position: 'relative', width, height: opened.pdf.numPages * pitch, margin: `${SPACE.sm}px auto 0` }}>
      {Array.from({ length: last - first + 1 }, (_, index) => first + index).map((pageNumber) => (
        <PdfPage
          key={pageNumber}
          pdf={opened.pdf}
          pageNumber={pageNumber}
          width={width}
          style={{ position: 'absolute', top: (pageNumber - 1) * pitch, width, height, objectFit: 'contain' }}
          fallback={<Notice tone="caution" message={`Page ${pageNumber} seems to be damaged, and cannot be shown.`} />}
        />
      ))}
    </div>
  );
}

export function PdfThumbnail({ document }: { document: NewDocument }): ReactNode {
  const opened = useOpened(document, openPdf);
  if (!opened?.ok) return null;
  return (
    <PdfPage
      pdf={opened.value.pdf}
      pageNumber={1}
      width={THUMBNAIL_WIDTH}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', objectPosition: 'top' }}
    />
  );
}

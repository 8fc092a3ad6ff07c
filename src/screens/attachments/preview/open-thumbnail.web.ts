// Browsers keep a decoded photo or an open PDF in memory while it is shown, so tiles show a small JPEG copy.
import { success, type Result } from '../../../core/result';
import type { AccountFiles, KeptFile } from '../../../data/account';
import { openPdf, renderPdfPage } from './pdfjs.web';
import { enqueueThumbnail } from './thumbnail-queue';
import { DAMAGED_FILE } from './unviewable';
import type { FileOpener } from './use-opened-file';

const THUMBNAIL_WIDTH_PIXELS = 400;
const THUMBNAIL_JPEG_QUALITY = 0.8;
/** At about 30 KB each. */
const MAX_CACHED_THUMBNAILS = 300;

/** Data URLs by document id, oldest first. Keyed by account, so that sign-out frees them. */
const caches = new WeakMap<AccountFiles, Map<string, string>>();

export const openThumbnail: FileOpener<{ uri: string }> = async (files, file, signal) => {
  const cache = caches.get(files) ?? new Map<string, string>();
  caches.set(files, cache);
  const cachedUri = cache.get(file.id);
  if (cachedUri) return success({ uri: cachedUri });

  const renderThumbnail = file.mime === 'application/pdf' ? renderFirstPage : renderPhoto;
  const canvas = await enqueueThumbnail(() => renderThumbnail(files, file).catch(() => DAMAGED_FILE), signal);
  if (!canvas.ok) return canvas;

  const uri = canvas.value.toDataURL('image/jpeg', THUMBNAIL_JPEG_QUALITY);
  cache.set(file.id, uri);
  const [oldestId] = cache.keys();
  if (oldestId && cache.size > MAX_CACHED_THUMBNAILS) cache.delete(oldestId);
  return success({ uri });
};

async function renderPhoto(files: AccountFiles, file: KeptFile): Promise<Result<HTMLCanvasElement>> {
  const bytes = await files.read(file);
  if (!bytes.ok) return bytes;
  const bitmap = await createImageBitmap(new Blob([bytes.value as Uint8Array<ArrayBuffer>]), {
    resizeWidth: THUMBNAIL_WIDTH_PIXELS,
    resizeQuality: 'medium',
  });
  const canvas = document.createElement('canvas');
  canvas.width = bitmap.width;
  // No tile is taller than it is wide.
  canvas.height = Math.min(bitmap.height, bitmap.width);
  const context = canvas.getContext('2d');
  if (context) {
    // JPEG turns a PNG's transparent pixels black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(bitmap, 0, 0);
  }
  bitmap.close();
  return success(canvas);
}

async function renderFirstPage(files: AccountFiles, file: KeptFile): Promise<Result<HTMLCanvasElement>> {
  const opened = await openPdf(files, file);
  if (!opened.ok) return opened;
  try {
    return success(await renderPdfPage(opened.value.pdf, 1, THUMBNAIL_WIDTH_PIXELS));
  } finally {
    opened.value.release();
  }
}

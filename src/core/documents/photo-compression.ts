export const PHOTO_JPEG_QUALITY = 0.8;

const MAX_LONG_EDGE_PIXELS = 2000;
const MAX_PIXEL_COUNT = MAX_LONG_EDGE_PIXELS ** 2;
/** No screen is this many times taller than it is wide. */
const SCROLLING_SCREENSHOT_RATIO = 3;

interface ImageSize {
  width: number;
  height: number;
}

export function isPng(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 4)) === '\x89PNG';
}

/**
 * Scales `size` down to a long edge of 2,000 px. That would leave a full-page screenshot too narrow to read, so a very
 * tall PNG is limited to the pixel count of a 2,000 px square.
 */
export function getCompressedSize(bytes: Uint8Array, size: ImageSize): ImageSize {
  const { width, height } = size;
  const isScrollingScreenshot = isPng(bytes) && height > width * SCROLLING_SCREENSHOT_RATIO;
  const maxScale = isScrollingScreenshot
    ? Math.sqrt(MAX_PIXEL_COUNT / (width * height))
    : MAX_LONG_EDGE_PIXELS / Math.max(width, height);
  const scaleEdge = (pixels: number): number => Math.max(1, Math.round(pixels * Math.min(1, maxScale)));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

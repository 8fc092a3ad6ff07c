import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PIXELS } from '../data/services/pickers';

// In a browser expo-image-manipulator resizes pixel by pixel on the main thread, and turns transparency black.
export async function compressPhoto(bytes: Uint8Array): Promise<Uint8Array> {
  const picture = await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  try {
    const scale = Math.min(1, PHOTO_LONG_EDGE_PIXELS / Math.max(picture.width, picture.height));
    const scaled = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
    const canvas = new OffscreenCanvas(scaled(picture.width), scaled(picture.height));
    const pen = canvas.getContext('2d');
    if (!pen) throw new Error('The browser has no room for another canvas.');
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
    return new Uint8Array(await jpeg.arrayBuffer());
  } finally {
    picture.close();
  }
}

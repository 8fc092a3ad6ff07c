import { Platform } from 'react-native';

import { failure, success } from '../src/core/result';
import type { PickedFile, Pickers } from '../src/data/services/pickers';

/** Browsers never refuse. `localStorage.photoAccess = 'denied'` shows what a phone's owner sees after refusing. */
const ACCESS_KEY = 'photoAccess';

const RECEIPT_LINES = [
  ['Architectural shingles', '1,184.00'],
  ['Underlayment, 3 rolls', '267.00'],
  ['Ridge vent', '96.50'],
  ['Roofing nails', '42.25'],
  ['Sales tax', '95.39'],
  ['TOTAL', '$1,685.14'],
] as const;

/** On a computer, the camera "takes" a sample receipt. A phone keeps its own camera and permissions. */
export function withStandInCamera(pickers: Pickers): Pickers {
  if (Platform.OS !== 'web') return pickers;
  const isDenied = (): boolean => localStorage.getItem(ACCESS_KEY) === 'denied';
  return {
    ...pickers,
    takePhoto: async () =>
      isDenied() ? failure('denied', 'Home Basis is not allowed to use the camera.') : success([await drawReceipt()]),
    pickPhotos: async () =>
      isDenied() ? failure('denied', 'Home Basis is not allowed to use your photos.') : pickers.pickPhotos(),
    // As if the owner had allowed access there.
    openSettings: async () => localStorage.removeItem(ACCESS_KEY),
  };
}

async function drawReceipt(): Promise<PickedFile> {
  // A phone camera's size, so that compression has work to do.
  const canvas = new OffscreenCanvas(2400, 3200);
  const pen = canvas.getContext('2d')!;
  pen.scale(4, 4);
  pen.fillStyle = '#8a6f55';
  pen.fillRect(0, 0, 600, 800);
  pen.translate(300, 40);
  pen.rotate(0.015);
  pen.fillStyle = '#fdfcf7';
  pen.fillRect(-230, 0, 470, 710);
  const write = (text: string, x: number, y: number, align: CanvasTextAlign, font: string): void => {
    Object.assign(pen, { fillStyle: '#222', textAlign: align, font: `${font} monospace` });
    pen.fillText(text, x, y);
  };
  write('SAMPLE HARDWARE', 5, 90, 'center', 'bold 34px');
  write(new Date().toLocaleString('en-US'), 5, 135, 'center', '18px');
  RECEIPT_LINES.forEach(([item, price], index) => {
    const font = item === 'TOTAL' ? 'bold 26px' : '19px';
    write(item, -200, 230 + index * 58, 'left', font);
    write(price, 210, 230 + index * 58, 'right', font);
  });
  write('Thank you', 5, 640, 'center', '19px');

  const bytes = new Uint8Array(await (await canvas.convertToBlob({ type: 'image/jpeg' })).arrayBuffer());
  return { name: 'Sample receipt.jpg', sizeBytes: bytes.length, read: async (start, end) => bytes.slice(start, end) };
}

import { failure, success } from '../../src/core/result';
import type { PickedFile, PickedPhotos, Pickers } from '../../src/data/services/pickers';

export function pickedFile(name: string, content: Uint8Array | string): PickedFile {
  const bytes = typeof content === 'string' ? Uint8Array.from(Buffer.from(content)) : content;
  return { name, sizeBytes: bytes.length, read: async (start, end) => bytes.slice(start, end) };
}

/** Enough of a JPEG to pass the check of a file's first bytes. */
export function pickedPhoto(name = 'receipt.jpg'): PickedFile {
  return pickedFile(name, Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, ...Buffer.from(name)]));
}

export function pickedPdf(name = 'invoice.pdf'): PickedFile {
  return pickedFile(name, `%PDF-1.7\n% ${name}\n`);
}

export interface StandInPickers extends Pickers {
  /** What the user chooses in the next picker. With nothing set, the user backs out. */
  willPick(...files: PickedFile[]): void;
  /** What the camera handed to an app that had been closed meanwhile. */
  willRecover(...files: PickedFile[]): void;
  denyPhotos(): void;
  settingsOpenedCount: number;
  compressedCount: number;
}

export function createStandInPickers(): StandInPickers {
  const chosen: PickedFile[] = [];
  const recovered: PickedFile[] = [];
  let denied = false;
  const photos = async (): Promise<PickedPhotos> =>
    denied ? failure('denied', 'Home Basis is not allowed to use your photos.') : success(chosen.splice(0));

  const pickers: StandInPickers = {
    willPick: (...files) => void chosen.push(...files),
    willRecover: (...files) => void recovered.push(...files),
    denyPhotos: () => void (denied = true),
    settingsOpenedCount: 0,
    compressedCount: 0,
    takePhoto: photos,
    pickPhotos: photos,
    recoverPhotos: async () => success(recovered.splice(0)),
    pickFiles: async () => success(chosen.splice(0)),
    async compressPhoto(bytes) {
      if (bytes[0] !== 0xff && bytes[0] !== 0x89) throw new Error('Not a JPEG or a PNG.');
      pickers.compressedCount += 1;
      return bytes;
    },
    openSettings: async () => void (pickers.settingsOpenedCount += 1),
  };
  return pickers;
}

import type { Result } from '../../core/result';

/** A file that the user chose. It may sit in a cache that the system empties, so read it promptly. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** The whole file, or the bytes from `start` up to `end`. */
  read(start?: number, end?: number): Promise<Uint8Array>;
}

export type FileKind = 'pdf' | 'spreadsheet' | 'archive';

/** Each gives an empty list when the user backs out. */
export interface Pickers {
  takePhoto(): Promise<Result<PickedFile[], 'denied' | 'unavailable'>>;
  pickPhotos(): Promise<Result<PickedFile[], 'denied' | 'unavailable'>>;
  pickFiles(kind: FileKind): Promise<Result<PickedFile[], 'unavailable'>>;
  openSettings(): Promise<void>;
}

import type { Result } from '../../core/result';

/** A file that the user chose. It may sit in a cache that the system empties, so read it promptly. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** The whole file, or only the bytes from `start` up to `end`. Rejects if the file has gone or is a folder. */
  read(start?: number, end?: number): Promise<Uint8Array>;
}

export type FileKind = 'pdf' | 'spreadsheet' | 'archive';

export type PickedPhotos = Result<PickedFile[], 'denied' | 'unavailable'>;

export interface DropListener {
  onDragging(dragging: boolean): void;
  onDrop(files: PickedFile[]): void;
}

/** The ways in which a file comes in from the user. A picker gives an empty list when the user backs out. */
export interface Pickers {
  takePhoto(): Promise<PickedPhotos>;
  pickPhotos(): Promise<PickedPhotos>;
  /** Photos whose picker outlived the app: Android may close an app that is behind the camera. */
  recoverPhotos(): Promise<PickedPhotos>;
  /** Several PDFs, or one spreadsheet or archive. */
  pickFiles(kind: FileKind): Promise<Result<PickedFile[], 'unavailable'>>;
  /** Reports files dragged over the window until the returned function is called. Phones have no such thing. */
  watchDrops?(listener: DropListener): () => void;
  /** Redraws a picture upright and within the long edge, which drops its location. Rejects if it is no picture. */
  compressPhoto(bytes: Uint8Array): Promise<Uint8Array>;
  /** Opens the system's page for the app's permissions. */
  openSettings(): Promise<void>;
}

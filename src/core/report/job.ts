import type { DocumentRow } from '../records/document';
import type { Result } from '../result';

export interface Progress {
  label: string;
  done: number;
  total: number;
}

/** Long work calls this between steps. It lets the screen draw, and rejects once the user has canceled. */
export type ReportProgress = (progress: Progress) => Promise<void>;

/** What making a report or an archive needs of the device. */
export interface Job {
  progress: ReportProgress;
  readFile(document: DocumentRow): Promise<Result<Uint8Array>>;
  renderPdf(html: string): Promise<Uint8Array>;
  /** How many `renderPdf` calls may run at once. Defaults to 1. */
  maxConcurrentRenders?: number;
}

export interface MadeFile {
  name: string;
  mime: string;
  bytes: Uint8Array;
}

/** Takes each finished file, so that only one is in memory at a time. */
export type FileSink = (file: MadeFile) => Promise<void>;

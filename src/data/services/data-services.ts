/** Thrown by a device that knows why it cannot keep records. The message is fit to show. */
export class UnusableDeviceError extends Error {}

export interface JournalEntry {
  /** Counts from 1. */
  position: number;
  text: string;
}

/** A durable list that only grows at its end. Browser tabs share it. Its calls reject when the storage fails. */
export interface Journal {
  readAfter(position: number): Promise<JournalEntry[]>;
  /** All or nothing. Gives false, and writes nothing, if another tab has already reached that position. */
  append(entry: JournalEntry, options: { dropEarlier: boolean }): Promise<boolean>;
  /** Calls back when another tab may have appended. Returns the way to stop. */
  watch(listener: () => void): () => void;
}

export interface FileAddress {
  uri: string;
  release(): void;
}

/** Documents' bytes by document id, in a place that the system does not empty. */
export interface FileFolder {
  /** All or nothing. */
  write(id: string, bytes: Uint8Array): Promise<void>;
  read(id: string): Promise<Uint8Array | null>;
  locate(id: string, mime: string): Promise<FileAddress | null>;
  remove(id: string): Promise<void>;
}

export interface AccountStorage {
  records: Journal;
  drafts: Journal;
  files: FileFolder;
  /** Removes all three from the device. */
  destroy(): Promise<void>;
}

/** What the store, the session and sync need of a device. */
export interface DataServices {
  serverUrl: string;
  now(): Date;
  newId(): string;
  sha256(bytes: Uint8Array): Promise<ArrayBuffer>;
  fetch(url: string, request: RequestInit): Promise<Response>;
  /** Returns the way to cancel. */
  setTimer(delayMs: number, callback: () => void): () => void;
  isInView(): boolean;
  /** Calls back when the app returns to the foreground or the connection changes. Returns the way to stop. */
  onWake(listener: () => void): () => void;
  openSessionJournal(): Promise<Journal>;
  openAccountStorage(userId: string): Promise<AccountStorage>;
}

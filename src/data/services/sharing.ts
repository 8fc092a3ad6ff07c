/** A file on its way to the user, written in pieces so that a large one never sits in memory. */
export interface OutgoingFile {
  /** Await each write before the next. Rejects when the device runs out of room. */
  write(chunk: Uint8Array): Promise<void>;
  /** Ends the file and hands it over: the share sheet on a phone, a download in a browser. */
  share(): Promise<void>;
  /** Drops a file that will not be shared. */
  discard(): Promise<void>;
}

export interface Sharing {
  /** `name` has its extension, and no character that a file system refuses. */
  createFile(name: string, mime: string): Promise<OutgoingFile>;
}

/** A file on its way to the user, written in pieces so that a large one never sits in memory. */
export interface OutgoingFile {
  write(chunk: Uint8Array): Promise<void>;
  /** Ends the file and hands it over: the share sheet on a phone, a download in a browser. */
  share(): Promise<void>;
  discard(): Promise<void>;
}

export interface Sharing {
  createFile(name: string, mime: string): Promise<OutgoingFile>;
}

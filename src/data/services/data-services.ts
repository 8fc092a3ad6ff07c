/** What the store, the session and sync need of a device. */
export interface DataServices {
  serverUrl: string;
  now(): Date;
  newId(): string;
}

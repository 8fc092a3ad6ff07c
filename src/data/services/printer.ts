export interface Printer {
  /** Lays one of the report's HTML documents out on US Letter pages, inside the report's margins. */
  renderPdf(html: string): Promise<Uint8Array>;
  /** How many `renderPdf` calls may run at once. Defaults to 1. */
  maxConcurrentRenders?: number;
  /** Starts loading what the first `renderPdf` call needs. Absent where the printer is part of the system. */
  preload?(): void;
}

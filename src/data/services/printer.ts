export interface Printer {
  /** Lays one of the report's HTML documents out on US Letter pages, inside the report's margins. */
  renderPdf(html: string): Promise<Uint8Array>;
  /** Starts loading what the first `renderPdf` call needs. Absent where the printer is part of the system. */
  preload?(): void;
}

export interface Printer {
  /** Lays one of the report's HTML documents out on US Letter pages, inside the report's margins. */
  renderPdf(html: string): Promise<Uint8Array>;
}

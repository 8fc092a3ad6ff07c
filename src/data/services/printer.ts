export interface Printer {
  /** Lays an HTML document out on US Letter pages. */
  renderPdf(html: string): Promise<Uint8Array>;
}

export interface PdfPrinter {
  /** Renders `html` on US Letter pages and returns the URI of a new file in the cache. */
  renderPdf(html: string, marginPoints: number): Promise<string>;
  /** Opens the system print dialog. Cancelling it is not an error. */
  printPdf(uri: string): Promise<void>;
}

/** All lengths are points, 72 to the inch. */
export interface PageSetup {
  width: number;
  height: number;
  /** Only iOS applies it. For Android, the document's `@page` rule must state the same margin. */
  margin: number;
}

export interface PrintDocument {
  /** Rendered in a web view that runs scripts and loads URLs, so every value in it must be escaped. */
  html: string;
  page: PageSetup;
}

export interface PrinterAdapter {
  /** Opens the system's print dialog. It resolves in the same way whether the user prints or cancels. */
  printDocument(document: PrintDocument): Promise<void>;
  renderPdf(document: PrintDocument): Promise<Uint8Array>;
}

export interface PrintedDocument {
  /** Ends in ".pdf". */
  fileName: string;
  html: string;
}

export interface Printer {
  /** Opens the system's print preview. */
  print(document: PrintedDocument): Promise<void>;
  /** Makes a PDF and opens the share sheet. */
  sharePdf(document: PrintedDocument): Promise<void>;
}

export type PaperSize = 'a4' | 'letter';

export interface PrintDocument {
  /** The shared PDF's file name, without its extension. */
  name: string;
  html: string;
  paperSize: PaperSize;
}

/** Both calls also resolve when the user cancels. */
export interface PrintService {
  /** Opens the system print dialog. */
  printDocument: (document: PrintDocument) => Promise<void>;
  /** Opens the system share sheet with the document as a PDF. */
  sharePdf: (document: PrintDocument) => Promise<void>;
}

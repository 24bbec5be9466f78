export interface PickedDocument {
  uri: string;
  name: string;
}

export interface DocumentPicker {
  /** Accepts any file type. Resolves with null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface FileSharer {
  /** Resolves when the share sheet closes, whether or not the user shared the file. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface PdfRenderer {
  /** Resolves with the URI of a randomly named file. Page dimensions are in points. */
  renderPdf(html: string, pageSize: { width: number; height: number }): Promise<string>;
}

export interface PickedDocument {
  /** A temporary local copy. */
  uri: string;
  name: string;
  mimeType: string | null;
  sizeBytes: number | null;
}

export interface DocumentPicker {
  /** Resolves to undefined when the user cancels. */
  pickDocument(kind: 'pdf' | 'spreadsheet'): Promise<PickedDocument | undefined>;
}

export interface LocalDocument {
  uri: string;
  mimeType: string;
  title: string;
}

export interface DocumentViewer {
  /** Rejects when no installed app can show the document. */
  viewDocument(document: LocalDocument): Promise<void>;
}

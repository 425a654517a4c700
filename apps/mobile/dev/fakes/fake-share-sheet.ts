import type { DocumentViewer, LocalDocument } from '../../src/services/documents.ts';
import type { ShareSheet } from '../../src/services/share-sheet.ts';

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];
  readonly sharedDocuments: LocalDocument[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareDocument(document: LocalDocument): Promise<void> {
    this.sharedDocuments.push(document);
  }
}

export class FakeDocumentViewer implements DocumentViewer {
  readonly viewedDocuments: LocalDocument[] = [];

  async viewDocument(document: LocalDocument): Promise<void> {
    this.viewedDocuments.push(document);
  }
}

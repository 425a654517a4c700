import type { LocalDocument } from './documents.ts';

/** Both methods also resolve when the user dismisses the sheet. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareDocument(document: LocalDocument): Promise<void>;
}

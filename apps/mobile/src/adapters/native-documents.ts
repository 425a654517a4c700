import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import type { DocumentPicker, DocumentViewer, PickedDocument } from '../services/documents.ts';
import { hasErrorCode } from './native-error.ts';

const DOCUMENT_TYPES = { pdf: [types.pdf], spreadsheet: [types.csv, types.plainText, types.xls, types.xlsx].flat() };

async function pickLocalCopy(kind: keyof typeof DOCUMENT_TYPES): Promise<PickedDocument> {
  const [document] = await pick({ type: DOCUMENT_TYPES[kind] });
  const name = document.name ?? 'document';
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Could not copy the picked document: ${copy.copyError}`);
  }
  return { uri: copy.localUri, name, mimeType: document.type, sizeBytes: document.size };
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument(kind) {
    try {
      return await pickLocalCopy(kind);
    } catch (error) {
      if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
        return undefined;
      }
      throw error;
    }
  },
};

export const nativeDocumentViewer: DocumentViewer = {
  async viewDocument({ uri, mimeType, title }) {
    await viewDocument({ uri, mimeType, headerTitle: title, grantPermissions: 'read' });
  },
};

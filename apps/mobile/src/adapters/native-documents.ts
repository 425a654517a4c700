import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import type { DocumentPicker, DocumentViewer } from '../services/documents.ts';
import { hasErrorCode } from './native-error.ts';
import { deleteIfExists, fromFileUri } from './native-paths.ts';
import { detectFullStorage } from './storage-errors.ts';
import { replaceCachedFile } from './temporary-files.ts';

const DOCUMENT_TYPES = { pdf: [types.pdf], spreadsheet: [types.csv, types.plainText, types.xls, types.xlsx].flat() };

async function createLocalCopy(uri: string): Promise<string> {
  // The copy has a fixed name, because on Android react-native-fs takes a path that has a colon for a URI.
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'document' }], destination: 'cachesDirectory' });
  if (copy.status === 'error') {
    throw new Error(`Could not copy the picked document: ${copy.copyError}`);
  }
  // The library's copy is in a directory with a random name, where a sign-out would not find it.
  try {
    return await replaceCachedFile('picked-document', copy.localUri);
  } finally {
    await deleteIfExists(fromFileUri(copy.localUri));
  }
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument(kind) {
    try {
      const [document] = await pick({ type: DOCUMENT_TYPES[kind] });
      const uri = await detectFullStorage(() => createLocalCopy(document.uri));
      return { uri, name: document.name ?? 'document', mimeType: document.type, sizeBytes: document.size };
    } catch (error) {
      // IN_PROGRESS answers the second tap of a double tap.
      if (hasErrorCode(error, errorCodes.OPERATION_CANCELED) || hasErrorCode(error, errorCodes.IN_PROGRESS)) {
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

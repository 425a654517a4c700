import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { QueryParameters } from '../data/api/http-client.ts';
import { useAccount } from '../data/session/session-context.ts';
import { getErrorMessage } from '../i18n/error-messages.ts';
import { useServices } from '../services/services-context.ts';
import { useToast } from '../ui/Toast.tsx';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv', zip: 'application/zip' };

export interface DocumentExport {
  path: string;
  query?: QueryParameters;
  /** The file's name without its extension. */
  name: string;
  extension: keyof typeof MIME_TYPES;
  destination: 'viewer' | 'share_sheet';
}

/** Downloads a file that the server generates, and hands it to the phone. A failure appears as a toast. */
export function useDocumentExport(): UseMutationResult<void, Error, DocumentExport> {
  const { t } = useTranslation();
  const { fileStore } = useAccount();
  const { documentViewer, shareSheet } = useServices();
  const showToast = useToast();
  return useMutation({
    async mutationFn({ path, query = {}, name, extension, destination }: DocumentExport) {
      const title = `${name.replace(/[\\/:*?"<>|%#\s]+/g, '-')}.${extension}`;
      const document = {
        uri: await fileStore.downloadFile(path, query, title),
        mimeType: MIME_TYPES[extension],
        title,
      };
      await (destination === 'viewer' ? documentViewer.viewDocument(document) : shareSheet.shareDocument(document));
    },
    onError: (error) => showToast(getErrorMessage(t, error), 'error'),
  });
}

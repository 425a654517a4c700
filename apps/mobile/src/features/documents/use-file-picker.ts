import { MAX_FILE_BYTES } from '@fuel-fleet/domain/files';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoCapture, type PhotoSource } from '../../components/photos/use-photo-capture.ts';
import { getErrorCode } from '../../data/api/api-error.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { assertFileSize } from '../../data/uploads/file-checks.ts';
import { useServices } from '../../services/services-context.ts';
import type { AttachedFile } from './DocumentFile.tsx';

type FileSource = PhotoSource | 'pdf';

interface FilePicker {
  pickFile: (source: FileSource) => Promise<void>;
  /** Why the last file was refused. */
  refusalMessage: string | undefined;
}

/** Checks a file's size and bytes when it is picked, since offline the server's refusal would come days later. */
export function useFilePicker(onPicked: (file: AttachedFile) => void): FilePicker {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const { fileStore } = useAccount();
  const capturePhotos = usePhotoCapture();
  const [refusalMessage, setRefusalMessage] = useState<string>();

  async function importPhoto(source: PhotoSource): Promise<AttachedFile | undefined> {
    const [filePath] = await capturePhotos(source, 1);
    return filePath === undefined ? undefined : { filePath, fileFormat: await fileStore.validateOriginal(filePath) };
  }

  async function importDocument(): Promise<AttachedFile | undefined> {
    const picked = await documentPicker.pickDocument('pdf');
    if (picked === undefined) {
      return undefined;
    }
    assertFileSize(picked.sizeBytes ?? 0);
    const pdfPath = await fileStore.importFile(picked.uri, 'pdf');
    const fileFormat = await fileStore.validateOriginal(pdfPath);
    // Some file providers ignore the picker's type filter and return an image.
    return {
      fileFormat,
      filePath: fileFormat === 'pdf' ? pdfPath : await fileStore.importFile(picked.uri, fileFormat),
    };
  }

  function getRefusalMessage(error: unknown): string {
    switch (getErrorCode(error)) {
      case 'PAYLOAD_TOO_LARGE':
        return t('documents.file.tooLarge', { maxMegabytes: MAX_FILE_BYTES / 1024 ** 2 });
      case 'FILE_TYPE_UNSUPPORTED':
        return t('documents.file.unsupported');
      case 'STORAGE_FULL':
        return t('errors.STORAGE_FULL');
      default:
        return t('documents.file.failed');
    }
  }

  async function pickFile(source: FileSource): Promise<void> {
    setRefusalMessage(undefined);
    try {
      const file = source === 'pdf' ? await importDocument() : await importPhoto(source);
      if (file !== undefined) {
        onPicked(file);
      }
    } catch (error) {
      setRefusalMessage(getRefusalMessage(error));
    }
  }

  return { pickFile, refusalMessage };
}

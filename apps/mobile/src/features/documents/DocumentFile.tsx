import type { DocumentInput } from '@fuel-fleet/domain/documents';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoPreview } from '../../components/photos/PhotoPreview.tsx';
import { useFileUri } from '../../components/photos/use-file-uri.ts';
import { getErrorMessage } from '../../i18n/error-messages.ts';
import { useServices } from '../../services/services-context.ts';
import { Banner } from '../../ui/Banner.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { useToast } from '../../ui/Toast.tsx';

export type AttachedFile = Pick<DocumentInput, 'filePath' | 'fileFormat'>;

function PdfCard({ uri, title }: { uri: string; title: string }): ReactNode {
  const { t } = useTranslation();
  const { documentViewer } = useServices();
  const showToast = useToast();

  function openPdf(): void {
    documentViewer
      .viewDocument({ uri, title, mimeType: 'application/pdf' })
      .catch(() => showToast(t('documents.file.noViewer'), 'error'));
  }

  return (
    <ListCard>
      <ListRow leading={<IconTile icon={FileText} />} title={t('documents.file.openPdf')} onPress={openPdf} />
    </ListCard>
  );
}

interface DocumentFileProps {
  file: AttachedFile;
  /** Shown by the phone's PDF viewer. */
  title: string;
  /** True while the server does not have the bytes. */
  isUploading?: boolean;
  /** Shown under the file once it is on this phone. */
  children?: ReactNode;
}

export function DocumentFile({ file, title, isUploading, children }: DocumentFileProps): ReactNode {
  const { t } = useTranslation();
  const { data: uri, error, refetch } = useFileUri(file.filePath, 'original', file.fileFormat);
  if (error) {
    return (
      <Banner
        icon={CloudOff}
        title={t('documents.file.unavailable')}
        message={isUploading ? t('documents.file.uploadingMessage') : getErrorMessage(t, error)}
        actionLabel={t('common.retry')}
        onPress={() => void refetch()}
      />
    );
  }
  if (uri === undefined) {
    return <ListSkeleton rowCount={file.fileFormat === 'pdf' ? 1 : 3} />;
  }
  return (
    <>
      {file.fileFormat === 'pdf' ? <PdfCard uri={uri} title={title} /> : <PhotoPreview photoPaths={[file.filePath]} />}
      {children}
    </>
  );
}

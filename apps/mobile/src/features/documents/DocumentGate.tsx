import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AbsentRecordScreen } from '../../components/AbsentRecordScreen.tsx';
import { SkeletonScreen } from '../../components/SkeletonScreen.tsx';
import { useSiblingDocuments, type DocumentView } from '../../data/queries/documents.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { TextButton } from '../../ui/Button.tsx';

function AllDocumentsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useAccount();

  function openAllDocuments(): void {
    if (role === 'broker') {
      navigation.popTo('Compliance');
    } else {
      navigation.popTo('Tabs', { screen: 'Documents' });
    }
  }

  return <TextButton label={t('documents.detail.seeAll')} onPress={openAllDocuments} />;
}

interface DocumentGateProps {
  documentId: string;
  title: string;
  renderScreen: (document: DocumentView, ownerDocuments: DocumentView[]) => ReactNode;
}

/** Shows the loading and absent states of a screen about one document. */
export function DocumentGate({ documentId, title, renderScreen }: DocumentGateProps): ReactNode {
  const { t } = useTranslation();
  const documents = useSiblingDocuments(documentId);
  if (documents === undefined) {
    return <SkeletonScreen title={title} />;
  }
  const document = documents.find(({ id }) => id === documentId);
  if (document !== undefined) {
    return renderScreen(document, documents);
  }
  return (
    <AbsentRecordScreen
      recordId={documentId}
      title={title}
      missingState={{
        icon: FileX,
        title: t('documents.detail.missingTitle'),
        message: t('documents.detail.missingMessage'),
      }}
    >
      <AllDocumentsButton />
    </AbsentRecordScreen>
  );
}

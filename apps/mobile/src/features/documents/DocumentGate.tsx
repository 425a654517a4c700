import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useDocuments, type DocumentView } from '../../data/queries/documents.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button, TextButton } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';

/** The frame of a screen that has no document to show. Without `children` it shows the loading state. */
export function DocumentFallback({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent>
        <StatusBanner />
        {children ?? <ListSkeleton heroHeight={220} rowCount={3} />}
      </ScrollContent>
    </Screen>
  );
}

/** A push can arrive before its record, so the document counts as absent only after a sync. */
function AbsentDocument({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role, syncEngine } = useAccount();
  const [isSyncing, setIsSyncing] = useState(true);

  useEffect(() => {
    if (isSyncing) {
      void syncEngine.synchronize().then(() => setIsSyncing(false));
    }
  }, [isSyncing, syncEngine]);

  function openAllDocuments(): void {
    if (role === 'broker') {
      navigation.popTo('Compliance');
    } else {
      navigation.popTo('Tabs', { screen: 'Documents' });
    }
  }

  if (isSyncing) {
    return <DocumentFallback title={title} />;
  }
  return (
    <DocumentFallback title={title}>
      <EmptyState
        icon={FileX}
        tone="neutral"
        title={t('documents.detail.missingTitle')}
        message={t('documents.detail.missingMessage')}
      >
        <Button variant="secondary" label={t('common.retry')} onPress={() => setIsSyncing(true)} />
        <TextButton label={t('documents.detail.seeAll')} onPress={openAllDocuments} />
      </EmptyState>
    </DocumentFallback>
  );
}

interface DocumentGateProps {
  documentId: string;
  title: string;
  renderScreen: (document: DocumentView, allDocuments: DocumentView[]) => ReactNode;
}

/** Shows the loading and absent states of a screen about one document. */
export function DocumentGate({ documentId, title, renderScreen }: DocumentGateProps): ReactNode {
  const documents = useDocuments();
  if (documents === undefined) {
    return <DocumentFallback title={title} />;
  }
  const document = documents.find(({ id }) => id === documentId);
  return document === undefined ? <AbsentDocument key={documentId} title={title} /> : renderScreen(document, documents);
}

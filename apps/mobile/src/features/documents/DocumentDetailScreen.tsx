import { getDocumentState, listSeries } from '@fuel-fleet/domain/compliance';
import { canEditDocument } from '@fuel-fleet/domain/documents';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDocumentTitle } from '../../components/document-names.ts';
import { RecordStatusBanner } from '../../components/RecordStatusBanner.tsx';
import { useToday } from '../../data/queries/current-time.ts';
import type { DocumentView } from '../../data/queries/documents.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useAppNavigation, type RouteProps } from '../../routes/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { CurrentDocumentActions, DeleteDocumentButton } from './DocumentActions.tsx';
import { DocumentFacts, DocumentHistory } from './DocumentFacts.tsx';
import { DocumentFile } from './DocumentFile.tsx';
import { DocumentGate } from './DocumentGate.tsx';
import { DocumentRow } from './DocumentRow.tsx';
import { DriverDocuments } from './DriverDocumentsScreen.tsx';

function OfflineNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={styles.note}>
      <Icon icon={CircleCheck} color="success" size={16} />
      <Text variant="secondary" color="textSecondary" isFlexible>
        {t('documents.file.savedOffline')}
      </Text>
    </Row>
  );
}

function DocumentDetail({ document, series }: { document: DocumentView; series: DocumentView[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const state = getDocumentState(document.expiresOn, useToday());
  const { id: documentId, documentType, refusal } = document;
  const [currentDocument = document, ...replacedDocuments] = series;
  const isCurrent = currentDocument.id === documentId;
  const editButton = canEditDocument(account, document) && (
    <IconButton
      icon={Pencil}
      label={t('common.edit')}
      onPress={() => navigation.navigate('EditDocument', { documentId })}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('documents.detail.title')} action={editButton} />}
      footer={isCurrent && <CurrentDocumentActions document={document} isUrgent={state !== 'valid'} />}
    >
      <ScrollContent onRefresh={() => account.syncEngine.synchronize()}>
        <RecordStatusBanner refusal={refusal} />
        {!isCurrent && (
          <Banner
            tone="info"
            icon={Archive}
            title={t('documents.detail.replacedTitle')}
            actionLabel={t('documents.detail.openCurrent')}
            onPress={() => navigation.replace('DocumentDetail', { documentId: currentDocument.id })}
          />
        )}
        <ListCard>
          <DocumentRow documentType={documentType} document={document} state={isCurrent ? state : 'replaced'} />
        </ListCard>
        <DocumentFile
          file={document}
          title={getDocumentTitle(t, document)}
          isUploading={document.missingFileIds.length > 0}
        >
          {isCurrent && account.role === 'driver' && <OfflineNote />}
        </DocumentFile>
        <DocumentFacts document={document} />
        {isCurrent && <DocumentHistory documents={replacedDocuments} />}
        <DeleteDocumentButton document={document} />
      </ScrollContent>
    </Screen>
  );
}

export function DocumentDetailScreen({ route }: RouteProps<'DocumentDetail'>): ReactNode {
  const { documentId } = route.params;
  const { t } = useTranslation();
  const { userId } = useAccount();
  if (documentId === userId) {
    return (
      <Screen header={<ScreenHeader title={t('tabs.Documents')} />}>
        <DriverDocuments />
      </Screen>
    );
  }
  return (
    <DocumentGate
      documentId={documentId}
      title={t('documents.detail.title')}
      renderScreen={(document, ownerDocuments) => (
        <DocumentDetail document={document} series={listSeries(ownerDocuments, document)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs },
});

import { addMilliseconds, type Instant } from '@fuel-fleet/domain/calendar';
import { listDocumentTypes } from '@fuel-fleet/domain/documents';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { getDocumentTitle, getOwnerName } from '../../components/document-names.ts';
import { SkeletonScreen } from '../../components/SkeletonScreen.tsx';
import { useOwnerDocuments, type DocumentView } from '../../data/queries/documents.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { toOwnerParameters } from '../../routes/documents.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Text } from '../../ui/Text.tsx';
import { DocumentForm, type DocumentFormOutput } from './DocumentForm.tsx';

/** A new document is newer than every one on file, even when another phone's clock was ahead of this one's. */
function getNextUploadTime(ownerDocuments: DocumentView[], now: Instant): Instant {
  return ownerDocuments
    .map((document) => addMilliseconds(document.uploadedAt, 1))
    .reduce((latest, instant) => (instant > latest ? instant : latest), now);
}

export function NewDocumentScreen({ route, navigation }: RouteProps<'NewDocument'>): ReactNode {
  const { owner, documentType, replacedId, opensDetail } = route.params;
  const { t } = useTranslation();
  const { clock, outbox, role } = useAccount();
  const referenceData = useReferenceData();
  const ownerDocuments = useOwnerDocuments(owner.id);
  const [documentId] = useState(() => generateUuid());
  if (ownerDocuments === undefined) {
    return <SkeletonScreen isForm title={t(replacedId === undefined ? 'documents.add' : 'documents.replace')} />;
  }
  const replaced = ownerDocuments.find(({ id }) => id === replacedId);
  const caption = joinDetails(
    role === 'broker' && getOwnerName(t, referenceData, owner),
    replaced && t('documents.form.keepsHistory'),
  );

  const saveDocument = (output: DocumentFormOutput): Promise<void> => {
    const isOther = output.documentType === 'other';
    return outbox.saveRecord('compliance_doc', documentId, {
      ...output,
      userId: null,
      truckId: null,
      ...toOwnerParameters(owner),
      name: isOther ? output.name : null,
      seriesId: isOther && replaced ? (replaced.seriesId ?? replaced.id) : null,
      uploadedAt: getNextUploadTime(ownerDocuments, clock.getNow()),
    });
  };

  return (
    <DocumentForm
      title={replaced ? t('documents.replaceNamed', { title: getDocumentTitle(t, replaced) }) : t('documents.add')}
      defaultValues={{
        documentType,
        name: replaced?.name ?? '',
        number: replaced?.number ?? '',
        expiresOn: '',
        file: null,
      }}
      selectableTypes={replaced ? undefined : listDocumentTypes(owner.kind)}
      saveDocument={saveDocument}
      onSaved={() => (opensDetail ? navigation.popTo('DocumentDetail', { documentId }) : navigation.goBack())}
    >
      {caption !== '' && (
        <Text variant="secondary" color="textSecondary" align="center">
          {caption}
        </Text>
      )}
    </DocumentForm>
  );
}

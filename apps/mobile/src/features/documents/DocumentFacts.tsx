import { getLocalDate } from '@fuel-fleet/domain/calendar';
import { getDocumentOwner } from '@fuel-fleet/domain/documents';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Hash from 'lucide-react-native/icons/hash';
import Truck from 'lucide-react-native/icons/truck';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getOwnerName } from '../../components/document-names.ts';
import type { DocumentView } from '../../data/queries/documents.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';

function useUploadDateText({ uploadedAt }: DocumentView): string {
  return useFormatter().formatDate(getLocalDate(uploadedAt, useReferenceData().organisation.timeZone));
}

function useUploaderText({ uploadedBy }: DocumentView): string {
  const { t } = useTranslation();
  const { currentUser, users } = useReferenceData();
  if (uploadedBy === currentUser.id) {
    return t('documents.detail.addedByYou');
  }
  const uploader = users.get(uploadedBy);
  return uploader ? t('documents.detail.addedBy', { name: uploader.fullName }) : t('documents.detail.addedByBroker');
}

export function DocumentFacts({ document }: { document: DocumentView }): ReactNode {
  const { t } = useTranslation();
  const referenceData = useReferenceData();
  const uploaderText = useUploaderText(document);
  const uploadDateText = useUploadDateText(document);
  const owner = getDocumentOwner(document);
  return (
    <ListCard>
      <ListRow
        icon={owner.kind === 'driver' ? User : Truck}
        title={t(`documents.detail.owner.${owner.kind}`)}
        value={getOwnerName(t, referenceData, owner)}
      />
      {document.number !== null && <ListRow icon={Hash} title={t('documents.detail.number')} value={document.number} />}
      <ListRow icon={CalendarPlus} title={uploaderText} value={uploadDateText} />
    </ListCard>
  );
}

function HistoryRow({ document }: { document: DocumentView }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const uploadDateText = useUploadDateText(document);
  return (
    <ListRow
      title={t('documents.detail.validUntil', { date: formatter.formatDate(document.expiresOn) })}
      subtitle={joinDetails(t('documents.detail.addedOn', { date: uploadDateText }), document.number)}
      onPress={() => navigation.push('DocumentDetail', { documentId: document.id })}
    />
  );
}

export function DocumentHistory({ documents }: { documents: DocumentView[] }): ReactNode {
  const { t } = useTranslation();
  if (documents.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('documents.detail.history')} />
      <ListCard>
        {documents.map((document) => (
          <HistoryRow key={document.id} document={document} />
        ))}
      </ListCard>
    </>
  );
}

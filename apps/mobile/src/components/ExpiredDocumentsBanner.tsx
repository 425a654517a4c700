import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { DocumentOwner } from '@fuel-fleet/domain/documents';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentView } from '../data/queries/documents.ts';
import { useExpiredDocumentLookup } from '../data/queries/expired-documents.ts';
import { useReferenceData } from '../data/queries/reference-data.ts';
import { useFormatter } from '../i18n/formatter-context.ts';
import { toOwnerParameters } from '../routes/documents.ts';
import { useAppNavigation } from '../routes/routes.ts';
import { Banner } from '../ui/Banner.tsx';
import { getDocumentTitle, getOwnerName } from './document-names.ts';

function OwnerBanner({ owner, documents }: { owner: DocumentOwner; documents: DocumentView[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const referenceData = useReferenceData();
  if (documents.length === 0) {
    return null;
  }
  const lines = documents.map((document) =>
    t('documents.warning.line', {
      title: getDocumentTitle(t, document),
      date: formatter.formatDate(document.expiresOn),
    }),
  );
  return (
    <Banner
      tone="warning"
      icon={IdCard}
      title={t('documents.warning.title', { name: getOwnerName(t, referenceData, owner), count: documents.length })}
      message={lines.join('\n')}
      onPress={() => navigation.navigate('OwnerDocuments', toOwnerParameters(owner))}
    />
  );
}

interface ExpiredDocumentsBannerProps {
  driverId: string;
  truckId: string | null;
  date: LocalDate;
}

/** Warns a broker about the driver's and the truck's documents that are expired on `date`. */
export function ExpiredDocumentsBanner({ driverId, truckId, date }: ExpiredDocumentsBannerProps): ReactNode {
  const listExpiredDocuments = useExpiredDocumentLookup();
  return (
    <>
      <OwnerBanner owner={{ kind: 'driver', id: driverId }} documents={listExpiredDocuments(driverId, date)} />
      {truckId !== null && (
        <OwnerBanner owner={{ kind: 'truck', id: truckId }} documents={listExpiredDocuments(truckId, date)} />
      )}
    </>
  );
}

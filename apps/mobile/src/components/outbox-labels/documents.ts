import { getDocumentOwner } from '@fuel-fleet/domain/documents';
import IdCard from 'lucide-react-native/icons/id-card';
import type { DocumentOutboxInputs } from '../../data/sync/outbox-types/documents.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { getDocumentTitle, getOwnerName } from '../document-names.ts';
import type { OutboxLabelBuilders } from './outbox-label.ts';

export const DOCUMENT_OUTBOX_LABELS: OutboxLabelBuilders<DocumentOutboxInputs> = {
  compliance_doc: (input, { t, formatter, referenceData }) => ({
    icon: IdCard,
    title: getDocumentTitle(t, input),
    detail: joinDetails(
      getOwnerName(t, referenceData, getDocumentOwner(input)),
      t('documents.expiry.on', { date: formatter.formatDate(input.expiresOn) }),
    ),
  }),
};

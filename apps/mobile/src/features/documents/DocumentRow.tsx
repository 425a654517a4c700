import { countDaysBetween, type LocalDate } from '@fuel-fleet/domain/calendar';
import { EXPIRING_WITHIN_DAYS } from '@fuel-fleet/domain/compliance';
import type { DocumentType } from '@fuel-fleet/domain/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDocumentTitle } from '../../components/document-names.ts';
import { SyncBadge } from '../../components/SyncBadge.tsx';
import { useToday } from '../../data/queries/current-time.ts';
import type { DocumentView } from '../../data/queries/documents.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Badge } from '../../ui/Badge.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsCompactLayout, useIsNarrowLayout } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';
import { DOCUMENT_ICONS, STATUS_TONES, type DocumentStatus } from './document-appearance.ts';

function useExpiryText(expiresOn: LocalDate | undefined): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  if (expiresOn === undefined) {
    return t('documents.expiry.none');
  }
  if (expiresOn === today) {
    return t('documents.expiry.today');
  }
  const date = formatter.formatDate(expiresOn);
  const count = Math.abs(countDaysBetween(today, expiresOn));
  if (count > EXPIRING_WITHIN_DAYS) {
    return t(expiresOn < today ? 'documents.expiry.past' : 'documents.expiry.on', { date });
  }
  return t(expiresOn < today ? 'documents.expiry.recent' : 'documents.expiry.soon', { date, count });
}

function SyncNote({ document }: { document: DocumentView }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  if (document.syncState === 'synced') {
    return null;
  }
  if (document.uploadedBy === userId || document.outboxEntry !== null) {
    return <SyncBadge syncState={document.syncState} />;
  }
  return (
    <Text variant="badge" color="warning">
      {t('documents.file.uploading')}
    </Text>
  );
}

interface DocumentRowProps {
  documentType: DocumentType;
  document: DocumentView | undefined;
  state: DocumentStatus;
}

export function DocumentRow({ documentType, document, state }: DocumentRowProps): ReactNode {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const isNarrowLayout = useIsNarrowLayout();
  const expiryText = useExpiryText(document?.expiresOn);
  const badge = <Badge tone={STATUS_TONES[state]} label={t(`documents.state.${state}`)} />;
  return (
    <Row gap="md" style={styles.row}>
      {!isCompactLayout && <IconTile icon={DOCUMENT_ICONS[documentType]} tone={STATUS_TONES[state]} />}
      <Column isFlexible>
        <Text weight="semibold">{getDocumentTitle(t, document ?? { documentType })}</Text>
        <Text variant="secondary" color="textSecondary">
          {expiryText}
        </Text>
        {document && <SyncNote document={document} />}
        {isNarrowLayout && <Row style={styles.badgeLine}>{badge}</Row>}
      </Column>
      {!isNarrowLayout && badge}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  badgeLine: { marginTop: SPACING.xs },
});

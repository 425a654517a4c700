import { listUrgentItems } from '@fuel-fleet/domain/compliance';
import { getDocumentOwner } from '@fuel-fleet/domain/documents';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getOwnerName } from '../../components/document-names.ts';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useRecord } from '../../data/queries/records.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { AuditExportButton } from './AuditExportButton.tsx';
import { DocumentChecklist } from './DocumentChecklist.tsx';
import { useComplianceItems } from './use-compliance-items.ts';
import { useReminder } from './use-reminder.ts';

function LastReminderBanner({ driverId }: { driverId: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const request = useRecord('document_request', driverId);
  return (
    request && (
      <Banner
        tone="info"
        icon={BellRing}
        title={t('documents.reminder.lastSent', { time: formatter.formatDateTime(request.requestedAt) })}
      />
    )
  );
}

function ReminderButton({ driverId }: { driverId: string }): ReactNode {
  const { t } = useTranslation();
  const { sendReminder, isSending } = useReminder();
  return (
    <Button
      icon={BellRing}
      label={t('documents.reminder.send')}
      isBusy={isSending}
      onPress={() => sendReminder([driverId])}
    />
  );
}

/** A broker's view of one driver's or one truck's documents. */
export function OwnerDocumentsScreen({ route }: RouteProps<'OwnerDocuments'>): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const referenceData = useReferenceData();
  const owner = getDocumentOwner(route.params);
  const ownerName = getOwnerName(t, referenceData, owner);
  const items = useComplianceItems(owner);
  const canRemind = referenceData.users.get(owner.id)?.active === true && listUrgentItems(items ?? []).length > 0;
  return (
    <Screen
      header={
        <ScreenHeader title={ownerName} action={<AuditExportButton subjectName={ownerName} query={route.params} />} />
      }
      footer={canRemind && <ReminderButton driverId={owner.id} />}
    >
      <ScrollContent onRefresh={() => syncEngine.synchronize()}>
        <StatusBanner offlineMessage={t('documents.reminder.offline')} />
        {canRemind && <LastReminderBanner driverId={owner.id} />}
        <DocumentChecklist owner={owner} items={items} />
      </ScrollContent>
    </Screen>
  );
}

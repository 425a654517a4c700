import { countMillisecondsBetween, DAY_MS } from '@fuel-fleet/domain/calendar';
import { listUrgentItems } from '@fuel-fleet/domain/compliance';
import type { DocumentOwner } from '@fuel-fleet/domain/documents';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { TabHeader } from '../../components/TabHeader.tsx';
import { useNow } from '../../data/queries/current-time.ts';
import { useRecord } from '../../data/queries/records.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { DocumentChecklist } from './DocumentChecklist.tsx';
import { useComplianceItems } from './use-compliance-items.ts';

const REQUEST_DISPLAY_DURATION_MS = 7 * DAY_MS;

/** Carries the broker's reminder to a driver whose push notifications are off. */
function RequestBanner({ driverId }: { driverId: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const request = useRecord('document_request', driverId);
  const now = useNow();
  if (!request || countMillisecondsBetween(request.requestedAt, now) > REQUEST_DISPLAY_DURATION_MS) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={BellRing}
      title={t('documents.reminder.received')}
      message={formatter.formatDateTime(request.requestedAt)}
    />
  );
}

export function DriverDocuments(): ReactNode {
  const { userId, syncEngine } = useAccount();
  const owner: DocumentOwner = { kind: 'driver', id: userId };
  const items = useComplianceItems(owner);
  return (
    <ScrollContent onRefresh={() => syncEngine.synchronize()}>
      <StatusBanner />
      {listUrgentItems(items ?? []).length > 0 && <RequestBanner driverId={userId} />}
      <DocumentChecklist owner={owner} items={items} />
    </ScrollContent>
  );
}

export function DriverDocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('tabs.Documents')} />}>
      <DriverDocuments />
    </Screen>
  );
}

import type { RepairRequestRecord } from '@fuel-fleet/domain/repairs';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SkeletonScreen } from '../../components/SkeletonScreen.tsx';
import { useRecord } from '../../data/queries/records.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';

interface RepairRequestGateProps {
  requestId: string;
  renderScreen: (request: RepairRequestRecord) => ReactNode;
}

/** Shows the loading and missing states of a screen about one repair request. */
export function RepairRequestGate({ requestId, renderScreen }: RepairRequestGateProps): ReactNode {
  const { t } = useTranslation();
  const request = useRecord('repair_request', requestId);
  if (request === undefined) {
    return <SkeletonScreen title={t('chat.repairs.detail.title')} />;
  }
  if (request !== null) {
    return renderScreen(request);
  }
  return (
    <Screen header={<ScreenHeader title={t('chat.repairs.detail.title')} />}>
      <ScrollContent>
        <EmptyState
          icon={Wrench}
          tone="neutral"
          title={t('chat.repairs.detail.missingTitle')}
          message={t('chat.repairs.detail.missingMessage')}
        />
      </ScrollContent>
    </Screen>
  );
}

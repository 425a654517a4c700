import type { RepairRequestRecord } from '@fuel-fleet/domain/repairs';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AbsentRecordScreen } from '../../components/AbsentRecordScreen.tsx';
import { SkeletonScreen } from '../../components/SkeletonScreen.tsx';
import { useRecord } from '../../data/queries/records.ts';

interface RepairRequestGateProps {
  requestId: string;
  renderScreen: (request: RepairRequestRecord) => ReactNode;
}

/** Shows the loading and absent states of a screen about one repair request. */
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
    <AbsentRecordScreen
      recordId={requestId}
      title={t('chat.repairs.detail.title')}
      missingState={{
        icon: Wrench,
        title: t('chat.repairs.detail.missingTitle'),
        message: t('chat.repairs.detail.missingMessage'),
      }}
    />
  );
}

import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AbsentRecordScreen } from '../../../components/AbsentRecordScreen.tsx';
import { SkeletonScreen } from '../../../components/SkeletonScreen.tsx';
import { OpenScheduleButton } from './OpenScheduleButton.tsx';
import { useRequestView, type RequestView } from './request-views.ts';

interface RequestGateProps {
  requestId: string;
  renderScreen: (request: RequestView) => ReactNode;
}

/** Shows the loading and absent states of a screen about one request. */
export function RequestGate({ requestId, renderScreen }: RequestGateProps): ReactNode {
  const { t } = useTranslation();
  const request = useRequestView(requestId);
  if (request === undefined) {
    return <SkeletonScreen title={t('schedule.request.title')} />;
  }
  if (request !== null) {
    return renderScreen(request);
  }
  return (
    <AbsentRecordScreen
      recordId={requestId}
      title={t('schedule.request.title')}
      missingState={{
        icon: CalendarOff,
        title: t('schedule.request.missingTitle'),
        message: t('schedule.request.missingMessage'),
      }}
    >
      <OpenScheduleButton />
    </AbsentRecordScreen>
  );
}

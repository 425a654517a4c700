import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SkeletonScreen } from '../../../components/SkeletonScreen.tsx';
import { StatusBanner } from '../../../components/StatusBanner.tsx';
import { useAccount } from '../../../data/session/session-context.ts';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { ScreenHeader } from '../../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../../ui/ScrollContent.tsx';
import { useRequestView, type RequestView } from './request-views.ts';

interface RequestGateProps {
  requestId: string;
  renderScreen: (request: RequestView) => ReactNode;
}

/** Shows the loading and missing states of a screen about one request. */
export function RequestGate({ requestId, renderScreen }: RequestGateProps): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const request = useRequestView(requestId);
  if (request === undefined) {
    return <SkeletonScreen title={t('schedule.request.title')} />;
  }
  if (request !== null) {
    return renderScreen(request);
  }
  return (
    <Screen header={<ScreenHeader title={t('schedule.request.title')} />}>
      <ScrollContent onRefresh={() => syncEngine.synchronize()}>
        <StatusBanner />
        <EmptyState
          icon={CalendarOff}
          tone="neutral"
          title={t('schedule.request.missingTitle')}
          message={t('schedule.request.missingMessage')}
        />
      </ScrollContent>
    </Screen>
  );
}

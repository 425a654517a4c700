import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordStatusBanner } from '../../components/RecordStatusBanner.tsx';
import { useAccount } from '../../data/session/session-context.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Card } from '../../ui/Card.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { DecisionButtons } from './requests/DecisionButtons.tsx';
import { AuthorButtons, SwapAnswerButtons } from './requests/DriverRequestButtons.tsx';
import { MessageDriverButton } from './requests/MessageDriverButton.tsx';
import type { RequestView } from './requests/request-views.ts';
import { RequestGate } from './requests/RequestGate.tsx';
import { RequestSummary } from './requests/RequestSummary.tsx';
import { OwnDayShifts } from './shifts/OwnDayShifts.tsx';

function RequestButtons({ request }: { request: RequestView }): ReactNode {
  const { role, userId } = useAccount();
  if (role === 'broker') {
    return <DecisionButtons request={request} />;
  }
  return request.driverId === userId ? <AuthorButtons request={request} /> : <SwapAnswerButtons request={request} />;
}

function RequestDetail({ request }: { request: RequestView }): ReactNode {
  const { t } = useTranslation();
  const { role, userId, syncEngine } = useAccount();
  const isPending = request.status === 'pending';
  const needsConnection = isPending && request.driverId !== userId;
  return (
    <Screen
      header={<ScreenHeader title={t('schedule.request.title')} />}
      footer={isPending && <RequestButtons request={request} />}
    >
      <ScrollContent onRefresh={() => syncEngine.synchronize()}>
        <RecordStatusBanner
          refusal={request.refusal}
          offlineMessage={needsConnection ? t('schedule.request.offline') : undefined}
        />
        <Card>
          <RequestSummary request={request} />
        </Card>
        {role === 'broker' && <MessageDriverButton driverId={request.driverId} />}
        {role === 'driver' && <OwnDayShifts date={request.date} />}
        {role === 'driver' && isPending && (
          <Banner icon={Info} title={t(`schedule.request.explanation.${request.kind}`)} />
        )}
      </ScrollContent>
    </Screen>
  );
}

export function ScheduleRequestScreen({ route }: RouteProps<'ScheduleRequest'>): ReactNode {
  return (
    <RequestGate requestId={route.params.requestId} renderScreen={(request) => <RequestDetail request={request} />} />
  );
}

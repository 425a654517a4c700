import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../data/session/session-context.ts';
import { useFormatter } from '../../../i18n/formatter-context.ts';
import { capitalizeFirstLetter, joinDetails } from '../../../i18n/formatter.ts';
import { useAppNavigation } from '../../../routes/routes.ts';
import { Badge } from '../../../ui/Badge.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import type { RequestView } from './request-views.ts';
import { RequestStatusBadge } from './RequestStatusBadge.tsx';
import { useRequestFormat } from './use-request-format.ts';

export function RequestRow({ request }: { request: RequestView }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { role, userId } = useAccount();
  const { getDriverName, formatSummary } = useRequestFormat();
  const summary = formatSummary(request);
  const date = capitalizeFirstLetter(formatter.formatWeekdayAndDate(request.date));
  const needsAnswer = request.status === 'pending' && request.swapWithId === userId && request.swapAnswer === null;
  return (
    <ListRow
      title={role === 'broker' ? getDriverName(request.driverId) : summary}
      subtitle={role === 'broker' ? joinDetails(summary, date) : joinDetails(date, request.reason)}
      trailing={
        needsAnswer ? (
          <Badge tone="warning" label={t('schedule.request.answerNeeded')} />
        ) : (
          <RequestStatusBadge request={request} />
        )
      }
      hasChevron={false}
      onPress={() => navigation.navigate('ScheduleRequest', { requestId: request.id })}
    />
  );
}

import type { RequestKind } from '@fuel-fleet/domain/schedule-requests';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../data/session/session-context.ts';
import { useFormatter } from '../../../i18n/formatter-context.ts';
import { capitalizeFirstLetter } from '../../../i18n/formatter.ts';
import { Badge } from '../../../ui/Badge.tsx';
import { IconTile, type IconComponent } from '../../../ui/Icon.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useIsCompactLayout, useIsNarrowLayout } from '../../../ui/theme.ts';
import type { RequestView } from './request-views.ts';
import { RequestEffect } from './RequestEffect.tsx';
import { RequestStatusBadge } from './RequestStatusBadge.tsx';
import { useRequestFormat } from './use-request-format.ts';

const KIND_ICONS: Record<RequestKind, IconComponent> = {
  day_off: CalendarOff,
  change: CalendarClock,
  swap: ArrowLeftRight,
};

const ANSWER_APPEARANCES = {
  none: { icon: Clock, tone: 'neutral' },
  accepted: { icon: Check, tone: 'success' },
  declined: { icon: X, tone: 'danger' },
} as const;

/** The content of a request's card. A broker sees the effect of a pending request in place of its status. */
export function RequestSummary({ request }: { request: RequestView }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isCompactLayout = useIsCompactLayout();
  const isNarrowLayout = useIsNarrowLayout();
  const { role, userId } = useAccount();
  const { getDriverName, formatSummary } = useRequestFormat();
  const { swapWithId, reason } = request;
  const isBroker = role === 'broker';
  const showsEffect = isBroker && request.status === 'pending';
  const answer = request.swapAnswer ?? 'none';
  const statusBadge = !showsEffect && <RequestStatusBadge request={request} />;
  return (
    <>
      <Row gap="md">
        {!isCompactLayout && <IconTile icon={KIND_ICONS[request.kind]} />}
        <Column isFlexible align="flex-start">
          <Text variant="section">{isBroker ? getDriverName(request.driverId) : formatSummary(request)}</Text>
          {isBroker && (
            <Text variant="secondary" weight="medium">
              {formatSummary(request)}
            </Text>
          )}
          <Text variant="secondary" color="textSecondary">
            {capitalizeFirstLetter(formatter.formatWeekdayAndDate(request.date))}
          </Text>
        </Column>
        {!isNarrowLayout && statusBadge}
      </Row>
      {isNarrowLayout && statusBadge && <Row>{statusBadge}</Row>}
      {reason !== undefined && <Text selectable>{t('schedule.request.quotedReason', { reason })}</Text>}
      {swapWithId !== null && (
        <Row>
          <Badge
            {...ANSWER_APPEARANCES[answer]}
            label={
              swapWithId === userId
                ? t(`schedule.request.ownAnswer.${answer}`)
                : t(`schedule.request.answer.${answer}`, { name: getDriverName(swapWithId) })
            }
          />
        </Row>
      )}
      {showsEffect && <RequestEffect request={request} />}
    </>
  );
}

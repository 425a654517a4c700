import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ScheduleOutboxInputs } from '../../data/sync/outbox-types/schedule.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import type { OutboxLabelBuilders } from './outbox-label.ts';

export const SCHEDULE_OUTBOX_LABELS: OutboxLabelBuilders<ScheduleOutboxInputs> = {
  schedule_request: (request, { t, formatter }) => ({
    icon: CalendarDays,
    title: joinDetails(t('schedule.request.title'), t(`schedule.request.kind.${request.kind}`)),
    detail: joinDetails(formatter.formatWeekdayAndDate(request.date), request.reason),
  }),
};

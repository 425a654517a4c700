import { addWeeks, getWeekStart, type LocalDate } from '@fuel-fleet/domain/calendar';
import type { ScheduleRequestRecord } from '@fuel-fleet/domain/schedule-requests';
import { useMemo } from 'react';
import { useToday } from './current-time.ts';
import { useDatedRecords } from './dated-records.ts';

const PAST_WEEK_COUNT = 12;

/** The earliest week of which a broker's first pull includes every shift and request. */
export function useFirstScheduleWeekStart(): LocalDate {
  return addWeeks(getWeekStart(useToday()), -PAST_WEEK_COUNT);
}

/** The requests that await a decision, earliest date first. Returns undefined while reading. */
export function usePendingRequests(): ScheduleRequestRecord[] | undefined {
  const requests = useDatedRecords('schedule_request', useFirstScheduleWeekStart());
  return useMemo(() => requests?.filter((request) => request.status === 'pending'), [requests]);
}

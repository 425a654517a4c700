import { addDays, type LocalDate } from '@fuel-fleet/domain/calendar';
import { collectDayOffKeys } from '@fuel-fleet/domain/schedule-requests';
import type { WarningContext } from '@fuel-fleet/domain/schedule-warnings';
import { useMemo } from 'react';
import { useDatedRecords } from '../../../data/queries/dated-records.ts';
import { useHasExpiredDocument } from '../../../data/queries/expired-documents.ts';

/** What is needed to check the shifts in an inclusive date range. Returns undefined while reading. */
export function useScheduleContext(firstDate: LocalDate, lastDate: LocalDate): WarningContext | undefined {
  const shifts = useDatedRecords('shift', addDays(firstDate, -1), addDays(lastDate, 1));
  const requests = useDatedRecords('schedule_request', firstDate, lastDate);
  const hasExpiredDocument = useHasExpiredDocument();
  return useMemo(
    () => shifts && requests && { shifts, dayOffKeys: collectDayOffKeys(requests), hasExpiredDocument },
    [shifts, requests, hasExpiredDocument],
  );
}

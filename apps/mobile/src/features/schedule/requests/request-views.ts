import { countDaysBetween, type LocalDate } from '@fuel-fleet/domain/calendar';
import type { ScheduleRequestRecord } from '@fuel-fleet/domain/schedule-requests';
import { useMemo } from 'react';
import { combineLatest, map, type Observable } from 'rxjs';
import { overlayOutbox, type SyncFields } from '../../../data/queries/outbox-overlay.ts';
import { observeRecord, observeRecords } from '../../../data/queries/records.ts';
import { useObservable } from '../../../data/queries/use-observable.ts';
import type { Account } from '../../../data/session/account.ts';
import { useAccount } from '../../../data/session/session-context.ts';
import type { RecordEntry } from '../../../data/sync/outbox-entry.ts';

export type RequestView = ScheduleRequestRecord & SyncFields<'schedule_request'>;

function observeRequestViews(
  { outbox, orgId, userId }: Account,
  requests: Observable<ScheduleRequestRecord[]>,
): Observable<RequestView[]> {
  function applyEntry(entry: RecordEntry<'schedule_request'>, record?: ScheduleRequestRecord): ScheduleRequestRecord {
    const { type, id, input, updatedAt } = entry;
    if (record === undefined) {
      return {
        type,
        id,
        orgId,
        driverId: userId,
        ...input,
        status: 'pending',
        swapAnswer: null,
        version: 0,
        updatedAt,
      };
    }
    return record.status === 'pending' ? { ...record, ...input } : record;
  }

  return combineLatest([requests, outbox.observeEntries()]).pipe(
    map(([records, entries]) => overlayOutbox('schedule_request', records, entries, applyEntry)),
  );
}

/** The requests from `firstDate` on and every unsent one, earliest date first. Returns undefined while reading. */
export function useRequestViews(firstDate: LocalDate): RequestView[] | undefined {
  const account = useAccount();
  const source = useMemo(
    () =>
      observeRequestViews(account, observeRecords(account.database, 'schedule_request', { $gte: firstDate })).pipe(
        map((requests) => requests.sort((first, second) => countDaysBetween(second.date, first.date))),
      ),
    [account, firstDate],
  );
  return useObservable(source, { keepsPreviousValue: true });
}

/** Returns undefined while reading, and null when the request does not exist. */
export function useRequestView(requestId: string): RequestView | null | undefined {
  const account = useAccount();
  const source = useMemo(() => {
    const records = observeRecord(account.database, 'schedule_request', requestId).pipe(
      map((record) => (record === null ? [] : [record])),
    );
    return observeRequestViews(account, records).pipe(
      map((requests) => requests.find((request) => request.id === requestId) ?? null),
    );
  }, [account, requestId]);
  return useObservable(source);
}

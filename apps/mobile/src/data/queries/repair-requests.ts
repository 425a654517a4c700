import type { RepairRequestRecord } from '@fuel-fleet/domain/repairs';
import { useMemo } from 'react';
import { map } from 'rxjs';
import { useAccount } from '../session/session-context.ts';
import { unwrapRecords } from './records.ts';
import { useObservable } from './use-observable.ts';

/** Lists open, then accepted, then done requests, each newest first. Returns undefined while reading. */
export function useRepairRequests(limit: number): RepairRequestRecord[] | undefined {
  const { database } = useAccount();
  const source = useMemo(
    () =>
      database.records
        .find({ selector: { type: 'repair_request' }, sort: [{ lookupKey: 'desc' }, { key: 'desc' }], limit })
        .$.pipe(map((documents) => unwrapRecords<'repair_request'>(documents))),
    [database, limit],
  );
  return useObservable(source, { keepsPreviousValue: true });
}

import type { RecordType } from '@fuel-fleet/domain/records';
import { useMemo } from 'react';
import { map } from 'rxjs';
import { useAccount } from '../session/session-context.ts';
import { useObservable } from './use-observable.ts';

/** Reads at most one record. Returns undefined while reading. */
export function useHasRecords(type: RecordType): boolean | undefined {
  const { database } = useAccount();
  return useObservable(
    useMemo(() => {
      const query = database.records.find({ selector: { type }, sort: [{ lookupKey: 'asc' }], limit: 1 });
      return query.$.pipe(map((documents) => documents.length > 0));
    }, [database, type]),
  );
}

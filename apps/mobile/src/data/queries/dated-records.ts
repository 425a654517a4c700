import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { RecordOfType, RecordType } from '@fuel-fleet/domain/records';
import { useMemo } from 'react';
import { useAccount } from '../session/session-context.ts';
import { observeRecords } from './records.ts';
import { useObservable } from './use-observable.ts';

/** Observes the records whose date or expiry is in an inclusive range, earliest first. Undefined while reading. */
export function useDatedRecords<Type extends RecordType>(
  type: Type,
  firstDate: LocalDate,
  lastDate: LocalDate = '9999-12-31',
): RecordOfType<Type>[] | undefined {
  const { database } = useAccount();
  return useObservable(
    useMemo(
      () => observeRecords(database, type, { $gte: firstDate, $lte: lastDate }),
      [database, type, firstDate, lastDate],
    ),
  );
}

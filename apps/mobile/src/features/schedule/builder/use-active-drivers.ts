import type { UserRecord } from '@fuel-fleet/domain/users';
import { useMemo } from 'react';
import { useReferenceData } from '../../../data/queries/reference-data.ts';
import { useFormatter } from '../../../i18n/formatter-context.ts';

/** Sorted by name. */
export function useActiveDrivers(): UserRecord[] {
  const formatter = useFormatter();
  const { users } = useReferenceData();
  return useMemo(() => {
    const drivers = [...users.values()].filter((user) => user.active && user.role === 'driver');
    return formatter.sortByName(drivers, (driver) => driver.fullName);
  }, [formatter, users]);
}

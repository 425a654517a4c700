import type { ScheduleRequestRecord } from '@fuel-fleet/domain/schedule-requests';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../data/queries/records.ts';
import { useReferenceData } from '../../../data/queries/reference-data.ts';

interface RequestFormat {
  getDriverName: (driverId: string) => string;
  /** "Day off" or "Swap with Ali Hassan", as the signed-in user would say it. */
  formatSummary: (request: ScheduleRequestRecord) => string;
}

export function useRequestFormat(): RequestFormat {
  const { t } = useTranslation();
  const { users, currentUser } = useReferenceData();
  const colleagues = useRecords('colleague');

  function getDriverName(driverId: string): string {
    const driver = users.get(driverId) ?? colleagues?.find((colleague) => colleague.id === driverId);
    return driver?.fullName ?? (colleagues === undefined ? '…' : t('schedule.formerDriver'));
  }

  function formatSummary({ kind, driverId, swapWithId }: ScheduleRequestRecord): string {
    const otherDriverId = swapWithId === currentUser.id ? driverId : swapWithId;
    return t(`schedule.request.summary.${kind}`, { name: otherDriverId === null ? '' : getDriverName(otherDriverId) });
  }

  return { getDriverName, formatSummary };
}

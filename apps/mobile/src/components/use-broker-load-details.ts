import type { LoadRecord } from '@fuel-fleet/domain/loads';
import { useReferenceData } from '../data/queries/reference-data.ts';
import { joinDetails } from '../i18n/formatter.ts';
import { useIsNarrowLayout } from '../ui/theme.ts';

/** "Ali Hassan · BL-20931 · 7:10 a.m." In the narrow layout the BOL number starts a line, so no hyphen splits it. */
export function useBrokerLoadDetails({ driverId, bolNumber }: LoadRecord, timeText: string): string {
  const driverName = useReferenceData().users.get(driverId)?.fullName;
  const isNarrowLayout = useIsNarrowLayout();
  const loadText = joinDetails(bolNumber, timeText);
  return isNarrowLayout && driverName !== undefined ? `${driverName}\n${loadText}` : joinDetails(driverName, loadText);
}

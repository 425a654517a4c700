import { isAlertActive, isAlertInZones, type AlertRecord } from '@fuel-fleet/domain/alerts';
import { addDays, countMillisecondsBetween, getLocalDate, type Instant } from '@fuel-fleet/domain/calendar';
import { useMemo } from 'react';
import { buildReadMarker, observeReadMarkers } from '../mutations/alert-read-markers.ts';
import { useAccount } from '../session/session-context.ts';
import { useNow } from './current-time.ts';
import { observeRecords } from './records.ts';
import { useReferenceData } from './reference-data.ts';
import { useObservable } from './use-observable.ts';

/** Within the 13 weeks of history that a broker's first pull includes. */
export const PAST_ALERT_DAYS = 90;

// Each hook returns undefined while reading.

/** An alert's `lookupKey` is its `expiresAt`. The bound is a UTC date, so that the query changes once a day. */
function useAlertsExpiringSince(now: Instant, pastDayCount: number): AlertRecord[] | undefined {
  const { database } = useAccount();
  const firstDate = addDays(getLocalDate(now, 'UTC'), -pastDayCount);
  const alerts = useMemo(() => observeRecords(database, 'alert', { $gte: firstDate }), [database, firstDate]);
  return useObservable(alerts, { keepsPreviousValue: true });
}

/** The organisation's active alerts, newest first. They expire by the phone's corrected clock, so offline too. */
export function useActiveAlerts(): AlertRecord[] | undefined {
  const now = useNow();
  const alerts = useAlertsExpiringSince(now, 0);
  return useMemo(
    () =>
      alerts
        ?.filter((alert) => isAlertActive(alert, now))
        .sort((first, second) => countMillisecondsBetween(first.createdAt, second.createdAt)),
    [alerts, now],
  );
}

/** The most recently ended alert is first. */
export function usePastAlerts(): AlertRecord[] | undefined {
  const now = useNow();
  const alerts = useAlertsExpiringSince(now, PAST_ALERT_DAYS);
  return useMemo(() => alerts?.filter((alert) => !isAlertActive(alert, now)).reverse(), [alerts, now]);
}

/** The active alerts for the current user's zones, newest first. */
export function useAlertFeed(): AlertRecord[] | undefined {
  const { zoneIds } = useReferenceData().currentUser;
  const alerts = useActiveAlerts();
  return useMemo(() => alerts?.filter((alert) => isAlertInZones(alert.zoneIds, zoneIds)), [alerts, zoneIds]);
}

export function useUnreadAlerts(alerts: AlertRecord[] | undefined): AlertRecord[] | undefined {
  const { cache } = useAccount();
  const readMarkers = useObservable(useMemo(() => observeReadMarkers(cache), [cache]));
  return useMemo(
    () => readMarkers && alerts?.filter((alert) => !readMarkers.has(buildReadMarker(alert))),
    [alerts, readMarkers],
  );
}

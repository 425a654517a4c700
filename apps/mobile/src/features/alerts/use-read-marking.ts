import type { AlertRecord } from '@fuel-fleet/domain/alerts';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { markAlertsRead } from '../../data/mutations/alert-read-markers.ts';
import { useUnreadAlerts } from '../../data/queries/alerts.ts';
import { useAccount } from '../../data/session/session-context.ts';

/** Marks the memoized `alerts` read while the screen is focused. Returns the ids that this screen has marked. */
export function useReadMarking(alerts: AlertRecord[] | undefined): ReadonlySet<string> {
  const { cache } = useAccount();
  const isFocused = useIsFocused();
  const unreadAlerts = useUnreadAlerts(alerts);
  const [markedIds, setMarkedIds] = useState<ReadonlySet<string>>(new Set());

  useEffect(() => {
    if (isFocused && unreadAlerts !== undefined && unreadAlerts.length > 0) {
      setMarkedIds((ids) => new Set([...ids, ...unreadAlerts.map((alert) => alert.id)]));
      // After a failed write the alerts stay unread, and the next visit marks them.
      markAlertsRead(cache, unreadAlerts).catch(() => undefined);
    }
  }, [cache, isFocused, unreadAlerts]);
  return markedIds;
}

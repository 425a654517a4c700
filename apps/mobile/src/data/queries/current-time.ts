import { getLocalDate, type Instant, type LocalDate } from '@fuel-fleet/domain/calendar';
import { isSubscriptionReadOnly } from '@fuel-fleet/domain/organisation';
import { useEffect, useState } from 'react';
import { interval, merge } from 'rxjs';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../session/session-context.ts';
import { useReferenceData } from './reference-data.ts';

const REFRESH_INTERVAL_MS = 30_000;

/** The server's time for display, refreshed twice a minute. An action reads `account.clock` instead. */
export function useNow(): Instant {
  const { clock } = useAccount();
  const { appLifecycle } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const subscription = merge(interval(REFRESH_INTERVAL_MS), appLifecycle.observeIsForeground()).subscribe(() =>
      setNow(clock.getNow()),
    );
    return () => subscription.unsubscribe();
  }, [appLifecycle, clock]);
  return now;
}

/** Today in the organisation's time zone, whatever the phone's. */
export function useToday(): LocalDate {
  return getLocalDate(useNow(), useReferenceData().organisation.timeZone);
}

export function useIsReadOnly(): boolean {
  return isSubscriptionReadOnly(useReferenceData().organisation, useNow());
}

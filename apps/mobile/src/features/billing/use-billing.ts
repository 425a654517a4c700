import type { BillingStatus } from '@fuel-fleet/domain/billing';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { filter } from 'rxjs';
import { useAccount } from '../../data/session/session-context.ts';
import type { BillingService } from '../../services/billing-service.ts';
import { useServices } from '../../services/services-context.ts';

export function useBillingService(): BillingService {
  const { api } = useAccount();
  const { createBillingService, inAppBrowser } = useServices();
  return useMemo(() => createBillingService(api, inAppBrowser), [api, createBillingService, inAppBrowser]);
}

/**
 * The browser can close without notice, so the status is fetched again on return to the foreground and, like every
 * report, after a pull. The server causes a pull with each change to the subscription.
 */
export function useBillingStatus(): UseQueryResult<BillingStatus> {
  const billingService = useBillingService();
  const { appLifecycle } = useServices();
  const query = useQuery({ queryKey: ['report', 'billing'], queryFn: () => billingService.getStatus() });
  const { refetch } = query;

  useEffect(() => {
    const foregroundEvents = appLifecycle.observeIsForeground().pipe(filter(Boolean));
    const subscription = foregroundEvents.subscribe(() => void refetch());
    return () => subscription.unsubscribe();
  }, [appLifecycle, refetch]);
  return query;
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { filter } from 'rxjs';
import type { PermissionStatus } from '../../services/permission-service.ts';
import { useServices } from '../../services/services-context.ts';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermission {
  /** Undefined while checking, and 'unavailable' in a build without push. */
  status: PermissionStatus | undefined;
  isGranted: boolean;
  /** Shows the system prompt. */
  requestPermission: () => Promise<void>;
}

/** All callers share one status. It is checked again in the foreground, since the system settings can change it. */
export function useNotificationPermission(): NotificationPermission {
  const { appLifecycle, permissions, pushService } = useServices();
  const queryClient = useQueryClient();
  const { data: status, refetch } = useQuery<PermissionStatus>({
    queryKey: QUERY_KEY,
    queryFn: () => (pushService.isConfigured ? permissions.checkPermission('notifications') : 'unavailable'),
  });

  useEffect(() => {
    const subscription = appLifecycle
      .observeIsForeground()
      .pipe(filter(Boolean))
      .subscribe(() => void refetch());
    return () => subscription.unsubscribe();
  }, [appLifecycle, refetch]);

  const requestPermission = useCallback(async () => {
    queryClient.setQueryData(QUERY_KEY, await permissions.requestPermission('notifications'));
  }, [permissions, queryClient]);

  return { status, isGranted: status === 'granted' || status === 'limited', requestPermission };
}

import type { RemoteConfig } from '@fuel-fleet/domain/http';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { filter } from 'rxjs';
import { BUNDLED_CONFIG } from '../../config.ts';
import { useServices } from '../../services/services-context.ts';
import { useSessionManager } from '../session/session-context.ts';

/** The last answer of `GET /config` in this session. Asks on mount and on return to the foreground. */
export function useServerConfig(): Partial<RemoteConfig> | undefined {
  const { http } = useSessionManager();
  const { appLifecycle } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['config'],
    queryFn: () => http.sendRequest<Partial<RemoteConfig>>('GET', '/config'),
    gcTime: Infinity,
  });

  useEffect(() => {
    const foregroundEvents = appLifecycle.observeIsForeground().pipe(filter(Boolean));
    const subscription = foregroundEvents.subscribe(() => void refetch());
    return () => subscription.unsubscribe();
  }, [appLifecycle, refetch]);
  return data;
}

/** The bundled flags, overridden by the server's. */
export function useRemoteConfig(): RemoteConfig {
  return { ...BUNDLED_CONFIG, ...useServerConfig() };
}

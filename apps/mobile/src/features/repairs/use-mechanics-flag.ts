import { useEffect, useMemo } from 'react';
import { map } from 'rxjs';
import { BUNDLED_CONFIG } from '../../config.ts';
import { useServerConfig } from '../../data/api/use-remote-config.ts';
import { useObservable } from '../../data/queries/use-observable.ts';
import { useAccount } from '../../data/session/session-context.ts';

const CACHE_KEY = 'mechanicsEnabled';

/**
 * The `mechanics_enabled` flag, or undefined while reading. The server's last value is stored, so that a mechanic who
 * starts the app offline still gets their requests.
 */
export function useMechanicsFlag(): boolean | undefined {
  const { cache } = useAccount();
  const serverFlag = useServerConfig()?.mechanics_enabled;
  const storedFlag = useObservable(
    useMemo(
      () => cache.observeValue<boolean>(CACHE_KEY).pipe(map((flag) => flag ?? BUNDLED_CONFIG.mechanics_enabled)),
      [cache],
    ),
  );

  useEffect(() => {
    if (serverFlag !== undefined) {
      // After a failed write the previous value stays, and the next mount writes again.
      cache.setValue(CACHE_KEY, serverFlag).catch(() => undefined);
    }
  }, [cache, serverFlag]);
  return serverFlag ?? storedFlag;
}

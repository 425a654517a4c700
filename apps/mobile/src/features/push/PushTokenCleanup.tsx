import { useEffect, type ReactNode } from 'react';
import { useServices } from '../../services/services-context.ts';
import { startTokenDeletion } from './push-token-tasks.ts';

/** Mounted while signed out. After an offline sign-out the server's session is still valid, and still gets pushes. */
export function PushTokenCleanup(): ReactNode {
  const services = useServices();
  useEffect(() => {
    const subscription = startTokenDeletion(services);
    return () => subscription.unsubscribe();
  }, [services]);
  return null;
}

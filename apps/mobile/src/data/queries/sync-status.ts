import { useMemo } from 'react';
import type { SessionStatus } from '../api/api-client.ts';
import { useAccount } from '../session/session-context.ts';
import type { OutboxEntry } from '../sync/outbox-entry.ts';
import type { SyncStatus } from '../sync/sync-engine.ts';
import { useObservable, useSubjectValue } from './use-observable.ts';

export function useSyncStatus(): SyncStatus {
  return useSubjectValue(useAccount().syncEngine.status);
}

export function useSessionStatus(): SessionStatus {
  return useSubjectValue(useAccount().api.sessionStatus);
}

export function useOutboxEntries(): OutboxEntry[] | undefined {
  const { outbox } = useAccount();
  return useObservable(useMemo(() => outbox.observeEntries(), [outbox]));
}

import { useMemo } from 'react';
import type { SessionStatus } from '../api/api-client.ts';
import { observeUnsentShiftEditCount } from '../mutations/unsent-shift-edits.ts';
import { useAccount } from '../session/session-context.ts';
import type { OutboxEntry } from '../sync/outbox-entry.ts';
import type { SyncStatus } from '../sync/sync-engine.ts';
import { observeUnsentItemCount } from '../sync/unsent-records.ts';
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

export function useUnsentShiftEditCount(): number | undefined {
  const { drafts } = useAccount();
  return useObservable(useMemo(() => observeUnsentShiftEditCount(drafts), [drafts]));
}

export function useUnsentItemCount(): number | undefined {
  const account = useAccount();
  return useObservable(useMemo(() => observeUnsentItemCount(account), [account]));
}

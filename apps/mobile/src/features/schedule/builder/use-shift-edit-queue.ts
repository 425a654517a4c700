import type { ShiftEdit } from '@fuel-fleet/domain/shifts';
import { useEffect, useState } from 'react';
import { useUnsavedChangesGuard } from '../../../components/forms/use-unsaved-changes-guard.ts';
import { ApiError } from '../../../data/api/api-error.ts';
import { useReferenceData } from '../../../data/queries/reference-data.ts';
import { useSyncStatus } from '../../../data/queries/sync-status.ts';
import { useSubjectValue } from '../../../data/queries/use-observable.ts';
import type { Account } from '../../../data/session/account.ts';
import { useAccount } from '../../../data/session/session-context.ts';
import { ShiftEditQueue, type QueueState } from './shift-edit-queue.ts';

async function sendBatch({ api, syncEngine }: Account, edits: ShiftEdit[]): Promise<void> {
  await api.sendRequest('POST', '/shifts/batch', { body: { edits } });
  await syncEngine.synchronize();
  if (syncEngine.status.value.isOffline) {
    throw new ApiError(0, 'NETWORK_UNAVAILABLE', 'The pull after POST /shifts/batch failed');
  }
}

/** A queue that lives as long as the screen, retries after each successful sync, and guards against leaving. */
export function useShiftEditQueue(): QueueState & { queue: ShiftEditQueue } {
  const account = useAccount();
  const { users } = useReferenceData();
  const { isOffline, lastSyncedAt } = useSyncStatus();
  const [queue] = useState(() => new ShiftEditQueue((edits) => sendBatch(account, edits)));
  const state = useSubjectValue(queue.state);
  useUnsavedChangesGuard(state.edits.length > 0);

  useEffect(() => {
    // One shift for a deactivated driver would make the server refuse every later batch.
    queue.removeEdits(({ shift }) => shift !== null && !users.get(shift.driverId)?.active);
    void queue.flushEdits();
  }, [queue, users]);

  useEffect(() => {
    if (!isOffline) {
      void queue.flushEdits();
    }
  }, [queue, isOffline, lastSyncedAt]);

  return { ...state, queue };
}

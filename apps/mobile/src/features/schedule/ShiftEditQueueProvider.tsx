import type { ShiftEdit } from '@fuel-fleet/domain/shifts';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { firstValueFrom } from 'rxjs';
import { ApiError, getErrorCode } from '../../data/api/api-error.ts';
import { observeRecords } from '../../data/queries/records.ts';
import { useSyncStatus } from '../../data/queries/sync-status.ts';
import { useSubjectValue } from '../../data/queries/use-observable.ts';
import type { Account } from '../../data/session/account.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { createRequiredContext } from '../../required-context.ts';
import { useToast } from '../../ui/Toast.tsx';
import { ShiftEditQueue } from './builder/shift-edit-queue.ts';

const [ShiftEditQueueContext, useShiftEditQueue] = createRequiredContext<ShiftEditQueue>('ShiftEditQueueContext');
export { useShiftEditQueue };

async function sendBatch({ api, database, syncEngine }: Account, queuedEdits: ShiftEdit[]): Promise<void> {
  // One shift for a deactivated driver would make the server refuse the whole batch.
  const users = await firstValueFrom(observeRecords(database, 'user'));
  const activeUserIds = new Set(users.filter((user) => user.active).map((user) => user.id));
  const edits = queuedEdits.filter(({ shift }) => shift === null || activeUserIds.has(shift.driverId));
  await api.sendRequest('POST', '/shifts/batch', { body: { edits } });
  await syncEngine.synchronize();
  if (syncEngine.status.value.isOffline) {
    throw new ApiError(0, 'NETWORK_UNAVAILABLE', 'The pull after POST /shifts/batch failed');
  }
}

/** Holds the builder's unsent edits for the whole session, and retries them after each successful sync. */
export function ShiftEditQueueProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const showToast = useToast();
  const { isOffline, lastSyncedAt } = useSyncStatus();
  const [queue] = useState(() => new ShiftEditQueue(account.drafts, (edits) => sendBatch(account, edits)));
  const { edits, error } = useSubjectValue(queue.state);
  const isRefused = error !== null && getErrorCode(error) !== 'NETWORK_UNAVAILABLE';
  const showRefusal = useEffectEvent(() => showToast(t('schedule.builder.unsent', { count: edits.length }), 'error'));

  useEffect(() => {
    if (!isOffline) {
      void queue.flushEdits();
    }
  }, [queue, isOffline, lastSyncedAt]);

  // The toast reaches a broker who has left the builder.
  useEffect(() => {
    if (isRefused) {
      showRefusal();
    }
  }, [isRefused]);

  return <ShiftEditQueueContext value={queue}>{children}</ShiftEditQueueContext>;
}

import type { Instant } from '@fuel-fleet/domain/calendar';
import type { MessageRecord } from '@fuel-fleet/domain/chat';
import { BehaviorSubject, distinctUntilChanged, Subject, Subscription } from 'rxjs';
import type { Services } from '../../services/services.ts';
import { getErrorCode, hasStatusCode, type AppErrorCode } from '../api/api-error.ts';
import { insertMissingMessages } from '../database/replica.ts';
import { uploadPendingFiles } from '../uploads/upload-files.ts';
import { EventSocket } from './event-socket.ts';
import { pullChanges } from './pull-changes.ts';
import { pushPendingRecords } from './push-records.ts';
import { RepeatingTask } from './repeating-task.ts';
import type { SyncContext } from './sync-context.ts';

const LAST_SYNCED_AT_KEY = 'lastSyncedAt';

export interface SyncStatus {
  isOffline: boolean;
  /** Null until the first pull completes. */
  lastSyncedAt: Instant | null;
  /** Why the last cycle failed, or null when it succeeded. */
  errorCode: AppErrorCode | null;
}

export async function findLastSyncTime({ cache }: SyncContext): Promise<Instant | null> {
  return (await cache.findValue<Instant>(LAST_SYNCED_AT_KEY)) ?? null;
}

/**
 * Replicates in cycles of a push followed by a pull. The two never overlap, so the replica receives the server's
 * states in order. Uploads run beside the cycles and never delay a record.
 */
export class SyncEngine {
  readonly status = new BehaviorSubject<SyncStatus>({ isOffline: false, lastSyncedAt: null, errorCode: null });
  /** Emits the size of each pulled page that has records. */
  readonly pulledRecordCounts = new Subject<number>();
  private readonly context: SyncContext;
  private readonly services: Services;
  private readonly socket: EventSocket;
  private readonly subscriptions = new Subscription();
  private readonly recordTask = new RepeatingTask(() => this.runCycle());
  private readonly uploadTask = new RepeatingTask(() =>
    uploadPendingFiles(this.context, () => void this.recordTask.requestRun()),
  );
  private isForeground = true;
  private hasSessionEnded = false;
  /** A cycle can succeed with a response that arrived just before the signal was lost. */
  private wasSignalLostDuringCycle = false;

  constructor(context: SyncContext, services: Services) {
    this.context = context;
    this.services = services;
    this.socket = new EventSocket(services, context.api, {
      onInvalidated: () => void this.synchronize(),
      onMessagesReceived: (messages) => this.storeReceivedMessages(messages),
    });
  }

  async start(): Promise<void> {
    const { api, outbox } = this.context;
    const { appLifecycle, networkMonitor } = this.services;
    this.updateStatus({ lastSyncedAt: await findLastSyncTime(this.context) });

    this.subscriptions.add(outbox.enqueued.subscribe(() => void this.synchronize()));
    this.subscriptions.add(
      appLifecycle.observeIsForeground().subscribe((isForeground) => {
        this.isForeground = isForeground;
        this.setConnected(isForeground);
      }),
    );
    this.subscriptions.add(
      api.sessionStatus.pipe(distinctUntilChanged()).subscribe((sessionStatus) => {
        this.hasSessionEnded ||= sessionStatus !== 'active';
        this.setConnected(true);
      }),
    );
    this.subscriptions.add(
      networkMonitor.observeIsOnline().subscribe((isOnline) => {
        if (isOnline) {
          this.setConnected(true);
        } else {
          this.wasSignalLostDuringCycle = true;
          this.updateStatus({ isOffline: true });
        }
      }),
    );
  }

  /** Resolves after a full cycle, and never rejects: `status` has the outcome. Ignores the reported network state. */
  async synchronize(): Promise<void> {
    await this.recordTask.requestRun();
    void this.uploadTask.requestRun();
  }

  /** Like `synchronize`, but also waits for the uploads and for the pull that confirms them. */
  async flushOutbox(): Promise<void> {
    await this.recordTask.requestRun();
    await this.uploadTask.requestRun();
    await this.recordTask.requestRun();
  }

  async stop(): Promise<void> {
    this.subscriptions.unsubscribe();
    this.socket.disconnect();
    await Promise.all([this.recordTask.stop(), this.uploadTask.stop()]);
  }

  private setConnected(shouldConnect: boolean): void {
    const canSync = shouldConnect && this.context.api.sessionStatus.value === 'active';
    // The server sends no chat push to a user with an open socket, so there is none in the background.
    if (canSync && this.isForeground) {
      this.socket.connect();
    } else {
      this.socket.disconnect();
    }
    if (canSync) {
      void this.synchronize();
    }
  }

  /**
   * Does not wait for the running cycle. States still reach the replica in order, because the socket carries only a
   * message's earliest state and never replaces a stored one. The cursor stays, so a pull repairs a failed write.
   */
  private storeReceivedMessages(messages: MessageRecord[]): void {
    insertMissingMessages(this.context.database, messages).catch(() => this.synchronize());
  }

  private async runCycle(): Promise<void> {
    this.wasSignalLostDuringCycle = false;
    try {
      await this.pushAndPull();
      this.updateStatus({ isOffline: this.wasSignalLostDuringCycle, errorCode: null });
    } catch (error) {
      const errorCode = getErrorCode(error);
      this.updateStatus({ isOffline: errorCode === 'NETWORK_UNAVAILABLE', errorCode });
      throw error;
    }
  }

  private async pushAndPull(): Promise<void> {
    // A server restore ends every session. Only a pull detects it, and marks the queued edits as sent after it.
    if (this.hasSessionEnded) {
      await this.pullRecords();
      this.hasSessionEnded = false;
    }
    try {
      await pushPendingRecords(this.context);
    } catch (error) {
      // A server that refuses the push, as it does for a read-only organisation, still serves pulls.
      if (!hasStatusCode(error, 0)) {
        await this.pullRecords();
      }
      throw error;
    }
    await this.pullRecords();
  }

  private async pullRecords(): Promise<void> {
    await pullChanges(this.context, (recordCount) => this.pulledRecordCounts.next(recordCount));
    const lastSyncedAt = this.context.clock.getNow();
    await this.context.cache.setValue(LAST_SYNCED_AT_KEY, lastSyncedAt);
    this.updateStatus({ lastSyncedAt });
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    this.status.next({ ...this.status.value, ...changes });
  }
}

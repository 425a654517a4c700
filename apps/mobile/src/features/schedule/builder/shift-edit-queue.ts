import { indexById } from '@fuel-fleet/domain/collections';
import type { ShiftEdit } from '@fuel-fleet/domain/shifts';
import { Mutex } from 'async-mutex';
import { BehaviorSubject } from 'rxjs';

export interface QueueState {
  /** The latest edit of each shift that the replica may not include yet. */
  edits: ShiftEdit[];
  /** Why the last batch failed, or null. */
  error: unknown;
}

/** Sends shift edits one batch at a time. Edits made meanwhile form the next batch, and a failed batch stays queued. */
export class ShiftEditQueue {
  readonly state = new BehaviorSubject<QueueState>({ edits: [], error: null });
  private readonly sendBatch: (edits: ShiftEdit[]) => Promise<void>;
  private readonly mutex = new Mutex();

  /** `sendBatch` must be idempotent, and resolve once the replica includes the edits. */
  constructor(sendBatch: (edits: ShiftEdit[]) => Promise<void>) {
    this.sendBatch = sendBatch;
  }

  addEdits(addedEdits: ShiftEdit[]): void {
    const { edits, error } = this.state.value;
    this.state.next({ edits: [...indexById([...edits, ...addedEdits]).values()], error });
    void this.flushEdits();
  }

  removeEdits(shouldRemove: (edit: ShiftEdit) => boolean): void {
    this.state.next({ edits: this.state.value.edits.filter((edit) => !shouldRemove(edit)), error: null });
  }

  /** Resolves to whether every edit added before the call is saved. Never rejects. */
  flushEdits(): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      const sentEdits = new Set(this.state.value.edits);
      if (sentEdits.size === 0) {
        return true;
      }
      try {
        await this.sendBatch([...sentEdits]);
        this.removeEdits((edit) => sentEdits.has(edit));
        return true;
      } catch (error) {
        this.state.next({ ...this.state.value, error });
        return false;
      }
    });
  }
}

import { indexById } from '@fuel-fleet/domain/collections';
import type { ShiftEdit } from '@fuel-fleet/domain/shifts';
import { Mutex } from 'async-mutex';
import { BehaviorSubject } from 'rxjs';
import type { LocalValues } from '../../../data/database/local-values.ts';
import { listUnsentShiftEdits, saveUnsentShiftEdits } from '../../../data/mutations/unsent-shift-edits.ts';

export interface QueueState {
  /** The latest edit of each shift that the replica may not include yet. */
  edits: ShiftEdit[];
  /** Why the last batch failed, or null. */
  error: unknown;
}

/**
 * Stores shift edits on the phone and sends them one batch at a time. Edits made meanwhile form the next batch, and a
 * failed batch stays queued. Storage failures are ignored, because the edits in memory are still sent.
 */
export class ShiftEditQueue {
  readonly state = new BehaviorSubject<QueueState>({ edits: [], error: null });
  private readonly storage: LocalValues;
  private readonly sendBatch: (edits: ShiftEdit[]) => Promise<void>;
  private readonly mutex = new Mutex();
  /** Resolves once `state` includes the stored edits. */
  private readonly restoration: Promise<void>;

  /** `sendBatch` must be idempotent, and resolve once the replica includes the edits. */
  constructor(storage: LocalValues, sendBatch: (edits: ShiftEdit[]) => Promise<void>) {
    this.storage = storage;
    this.sendBatch = sendBatch;
    this.restoration = this.restoreEdits().catch(() => undefined);
  }

  addEdits(addedEdits: ShiftEdit[]): void {
    this.setEdits([...this.state.value.edits, ...addedEdits]);
    void this.storeEdits().then(() => this.flushEdits());
  }

  removeEdits(shouldRemove: (edit: ShiftEdit) => boolean): Promise<void> {
    this.state.next({ edits: this.state.value.edits.filter((edit) => !shouldRemove(edit)), error: null });
    return this.storeEdits();
  }

  /** Resolves to whether every edit added before the call is saved. Never rejects. */
  flushEdits(): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      await this.restoration;
      const sentEdits = new Set(this.state.value.edits);
      if (sentEdits.size === 0) {
        return true;
      }
      try {
        await this.sendBatch([...sentEdits]);
        await this.removeEdits((edit) => sentEdits.has(edit));
        return true;
      } catch (error) {
        this.state.next({ ...this.state.value, error });
        return false;
      }
    });
  }

  /** Keeps the last of `edits` for each shift. */
  private setEdits(edits: ShiftEdit[]): void {
    this.state.next({ ...this.state.value, edits: [...indexById(edits).values()] });
  }

  private async restoreEdits(): Promise<void> {
    const storedEdits = await listUnsentShiftEdits(this.storage);
    this.setEdits([...storedEdits, ...this.state.value.edits]);
  }

  private async storeEdits(): Promise<void> {
    await this.restoration;
    await saveUnsentShiftEdits(this.storage, this.state.value.edits).catch(() => undefined);
  }
}

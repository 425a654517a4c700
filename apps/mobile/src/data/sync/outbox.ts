import type { Instant } from '@fuel-fleet/domain/calendar';
import { buildRecordKey } from '@fuel-fleet/domain/records';
import { Mutex } from 'async-mutex';
import { map, Subject, type Observable } from 'rxjs';
import type { ServerClock } from '../api/server-clock.ts';
import { assertWritten, type LocalDatabase } from '../database/local-database.ts';
import { LocalValues } from '../database/local-values.ts';
import { findReplicaRecord } from '../database/replica.ts';
import type { FileStore } from '../uploads/file-store.ts';
import { allocateEditNumber } from './edit-series.ts';
import type { OutboxEntry, RecordEntry, Refusal, UploadEntry } from './outbox-entry.ts';
import { listEntryFileIds, listWithdrawnUploads } from './outbox-files.ts';
import type { OutboxInputs, OutboxType } from './outbox-types.ts';

export interface EntryOutcome {
  entry: OutboxEntry;
  /** Null acknowledges the entry. */
  refusal: Refusal | null;
  /** The files that the server's copy of the record names and lacks. */
  missingFileIds?: string[];
}

interface EditOptions {
  isDeleted?: boolean;
  /** Marks a copy that is sent again after a server restore, and gives the device time of its last change. */
  restoredUpdatedAt?: Instant;
}

function toSortedEntries(documents: { toJSON(): { entry: unknown } }[]): OutboxEntry[] {
  return documents
    .map((document) => document.toJSON().entry as OutboxEntry)
    .sort((first, second) => first.queueIndex - second.queueIndex);
}

export function getRecordKey(entry: OutboxEntry): string {
  return entry.kind === 'record' ? entry.key : entry.recordKey;
}

/** The user's unsent work. Only a server acknowledgement or the user's own action removes an entry. */
export class Outbox {
  /** Emits when there is new work to send. */
  readonly enqueued = new Subject<void>();
  private readonly database: LocalDatabase;
  private readonly fileStore: FileStore;
  private readonly clock: ServerClock;
  private readonly localValues: LocalValues;
  private readonly mutex = new Mutex();

  constructor(database: LocalDatabase, fileStore: FileStore, clock: ServerClock) {
    this.database = database;
    this.fileStore = fileStore;
    this.clock = clock;
    this.localValues = new LocalValues(database.outbox);
  }

  async listEntries(): Promise<OutboxEntry[]> {
    return toSortedEntries(await this.database.outbox.find().exec());
  }

  observeEntries(): Observable<OutboxEntry[]> {
    return this.database.outbox.find().$.pipe(map(toSortedEntries));
  }

  /** Lists every file that unsent work names. */
  async listFileIds(): Promise<string[]> {
    return (await this.listEntries()).flatMap((entry) =>
      entry.kind === 'upload' ? entry.fileId : listEntryFileIds(entry),
    );
  }

  /** Creates or edits a record. Resolves once the record and its uploads are on disk. */
  async saveRecord<Type extends OutboxType>(
    type: Type,
    id: string,
    input: OutboxInputs[Type],
    options: EditOptions = {},
  ): Promise<void> {
    await this.mutex.runExclusive(async () => {
      const entries = await this.listEntries();
      const recordEntry = await this.buildRecordEntry({ type, id, input }, options, entries);
      // A deletion keeps the uploads: if an approval overrules it, the load still needs its photos.
      const fileIds = listEntryFileIds(recordEntry);
      await this.writeEntries([recordEntry, ...(await this.buildUploadEntries(recordEntry, fileIds))]);
      await this.removeEntries(listWithdrawnUploads(entries, [recordEntry]).filter(({ refusal }) => refusal !== null));
    });
    this.enqueued.next();
  }

  /** `input` is the record's last state, which the sync screen shows until the server confirms. */
  deleteRecord<Type extends OutboxType>(type: Type, id: string, input: OutboxInputs[Type]): Promise<void> {
    return this.saveRecord(type, id, input, { isDeleted: true });
  }

  /** Stores the server's answers. An entry that was edited meanwhile stays queued. */
  settleEntries(outcomes: EntryOutcome[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const entries = await this.listEntries();
      const currentEditIds = new Set(entries.map(getEditId));
      const currentOutcomes = outcomes.filter(({ entry }) => currentEditIds.has(getEditId(entry)));
      await this.writeEntries(
        currentOutcomes.flatMap(({ entry, refusal }) => (refusal === null ? [] : { ...entry, refusal })),
      );

      const acknowledgedEntries = currentOutcomes.flatMap(({ entry, refusal }) => (refusal === null ? entry : []));
      const missingFileIds = new Set(currentOutcomes.flatMap((outcome) => outcome.missingFileIds ?? []));
      const obsoleteUploads = listWithdrawnUploads(entries, acknowledgedEntries).filter(
        ({ fileId }) => !missingFileIds.has(fileId),
      );
      await this.removeEntries([...acknowledgedEntries, ...obsoleteUploads]);
    });
  }

  /** Queues a refused record and its refused uploads again. */
  async retryRecord(recordKey: string): Promise<void> {
    await this.mutex.runExclusive(async () => {
      const entries = await this.listRecordEntries(recordKey);
      await this.writeEntries(entries.map((entry) => ({ ...entry, refusal: null })));
    });
    this.enqueued.next();
  }

  /**
   * Drops a record's refused entries, so that discarding a refused photo keeps its load. If none is refused, it drops
   * all of the record's unsent work. Call only after the user confirms.
   */
  discardRecord(recordKey: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const entries = await this.listRecordEntries(recordKey);
      const refusedEntries = entries.filter((entry) => entry.refusal !== null);
      await this.removeEntries(refusedEntries.length > 0 ? refusedEntries : entries);
    });
  }

  private async listRecordEntries(recordKey: string): Promise<OutboxEntry[]> {
    return (await this.listEntries()).filter((entry) => getRecordKey(entry) === recordKey);
  }

  private async buildRecordEntry(
    edit: Pick<RecordEntry, 'type' | 'id' | 'input'>,
    options: EditOptions,
    entries: OutboxEntry[],
  ): Promise<RecordEntry> {
    const key = buildRecordKey(edit);
    const previous = entries.find((entry): entry is RecordEntry => entry.key === key);
    const record = await findReplicaRecord(this.database, edit);
    const isRestored = options.restoredUpdatedAt !== undefined;
    if (isRestored && previous !== undefined) {
      // The unsent edit is newer than the replica's copy.
      return { ...previous, isRestored };
    }
    return {
      ...edit,
      kind: 'record',
      key,
      queueIndex: previous?.queueIndex ?? (entries.at(-1)?.queueIndex ?? 0) + 1,
      refusal: null,
      isDeleted: options.isDeleted ?? false,
      isRestored: isRestored || previous?.isRestored === true,
      // Version numbers from before a restore say nothing about the restored rows.
      baseVersion: record !== undefined && 'version' in record && !isRestored ? record.version : null,
      ...(await allocateEditNumber(this.localValues)),
      updatedAt: options.restoredUpdatedAt ?? this.clock.getDeviceNow(),
      clockOffsetMs: this.clock.offsetMs,
    };
  }

  private async buildUploadEntries(recordEntry: RecordEntry, fileIds: string[]): Promise<UploadEntry[]> {
    const { key: recordKey, queueIndex, isRestored } = recordEntry;
    const uploadIds = await this.fileStore.filterUploadableIds(fileIds, { includesUploaded: isRestored });
    return uploadIds.map((fileId) => ({
      kind: 'upload',
      key: `upload:${fileId}`,
      fileId,
      recordKey,
      queueIndex,
      refusal: null,
    }));
  }

  private async writeEntries(entries: OutboxEntry[]): Promise<void> {
    if (entries.length > 0) {
      assertWritten(await this.database.outbox.bulkUpsert(entries.map((entry) => ({ key: entry.key, entry }))));
    }
  }

  private async removeEntries(entries: OutboxEntry[]): Promise<void> {
    if (entries.length > 0) {
      assertWritten(await this.database.outbox.bulkRemove(entries.map((entry) => entry.key)));
    }
  }
}

function getEditId(entry: OutboxEntry): string {
  return entry.kind === 'record' ? `${entry.editSeriesId}:${entry.editNumber}` : entry.key;
}

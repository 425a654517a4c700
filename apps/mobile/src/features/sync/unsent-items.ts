import { buildFilePath } from '@fuel-fleet/domain/files';
import type { RecordOfType } from '@fuel-fleet/domain/records';
import { useMemo } from 'react';
import { switchMap } from 'rxjs';
import { findReplicaRecord } from '../../data/database/replica.ts';
import { useObservable } from '../../data/queries/use-observable.ts';
import type { Account } from '../../data/session/account.ts';
import { useAccount } from '../../data/session/session-context.ts';
import type { OutboxEntry, RecordEntry, Refusal, UploadEntry } from '../../data/sync/outbox-entry.ts';
import { OUTBOX_TYPES, type OutboxInputs, type OutboxType } from '../../data/sync/outbox-types.ts';
import { groupUnsentWork } from '../../data/sync/unsent-records.ts';

/** One record's unsent work: its edit, its uploads, or both. */
export interface UnsentItem {
  recordKey: string;
  type: OutboxType;
  id: string;
  /** Undefined when only uploads remain and their record is gone. */
  input: OutboxInputs[OutboxType] | undefined;
  edit: RecordEntry | undefined;
  uploads: UploadEntry[];
  refusal: Refusal | null;
}

async function findSentInput<Type extends OutboxType>(
  account: Account,
  type: Type,
  id: string,
): Promise<OutboxInputs[Type] | undefined> {
  const record = await findReplicaRecord(account.database, { type, id });
  return record && OUTBOX_TYPES[type].findAuthoredInput(record as RecordOfType<Type>, account.userId);
}

async function buildUnsentItem(account: Account, recordKey: string, entries: OutboxEntry[]): Promise<UnsentItem> {
  const [type, id] = recordKey.split(':') as [OutboxType, string];
  const edit = entries.find((entry) => entry.kind === 'record');
  const uploads = entries.filter((entry) => entry.kind === 'upload');
  const refusal = edit?.refusal ?? uploads.find((upload) => upload.refusal !== null)?.refusal ?? null;
  return {
    recordKey,
    type,
    id,
    edit,
    uploads,
    refusal,
    input: edit?.input ?? (await findSentInput(account, type, id)),
  };
}

export function useUnsentItems(): UnsentItem[] | undefined {
  const account = useAccount();
  const source = useMemo(
    () =>
      account.outbox.observeEntries().pipe(
        switchMap((entries) => {
          const groups = [...groupUnsentWork(entries)];
          return Promise.all(groups.map(([recordKey, group]) => buildUnsentItem(account, recordKey, group)));
        }),
      ),
    [account],
  );
  return useObservable(source);
}

/** A load also drops its refused photos, so that it does not wait for them forever. */
export async function discardUnsentItem({ database, outbox }: Account, item: UnsentItem): Promise<void> {
  const record = await findReplicaRecord(database, item);
  const isApproved = record?.type === 'load' && record.status === 'approved';
  if (item.type !== 'load' || !isFileRefusal(item) || isApproved || item.input === undefined || item.edit?.isDeleted) {
    return outbox.discardRecord(item.recordKey);
  }
  const load = item.input as OutboxInputs['load'];
  const refusedPaths = item.uploads
    .filter((upload) => upload.refusal !== null)
    .map((upload) => buildFilePath(upload.fileId));
  return outbox.saveRecord('load', item.id, {
    ...load,
    photoPaths: load.photoPaths.filter((path) => !refusedPaths.includes(path)),
  });
}

/** True when the server refused a file, and not the record itself. */
export function isFileRefusal(item: UnsentItem): boolean {
  return item.refusal !== null && !item.edit?.refusal;
}

import { getFileId } from '@fuel-fleet/domain/files';
import type { OutboxEntry, RecordEntry, UploadEntry } from './outbox-entry.ts';
import { OUTBOX_TYPES, type OutboxType } from './outbox-types.ts';

export function listEntryFileIds<Type extends OutboxType>(entry: RecordEntry<Type>): string[] {
  return OUTBOX_TYPES[entry.type].listFilePaths(entry.input).map(getFileId);
}

/**
 * Lists the uploads among `entries` whose file one of `edits` took off its record. They wait for the answer to that
 * edit: if it is refused, the server's copy of the record still needs them.
 */
export function listWithdrawnUploads(entries: OutboxEntry[], edits: OutboxEntry[]): UploadEntry[] {
  const fileIdsByRecordKey = new Map(
    edits.filter((edit) => edit.kind === 'record').map((edit) => [edit.key, listEntryFileIds(edit)]),
  );
  return entries
    .filter((entry) => entry.kind === 'upload')
    .filter((upload) => fileIdsByRecordKey.get(upload.recordKey)?.includes(upload.fileId) === false);
}

import { groupByOwnerId, listCurrentDocuments } from '@fuel-fleet/domain/compliance';
import { getDocumentOwner, type DocumentRecord } from '@fuel-fleet/domain/documents';
import { useMemo } from 'react';
import { combineLatest, distinctUntilChanged, map, of, switchMap, type Observable } from 'rxjs';
import type { Account } from '../session/account.ts';
import { useAccount } from '../session/session-context.ts';
import type { RecordEntry } from '../sync/outbox-entry.ts';
import { listRecordEntries, overlayOutbox, type SyncFields } from './outbox-overlay.ts';
import { observeRecord, observeRecords, observeUnreplacedRecords } from './records.ts';
import { useObservable } from './use-observable.ts';

export type DocumentView = DocumentRecord & SyncFields<'compliance_doc'>;

/** Observes the stored documents that `observeStored` selects and every unsent one, with the user's edits applied. */
function observeDocumentViews(
  { outbox, orgId, userId }: Account,
  observeStored: (unsentEdits: RecordEntry<'compliance_doc'>[]) => Observable<DocumentRecord[]>,
): Observable<DocumentView[]> {
  function applyEntry(entry: RecordEntry<'compliance_doc'>, record: DocumentRecord | undefined): DocumentRecord {
    const { type, id, input, updatedAt } = entry;
    const serverFields = { orgId, uploadedBy: userId, isReplaced: false, missingFileIds: [], version: 0 };
    return { type, id, ...serverFields, ...record, ...input, updatedAt };
  }

  // The replica is read after each outbox change, so a document does not vanish between the two when it is sent.
  return outbox
    .observeEntries()
    .pipe(
      switchMap((entries) =>
        observeStored(listRecordEntries(entries, 'compliance_doc')).pipe(
          map((records) => overlayOutbox('compliance_doc', records, entries, applyEntry)),
        ),
      ),
    );
}

/** Also selects the documents that an earlier app version stored, whose `lookupKey` is empty. */
function observeOwnerRecords({ database }: Account, ownerIds: string[]): Observable<DocumentRecord[]> {
  return observeRecords(database, 'compliance_doc', { $in: ['', ...ownerIds] });
}

/** Reads no history, except that of an owner with an unsent edit: a deletion makes an earlier document current. */
export function observeCurrentDocuments(account: Account): Observable<DocumentView[]> {
  return observeDocumentViews(account, (unsentEdits) => {
    const editedOwnerIds = unsentEdits.map(({ input }) => getDocumentOwner(input).id);
    return combineLatest([
      observeUnreplacedRecords(account.database, 'compliance_doc'),
      observeOwnerRecords(account, editedOwnerIds),
    ]).pipe(map((results) => results.flat()));
  }).pipe(map(listCurrentDocuments));
}

/** Observes the current and replaced documents of one driver or truck. */
export function observeOwnerDocuments(account: Account, ownerId: string): Observable<DocumentView[]> {
  return observeDocumentViews(account, () => observeOwnerRecords(account, [ownerId])).pipe(
    map((documents) => documents.filter((document) => getDocumentOwner(document).id === ownerId)),
  );
}

/** Observes the document `id` and the others of its owner. The list is empty while that document does not exist. */
export function observeSiblingDocuments(account: Account, id: string): Observable<DocumentView[]> {
  const storedDocuments = observeRecord(account.database, 'compliance_doc', id).pipe(
    map((record) => (record === null ? [] : [record])),
  );
  return observeDocumentViews(account, () => storedDocuments).pipe(
    map((documents) => documents.find((document) => document.id === id)),
    map((document) => document && getDocumentOwner(document).id),
    distinctUntilChanged(),
    switchMap((ownerId) => (ownerId === undefined ? of([]) : observeOwnerDocuments(account, ownerId))),
  );
}

// Each hook returns undefined while reading.

/** Holds current documents only. */
export function useDocumentsByOwnerId(): Map<string, DocumentView[]> | undefined {
  const account = useAccount();
  const documents = useObservable(useMemo(() => observeCurrentDocuments(account), [account]));
  return useMemo(() => documents && groupByOwnerId(documents), [documents]);
}

export function useOwnerDocuments(ownerId: string): DocumentView[] | undefined {
  const account = useAccount();
  return useObservable(useMemo(() => observeOwnerDocuments(account, ownerId), [account, ownerId]));
}

export function useSiblingDocuments(id: string): DocumentView[] | undefined {
  const account = useAccount();
  return useObservable(useMemo(() => observeSiblingDocuments(account, id), [account, id]));
}

import { groupByOwnerId } from '@fuel-fleet/domain/compliance';
import type { DocumentRecord } from '@fuel-fleet/domain/documents';
import { useMemo } from 'react';
import { map, switchMap, type Observable } from 'rxjs';
import type { Account } from '../session/account.ts';
import { useAccount } from '../session/session-context.ts';
import type { RecordEntry } from '../sync/outbox-entry.ts';
import { overlayOutbox, type SyncFields } from './outbox-overlay.ts';
import { observeRecords } from './records.ts';
import { useObservable } from './use-observable.ts';

export type DocumentView = DocumentRecord & SyncFields<'compliance_doc'>;

function observeDocuments({ database, outbox, orgId, userId }: Account): Observable<DocumentView[]> {
  function applyEntry(entry: RecordEntry<'compliance_doc'>, record: DocumentRecord | undefined): DocumentRecord {
    const { type, id, input, updatedAt } = entry;
    return { type, id, orgId, uploadedBy: userId, missingFileIds: [], version: 0, ...record, ...input, updatedAt };
  }

  // The replica is read after each outbox change, so a document does not vanish between the two when it is sent.
  return outbox
    .observeEntries()
    .pipe(
      switchMap((entries) =>
        observeRecords(database, 'compliance_doc').pipe(
          map((records) => overlayOutbox('compliance_doc', records, entries, applyEntry)),
        ),
      ),
    );
}

/** Every document that the user may see, with their unsent edits applied. Returns undefined while reading. */
export function useDocuments(): DocumentView[] | undefined {
  const account = useAccount();
  return useObservable(useMemo(() => observeDocuments(account), [account]));
}

export function useDocumentsByOwnerId(): Map<string, DocumentView[]> | undefined {
  const documents = useDocuments();
  return useMemo(() => documents && groupByOwnerId(documents), [documents]);
}

import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { getDocumentState } from '@fuel-fleet/domain/compliance';
import { useCallback } from 'react';
import { useDocumentsByOwnerId, type DocumentView } from './documents.ts';

/** Returns a function that lists the current documents of the driver or truck `ownerId` that are expired on `date`. */
export function useExpiredDocumentLookup(): (ownerId: string, date: LocalDate) => DocumentView[] {
  const documentsByOwnerId = useDocumentsByOwnerId();
  return useCallback(
    (ownerId, date) =>
      (documentsByOwnerId?.get(ownerId) ?? []).filter(
        ({ expiresOn }) => getDocumentState(expiresOn, date) === 'expired',
      ),
    [documentsByOwnerId],
  );
}

/** Returns a predicate: does the driver or truck `ownerId` have a current document that is expired on `date`? */
export function useHasExpiredDocument(): (ownerId: string, date: LocalDate) => boolean {
  const listExpiredDocuments = useExpiredDocumentLookup();
  return useCallback((ownerId, date) => listExpiredDocuments(ownerId, date).length > 0, [listExpiredDocuments]);
}

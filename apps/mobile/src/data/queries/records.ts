import { buildRecordKey, type RecordOfType, type RecordType } from '@fuel-fleet/domain/records';
import { useMemo } from 'react';
import type { MangoQuerySelector } from 'rxdb/plugins/core';
import { map, type Observable } from 'rxjs';
import { REPLACED_RECORD_TYPES, type RecordDocument } from '../database/documents.ts';
import type { LocalDatabase } from '../database/local-database.ts';
import { useAccount } from '../session/session-context.ts';
import { useObservable } from './use-observable.ts';

/** A condition on `RecordDocument.lookupKey`. */
export type LookupCondition = string | { $in: string[] } | { $gte: string; $lte?: string };

/** `toJSON(true)` copies nothing, so an unchanged record keeps its identity between results. */
export function unwrapRecords<Type extends RecordType>(
  documents: { toJSON(withMetaFields: true): { record: unknown } }[],
): RecordOfType<Type>[] {
  return documents.map((document) => document.toJSON(true).record as RecordOfType<Type>);
}

function observeSelection<Type extends RecordType>(
  database: LocalDatabase,
  selector: MangoQuerySelector<RecordDocument>,
): Observable<RecordOfType<Type>[]> {
  return database.records
    .find({ selector, sort: [{ lookupKey: 'asc' }] })
    .$.pipe(map((documents) => unwrapRecords<Type>(documents)));
}

/** Observes one type in the `records` collection. Pass `lookupKey` for a type that grows with history. */
export function observeRecords<Type extends RecordType>(
  database: LocalDatabase,
  type: Type,
  lookupKey?: LookupCondition,
): Observable<RecordOfType<Type>[]> {
  const replacedType = REPLACED_RECORD_TYPES[type];
  const selector = { type: replacedType === undefined ? type : { $in: [type, replacedType] } };
  return observeSelection(database, lookupKey === undefined ? selector : { ...selector, lookupKey });
}

/** Skips the records that the server has marked as replaced. The caller still selects the current ones. */
export function observeUnreplacedRecords<Type extends RecordType>(
  database: LocalDatabase,
  type: Type,
): Observable<RecordOfType<Type>[]> {
  return observeSelection(database, { type });
}

/** Emits null while the record does not exist. */
export function observeRecord<Type extends RecordType>(
  database: LocalDatabase,
  type: Type,
  id: string,
): Observable<RecordOfType<Type> | null> {
  const query = database.records.find({ selector: { key: buildRecordKey({ type, id }) } });
  return query.$.pipe(map((documents) => unwrapRecords<Type>(documents)[0] ?? null));
}

/** Returns undefined while reading. */
export function useRecords<Type extends RecordType>(type: Type, lookupKey?: string): RecordOfType<Type>[] | undefined {
  const { database } = useAccount();
  return useObservable(useMemo(() => observeRecords(database, type, lookupKey), [database, type, lookupKey]));
}

/** Returns undefined while reading. */
export function useUnreplacedRecords<Type extends RecordType>(type: Type): RecordOfType<Type>[] | undefined {
  const { database } = useAccount();
  return useObservable(useMemo(() => observeUnreplacedRecords(database, type), [database, type]));
}

/** Returns undefined while reading, and null when the record does not exist. */
export function useRecord<Type extends RecordType>(type: Type, id: string): RecordOfType<Type> | null | undefined {
  const { database } = useAccount();
  return useObservable(useMemo(() => observeRecord(database, type, id), [database, type, id]));
}

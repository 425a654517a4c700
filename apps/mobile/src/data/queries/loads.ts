import { getLocalDate, getWeekStart, type LocalDate } from '@fuel-fleet/domain/calendar';
import { groupItems, indexById, listUniqueValues } from '@fuel-fleet/domain/collections';
import { normalizeBolNumber, type LoadRecord, type LoadStatus } from '@fuel-fleet/domain/loads';
import { estimateLoadPay, type PayBreakdown } from '@fuel-fleet/domain/pay';
import { buildRouteKey, type RateRecord } from '@fuel-fleet/domain/rates';
import { buildRecordKey } from '@fuel-fleet/domain/records';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { MangoQuery } from 'rxdb/plugins/core';
import { combineLatest, distinctUntilChanged, map, of, scan, switchMap, type Observable } from 'rxjs';
import { toLoadDocument, type LoadDocument } from '../database/documents.ts';
import type { Account } from '../session/account.ts';
import { useAccount } from '../session/session-context.ts';
import type { OutboxEntry, RecordEntry } from '../sync/outbox-entry.ts';
import { listRecordEntries, overlayOutbox, type SyncFields } from './outbox-overlay.ts';
import { observeRecords, unwrapRecords } from './records.ts';
import { useReferenceData } from './reference-data.ts';
import { useObservable } from './use-observable.ts';

type OverlaidLoad = LoadRecord & SyncFields<'load'>;

export interface LoadView extends OverlaidLoad {
  /** The approved pay, or an estimate for a submitted load. Undefined when rejected or when the route has no rate. */
  pay: PayBreakdown | undefined;
}

export interface LoadFilter {
  id?: string;
  status?: LoadStatus;
  payWeekStart?: LocalDate;
  bolNumber?: string;
  limit?: number;
}

function buildSelector({ id, status, payWeekStart, bolNumber }: LoadFilter): Partial<LoadDocument> {
  const conditions = {
    key: id && buildRecordKey({ type: 'load', id }),
    status,
    payWeekStart,
    bolNumber: bolNumber && normalizeBolNumber(bolNumber),
  };
  return Object.fromEntries(Object.entries(conditions).filter(([, value]) => value !== undefined));
}

function matchesSelector(load: LoadRecord, selector: Partial<LoadDocument>): boolean {
  const document = toLoadDocument(load);
  return Object.entries(selector).every(([field, value]) => document[field as keyof LoadDocument] === value);
}

function compareNewestFirst(first: LoadRecord, second: LoadRecord): number {
  return first.loadedAt + first.id < second.loadedAt + second.id ? 1 : -1;
}

/** An approved load keeps the server copy. Any other edit shows as the server will store it. */
function applyLoadEntry(
  account: Account,
  timeZone: string,
  entry: RecordEntry<'load'>,
  record: LoadRecord | undefined,
): LoadRecord {
  if (record?.status === 'approved') {
    return record;
  }
  const localDate = getLocalDate(entry.input.loadedAt, timeZone);
  return {
    ...entry.input,
    type: 'load',
    id: entry.id,
    orgId: account.orgId,
    driverId: account.userId,
    localDate,
    payWeekStart: getWeekStart(localDate),
    status: 'submitted',
    rejectReason: null,
    payAmount: null,
    payBreakdown: null,
    accessorialAmounts: [],
    reviewFlags: [],
    missingFileIds: [],
    version: record?.version ?? 0,
    updatedAt: entry.updatedAt,
  };
}

function observeOverlaidLoads(
  account: Account,
  timeZone: string,
  filter: LoadFilter,
  entries: OutboxEntry[],
): Observable<OverlaidLoad[]> {
  const observeQuery = (query: MangoQuery<LoadDocument>): Observable<LoadRecord[]> =>
    account.database.loads.find(query).$.pipe(map((documents) => unwrapRecords<'load'>(documents)));
  const selector = buildSelector(filter);
  const editedKeys = listRecordEntries(entries, 'load').map((entry) => entry.key);
  // Each unsent edit can move a load out of the page, or into it.
  const limit = filter.limit && filter.limit + editedKeys.length;

  return combineLatest([
    observeQuery({ selector, sort: [{ loadedAt: 'desc' }, { key: 'desc' }], limit }),
    observeQuery({ selector: { key: { $in: editedKeys } } }),
  ]).pipe(
    map((results) =>
      overlayOutbox('load', results.flat(), entries, (entry, record) =>
        applyLoadEntry(account, timeZone, entry, record),
      )
        .filter((load) => matchesSelector(load, selector))
        .sort(compareNewestFirst)
        .slice(0, filter.limit),
    ),
  );
}

function findPay(load: LoadRecord, ratesByRoute: Map<string, RateRecord[]>): PayBreakdown | undefined {
  if (load.status !== 'submitted') {
    return load.payBreakdown ?? undefined;
  }
  return estimateLoadPay(ratesByRoute.get(buildRouteKey(load)) ?? [], load.localDate, load.litres);
}

function observeLoadViews(account: Account, loads: OverlaidLoad[]): Observable<LoadView[]> {
  const routeKeys = listUniqueValues(loads.filter((load) => load.status === 'submitted').map(buildRouteKey)).sort();
  return observeRecords(account.database, 'rate', { $in: routeKeys }).pipe(
    map((rates) => groupItems(rates, buildRouteKey)),
    map((ratesByRoute) => loads.map((load) => ({ ...load, pay: findPay(load, ratesByRoute) }))),
  );
}

/** Keeps the identity of each unchanged load, and of an unchanged list, so that memoized rows do not render again. */
function reuseUnchangedLoads(previousLoads: LoadView[], loads: LoadView[]): LoadView[] {
  const previousLoadsById = indexById(previousLoads);
  const reusedLoads = loads.map((load) => replaceEqualDeep(previousLoadsById.get(load.id), load));
  const isListUnchanged =
    reusedLoads.length === previousLoads.length && reusedLoads.every((load, index) => load === previousLoads[index]);
  return isListUnchanged ? previousLoads : reusedLoads;
}

/** Observes loads, newest first, with the user's unsent edits applied. */
export function observeLoads(account: Account, timeZone: string, filter: LoadFilter): Observable<LoadView[]> {
  return account.outbox.observeEntries().pipe(
    switchMap((entries) => observeOverlaidLoads(account, timeZone, filter, entries)),
    switchMap((loads) => observeLoadViews(account, loads)),
    scan(reuseUnchangedLoads),
    distinctUntilChanged(),
  );
}

/** Returns undefined while reading. With a `limit`, the previous page stays until the next is read. */
export function useLoads({ id, status, payWeekStart, bolNumber, limit }: LoadFilter): LoadView[] | undefined {
  const account = useAccount();
  const { timeZone } = useReferenceData().organisation;
  const source = useMemo(
    () => observeLoads(account, timeZone, { id, status, payWeekStart, bolNumber, limit }),
    [account, timeZone, id, status, payWeekStart, bolNumber, limit],
  );
  return useObservable(source, { keepsPreviousValue: limit !== undefined });
}

/** Returns undefined while reading, and null when the load is not on this phone. */
export function useLoad(id: string): LoadView | null | undefined {
  const loads = useLoads({ id });
  return loads && (loads[0] ?? null);
}

/** Adds the pay to loads that a report returned. `loads` must keep its identity between renders. */
export function useLoadViews(loads: LoadRecord[] | undefined): LoadView[] | undefined {
  const account = useAccount();
  const source = useMemo(() => {
    const syncedLoads = loads?.map((load): OverlaidLoad => ({
      ...load,
      syncState: 'synced',
      refusal: null,
      outboxEntry: null,
    }));
    return syncedLoads === undefined ? of(undefined) : observeLoadViews(account, syncedLoads);
  }, [account, loads]);
  return useObservable<LoadView[] | undefined>(source, { keepsPreviousValue: true });
}

import { addWeeks, getLocalDate, type Instant } from '@fuel-fleet/domain/calendar';
import type { Language } from '@fuel-fleet/domain/language';
import { buildRecordKey } from '@fuel-fleet/domain/records';
import { collectionSchema, type PullQuery, type PullResponse } from '@fuel-fleet/domain/sync';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ConflictError } from '../../http/errors.ts';
import { getTimeZone } from '../organisations/organisations.repository.ts';
import { recordMemberSync } from '../users/member-syncs.service.ts';
import { findMemberSync } from '../users/member-syncs.repository.ts';
import { listCallerChannels, listHistoryLimitedChannels } from './channels.ts';
import { decodeCursor, encodeCursor, type Cursor } from './cursor.ts';
import { readVisibleRecords } from './record-readers.ts';
import { getLatestSequence, getSyncState, listChanges, type ChangeFeed, type SyncState } from './sync.repository.ts';
import { readLoadChanges } from '../loads/loads.sync.ts';
import type { RecordChange } from './record-reader.ts';

const HISTORY_WEEKS = 13;

async function createInitialCursor(
  scope: TenantScope,
  feed: ChangeFeed,
  state: SyncState,
  now: Instant,
): Promise<Cursor> {
  const latestSequence = Math.max(Number(await getLatestSequence(scope, feed)), state.latestLoadSequence);
  return {
    epoch: state.epoch,
    sequence: '0',
    historySequence: String(latestSequence),
    historyStart: addWeeks(getLocalDate(now, await getTimeZone(scope)), -HISTORY_WEEKS),
  };
}

function resumeCursor(encodedCursor: string, state: SyncState): Cursor {
  const cursor = decodeCursor(encodedCursor);
  if (cursor.epoch !== state.epoch) {
    throw new ConflictError('CURSOR_EPOCH_CHANGED', `Cursor epoch=${cursor.epoch} is not current; pull without since`);
  }
  return cursor;
}

/** Covers every record type except loads. */
async function readChannelChanges(
  scope: TenantScope,
  caller: Caller,
  feed: ChangeFeed,
  cursor: Cursor,
  limit: number,
): Promise<RecordChange[]> {
  const changes = await listChanges(scope, feed, cursor, limit);
  const visibleRecords = await readVisibleRecords(scope, caller, changes);
  return changes.map(({ sequence, ...reference }) => ({
    sequence: Number(sequence),
    record: visibleRecords.get(buildRecordKey(reference)) ?? { ...reference, deleted: true },
  }));
}

async function readChangePage(
  scope: TenantScope,
  caller: Caller,
  query: PullQuery,
  now: Instant,
): Promise<PullResponse> {
  const collections = query.collection === undefined ? collectionSchema.options : [query.collection];
  const feed = {
    channels: listCallerChannels(caller),
    historyLimitedChannels: listHistoryLimitedChannels(caller),
    collections: collections.filter((collection) => collection !== 'loads'),
  };
  const state = await getSyncState(scope, caller);
  const cursor = query.since ? resumeCursor(query.since, state) : await createInitialCursor(scope, feed, state, now);
  const hasLoadChanges = collections.includes('loads') && state.latestLoadSequence > Number(cursor.sequence);
  const loadChanges = hasLoadChanges ? await readLoadChanges(scope, caller, cursor, query.limit) : [];
  const channelChanges = await readChannelChanges(scope, caller, feed, cursor, query.limit);
  const changes = [...channelChanges, ...loadChanges]
    .sort((first, second) => first.sequence - second.sequence)
    .slice(0, query.limit);

  // A record that moved between two of the caller's channels has a change in each.
  const recordsByKey = new Map(changes.map(({ record }) => [buildRecordKey(record), record]));
  return {
    records: [...recordsByKey.values()],
    cursor: encodeCursor({ ...cursor, sequence: String(changes.at(-1)?.sequence ?? cursor.sequence) }),
    hasMore: changes.length === query.limit,
  };
}

export async function pullChanges(
  dependencies: Dependencies,
  caller: Caller,
  query: PullQuery,
  language: Language | undefined,
): Promise<PullResponse> {
  const { database, clock } = dependencies;
  const { page, lastSync } = await database.runTenantQuery(caller.orgId, async (scope) => ({
    page: await readChangePage(scope, caller, query, clock.getNow()),
    lastSync: await findMemberSync(scope, caller.userId),
  }));
  await recordMemberSync(dependencies, caller, lastSync, language);
  return page;
}

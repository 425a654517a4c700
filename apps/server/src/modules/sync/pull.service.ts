import { addWeeks, getLocalDate, type Instant } from '@fuel-fleet/domain/calendar';
import type { Language } from '@fuel-fleet/domain/language';
import { buildRecordKey } from '@fuel-fleet/domain/records';
import { collectionSchema, type PullQuery, type PullResponse } from '@fuel-fleet/domain/sync';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ConflictError } from '../../http/errors.ts';
import { getOrganisation } from '../organisations/organisations.repository.ts';
import { recordMemberSync } from '../users/member-syncs.service.ts';
import { findMemberSync } from '../users/member-syncs.repository.ts';
import { listCallerChannels } from './channels.ts';
import { decodeCursor, encodeCursor, type Cursor } from './cursor.ts';
import { readVisibleRecords } from './record-readers.ts';
import { getLatestSequence, getSyncEpoch, listChanges, type ChangeFeed } from './sync.repository.ts';

const BROKER_HISTORY_WEEKS = 13;

async function createInitialCursor(
  scope: TenantScope,
  caller: Caller,
  feed: ChangeFeed,
  now: Instant,
): Promise<Cursor> {
  const { timeZone } = await getOrganisation(scope);
  return {
    epoch: await getSyncEpoch(scope),
    sequence: '0',
    historySequence: caller.role === 'broker' ? await getLatestSequence(scope, feed) : '0',
    historyStart: addWeeks(getLocalDate(now, timeZone), -BROKER_HISTORY_WEEKS),
  };
}

async function resumeCursor(scope: TenantScope, encodedCursor: string): Promise<Cursor> {
  const cursor = decodeCursor(encodedCursor);
  if (cursor.epoch !== (await getSyncEpoch(scope))) {
    throw new ConflictError('CURSOR_EPOCH_CHANGED', `Cursor epoch=${cursor.epoch} is not current; pull without since`);
  }
  return cursor;
}

async function readChangePage(
  scope: TenantScope,
  caller: Caller,
  query: PullQuery,
  now: Instant,
): Promise<PullResponse> {
  const feed = {
    channels: listCallerChannels(caller),
    collections: query.collection === undefined ? collectionSchema.options : [query.collection],
  };
  const cursor = query.since
    ? await resumeCursor(scope, query.since)
    : await createInitialCursor(scope, caller, feed, now);
  const changes = await listChanges(scope, feed, cursor, query.limit);
  const visibleRecords = await readVisibleRecords(scope, caller, changes);

  // A record that moved between two of the caller's channels has a change in each.
  const changesByKey = new Map(changes.map((change) => [buildRecordKey(change), change]));
  return {
    records: [...changesByKey].map(([key, { type, id }]) => visibleRecords.get(key) ?? { type, id, deleted: true }),
    cursor: encodeCursor({ ...cursor, sequence: changes.at(-1)?.sequence ?? cursor.sequence }),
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

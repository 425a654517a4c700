import type { MessageRecord } from '@fuel-fleet/domain/chat';
import { groupItems } from '@fuel-fleet/domain/collections';
import {
  buildRecordKey,
  isTombstone,
  type RecordReference,
  type SyncRecord,
  type Tombstone,
} from '@fuel-fleet/domain/records';
import type { CollectionName } from '@fuel-fleet/domain/sync';
import type { RxCollection } from 'rxdb/plugins/core';
import { getCollectionName, toDocument, toMessageDocument } from './documents.ts';
import { assertWritten, type LocalDatabase } from './local-database.ts';

// The replica is the collections that hold the server's state. Only the sync engine writes them.

type ReplicaCollection = RxCollection<{ key: string; record: SyncRecord }>;

const REPLICA_COLLECTION_NAMES: CollectionName[] = ['records', 'loads', 'messages'];
const WRITE_CONFLICT_STATUS = 409;

function getCollection(database: LocalDatabase, name: CollectionName): ReplicaCollection {
  return database[name] as unknown as ReplicaCollection;
}

export async function applyServerRecords(database: LocalDatabase, records: (SyncRecord | Tombstone)[]): Promise<void> {
  const recordsByCollection = groupItems(records, (record) => getCollectionName(record.type));
  // `records` is written first, so that a load's station is there when the load appears.
  for (const name of REPLICA_COLLECTION_NAMES) {
    const changes = recordsByCollection.get(name) ?? [];
    const documents = changes.flatMap((change) => (isTombstone(change) ? [] : toDocument(change)));
    const deletedKeys = changes.filter(isTombstone).map(buildRecordKey);
    const collection = getCollection(database, name);
    if (documents.length > 0) {
      assertWritten(await collection.bulkUpsert(documents));
    }
    if (deletedKeys.length > 0) {
      assertWritten(await collection.bulkRemove(deletedKeys));
    }
  }
}

/** Stores the messages that the replica lacks, and leaves the others as they are. */
export async function insertMissingMessages(database: LocalDatabase, messages: MessageRecord[]): Promise<void> {
  const { error } = await database.messages.bulkInsert(messages.map(toMessageDocument));
  assertWritten({ error: error.filter(({ status }) => status !== WRITE_CONFLICT_STATUS) });
}

export async function findReplicaRecord(
  database: LocalDatabase,
  reference: RecordReference,
): Promise<SyncRecord | undefined> {
  const document = await getCollection(database, getCollectionName(reference.type))
    .findOne(buildRecordKey(reference))
    .exec();
  return document?.toMutableJSON().record;
}

/** Messages are in the server's order, which they must keep when they are sent again after a restore. */
export async function listReplicaRecords(database: LocalDatabase): Promise<SyncRecord[]> {
  const results = await Promise.all(
    REPLICA_COLLECTION_NAMES.map((name) => {
      const sortField = name === 'messages' ? 'sequenceKey' : 'key';
      return getCollection(database, name)
        .find({ sort: [{ [sortField]: 'asc' }] })
        .exec();
    }),
  );
  return results.flat().map((document) => document.toMutableJSON().record);
}

/** `records` holds the cursor and goes first, so an interrupted removal leads to a full pull. */
export async function removeReplica(database: LocalDatabase): Promise<void> {
  for (const name of REPLICA_COLLECTION_NAMES) {
    await getCollection(database, name).remove();
  }
}

import { groupItems } from '@fuel-fleet/domain/collections';
import {
  buildRecordKey,
  isTombstone,
  type RecordReference,
  type SyncRecord,
  type Tombstone,
} from '@fuel-fleet/domain/records';
import type { RxCollection } from 'rxdb/plugins/core';
import { getCollectionName, toDocument } from './documents.ts';
import { assertWritten, type LocalDatabase } from './local-database.ts';

// The replica is the collections that hold the server's state. Only the sync engine writes them.

type ReplicaCollectionName = ReturnType<typeof getCollectionName>;
type ReplicaCollection = RxCollection<{ key: string; record: SyncRecord }>;

const REPLICA_COLLECTION_NAMES: ReplicaCollectionName[] = ['records', 'loads'];

function getCollection(database: LocalDatabase, name: ReplicaCollectionName): ReplicaCollection {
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

export async function findReplicaRecord(
  database: LocalDatabase,
  reference: RecordReference,
): Promise<SyncRecord | undefined> {
  const document = await getCollection(database, getCollectionName(reference.type))
    .findOne(buildRecordKey(reference))
    .exec();
  return document?.toMutableJSON().record;
}

export async function listReplicaRecords(database: LocalDatabase): Promise<SyncRecord[]> {
  const results = await Promise.all(
    REPLICA_COLLECTION_NAMES.map((name) => getCollection(database, name).find().exec()),
  );
  return results.flat().map((document) => document.toMutableJSON().record);
}

/** `records` holds the cursor and goes first, so an interrupted removal leads to a full pull. */
export async function removeReplica(database: LocalDatabase): Promise<void> {
  for (const name of REPLICA_COLLECTION_NAMES) {
    await getCollection(database, name).remove();
  }
}

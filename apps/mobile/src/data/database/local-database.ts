import {
  addRxPlugin,
  createRxDatabase,
  type RxCollection,
  type RxDatabase,
  type RxJsonSchema,
  type RxStorage,
} from 'rxdb/plugins/core';
import { RxDBLocalDocumentsPlugin } from 'rxdb/plugins/local-documents';
import { NIL as NIL_UUID, v5 as hashToUuid } from 'uuid';
import type { OutboxEntry } from '../sync/outbox-entry.ts';
import type { LoadDocument, MessageDocument, RecordDocument } from './documents.ts';

addRxPlugin(RxDBLocalDocumentsPlugin);

export type LocalDatabase = RxDatabase<{
  loads: RxCollection<LoadDocument>;
  messages: RxCollection<MessageDocument>;
  /** Its local documents hold the cursor and cached reports, which sign-out clears. */
  records: RxCollection<RecordDocument>;
  /** Its local documents hold drafts, which sign-out keeps. */
  outbox: RxCollection<{ key: string; entry: OutboxEntry }>;
}>;

/** Declares `key`, the string fields that `indexes` name, and one opaque object field. */
function buildSchema(payloadField: string, indexes: string[][]): RxJsonSchema<Record<string, unknown>> {
  const stringFields = [...new Set(['key', ...indexes.flat()])];
  return {
    version: 0,
    type: 'object',
    primaryKey: 'key',
    properties: {
      ...Object.fromEntries(stringFields.map((field) => [field, { type: 'string', maxLength: 80 }])),
      [payloadField]: { type: 'object' },
    },
    required: [...stringFields, payloadField],
    indexes,
  };
}

export const COLLECTIONS = {
  loads: {
    schema: buildSchema('record', [
      ['loadedAt'],
      ['status', 'loadedAt'],
      ['payWeekStart', 'loadedAt'],
      ['bolNumber', 'loadedAt'],
    ]),
  },
  messages: { schema: buildSchema('record', [['sequenceKey'], ['conversationId', 'sequenceKey']]) },
  records: { schema: buildSchema('record', [['type', 'lookupKey']]), localDocuments: true },
  outbox: { schema: buildSchema('entry', []), localDocuments: true },
};

/**
 * RxDB detects a changed schema by this hash. Hermes has no `crypto.subtle`, and `uuid` is in the bundle already.
 * RxDB passes binary input for attachments only, which the app does not use.
 */
async function hashText(input: unknown): Promise<string> {
  return hashToUuid(input as string, NIL_UUID);
}

/** Each user has their own database, so nothing passes from one account to the next on a shared phone. */
export async function openLocalDatabase(
  storage: RxStorage<unknown, unknown>,
  userId: string,
  collections = COLLECTIONS,
): Promise<LocalDatabase> {
  const database: LocalDatabase = await createRxDatabase({
    name: `user-${userId}`,
    storage,
    multiInstance: false,
    eventReduce: true,
    hashFunction: hashText,
  });
  try {
    await database.addCollections(collections);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

/** RxDB's bulk methods report failed rows in their result instead of rejecting. */
export function assertWritten(result: { error: { status: number; documentId: string }[] }): void {
  const [failure] = result.error;
  if (failure !== undefined) {
    throw new Error(`Write of documentId=${failure.documentId} failed with status=${failure.status}`);
  }
}

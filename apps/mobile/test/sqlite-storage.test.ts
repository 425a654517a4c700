import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { fillWithDefaultSettings, normalizeMangoQuery, prepareQuery } from 'rxdb/plugins/core';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { expect, test } from 'vitest';
import { createSqliteStorage } from '../src/data/database/sqlite/sqlite-storage.ts';
import { openNodeSqlDriver } from './support/node-sql-driver.ts';

const KEYS = ['a', 'b', 'c', 'd', 'e', '007', "o'k"];
const NAMES = ['', 'Barrie', 'barrie', 'Côté', '"quoted"', '10', '9'];

function buildSchema(version = 0) {
  return fillWithDefaultSettings({
    version,
    type: 'object',
    primaryKey: 'key',
    properties: {
      key: { type: 'string', maxLength: 10 },
      name: { type: 'string', maxLength: 10 },
      count: { type: 'integer' },
      tags: { type: 'array' },
      note: { type: 'string' },
    },
    required: ['key', 'name', 'count'],
    indexes: [['name']],
  });
}

function openInstance(storage = createSqliteStorage(() => openNodeSqlDriver(':memory:')), schema = buildSchema()) {
  return storage.createStorageInstance({ databaseName: randomUUID(), collectionName: 'items', schema, options: {} });
}

function buildDocument(fields, lwt = 1) {
  return { name: '', count: 0, _deleted: false, ...fields, _rev: `${lwt}-x`, _meta: { lwt }, _attachments: {} };
}

function prepareLiveQuery(query) {
  const schema = buildSchema();
  return prepareQuery(
    schema,
    normalizeMangoQuery(schema, { ...query, selector: { ...query.selector, _deleted: false } }),
  );
}

function buildConditionArbitrary(field, values) {
  const operator = fc.constantFrom('$eq', '$ne', '$gt', '$gte', '$lt', '$lte');
  return fc.oneof(
    fc.tuple(operator, values).map(([name, value]) => ({ [field]: { [name]: value } })),
    fc.array(values, { maxLength: 3 }).map(($in) => ({ [field]: { $in } })),
  );
}

const conditions = fc.oneof(
  buildConditionArbitrary('key', fc.constantFrom(...KEYS)),
  buildConditionArbitrary('name', fc.constantFrom(...NAMES)),
  buildConditionArbitrary('count', fc.integer({ min: -2, max: 3 })),
  fc.constantFrom({ tags: 'x' }, { note: { $exists: false } }, { note: { $ne: 'n' } }, { name: { $regex: 'rr' } }),
);
const queries = fc.record(
  {
    selector: fc.oneof(
      conditions,
      fc.tuple(conditions, conditions).map(($and) => ({ $and })),
      fc.tuple(conditions, conditions).map(($or) => ({ $or })),
    ),
    sort: fc.constantFrom([{ key: 'asc' }], [{ name: 'desc' }], [{ count: 'asc' }, { name: 'desc' }]),
    skip: fc.nat(2),
    limit: fc.integer({ min: 1, max: 4 }),
  },
  { requiredKeys: ['selector', 'sort'], noNullPrototype: true },
);
const writes = fc.record({
  isStale: fc.boolean(),
  fields: fc.record(
    {
      key: fc.constantFrom(...KEYS),
      name: fc.constantFrom(...NAMES),
      count: fc.integer({ min: -2, max: 3 }),
      tags: fc.subarray(['x', 'y']),
      note: fc.constantFrom('n', '⛽ 🚚'),
      _deleted: fc.boolean(),
    },
    { requiredKeys: ['key', 'name', 'count'] },
  ),
});
const steps = fc.array(
  fc.record({
    batch: fc.uniqueArray(writes, { minLength: 1, maxLength: 5, selector: (write) => write.fields.key }),
    query: queries,
  }),
);

/** Applies one batch and returns everything that a caller can observe afterwards. */
async function applyStep(instance, { batch, query }, lwt) {
  const storedDocuments = await instance.findDocumentsById(KEYS, true);
  const rows = batch.map(({ fields, isStale }) => ({
    document: buildDocument(fields, lwt),
    previous: isStale ? undefined : storedDocuments.find((document) => document.key === fields.key),
  }));
  const events = [];
  const subscription = instance.changeStream().subscribe((bulk) => events.push(...bulk.events));
  const { error } = await instance.bulkWrite(rows, 'test');
  subscription.unsubscribe();
  return { error, events, documents: (await instance.query(prepareLiveQuery(query))).documents };
}

test('behaves like the memory storage of RxDB under random writes and queries', async () => {
  const property = fc.asyncProperty(steps, async (stepList) => {
    const sqliteInstance = await openInstance();
    const memoryInstance = await openInstance(getRxStorageMemory());
    for (const [index, step] of stepList.entries()) {
      expect(await applyStep(sqliteInstance, step, index + 1)).toEqual(
        await applyStep(memoryInstance, step, index + 1),
      );
    }
    await Promise.all([sqliteInstance.close(), memoryInstance.remove()]);
  });

  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test('counts the documents that a query returns', async () => {
  const property = fc.asyncProperty(steps, async (stepList) => {
    const instance = await openInstance();
    for (const [
      index,
      {
        batch,
        query: { selector },
      },
    ] of stepList.entries()) {
      const { documents } = await applyStep(instance, { batch, query: { selector } }, index + 1);
      expect((await instance.count(prepareLiveQuery({ selector }))).count).toBe(documents.length);
    }
    await instance.close();
  });

  await fc.assert(property, { seed: 2, numRuns: 100 });
});

test('one of two concurrent inserts of a key conflicts', async () => {
  const instance = await openInstance();

  const results = await Promise.all(
    [1, 2].map((lwt) => instance.bulkWrite([{ document: buildDocument({ key: 'a' }, lwt) }], 'test')),
  );

  expect(results.flatMap((result) => result.error)).toMatchObject([{ status: 409 }]);
});

test('a checkpoint does not skip a write made after the clock moved back', async () => {
  const instance = await openInstance();
  await instance.bulkWrite([{ document: buildDocument({ key: 'a' }, 2000) }], 'test');
  const { checkpoint } = await instance.getChangedDocumentsSince(10);

  await instance.bulkWrite([{ document: buildDocument({ key: 'b' }, 1000) }], 'test');

  expect((await instance.getChangedDocumentsSince(10, checkpoint)).documents).toMatchObject([{ key: 'b' }]);
});

test('a checkpoint of an earlier schema version skips nothing', async () => {
  const instance = await openInstance(undefined, buildSchema(1));
  await instance.bulkWrite([{ document: buildDocument({ key: 'a' }) }], 'test');

  const { documents } = await instance.getChangedDocumentsSince(10, { sequence: 500, schemaVersion: 0 });

  expect(documents).toMatchObject([{ key: 'a' }]);
});

test('stores thousands of documents in one write', async () => {
  const instance = await openInstance();
  const rows = Array.from({ length: 5000 }, (_, index) => ({ document: buildDocument({ key: String(index) }) }));

  await instance.bulkWrite(rows, 'test');

  expect((await instance.count(prepareLiveQuery({}))).count).toBe(5000);
});

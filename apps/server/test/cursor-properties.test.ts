import { idSchema } from '@fuel-fleet/domain/fields';
import { buildPage, createCursorSchema } from '@fuel-fleet/domain/paging';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFleet } from '../../../test/support/test-fleet.ts';
import { decodeCursor, encodeCursor } from '../src/modules/sync/cursor.ts';
import { createTestServer } from './support/test-server.ts';

fc.configureGlobal({ seed: 1, numRuns: 200 });
const server = await createTestServer();

const instantArbitrary = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2199-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());
const sequenceArbitrary = fc.bigInt({ min: 0n, max: 10n ** 18n - 1n }).map(String);
const syncCursorArbitrary = fc.record({
  epoch: fc.uuid(),
  sequence: sequenceArbitrary,
  historySequence: sequenceArbitrary,
  historyStart: instantArbitrary.map((instant) => instant.slice(0, 10)),
});

/** Replaces up to two characters of `text` with digits or arbitrary text. */
function createCorruptionArbitrary(text) {
  const insertionArbitrary = fc.oneof(
    fc.nat(99).map(String),
    sequenceArbitrary,
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  return fc
    .tuple(fc.nat(text.length), fc.nat(2), insertionArbitrary)
    .map(([index, removedCount, insertion]) => text.slice(0, index) + insertion + text.slice(index + removedCount));
}

test('every sync cursor decodes to what was encoded', async () => {
  await fc.assert(
    fc.property(syncCursorArbitrary, (cursor) => {
      expect(decodeCursor(encodeCursor(cursor))).toEqual(cursor);
    }),
  );
});

test('a corrupted sync cursor gets a page or a cursor error', async () => {
  const { broker } = await createFleet(server);
  const cursorText = Buffer.from((await broker.pullChanges()).cursor, 'base64url').toString();

  await fc.assert(
    fc.asyncProperty(createCorruptionArbitrary(cursorText), async (text) => {
      const { statusCode, body } = await broker.sendRequest(
        'GET',
        `/sync/changes?since=${Buffer.from(text).toString('base64url')}`,
      );

      expect([200, 'CURSOR_INVALID', 'CURSOR_EPOCH_CHANGED']).toContain(body.code ?? statusCode);
    }),
  );
});

test("every page cursor parses to the sort key of its page's last item", async () => {
  const rowArbitrary = fc.record({ time: instantArbitrary, id: fc.uuid() });

  await fc.assert(
    fc.property(rowArbitrary, rowArbitrary, (lastItem, nextItem) => {
      const { nextCursor } = buildPage([lastItem, nextItem], 1, (item) => item.time);

      expect(createCursorSchema(idSchema).parse(nextCursor)).toEqual([lastItem.time, lastItem.id]);
    }),
  );
});

test.each([
  ['/loads', '2027-01-08T15:00:00.000Z_8c0f6a52-3d1e-4b7a-9f20-5e6d7c8b9a01'],
  ['/audit-entries', '2027-01-08T15:00:00.000Z_4815162342'],
])('a corrupted page cursor for %s gets a page or 422', async (path, cursor) => {
  const { broker } = await createFleet(server);

  await fc.assert(
    fc.asyncProperty(createCorruptionArbitrary(cursor), async (text) => {
      const { statusCode } = await broker.sendRequest('GET', `${path}?cursor=${encodeURIComponent(text)}`);

      expect([200, 422]).toContain(statusCode);
    }),
  );
});

import fs from 'node:fs/promises';
import os from 'node:os';
import { afterAll, expect, test } from 'vitest';
import { sendRequest, TestClient } from '../../../test/support/test-client.ts';
import { TEST_NOW, TEST_PASSWORD } from '../../../test/support/test-fleet.ts';
import { createTemporaryDatabase, runAdminQuery } from '../dev/databases.ts';
import { startDevServer } from '../dev/dev-server.ts';
import { FakeClock } from '../dev/fakes/fake-clock.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
// What the server answered for these rows before the upgrade.
import earlierState from './fixtures/database-0190.json' with { type: 'json' };

const database = await createTemporaryDatabase();
const earlierRows = await fs.readFile(new URL('fixtures/database-0190.sql', import.meta.url), 'utf8');
await migrateDatabase(database.url, '0190-member-languages');
await runAdminQuery(earlierRows, [], database.url);
await migrateDatabase(database.url);

const clock = new FakeClock(TEST_NOW);
const server = await startDevServer({ databaseUrl: database.url, fileDirectory: os.tmpdir(), clock });
const credentials = { email: earlierState.brokerEmail, password: TEST_PASSWORD };
const broker = new TestClient(server, (await sendRequest(server, 'POST', '/auth/sign-in', credentials)).body);

afterAll(async () => {
  await server.stopServer();
  await database.dropDatabase();
});

test('after an upgrade, a full pull returns the same loads', async () => {
  expect((await broker.fetchBody('GET', '/sync/changes?collection=loads')).records).toEqual(earlierState.loads);
});

test('a cursor from before the upgrade returns the changes after it', async () => {
  const { records } = await broker.pullChanges(earlierState.cursorBeforeLastTwoLoads);

  expect(records).toMatchObject([{ bolNumber: 'REJECTED' }, { bolNumber: 'UPLOADING' }]);
});

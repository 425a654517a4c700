import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createTestServer } from './support/test-server.ts';

const { database } = (await createTestServer()).dependencies;

function selectRows(query, timeZone = 'UTC') {
  return database.runSystemTransaction(async ({ transaction }) => {
    await sql`select set_config('timezone', ${timeZone}, true)`.execute(transaction);
    return (await query.execute(transaction)).rows;
  });
}

test.each([
  ['2027-01-08T15:00:07Z', 'UTC', '2027-01-08T15:00:07.000Z'],
  ['2027-01-08T15:00:07.05Z', 'UTC', '2027-01-08T15:00:07.050Z'],
  ['2027-01-08T15:00:07.999999Z', 'UTC', '2027-01-08T15:00:07.999Z'],
  ['2027-01-08T01:00:07.5Z', 'America/St_Johns', '2027-01-08T01:00:07.500Z'],
])('reads %s from a session in %s as %s', async (timestamp, timeZone, expectedInstant) => {
  const rows = await selectRows(sql`select ${timestamp}::timestamptz as instant`, timeZone);

  expect(rows).toEqual([{ instant: expectedInstant }]);
});

test('renames columns, and keeps the keys inside JSON values', async () => {
  const rows = await selectRows(sql`select '[{"snake_key": 1}]'::jsonb as json_value`);

  expect(rows).toEqual([{ jsonValue: [{ snake_key: 1 }] }]);
});

import { expect, test } from 'vitest';
import { z } from 'zod';
import document from '../../../docs/openapi.json' with { type: 'json' };
import { DEMO_BROKER_NAME, DEMO_DRIVER_NAMES } from '../dev/seed/demo-data.ts';
import { seedDemoFleet } from '../dev/seed/seed-demo-fleet.ts';
import { signInDemoMember } from './support/demo-clients.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();
await seedDemoFleet(server.dependencies);
const clients = {
  broker: await signInDemoMember(server, DEMO_BROKER_NAME),
  driver: await signInDemoMember(server, DEMO_DRIVER_NAMES[0]),
};

const PERIOD = 'firstWeekStart=2026-12-21&lastWeekStart=2027-01-04';

/** zod resolves a `$ref` only within the schema's own `$defs`. */
function buildResponseSchema(path) {
  const { schema } = document.paths[path].get.responses[200].content['application/json'];
  const schemaText = JSON.stringify({ ...schema, $defs: document.components.schemas });
  return z.fromJSONSchema(JSON.parse(schemaText.replaceAll('#/components/schemas/', '#/$defs/')));
}

// After changing a response's type, run `npm run openapi`.
test.each([
  ['/sync/changes', 'broker', 'collection=records&limit=1000'],
  ['/sync/changes', 'driver', 'collection=loads'],
  ['/sync/changes', 'driver', 'collection=messages'],
  ['/account', 'driver', ''],
  ['/auth/sessions', 'driver', ''],
  ['/billing/status', 'broker', ''],
  ['/loads', 'broker', ''],
  ['/audit-entries', 'broker', ''],
  ['/payroll', 'broker', 'weekStart=2026-12-21'],
  ['/payroll/yearly-totals', 'broker', 'year=2026'],
  ['/insights', 'broker', PERIOD],
  ['/insights/loads', 'broker', PERIOD],
])('GET %s answers a %s as documented, for the query "%s"', async (path, role, query) => {
  const body = await clients[role].fetchBody('GET', `${path}?${query}`);

  expect(buildResponseSchema(path).safeParse(body).error).toBeUndefined();
});

test('a documented response refuses money as a number', async () => {
  const body = await clients.broker.fetchBody('GET', '/insights/dashboard');

  const { error } = buildResponseSchema('/insights/dashboard').safeParse({
    ...body,
    totals: { ...body.totals, income: 1 },
  });

  expect(error.issues).toMatchObject([{ path: ['totals', 'income'] }]);
});

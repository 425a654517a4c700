import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createFleet, TEST_NOW } from '../../../test/support/test-fleet.ts';
import { buildApp } from '../src/app.ts';
import { Database } from '../src/database/database.ts';
import { enqueueJob } from '../src/jobs/enqueue-job.ts';
import { buildMetricsApp } from '../src/modules/status/metrics-app.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();
const { broker, driver } = await createFleet(server);

/** Another app over the test server's database, with its own options, connections and log. */
async function createApp(options) {
  const logLines = [];
  const logger = pino({}, { write: (line) => logLines.push(JSON.parse(line)) });
  const database = new Database(server.databaseUrl, logger);
  const dependencies = { ...server.dependencies, logger, database };
  const app = await buildApp(dependencies, options);
  const metricsApp = buildMetricsApp(app, dependencies);
  onTestFinished(async () => {
    await app.close();
    await database.close();
  });
  return { app, metricsApp, database, logLines };
}

function buildPullRequest({ session }) {
  return { url: '/sync/changes', headers: { authorization: `Bearer ${session.accessToken}` } };
}

function buildForwardedRequest(forwardedFor) {
  return { url: '/health', headers: { 'x-forwarded-for': forwardedFor } };
}

async function listStatusCodes(app, requests) {
  const statusCodes = [];
  for (const request of requests) {
    statusCodes.push((await app.inject(request)).statusCode);
  }
  return statusCodes;
}

describe('request limits', () => {
  test('a user over the limit does not affect another user at the same address', async () => {
    const { app } = await createApp({ userRequestsPerMinute: 2 });

    expect(await listStatusCodes(app, [driver, driver, driver, broker].map(buildPullRequest))).toEqual([
      200, 200, 429, 200,
    ]);
  });

  test('a 429 has the server time, the delay and an error code', async () => {
    const { app } = await createApp({ ipRequestsPerMinute: 1 });
    await app.inject('/health');

    const response = await app.inject('/health');

    expect(response.headers).toMatchObject({
      'x-server-time': TEST_NOW,
      'retry-after': expect.stringMatching(/^\d+$/),
    });
    expect(response.json()).toEqual({ code: 'TOO_MANY_ATTEMPTS', message: 'Exceeded max=1 requests a minute' });
  });

  test('unauthenticated and unmatched requests count against the address', async () => {
    const { app } = await createApp({ ipRequestsPerMinute: 2 });

    expect(await listStatusCodes(app, ['/sync/changes', '/unknown', '/health'])).toEqual([401, 404, 429]);
  });

  test('by default one address may send a burst of 100 requests for each of 60 drivers', async () => {
    const statusCodes = await listStatusCodes(server.app, Array(6000).fill('/health'));

    expect(new Set(statusCodes)).toEqual(new Set([200]));
  });

  test('X-Forwarded-For is ignored unless it comes from a trusted proxy', async () => {
    const { app } = await createApp({ ipRequestsPerMinute: 1 });

    expect(await listStatusCodes(app, ['203.0.113.1', '203.0.113.2'].map(buildForwardedRequest))).toEqual([200, 429]);
  });

  test('behind a trusted proxy, the address that the proxy appended counts', async () => {
    const { app } = await createApp({ ipRequestsPerMinute: 1, trustedProxies: ['127.0.0.0/8'] });
    const requests = ['203.0.113.1', '203.0.113.2', '203.0.113.3, 203.0.113.2'].map(buildForwardedRequest);

    expect(await listStatusCodes(app, requests)).toEqual([200, 200, 429]);
  });
});

describe('responses', () => {
  test.each(['/files/%E0%A4%A', `/files/${'a'.repeat(101)}`])(
    'the malformed path %s gets an API error',
    async (url) => {
      const response = await server.app.inject(url);

      expect([response.headers['x-server-time'], response.json().code]).toEqual([TEST_NOW, 'BAD_REQUEST']);
    },
  );

  test('x-request-id identifies the log lines of a request', async () => {
    const { app, logLines } = await createApp();
    await app.inject('/health');

    const { headers } = await app.inject('/config');

    expect(logLines.filter((line) => line.reqId === headers['x-request-id'])).toMatchObject([
      { req: { route: '/config' } },
      { res: { statusCode: 200 } },
    ]);
  });

  test('without its database a process is live but not ready', async () => {
    const { app, database } = await createApp();
    expect(await listStatusCodes(app, ['/health', '/ready'])).toEqual([200, 200]);

    await database.close();

    expect(await listStatusCodes(app, ['/health', '/ready'])).toEqual([200, 503]);
  });
});

describe('metrics', () => {
  test('requests are counted by route pattern and status', async () => {
    const { app, metricsApp } = await createApp();

    await listStatusCodes(app, [`/files/${randomUUID()}`, `/files/${randomUUID()}`]);

    expect((await metricsApp.inject('/metrics')).body).toContain(
      'http_request_duration_seconds_count{method="GET",route="/files/:id",status_code="401"} 2\n',
    );
  });

  test('due jobs are counted', async () => {
    const { metricsApp, database } = await createApp();

    await database.runSystemTransaction((scope) => enqueueJob(scope, 'example', {}));

    expect((await metricsApp.inject('/metrics')).body).toContain('fuel_fleet_jobs{state="due"} 1\n');
  });

  test('process metrics are served without the database', async () => {
    const { app, metricsApp, database } = await createApp();
    await app.inject('/ready');

    await database.close();

    expect((await metricsApp.inject('/metrics')).body).toContain('fuel_fleet_open_sockets 0\n');
  });
});

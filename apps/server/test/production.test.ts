import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { expect, test } from 'vitest';
import { approveLoad, createFleet, setRate, signUpBroker, submitLoad } from '../../../test/support/test-fleet.ts';
import { DATABASE_URL } from '../dev/databases.ts';
import { createOwnedDatabase } from './support/owned-database.ts';
import {
  PRODUCTION_VARIABLES,
  spawnProductionProcess,
  startProductionServer,
  waitForLog,
} from './support/production-process.ts';
import { createTemporaryDirectory } from './support/temporary-directory.ts';
import { buildJpeg } from './support/test-images.ts';
import { connectClient } from './support/test-socket.ts';

/** Takes a load with a photo from sign-up to the payroll PDF. */
async function runCoreFlow(server) {
  const fleet = await createFleet(server);
  const now = new Date().toISOString();
  await setRate(fleet);
  await fleet.broker.fetchBody('PUT', `/users/${fleet.driver.user.id}/tax-settings`, { hstRegistered: true });
  const photo = await fleet.driver.fetchBody('PUT', `/files/${randomUUID()}`, await buildJpeg());
  const load = await submitLoad(fleet, { loadedAt: now, updatedAt: now, photoPaths: [photo.path] });
  const { payWeekStart } = await approveLoad(fleet, load);
  return {
    payroll: await fleet.broker.fetchBody('GET', `/payroll?weekStart=${payWeekStart}`),
    pdf: await fleet.broker.fetchBody('GET', `/payroll/export?weekStart=${payWeekStart}&format=pdf`),
  };
}

/** Resolves once the server is waiting for the upload's body. */
async function startUpload({ server, session }) {
  const request = http.request(`${server.url}/files/${randomUUID()}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${session.accessToken}`, expect: '100-continue' },
    agent: new http.Agent({ keepAlive: true }),
  });
  await once(request, 'continue');
  return request;
}

test('serves the core flow under a database role that is not a superuser', async () => {
  const { payroll, pdf } = await runCoreFlow(await startProductionServer());

  expect(payroll.drivers).toMatchObject([{ subtotal: '250.00', hst: '32.50', total: '282.50' }]);
  expect(String(pdf.subarray(0, 5))).toBe('%PDF-');
});

test('loads nothing from dev/ or test/, and no development dependency', async () => {
  const logPath = path.join(await createTemporaryDirectory(), 'modules.log');
  const preloadPath = path.join(import.meta.dirname, 'support/log-loaded-modules.ts');
  const { packages } = JSON.parse(await fs.readFile('package-lock.json', 'utf8'));
  const devDirectories = Object.keys(packages).filter((directory) => packages[directory].dev);

  await runCoreFlow(await startProductionServer({ MODULE_LOG_PATH: logPath }, ['--import', preloadPath]));

  const moduleLog = await fs.readFile(logPath, 'utf8');
  expect(moduleLog).toContain('/apps/server/src/app.ts');
  expect(moduleLog.match(/\/(apps|packages)\/\w+\/(dev|test)\/.*/g)).toBeNull();
  expect(devDirectories.filter((directory) => moduleLog.includes(`${path.resolve(directory)}/`))).toEqual([]);
});

test('serves metrics on their own port only', async () => {
  const server = await startProductionServer({ METRICS_PORT: '0' });
  const [, metricsUrl] = await waitForLog(server, /Metrics listening at ([^"]+)"/);

  expect((await fetch(`${metricsUrl}/metrics`)).status).toBe(200);
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});

test('on SIGTERM it finishes an upload in flight and exits, although a socket has stopped answering', async () => {
  const server = await startProductionServer();
  const broker = await signUpBroker(server);
  (await connectClient(broker)).socket.pause();
  const upload = await startUpload(broker);

  server.child.kill('SIGTERM');
  await waitForLog(server, /Stopping/);
  const [response] = await once(upload.end(await buildJpeg()), 'response');

  expect(response.statusCode).toBe(200);
  expect(await server.exitCode).toBe(0);
});

test('exits with code 1 when a request outlasts SHUTDOWN_TIMEOUT_SECONDS', async () => {
  const server = await startProductionServer({ SHUTDOWN_TIMEOUT_SECONDS: '1' });
  const upload = await startUpload(await signUpBroker(server));

  server.child.kill('SIGTERM');
  await once(upload, 'error');

  expect(await server.exitCode).toBe(1);
});

test('without configuration it names every required variable and prints no stack trace', async () => {
  const { output, exitCode } = spawnProductionProcess({});

  expect(await exitCode).toBe(1);
  expect(output.stderr.split('\n')).toEqual([
    'Fuel Fleet cannot start: the configuration is invalid.',
    '  DATABASE_URL: is required',
    '  PUBLIC_URL: is required',
    '  JWT_SECRET: is required',
    '  SMTP_URL: is required',
    '  MAIL_FROM: is required',
    '  FILE_STORAGE_DIRECTORY: is required, unless the S3_* variables are set',
    'See docs/deployment.md.',
    '',
  ]);
});

test('refuses to start when the database does not exist', async () => {
  const { output, exitCode } = spawnProductionProcess({
    ...PRODUCTION_VARIABLES,
    DATABASE_URL: Object.assign(new URL(DATABASE_URL), { pathname: 'fuel_fleet_missing' }).href,
    FILE_STORAGE_DIRECTORY: await createTemporaryDirectory(),
  });

  expect(await exitCode).toBe(1);
  expect(output.stderr).toContain('DATABASE_URL is not usable.\ndatabase "fuel_fleet_missing" does not exist');
});

test('refuses to start when files cannot be stored', async () => {
  const filePath = path.join(await createTemporaryDirectory(), 'not-a-directory');
  await fs.writeFile(filePath, '');

  const { output, exitCode } = spawnProductionProcess({
    ...PRODUCTION_VARIABLES,
    DATABASE_URL: await createOwnedDatabase(),
    FILE_STORAGE_DIRECTORY: filePath,
  });

  expect(await exitCode).toBe(1);
  expect(output.stderr).toContain('FILE_STORAGE_DIRECTORY or S3_BUCKET is not usable.\nENOTDIR');
});

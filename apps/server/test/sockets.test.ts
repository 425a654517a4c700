import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { createFleet, inviteMember, submitLoad } from '../../../test/support/test-fleet.ts';
import { startDevServer } from '../dev/dev-server.ts';
import { createTestServer } from './support/test-server.ts';
import { connectClient, openSocket } from './support/test-socket.ts';

const server = await createTestServer();

test('a load pushed to one server invalidates a broker connected to another', async () => {
  const fleet = await createFleet(server);
  const secondServer = await startDevServer(server);
  onTestFinished(() => secondServer.stopServer());
  const connection = await connectClient(fleet.broker, secondServer.url);

  await submitLoad(fleet);

  await expect.poll(() => connection.messageTypes).toEqual(['ready', 'invalidate']);
});

test('a load sends no event to another driver', async () => {
  const fleet = await createFleet(server);
  const colleagueConnection = await connectClient(await inviteMember(fleet.broker, 'driver'));
  const brokerConnection = await connectClient(fleet.broker);

  await submitLoad(fleet);
  await expect.poll(() => brokerConnection.messageTypes).toContain('invalidate');
  colleagueConnection.socket.send(JSON.stringify({ type: 'ping' }));

  await expect.poll(() => colleagueConnection.messageTypes).toEqual(['ready', 'pong']);
});

test('an invalid token closes the socket', async () => {
  const connection = await openSocket('invalid', server.url);

  await expect.poll(() => connection.closeCode).toBe(4401);
});

test('signing out closes the socket', async () => {
  const { driver } = await createFleet(server);
  const connection = await connectClient(driver);

  await driver.fetchBody('POST', '/auth/sign-out');

  await expect.poll(() => connection.closeCode).toBe(4401);
});

test('deactivating a member closes their socket', async () => {
  const { broker, driver } = await createFleet(server);
  const connection = await connectClient(driver);

  await broker.fetchBody('POST', `/users/${driver.user.id}/deactivate`);

  await expect.poll(() => connection.closeCode).toBe(4401);
});

test('a frame that is not JSON closes the socket', async () => {
  const { driver } = await createFleet(server);
  const connection = await connectClient(driver);

  connection.socket.send('not JSON');

  await expect.poll(() => connection.closeCode).toBe(4400);
});

test('the log of a socket connection has no access token', async () => {
  const { driver } = await createFleet(server);
  const logLines = [];
  const logger = pino({ level: 'trace' }, { write: (line) => logLines.push(line) });
  const loggingServer = await startDevServer({ ...server, overrides: { logger } });

  await connectClient(driver, loggingServer.url);
  await loggingServer.stopServer();

  expect(logLines.join('')).toContain('/chat');
  expect(logLines.join('')).not.toContain(driver.session.accessToken);
});

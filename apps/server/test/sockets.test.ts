import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { createFleet, inviteMember, submitLoad } from '../../../test/support/test-fleet.ts';
import { startDevServer } from '../dev/dev-server.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

async function openSocket(accessToken, serverUrl = server.url) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/chat`);
  const connection = { socket, messageTypes: [], closeCode: undefined };
  socket.onmessage = (event) => connection.messageTypes.push(JSON.parse(event.data).type);
  socket.onclose = (event) => (connection.closeCode = event.code);
  onTestFinished(() => socket.close());
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'authenticate', accessToken }));
  return connection;
}

async function connectClient(client, serverUrl) {
  const connection = await openSocket(client.session.accessToken, serverUrl);
  await expect.poll(() => connection.messageTypes).toContain('ready');
  return connection;
}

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
  const connection = await openSocket('invalid');

  await expect.poll(() => connection.closeCode).toBe(4401);
});

test('signing out closes the socket', async () => {
  const { driver } = await createFleet(server);
  const connection = await connectClient(driver);

  await driver.fetchBody('POST', '/auth/sign-out');

  await expect.poll(() => connection.closeCode).toBe(4401);
});

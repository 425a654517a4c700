import { once } from 'node:events';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { buildMessage, buildNumberedTexts, sendMessage, sendTexts } from '../../../test/support/test-chat.ts';
import { createFleet, inviteMember } from '../../../test/support/test-fleet.ts';
import { deliverPushes, registerPushToken } from '../../../test/support/test-pushes.ts';
import { startDevServer } from '../dev/dev-server.ts';
import { listConnectedUserIds } from '../src/modules/sockets/socket-leases.repository.ts';
import { startPeerProcess } from './support/peer-process.ts';
import { createTestServer } from './support/test-server.ts';
import { connectClient } from './support/test-socket.ts';

const server = await createTestServer();

function listTexts(connection) {
  return connection.records.map((record) => record.text);
}

describe('the socket', () => {
  test('carries a message from one server process to a recipient on another', async () => {
    const { broker, driver } = await createFleet(server);
    const peer = await startPeerProcess(server);
    const connection = await connectClient(driver, peer.url);

    const message = await sendMessage(broker, driver);

    await expect.poll(() => connection.records).toEqual([message]);
  });

  test('carries concurrent messages once each, in the order of the server', async () => {
    const { broker, driver } = await createFleet(server);
    const connection = await connectClient(broker);

    const messages = await Promise.all(buildNumberedTexts(20).map((text) => sendMessage(driver, broker, { text })));

    await expect
      .poll(() => connection.records)
      .toEqual(messages.sort((first, second) => first.sequence - second.sequence));
  });

  test('does not repeat messages from before it opened', async () => {
    const { broker, driver } = await createFleet(server);
    await sendMessage(broker, driver, { text: 'Before' });
    const connection = await connectClient(driver);

    await sendMessage(broker, driver, { text: 'After' });

    await expect.poll(() => listTexts(connection)).toEqual(['After']);
  });

  test('of a second broker carries only their own messages', async () => {
    const { broker, driver } = await createFleet(server);
    const secondBroker = await inviteMember(broker, 'broker');
    const connection = await connectClient(secondBroker);

    await sendMessage(driver, broker, { text: 'Private' });
    await sendMessage(driver, secondBroker, { text: 'Hello' });

    await expect.poll(() => listTexts(connection)).toEqual(['Hello']);
  });
});

describe('a push', () => {
  async function createPushFleet() {
    const fleet = await createFleet(server);
    const token = await registerPushToken(fleet.driver);
    return { ...fleet, deliverDriverPushes: () => deliverPushes(server, token) };
  }

  test('goes once per batch to a disconnected recipient, with the conversation id and no content', async () => {
    const { broker, driver, deliverDriverPushes } = await createPushFleet();

    const { results } = await sendTexts(broker, driver, ['Gate code', 'Gate code again']);

    const pushes = await deliverDriverPushes();
    expect(pushes).toMatchObject([{ payload: { type: 'chat', id: results[0].record.conversationId } }]);
    expect(JSON.stringify(pushes)).not.toContain('Gate code');
  });

  test('is not repeated for a retried message', async () => {
    const { broker, driver, deliverDriverPushes } = await createPushFleet();
    const message = buildMessage(driver);

    await broker.pushRecord(message);
    await broker.pushRecord(message);

    expect(await deliverDriverPushes()).toHaveLength(1);
  });

  test('does not go to a recipient who is connected to another process', async () => {
    const { broker, driver, deliverDriverPushes } = await createPushFleet();
    await connectClient(driver, (await startPeerProcess(server)).url);

    await sendMessage(broker, driver);

    expect(await deliverDriverPushes()).toEqual([]);
  });

  test('goes to a recipient who closed their socket', async () => {
    const { broker, driver, deliverDriverPushes } = await createPushFleet();
    const { socket } = await connectClient(driver);
    socket.close();
    await once(socket, 'close');

    await sendMessage(broker, driver);

    await expect.poll(deliverDriverPushes).toHaveLength(1);
  });

  test('follows an unread message when its socket ends without a close frame', async () => {
    const { broker, driver, deliverDriverPushes } = await createPushFleet();
    const connection = await connectClient(driver);
    await sendMessage(broker, driver);
    await expect.poll(() => connection.records).toHaveLength(1);

    connection.socket.terminate();

    await expect.poll(deliverDriverPushes).toHaveLength(1);
  });

  test('goes to a recipient 90 seconds after their server process crashed', async () => {
    const { broker, driver, deliverDriverPushes } = await createPushFleet();
    const peer = await startPeerProcess(server);
    await connectClient(driver, peer.url);
    await peer.killProcess();
    server.clock.advanceTime(90_000);

    await sendMessage(broker, driver);

    expect(await deliverDriverPushes()).toHaveLength(1);
  });

  test('goes at once to a recipient whose server shut down', async () => {
    const { broker, driver, deliverDriverPushes } = await createPushFleet();
    const secondServer = await startDevServer(server);
    await connectClient(driver, secondServer.url);
    await secondServer.stopServer();

    await sendMessage(broker, driver);

    expect(await deliverDriverPushes()).toHaveLength(1);
  });
});

test('an open socket counts as connected beyond the first lease period', async () => {
  const { orgId, driver } = await createFleet(server);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const secondServer = await startDevServer(server);
  onTestFinished(() => secondServer.stopServer());
  await connectClient(driver, secondServer.url);

  server.clock.advanceTime(60_000);
  vi.advanceTimersByTime(60_000);

  const listConnectedIds = () =>
    server.dependencies.database.runTenantQuery(orgId, (scope) =>
      listConnectedUserIds(scope, [driver.user.id], '2027-01-08T15:02:00.000Z'),
    );
  await expect.poll(listConnectedIds).toEqual([driver.user.id]);
});

import { randomUUID } from 'node:crypto';
import { SOCKET_HEARTBEAT_INTERVAL_MS } from '@fuel-fleet/domain/socket-messages';
import { firstValueFrom } from 'rxjs';
import { afterEach, expect, test, vi } from 'vitest';
import { enqueueMessage, enqueueReadMarker } from '../../apps/mobile/src/data/mutations/chat.ts';
import { observeConversations, observeMessages } from '../../apps/mobile/src/data/queries/chat.ts';
import { createTestDevice, disposeTestDevices } from '../../apps/mobile/test/support/test-device.ts';
import { buildJpeg } from '../../apps/server/test/support/test-images.ts';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';
import {
  createDriverDevice,
  dropRequest,
  dropResponse,
  importPhoto,
  interceptRequests,
  stopIntercepting,
} from '../support/device-loads.ts';
import {
  buildMessageInput,
  buildNumberedTexts,
  pullMessageTexts,
  sendMessage,
  sendTexts,
} from '../support/test-chat.ts';
import { createFleet, setSubscription } from '../support/test-fleet.ts';

const server = await createTestServer();
afterEach(async () => {
  await disposeTestDevices();
  vi.useRealTimers();
});

/** The thread as the phone shows it, oldest first. */
async function listThread(device, contact, limit = 200) {
  return (await firstValueFrom(observeMessages(device.account, contact.user.id, limit))).reverse();
}

async function listThreadTexts(device, contact, limit) {
  return (await listThread(device, contact, limit)).map((message) => message.text);
}

function listDeviceConversations(device) {
  return firstValueFrom(observeConversations(device.account));
}

async function enqueueTexts(device, recipient, texts) {
  for (const text of texts) {
    await enqueueMessage(device.account, buildMessageInput(recipient, { text }));
  }
}

/** Signs in a driver and waits for the socket. A socket with `isMuted` set records its frames and delivers none. */
async function createConnectedDevice() {
  const fleet = await createFleet(server);
  const device = createTestDevice(server);
  const sockets = [];
  const openSocket = device.network.openSocket.bind(device.network);
  device.network.openSocket = (url, handlers) => {
    const socket = { frames: [], isMuted: false, deliverFrame: handlers.onMessage };
    sockets.push(socket);
    return openSocket(url, {
      ...handlers,
      onMessage(frame) {
        socket.frames.push(frame);
        if (!socket.isMuted) {
          socket.deliverFrame(frame);
        }
      },
    });
  };
  await device.signIn(fleet.driver);
  await expect.poll(() => sockets[0].frames).toContain('{"type":"ready"}');
  await device.account.syncEngine.synchronize();
  return { ...fleet, device, sockets };
}

test('100 messages queued offline, before any conversation exists, arrive once each and in order', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const brokerDevice = createTestDevice(server);
  await brokerDevice.signIn(fleet.broker);
  const texts = buildNumberedTexts(100);
  device.network.setAirplaneMode(true);
  await enqueueTexts(device, fleet.broker, texts);
  await device.restartDataLayer();

  device.network.setAirplaneMode(false);

  await expect.poll(() => listThreadTexts(brokerDevice, fleet.driver)).toEqual(texts);
  await brokerDevice.account.syncEngine.synchronize();
  expect(await listThreadTexts(brokerDevice, fleet.driver)).toEqual(texts);
  expect(await listDeviceConversations(brokerDevice)).toMatchObject([{ unreadCount: 100 }]);
});

test('a first message written offline appears as a conversation', async () => {
  const { fleet, device } = await createDriverDevice(server);
  device.network.setAirplaneMode(true);

  await enqueueTexts(device, fleet.broker, ['First', 'Second']);

  expect(await listDeviceConversations(device)).toMatchObject([
    { contactId: fleet.broker.user.id, unreadCount: 0, lastMessage: { text: 'Second', syncState: 'local' } },
  ]);
});

test('a send that is retried after a lost acknowledgement makes one message', async () => {
  const { fleet, device } = await createDriverDevice(server);
  interceptRequests(device, '/sync/push', dropResponse);
  await enqueueTexts(device, fleet.broker, ['Loaded']);
  await device.account.syncEngine.synchronize();
  expect(await listThread(device, fleet.broker)).toMatchObject([{ syncState: 'local' }]);

  stopIntercepting(device);
  await device.account.syncEngine.synchronize();

  expect(await pullMessageTexts(fleet.broker)).toEqual(['Loaded']);
  expect(await listThread(device, fleet.broker)).toMatchObject([{ syncState: 'synced' }]);
});

test('the heartbeat replaces a socket that died silently, and fetches the missed messages', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { broker, driver, device, sockets } = await createConnectedDevice();
  sockets[0].isMuted = true;
  await sendTexts(broker, driver, ['Missed 1', 'Missed 2']);
  expect(await listThreadTexts(device, broker)).toEqual([]);

  vi.advanceTimersByTime(2 * SOCKET_HEARTBEAT_INTERVAL_MS);

  await expect.poll(() => listThreadTexts(device, broker)).toEqual(['Missed 1', 'Missed 2']);
  expect(sockets).toHaveLength(2);
});

test('the socket alone adds a message to the thread and to the unread count', async () => {
  const { broker, driver, device } = await createConnectedDevice();
  await sendMessage(broker, driver, { text: 'Pulled' });
  await device.account.syncEngine.synchronize();
  interceptRequests(device, '/sync/changes', dropRequest);

  await sendMessage(broker, driver, { text: 'Delivered' });

  await expect.poll(() => listThreadTexts(device, broker)).toEqual(['Pulled', 'Delivered']);
  expect(await listDeviceConversations(device)).toMatchObject([{ unreadCount: 2, lastMessage: { text: 'Delivered' } }]);
});

test('a delayed socket frame does not undo the newer state that a pull stored', async () => {
  const { broker, driver, device, sockets } = await createConnectedDevice();
  const [socket] = sockets;
  socket.isMuted = true;
  const { photoPath } = await sendMessage(broker, driver, { photoPath: `files/${randomUUID()}` });
  await broker.fetchBody('PUT', `/${photoPath}`, await buildJpeg());
  await device.account.syncEngine.synchronize();
  interceptRequests(device, '/sync/changes', dropRequest);
  await sendMessage(broker, driver, { text: 'Later' });
  await expect.poll(() => socket.frames.join()).toContain('Later');

  socket.frames.forEach(socket.deliverFrame);

  await expect.poll(() => listThread(device, broker)).toMatchObject([{ missingFileIds: [] }, { text: 'Later' }]);
});

test('regaining the network in the background opens no socket, which would suppress pushes', async () => {
  const { device, sockets } = await createConnectedDevice();
  device.services.appLifecycle.isForeground.next(false);

  device.network.reportedIsOnline.next(true);

  expect(sockets).toHaveLength(1);
});

test('a read marker set offline clears the unread count at once, and reaches the sender later', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const { sequence, senderId } = await sendMessage(fleet.broker, fleet.driver);
  await device.account.syncEngine.synchronize();
  device.network.setAirplaneMode(true);

  await enqueueReadMarker(device.account, { contactId: senderId, readSequence: sequence });
  expect(await listDeviceConversations(device)).toMatchObject([{ unreadCount: 0 }]);
  device.network.setAirplaneMode(false);

  await expect.poll(() => fleet.broker.pullRecords('conversation')).toMatchObject([{ contactReadSequence: sequence }]);
});

test('a photo message stays local until its upload completes', async () => {
  const { fleet, device } = await createDriverDevice(server);
  interceptRequests(device, '/files/', dropRequest);
  await enqueueMessage(device.account, buildMessageInput(fleet.broker, { photoPath: await importPhoto(device) }));
  await device.account.syncEngine.flushOutbox();
  expect(await listThread(device, fleet.broker)).toMatchObject([{ syncState: 'local' }]);

  stopIntercepting(device);
  await device.account.syncEngine.flushOutbox();

  expect(await listThread(device, fleet.broker)).toMatchObject([{ syncState: 'synced' }]);
});

test('a message queued in a read-only organisation is sent after renewal', async () => {
  const { fleet, device } = await createDriverDevice(server);
  await setSubscription(fleet, 'canceled');
  await enqueueTexts(device, fleet.broker, ['Please renew']);
  await device.account.syncEngine.synchronize();
  expect(await listThread(device, fleet.broker)).toMatchObject([{ syncState: 'local' }]);

  await setSubscription(fleet, 'active');

  await expect.poll(() => pullMessageTexts(fleet.broker)).toEqual(['Please renew']);
});

test('a page of a thread holds its newest messages', async () => {
  const { fleet, device } = await createDriverDevice(server);
  await sendTexts(fleet.broker, fleet.driver, buildNumberedTexts(12));
  await device.account.syncEngine.synchronize();

  expect(await listThreadTexts(device, fleet.broker, 2)).toEqual(['Message 11', 'Message 12']);
});

test('the unread count includes messages that the conversation list does not read', async () => {
  const { fleet, device } = await createDriverDevice(server);
  await sendTexts(fleet.broker, fleet.driver, buildNumberedTexts(250));
  await device.account.syncEngine.synchronize();

  expect(await listDeviceConversations(device)).toMatchObject([{ unreadCount: 250 }]);
});

test('messages that a restore lost are sent again in order, with their times', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const texts = buildNumberedTexts(8);
  await enqueueTexts(device, fleet.broker, texts);
  await device.account.syncEngine.synchronize();
  server.clock.advanceTime(600_000);
  await server.dependencies.database.runTenantTransaction(fleet.orgId, async ({ transaction }) => {
    await transaction.deleteFrom('conversations').execute();
    await transaction.deleteFrom('messages').execute();
    await transaction.updateTable('organisations').set({ syncEpoch: randomUUID() }).execute();
  });

  await device.account.syncEngine.flushOutbox();

  expect(await pullMessageTexts(fleet.broker)).toEqual(texts);
  expect(await fleet.broker.pullRecords('conversation')).toMatchObject([
    { lastMessage: { sentAt: '2027-01-08T15:00:00.000Z' } },
  ]);
});

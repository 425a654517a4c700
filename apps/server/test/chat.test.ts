import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  buildMessage,
  buildReadMarker,
  pullMessageTexts,
  sendMessage,
  sendTexts,
} from '../../../test/support/test-chat.ts';
import { createFleet, inviteMember, setSubscription, signUpBroker } from '../../../test/support/test-fleet.ts';
import { buildJpeg } from './support/test-images.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

async function sendPhoto(sender, recipient) {
  const { path } = await sender.fetchBody('PUT', `/files/${randomUUID()}`, await buildJpeg());
  return sendMessage(sender, recipient, { text: null, photoPath: path });
}

describe('sending', () => {
  test('a first message creates the conversation for both participants', async () => {
    const { broker, driver } = await createFleet(server);

    const { conversationId } = await sendMessage(driver, broker, { text: 'Loaded' });

    const conversation = { id: conversationId, lastMessage: { text: 'Loaded', senderId: driver.user.id } };
    expect(await broker.pullRecords('conversation')).toMatchObject([
      { ...conversation, contactId: driver.user.id, unreadCount: 1 },
    ]);
    expect(await driver.pullRecords('conversation')).toMatchObject([
      { ...conversation, contactId: broker.user.id, unreadCount: 0 },
    ]);
  });

  test.each(['driver', 'mechanic', 'broker'])('the reply of a %s joins the conversation', async (role) => {
    const broker = await signUpBroker(server);
    const member = await inviteMember(broker, role);
    await sendMessage(broker, member, { text: 'Question' });

    await sendMessage(member, broker, { text: 'Answer' });

    expect(await broker.pullRecords('conversation')).toMatchObject([{ lastMessage: { text: 'Answer' } }]);
  });

  test('the messages collection holds messages only', async () => {
    const { broker, driver } = await createFleet(server);
    const message = await sendMessage(driver, broker);

    const { records } = await broker.fetchBody('GET', '/sync/changes?collection=messages');

    expect(records).toEqual([message]);
  });

  test('a repeated id keeps the first text, within a batch and across batches', async () => {
    const { broker, driver } = await createFleet(server);
    const message = buildMessage(broker, { text: 'Original' });

    await driver.fetchBody('POST', '/sync/push', { records: [message, { ...message, text: 'Edited' }] });
    const result = await driver.pushRecord({ ...message, text: 'Edited again' });

    expect(result.statusCode).toBe(200);
    expect(await pullMessageTexts(broker)).toEqual(['Original']);
  });

  test('a message has the time of the server when the phone clock is wrong', async () => {
    const { broker, driver } = await createFleet(server);

    const message = await sendMessage(driver, broker, { updatedAt: '2027-01-07T15:00:00.000Z' });

    expect(message.sentAt).toBe('2027-01-08T15:00:00.000Z');
  });

  test.each([
    [{ text: 'REQUIRED' }, { text: ' \n' }],
    [{ text: 'TOO_LONG' }, { text: 'x'.repeat(2001) }],
    [{ text: 'TEXT_INVALID' }, { text: 'a\0b' }],
    [{ photoPath: 'FILE_PATH_INVALID' }, { photoPath: 'photo.jpg' }],
    [{ recipientId: 'REQUIRED' }, { recipientId: 'Priya' }],
  ])('invalid input gets the field error %j', async (fieldErrors, fields) => {
    const { broker, driver } = await createFleet(server);

    expect(await driver.pushRecord(buildMessage(broker, fields))).toMatchObject({ statusCode: 422, fieldErrors });
  });

  test('a refused message does not block the rest of its batch', async () => {
    const { broker, driver } = await createFleet(server);
    const records = [
      buildMessage(broker, { text: 'First' }),
      buildMessage(driver),
      buildMessage(broker, { text: 'Last' }),
    ];

    const { results } = await driver.fetchBody('POST', '/sync/push', { records });

    expect(results.map((result) => result.statusCode)).toEqual([200, 403, 200]);
    expect(await pullMessageTexts(broker)).toEqual(['First', 'Last']);
  });

  test('a message to a deactivated member is refused', async () => {
    const { broker, driver } = await createFleet(server);
    await broker.fetchBody('POST', `/users/${driver.user.id}/deactivate`);

    expect(await broker.pushRecord(buildMessage(driver))).toMatchObject({
      statusCode: 409,
      code: 'RECIPIENT_DEACTIVATED',
    });
  });

  test('a read-only organisation gets 402', async () => {
    const fleet = await createFleet(server);
    await setSubscription(fleet, 'canceled');

    await expect(sendMessage(fleet.driver, fleet.broker)).rejects.toThrow('returned 402');
  });

  test('an upload after its message clears missingFileIds in the next pull', async () => {
    const { broker, driver } = await createFleet(server);
    const fileId = randomUUID();
    const message = await sendMessage(driver, broker, { photoPath: `files/${fileId}` });
    const { cursor } = await broker.pullChanges();

    await driver.fetchBody('PUT', `/files/${fileId}`, await buildJpeg());

    expect(message.missingFileIds).toEqual([fileId]);
    expect((await broker.pullChanges(cursor)).records).toEqual([{ ...message, missingFileIds: [] }]);
  });
});

describe('read markers', () => {
  test('a marker leaves later messages unread, and reaches the sender', async () => {
    const { broker, driver } = await createFleet(server);
    const message = await sendMessage(broker, driver);
    await sendTexts(broker, driver, ['Second', 'Third']);

    const result = await driver.pushRecord(buildReadMarker(message));

    expect(result.record.unreadCount).toBe(2);
    expect(await broker.pullRecords('conversation')).toMatchObject([{ contactReadSequence: message.sequence }]);
  });

  test('an older marker does not make messages unread again', async () => {
    const { broker, driver } = await createFleet(server);
    const firstMessage = await sendMessage(broker, driver);
    await driver.pushRecord(buildReadMarker(await sendMessage(broker, driver)));

    const result = await driver.pushRecord(buildReadMarker(firstMessage));

    expect(result.record.unreadCount).toBe(0);
  });

  test('a marker past the last message does not cover future messages', async () => {
    const { broker, driver } = await createFleet(server);
    const message = await sendMessage(broker, driver);
    await driver.pushRecord(buildReadMarker(message, { readSequence: Number.MAX_SAFE_INTEGER }));

    await sendMessage(broker, driver);

    expect(await driver.pullRecords('conversation')).toMatchObject([{ unreadCount: 1 }]);
  });
});

describe.each([
  ['a second broker', (fleet) => inviteMember(fleet.broker, 'broker')],
  ['another driver', (fleet) => inviteMember(fleet.broker, 'driver')],
  ['a mechanic', (fleet) => inviteMember(fleet.broker, 'mechanic')],
  ['the broker of another organisation', () => signUpBroker(server)],
])('%s', (_name, createOutsider) => {
  async function createPrivateConversation() {
    const fleet = await createFleet(server);
    return { ...fleet, outsider: await createOutsider(fleet), message: await sendPhoto(fleet.driver, fleet.broker) };
  }

  test('pulls nothing of a conversation between others, not even a tombstone', async () => {
    const { outsider } = await createPrivateConversation();

    const { records } = await outsider.pullChanges();

    expect(records.filter(({ type }) => type === 'message' || type === 'conversation')).toEqual([]);
  });

  test('cannot download a photo that its recipient can', async () => {
    const { broker, outsider, message } = await createPrivateConversation();

    expect((await broker.sendRequest('GET', `/${message.photoPath}`)).statusCode).toBe(200);
    expect((await outsider.sendRequest('GET', `/${message.photoPath}`)).statusCode).toBe(404);
    expect((await outsider.sendRequest('GET', `/${message.photoPath}?variant=thumbnail`)).statusCode).toBe(404);
  });

  test('gets 403 and no record for pushing its message id, photo or read marker', async () => {
    const { broker, outsider, message } = await createPrivateConversation();
    const records = [
      buildMessage(broker, { id: message.id }),
      buildMessage(broker, { photoPath: message.photoPath }),
      buildReadMarker(message),
    ];

    const { results } = await outsider.fetchBody('POST', '/sync/push', { records });

    expect(results.map((result) => result.statusCode)).toEqual([403, 403, 403]);
    expect(results.filter((result) => 'record' in result)).toEqual([]);
  });
});

describe('a driver', () => {
  test.each(['driver', 'mechanic'])('cannot message a %s', async (role) => {
    const { broker, driver } = await createFleet(server);

    const result = await driver.pushRecord(buildMessage(await inviteMember(broker, role)));

    expect(result.statusCode).toBe(403);
  });

  test('cannot send as another user', async () => {
    const { broker, driver } = await createFleet(server);
    const colleague = await inviteMember(broker, 'driver');

    expect((await driver.pushRecord(buildMessage(broker, { senderId: colleague.user.id }))).statusCode).toBe(403);
  });

  test('cannot delete a sent message', async () => {
    const { broker, driver } = await createFleet(server);
    const { id } = await sendMessage(driver, broker);

    expect((await driver.pushRecord(buildMessage(broker, { id, deleted: true }))).statusCode).toBe(403);
  });
});

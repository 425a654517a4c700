import { randomUUID } from 'node:crypto';
import { TEST_NOW } from './test-fleet.ts';

/** The fields that a sender enters. */
export function buildMessageInput(recipient, fields = {}) {
  return { recipientId: recipient.user.id, text: 'Rack 2 is down', photoPath: null, loadLink: null, ...fields };
}

/** A message as `POST /sync/push` takes it. */
export function buildMessage(recipient, fields = {}) {
  return { type: 'message', id: randomUUID(), updatedAt: TEST_NOW, ...buildMessageInput(recipient, fields) };
}

/** Pushes a message and returns the server's record. */
export async function sendMessage(sender, recipient, fields = {}) {
  const result = await sender.pushRecord(buildMessage(recipient, fields));
  if (result.statusCode !== 200) {
    throw new Error(`Message push returned ${JSON.stringify(result)}`);
  }
  return result.record;
}

/** Pushes one message for each of `texts`, in one request. */
export function sendTexts(sender, recipient, texts) {
  return sender.fetchBody('POST', '/sync/push', { records: texts.map((text) => buildMessage(recipient, { text })) });
}

/** "Message 1", "Message 2" and so on. */
export function buildNumberedTexts(count) {
  return Array.from({ length: count }, (_, index) => `Message ${index + 1}`);
}

/** The recipient's read marker for `message`, as `POST /sync/push` takes it. */
export function buildReadMarker(message, fields = {}) {
  const marker = { contactId: message.senderId, readSequence: message.sequence };
  return { type: 'conversation', id: message.conversationId, updatedAt: TEST_NOW, ...marker, ...fields };
}

export async function pullMessageTexts(client) {
  const messages = await client.pullRecords('message');
  return messages.sort((first, second) => first.sequence - second.sequence).map((message) => message.text);
}

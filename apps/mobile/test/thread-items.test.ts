import { expect, test } from 'vitest';
import { buildThreadItems } from '../src/features/chat/thread-items.ts';

const CONTEXT = { userId: 'driver', timeZone: 'America/Toronto', contactReadSequence: 1, hasSyncFailed: false };

/** Takes and returns messages oldest first. */
function buildItems(messageFields) {
  const defaults = { senderId: 'driver', sentAt: '2027-01-08T15:00:00.000Z', syncState: 'synced', outboxEntry: null };
  const messages = messageFields.map((fields, index) => ({ ...defaults, sequence: index + 1, ...fields }));
  return buildThreadItems(messages.reverse(), CONTEXT).reverse();
}

test('a day starts at midnight in the time zone of the organisation', () => {
  const items = buildItems([
    { sentAt: '2027-01-07T23:00:00.000Z' },
    { sentAt: '2027-01-08T04:59:00.000Z' },
    { sentAt: '2027-01-08T05:00:00.000Z' },
  ]);

  expect(items.map((item) => item.isFirstOfDay)).toEqual([true, false, true]);
});

test('a gap of more than five minutes ends a group', () => {
  const times = ['2027-01-08T15:00:00.000Z', '2027-01-08T15:05:00.000Z', '2027-01-08T15:10:01.000Z'];

  const items = buildItems(times.map((sentAt) => ({ senderId: 'broker', sentAt })));

  expect(items.map((item) => item.isLastOfGroup)).toEqual([false, true, true]);
});

test('the status of a message follows the read marker and its sync state', () => {
  const items = buildItems([{}, {}, { senderId: 'broker' }, { syncState: 'local' }, { syncState: 'conflict' }]);

  expect(items.map((item) => item.status)).toEqual(['read', 'sent', 'received', 'pending', 'failed']);
});

test('each failed message ends a group, so that each has its own Retry', () => {
  const items = buildItems([{ syncState: 'conflict' }, { syncState: 'conflict' }]);

  expect(items.map((item) => item.isLastOfGroup)).toEqual([true, true]);
});

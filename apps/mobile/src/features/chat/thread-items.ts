import { countMillisecondsBetween, getLocalDate, MINUTE_MS, type LocalDate } from '@fuel-fleet/domain/calendar';
import type { MessageView } from '../../data/queries/chat.ts';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

export type MessageStatus = 'received' | 'pending' | 'failed' | 'sent' | 'read';

interface DatedMessage {
  message: MessageView;
  status: MessageStatus;
  date: LocalDate;
}

export interface ThreadItem extends DatedMessage {
  isFirstOfDay: boolean;
  /** A group is consecutive messages with one status. Its last message shows the time and that status. */
  isLastOfGroup: boolean;
}

interface ThreadContext {
  userId: string;
  timeZone: string;
  contactReadSequence: number;
  /** True when the server was reachable and the last sync failed all the same. */
  hasSyncFailed: boolean;
}

function getMessageStatus(message: MessageView, context: ThreadContext): MessageStatus {
  if (message.senderId !== context.userId) {
    return 'received';
  }
  if (message.syncState === 'conflict' || (message.outboxEntry !== null && context.hasSyncFailed)) {
    return 'failed';
  }
  if (message.syncState === 'local') {
    return 'pending';
  }
  return message.sequence <= context.contactReadSequence ? 'read' : 'sent';
}

function isSameGroup(older: DatedMessage, newer: DatedMessage): boolean {
  return (
    older.status !== 'failed' &&
    older.status === newer.status &&
    older.date === newer.date &&
    countMillisecondsBetween(older.message.sentAt, newer.message.sentAt) <= MAX_GROUP_GAP_MS
  );
}

/** `messages` and the result are newest first. */
export function buildThreadItems(messages: MessageView[], context: ThreadContext): ThreadItem[] {
  const items = messages.map((message): DatedMessage => ({
    message,
    status: getMessageStatus(message, context),
    date: getLocalDate(message.sentAt, context.timeZone),
  }));
  return items.map((item, index) => {
    const newerItem = items[index - 1];
    return {
      ...item,
      isFirstOfDay: items[index + 1]?.date !== item.date,
      isLastOfGroup: newerItem === undefined || !isSameGroup(item, newerItem),
    };
  });
}

import { addMilliseconds } from '@fuel-fleet/domain/calendar';
import { buildConversationId, type ConversationRecord, type MessageRecord } from '@fuel-fleet/domain/chat';
import { indexById } from '@fuel-fleet/domain/collections';
import { useMemo } from 'react';
import { combineLatest, distinctUntilChanged, map, switchMap, type Observable } from 'rxjs';
import type { Account } from '../session/account.ts';
import { useAccount } from '../session/session-context.ts';
import type { OutboxEntry, RecordEntry } from '../sync/outbox-entry.ts';
import { listRecordEntries, overlayOutbox, type SyncFields } from './outbox-overlay.ts';
import { observeRecords, unwrapRecords } from './records.ts';
import { useObservable } from './use-observable.ts';

/** Above every sequence that the server assigns, so that unsent messages come last, in queue order. */
const FIRST_UNSENT_SEQUENCE = 1e15;
/** How many of the newest messages are checked for being newer than their conversation's record. */
const RECENT_MESSAGE_COUNT = 100;

export type MessageView = MessageRecord & SyncFields<'message'>;

export interface ConversationView extends Omit<ConversationRecord, 'type'> {
  lastMessage: MessageRecord & Partial<SyncFields<'message'>>;
}

function buildUnsentMessage(senderId: string, entry: RecordEntry<'message'>): MessageRecord {
  const sentAt = addMilliseconds(entry.updatedAt, entry.clockOffsetMs);
  return {
    ...entry.input,
    type: 'message',
    id: entry.id,
    conversationId: buildConversationId(senderId, entry.input.recipientId),
    senderId,
    sequence: FIRST_UNSENT_SEQUENCE + entry.queueIndex,
    sentAt,
    updatedAt: sentAt,
    missingFileIds: [],
  };
}

/** Observes the last `limit` stored messages that match `selector`, and all unsent messages, oldest first. */
function observeLastMessages(
  { database, userId }: Account,
  query: { selector: { conversationId?: string }; limit: number },
  entries: OutboxEntry[],
): Observable<MessageView[]> {
  return database.messages.find({ ...query, sort: [{ sequenceKey: 'desc' }, { key: 'desc' }] }).$.pipe(
    map((documents) => unwrapRecords<'message'>(documents)),
    map((records) =>
      overlayOutbox('message', records, entries, (entry, record) => record ?? buildUnsentMessage(userId, entry)),
    ),
    map((messages) => messages.sort((first, second) => first.sequence - second.sequence)),
  );
}

/** Observes one page of the conversation with `contactId`, newest first, with the unsent messages. */
export function observeMessages(account: Account, contactId: string, limit: number): Observable<MessageView[]> {
  const conversationId = buildConversationId(account.userId, contactId);
  return account.outbox.observeEntries().pipe(
    switchMap((entries) => observeLastMessages(account, { selector: { conversationId }, limit }, entries)),
    map((messages) => messages.filter((message) => message.conversationId === conversationId).reverse()),
  );
}

/** Returns the conversation as the server will report it once it includes `message`. */
function appendMessage(
  userId: string,
  conversation: ConversationView | undefined,
  message: MessageView,
): ConversationView {
  const isReceived = message.recipientId === userId;
  const isCounted = conversation?.lastMessage.id === message.id;
  return {
    id: message.conversationId,
    contactId: isReceived ? message.senderId : message.recipientId,
    readSequence: conversation?.readSequence ?? 0,
    contactReadSequence: conversation?.contactReadSequence ?? 0,
    unreadCount: (conversation?.unreadCount ?? 0) + (isReceived && !isCounted ? 1 : 0),
    lastMessage: message,
  };
}

/** Adds what no pull has reflected yet: unsent read markers, and messages that are unsent or came over the socket. */
function overlayConversations(
  userId: string,
  records: ConversationRecord[],
  recentMessages: MessageView[],
  entries: OutboxEntry[],
): ConversationView[] {
  const unsentMarkers = indexById(listRecordEntries(entries, 'conversation'));
  function applyUnsentMarker(conversation: ConversationView): ConversationView {
    const readSequence = unsentMarkers.get(conversation.id)?.input.readSequence ?? 0;
    return readSequence >= conversation.lastMessage.sequence
      ? { ...conversation, readSequence, unreadCount: 0 }
      : conversation;
  }

  const conversations = indexById(records.map(applyUnsentMarker));
  for (const message of recentMessages) {
    const conversation = conversations.get(message.conversationId);
    if (conversation === undefined || message.sequence >= conversation.lastMessage.sequence) {
      conversations.set(message.conversationId, applyUnsentMarker(appendMessage(userId, conversation, message)));
    }
  }
  return [...conversations.values()].sort((first, second) => second.lastMessage.sequence - first.lastMessage.sequence);
}

/** Observes the conversations, most recent first. It reads one record for each, whatever the length of its history. */
export function observeConversations(account: Account): Observable<ConversationView[]> {
  return account.outbox
    .observeEntries()
    .pipe(
      switchMap((entries) =>
        combineLatest([
          observeRecords(account.database, 'conversation'),
          observeLastMessages(account, { selector: {}, limit: RECENT_MESSAGE_COUNT }, entries),
        ]).pipe(map(([records, messages]) => overlayConversations(account.userId, records, messages, entries))),
      ),
    );
}

function observeUnreadMessageCount(account: Account): Observable<number> {
  return observeConversations(account).pipe(
    map((conversations) => conversations.reduce((sum, conversation) => sum + conversation.unreadCount, 0)),
    distinctUntilChanged(),
  );
}

/** Returns undefined while reading. The previous page stays until the next is read. */
export function useMessages(contactId: string, limit: number): MessageView[] | undefined {
  const account = useAccount();
  const source = useMemo(() => observeMessages(account, contactId, limit), [account, contactId, limit]);
  return useObservable(source, { keepsPreviousValue: true });
}

/** Returns undefined while reading. */
export function useConversations(): ConversationView[] | undefined {
  const account = useAccount();
  return useObservable(useMemo(() => observeConversations(account), [account]));
}

export function useUnreadMessageCount(): number {
  const account = useAccount();
  return useObservable(useMemo(() => observeUnreadMessageCount(account), [account])) ?? 0;
}

import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { AppErrorCode } from '../../data/api/api-error.ts';
import { useMessages, type ConversationView } from '../../data/queries/chat.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useSyncStatus } from '../../data/queries/sync-status.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { MessageRow } from './MessageRow.tsx';
import { buildThreadItems, type ThreadItem } from './thread-items.ts';
import { ThreadSkeleton } from './ThreadSkeleton.tsx';
import { useReadMarker } from './use-read-marker.ts';

const PAGE_SIZE = 50;
/** Within this distance of the newest message, the list follows new ones. Further up, it keeps its position. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };
/** These pause the queue, and the status banner explains them, so a message is pending rather than failed. */
const PAUSE_ERROR_CODES = new Set<AppErrorCode>(['NETWORK_UNAVAILABLE', 'SUBSCRIPTION_REQUIRED', 'SESSION_EXPIRED']);

interface MessageListProps {
  contactId: string;
  contactName: string;
  /** Undefined before the first message. */
  conversation: ConversationView | undefined;
}

export function MessageList({ contactId, contactName, conversation }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { timeZone } = useReferenceData().organisation;
  const { errorCode } = useSyncStatus();
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const messages = useMessages(contactId, limit);
  const { contactReadSequence = 0, unreadCount = 0 } = conversation ?? {};
  useReadMarker(contactId, messages, unreadCount > 0);

  const hasSyncFailed = errorCode !== null && !PAUSE_ERROR_CODES.has(errorCode);
  const items = useMemo(
    () => messages && buildThreadItems(messages, { userId, timeZone, contactReadSequence, hasSyncFailed }),
    [messages, userId, timeZone, contactReadSequence, hasSyncFailed],
  );

  const justSentId = messages?.[0]?.senderId === userId ? messages[0].id : undefined;
  useEffect(() => {
    if (justSentId !== undefined) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [justSentId]);

  if (items === undefined) {
    return <ThreadSkeleton />;
  }
  if (items.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon={MessageCircle}
          title={t('chat.list.emptyTitle')}
          message={t('chat.thread.emptyMessage', { name: contactName })}
        />
      </ScrollContent>
    );
  }
  return (
    <FlatList
      ref={listRef}
      inverted
      data={items}
      keyExtractor={(item) => item.message.id}
      renderItem={({ item }) => <MessageRow item={item} contactName={contactName} />}
      initialNumToRender={16}
      onEndReached={items.length >= limit ? () => setLimit(limit + PAGE_SIZE) : undefined}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      // Keeps the scroll anchor's view attached on Android, where clipping is the default.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});

import { countDaysBetween, getLocalDate, type Instant } from '@fuel-fleet/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatMessagePreview } from './message-preview.ts';
import type { ConversationView } from '../data/queries/chat.ts';
import { useReferenceData } from '../data/queries/reference-data.ts';
import { useAccount } from '../data/session/session-context.ts';
import { useFormatter } from '../i18n/formatter-context.ts';
import { useAppNavigation } from '../routes/routes.ts';
import { Avatar } from '../ui/Avatar.tsx';
import { CountBadge } from '../ui/Badge.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { Text } from '../ui/Text.tsx';
import { useIsCompactLayout } from '../ui/theme.ts';
import { SPACING } from '../ui/tokens.ts';
import { Touchable } from '../ui/Touchable.tsx';
import { UnsentLabel } from './UnsentLabel.tsx';

const UNSENT_STATUSES = { local: 'pending', conflict: 'failed', synced: undefined } as const;

/** "6:42 a.m.", "Yesterday" or "Jan 5" */
function useShortTime(instant: Instant): string {
  const formatter = useFormatter();
  const { clock } = useAccount();
  const { timeZone } = useReferenceData().organisation;
  const date = getLocalDate(instant, timeZone);
  const ageDays = countDaysBetween(date, getLocalDate(clock.getNow(), timeZone));
  if (ageDays <= 0) {
    return formatter.formatTime(instant);
  }
  return ageDays === 1 ? formatter.formatRelativeDay(date) : formatter.formatDate(date);
}

export function ConversationRow({ conversation, name }: { conversation: ConversationView; name: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompactLayout = useIsCompactLayout();
  const { contactId, lastMessage, unreadCount } = conversation;
  const time = useShortTime(lastMessage.sentAt);
  const isUnread = unreadCount > 0;
  const unsentStatus = UNSENT_STATUSES[lastMessage.syncState ?? 'synced'];
  const content = formatMessagePreview(t, lastMessage);
  const preview = lastMessage.senderId === contactId ? content : t('chat.list.ownPreview', { preview: content });
  const labelParts = [
    name,
    isUnread && t('chat.list.unreadCount', { count: unreadCount }),
    preview,
    unsentStatus ? t(`chat.status.${unsentStatus}`) : time,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', { userId: contactId })}
    >
      <Row gap="md" style={styles.row}>
        {!isCompactLayout && <Avatar fullName={name} size={48} />}
        <Column gap="xxs" isFlexible>
          <Row justify="space-between" canWrap={isCompactLayout} style={styles.heading}>
            <Text weight={isUnread ? 'bold' : 'semibold'} numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            {unsentStatus ? (
              <UnsentLabel status={unsentStatus} />
            ) : (
              <Text
                variant="secondary"
                weight={isUnread ? 'semibold' : 'regular'}
                color={isUnread ? 'primary' : 'textSecondary'}
              >
                {time}
              </Text>
            )}
          </Row>
          <Row>
            <Text variant="secondary" color={isUnread ? 'text' : 'textSecondary'} numberOfLines={2} isFlexible>
              {preview}
            </Text>
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: { rowGap: 0 },
  name: { flexShrink: 1 },
});

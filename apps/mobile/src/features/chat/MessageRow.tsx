import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UnsentLabel } from '../../components/UnsentLabel.tsx';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles, useIsCompactLayout } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';
import { FailedMessageActions } from './FailedMessageActions.tsx';
import { MessageLoadLink, MessagePhoto } from './MessageAttachments.tsx';
import type { ThreadItem } from './thread-items.ts';

const BUBBLE_TAIL_RADIUS = 6;
/** The free space beside a bubble, which tells the two sides apart. */
const BUBBLE_INDENT = '18%';
const COMPACT_BUBBLE_INDENT = SPACING.lg;

function MessageFooter({ item: { message, status } }: { item: ThreadItem }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (status === 'failed') {
    return <FailedMessageActions message={message} />;
  }
  if (status === 'pending') {
    return <UnsentLabel status="pending" />;
  }
  return (
    <Text variant="secondary" color="textSecondary">
      {joinDetails(formatter.formatTime(message.sentAt), status !== 'received' && t(`chat.status.${status}`))}
    </Text>
  );
}

export function MessageRow({ item, contactName }: { item: ThreadItem; contactName: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const { text, photoPath, loadLink, missingFileIds, syncState } = item.message;
  const isOwn = item.status !== 'received';
  const indent = useIsCompactLayout() ? COMPACT_BUBBLE_INDENT : BUBBLE_INDENT;
  return (
    <View>
      {item.isFirstOfDay && (
        <Text variant="secondary" color="textSecondary" align="center" role="heading" style={styles.day}>
          {formatter.formatRelativeDay(item.date)}
        </Text>
      )}
      <Column
        gap="xs"
        align={isOwn ? 'flex-end' : 'flex-start'}
        style={[
          styles.message,
          isOwn ? { marginLeft: indent } : { marginRight: indent },
          item.isLastOfGroup && styles.groupEnd,
        ]}
      >
        {loadLink !== null && <MessageLoadLink loadLink={loadLink} />}
        {photoPath !== null && (
          <MessagePhoto photoPath={photoPath} isAwaitingUpload={!isOwn && missingFileIds.length > 0} />
        )}
        {text !== null && (
          <View
            style={[
              styles.bubble,
              isOwn ? styles.ownBubble : styles.contactBubble,
              isOwn && syncState !== 'synced' && styles.unsent,
            ]}
          >
            <Text
              selectable
              color={isOwn ? 'onPrimary' : 'text'}
              aria-label={t(isOwn ? 'chat.thread.ownTextLabel' : 'chat.thread.contactTextLabel', {
                name: contactName,
                text,
              })}
            >
              {text}
            </Text>
          </View>
        )}
        {item.isLastOfGroup && <MessageFooter item={item} />}
      </Column>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  day: { paddingVertical: SPACING.sm },
  message: { paddingTop: SPACING.xs },
  groupEnd: { paddingBottom: SPACING.sm },
  bubble: { maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS.hero },
  ownBubble: { borderBottomRightRadius: BUBBLE_TAIL_RADIUS, backgroundColor: colors.primary },
  contactBubble: { borderBottomLeftRadius: BUBBLE_TAIL_RADIUS, backgroundColor: colors.surface },
  unsent: { opacity: 0.82 },
}));

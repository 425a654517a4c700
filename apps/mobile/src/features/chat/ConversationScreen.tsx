import { buildConversationId } from '@fuel-fleet/domain/chat';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AbsentRecordScreen } from '../../components/AbsentRecordScreen.tsx';
import { getContactName } from '../../components/contact-name.ts';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useConversations, type ConversationView } from '../../data/queries/chat.ts';
import { useContacts, type Contact } from '../../data/queries/contacts.ts';
import { useAccount } from '../../data/session/session-context.ts';
import type { MessagePrefill } from '../../routes/chat.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Banner, BannerMessageVisibilityContext } from '../../ui/Banner.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { createStyles, useIsNarrowLayout } from '../../ui/theme.ts';
import { MAX_FOOTER_FONT_SCALE, SPACING } from '../../ui/tokens.ts';
import { Composer } from './Composer.tsx';
import { MessageList } from './MessageList.tsx';
import { ThreadSkeleton } from './ThreadSkeleton.tsx';

interface ThreadProps {
  contactId: string;
  contact: Contact | undefined;
  conversation: ConversationView | undefined;
  prefill: MessagePrefill | undefined;
}

/** The whole screen shrinks above the keyboard. A `Screen` footer would slide over the newest messages instead. */
function Thread({ contactId, contact, conversation, prefill }: ThreadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  const isNarrowLayout = useIsNarrowLayout();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const contactName = getContactName(t, contact);
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={SPACING.md - paddingBottom} style={styles.frame}>
      <Screen header={<ScreenHeader title={contactName} />}>
        {/* On a small phone, the banner and the keyboard together leave no room for messages. */}
        <BannerMessageVisibilityContext value={!isNarrowLayout}>
          <View style={styles.banner}>{!isKeyboardVisible && <StatusBanner />}</View>
        </BannerMessageVisibilityContext>
        <Column isFlexible>
          <MessageList contactId={contactId} contactName={contactName} conversation={conversation} />
        </Column>
        <View style={[styles.composer, { paddingBottom }]}>
          {contact?.active ? (
            <Composer contactId={contactId} prefill={prefill} />
          ) : (
            <Banner
              icon={UserX}
              title={t('chat.thread.contactLeft')}
              message={t('chat.thread.contactLeftMessage')}
              maxFontScale={MAX_FOOTER_FONT_SCALE}
            />
          )}
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

export function ConversationScreen({ route: { params } }: RouteProps<'Conversation'>): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const contacts = useContacts();
  const conversations = useConversations();
  if (contacts === undefined || conversations === undefined) {
    return (
      <Screen header={<ScreenHeader title="" />}>
        <ThreadSkeleton />
      </Screen>
    );
  }

  const conversationId = 'userId' in params ? buildConversationId(userId, params.userId) : params.conversationId;
  const conversation = conversations.find(({ id }) => id === conversationId);
  // A conversation has no record before its first message, and a push can be opened before the pull that brings one.
  const contactId =
    conversation?.contactId ?? [...contacts.keys()].find((id) => buildConversationId(userId, id) === conversationId);
  if (contactId === undefined) {
    return (
      <AbsentRecordScreen
        recordId={conversationId}
        title={t('tabs.Chat')}
        missingState={{
          icon: MessageCircleOff,
          title: t('chat.thread.missingTitle'),
          message: t('chat.thread.missingMessage'),
        }}
      />
    );
  }
  return (
    <Thread
      key={contactId}
      contactId={contactId}
      contact={contacts.get(contactId)}
      conversation={conversation}
      prefill={params.prefill}
    />
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.surface },
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  composer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

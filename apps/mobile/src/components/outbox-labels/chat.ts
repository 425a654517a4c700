import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ChatOutboxInputs } from '../../data/sync/outbox-types/chat.ts';
import { formatMessagePreview } from '../message-preview.ts';
import type { OutboxLabelBuilders } from './outbox-label.ts';

export const CHAT_OUTBOX_LABELS: OutboxLabelBuilders<ChatOutboxInputs> = {
  message(message, { t, referenceData }) {
    // Only brokers have other members' `user` records, and everyone else writes to a broker.
    const recipient = referenceData.users.get(message.recipientId);
    return {
      icon: MessageCircle,
      title: recipient ? t('chat.outbox.messageTo', { name: recipient.fullName }) : t('chat.outbox.messageToBroker'),
      detail: formatMessagePreview(t, message),
    };
  },
  conversation: (_marker, { t }) => ({
    icon: CheckCheck,
    title: t('chat.outbox.readMarker'),
    detail: t('chat.outbox.readMarkerDetail'),
  }),
};

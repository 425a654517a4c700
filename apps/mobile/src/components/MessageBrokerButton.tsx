import type { LoadLink } from '@fuel-fleet/domain/chat';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button.tsx';
import { useStartConversation } from './use-start-conversation.ts';

/** Opens the conversation with a broker, with a link to `load` attached to the next message. */
export function MessageBrokerButton({ load: { id, bolNumber } }: { load: LoadLink }): ReactNode {
  const { t } = useTranslation();
  const startConversation = useStartConversation();
  return (
    <Button
      variant="secondary"
      icon={MessageCircle}
      label={t('chat.messageBroker')}
      onPress={() => void startConversation({ loadLink: { id, bolNumber } })}
    />
  );
}

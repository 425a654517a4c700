import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getContactName } from '../../components/contact-name.ts';
import { ConversationRow } from '../../components/ConversationRow.tsx';
import { useConversations } from '../../data/queries/chat.ts';
import { useContacts } from '../../data/queries/contacts.ts';
import { ListCard } from '../../ui/Card.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';

/** A mechanic's conversations, one per broker. Renders nothing while there are none. */
export function LatestMessages(): ReactNode {
  const { t } = useTranslation();
  const contacts = useContacts();
  const conversations = useConversations() ?? [];
  if (contacts === undefined || conversations.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('chat.repairs.home.latestMessages')} />
      <ListCard>
        {conversations.map((conversation) => (
          <ConversationRow
            key={conversation.id}
            conversation={conversation}
            name={getContactName(t, contacts.get(conversation.contactId))}
          />
        ))}
      </ListCard>
    </>
  );
}

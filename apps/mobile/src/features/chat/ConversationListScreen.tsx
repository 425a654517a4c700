import { filterBySearch } from '@fuel-fleet/domain/text-search';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getContactName } from '../../components/contact-name.ts';
import { ConversationRow } from '../../components/ConversationRow.tsx';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { TabHeader } from '../../components/TabHeader.tsx';
import { useStartConversation } from '../../components/use-start-conversation.ts';
import { useConversations, type ConversationView } from '../../data/queries/chat.ts';
import { useContacts } from '../../data/queries/contacts.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { EmptyState, NoResults } from '../../ui/EmptyState.tsx';
import { FloatingButton } from '../../ui/FloatingButton.tsx';
import { GroupedList } from '../../ui/GroupedList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';

const MAX_ROWS_WITHOUT_SEARCH = 5;

export function ConversationListScreen(): ReactNode {
  const { t } = useTranslation();
  const { role, syncEngine } = useAccount();
  const startConversation = useStartConversation();
  const contacts = useContacts();
  const conversations = useConversations();
  const [query, setQuery] = useState('');
  const isLoading = contacts === undefined || conversations === undefined;
  const getName = (conversation: ConversationView): string => getContactName(t, contacts?.get(conversation.contactId));
  const hasSearch = (conversations?.length ?? 0) > MAX_ROWS_WITHOUT_SEARCH;

  function renderEmptyState(): ReactNode {
    if (isLoading) {
      return <ListSkeleton />;
    }
    if (conversations.length > 0) {
      return <NoResults onClear={() => setQuery('')} />;
    }
    const message = t(role === 'broker' ? 'chat.list.emptyBrokerMessage' : 'chat.list.emptyMemberMessage');
    return <EmptyState icon={MessageCircle} title={t('chat.list.emptyTitle')} message={message} />;
  }

  return (
    <Screen
      header={<TabHeader title={t('tabs.Chat')} />}
      toolbar={hasSearch && <SearchField placeholder={t('common.search')} value={query} onChangeText={setQuery} />}
      floatingButton={
        <FloatingButton icon={SquarePen} label={t('chat.newMessage')} onPress={() => void startConversation()} />
      }
    >
      <GroupedList
        groups={[{ key: 'conversations', items: isLoading ? [] : filterBySearch(conversations, query, getName) }]}
        getItemKey={(conversation) => conversation.id}
        renderItem={(conversation) => <ConversationRow conversation={conversation} name={getName(conversation)} />}
        header={<StatusBanner />}
        empty={renderEmptyState()}
        onRefresh={() => syncEngine.synchronize()}
      />
    </Screen>
  );
}

import { filterBySearch } from '@fuel-fleet/domain/text-search';
import type { Role } from '@fuel-fleet/domain/users';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useContacts, type Contact } from '../../data/queries/contacts.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Button } from '../../ui/Button.tsx';
import { EmptyState, NoResults } from '../../ui/EmptyState.tsx';
import { GroupedList } from '../../ui/GroupedList.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';

const GROUP_ROLES: Role[] = ['driver', 'mechanic', 'broker'];

function getFullName(contact: Contact): string {
  return contact.fullName;
}

export function NewConversationScreen({ navigation, route }: RouteProps<'NewConversation'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isBroker = useAccount().role === 'broker';
  const contacts = useContacts();
  const [query, setQuery] = useState('');
  const activeContacts = [...(contacts?.values() ?? [])].filter((contact) => contact.active);
  const matches = formatter.sortByName(filterBySearch(activeContacts, query, getFullName), getFullName);
  const groups = GROUP_ROLES.map((role) => ({
    key: role,
    title: t(`chat.contacts.${role}`),
    items: matches.filter((contact) => contact.role === role),
  }));

  function renderEmptyState(): ReactNode {
    if (contacts === undefined) {
      return <ListSkeleton />;
    }
    if (activeContacts.length > 0) {
      return <NoResults onClear={() => setQuery('')} />;
    }
    return (
      <EmptyState icon={UserPlus} title={t('chat.contacts.emptyTitle')} message={t('chat.contacts.emptyMessage')}>
        {isBroker && <Button label={t('chat.contacts.invite')} onPress={() => navigation.replace('Invite')} />}
      </EmptyState>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('chat.newMessage')} isForm />}
      toolbar={
        activeContacts.length > 0 && (
          <SearchField placeholder={t('common.search')} value={query} onChangeText={setQuery} />
        )
      }
    >
      <GroupedList
        groups={groups}
        getItemKey={(contact) => contact.id}
        renderItem={({ id, fullName }) => (
          <ListRow
            title={fullName}
            leading={<Avatar fullName={fullName} size={40} />}
            onPress={() => navigation.replace('Conversation', { userId: id, prefill: route.params.prefill })}
          />
        )}
        header={<StatusBanner />}
        empty={renderEmptyState()}
      />
    </Screen>
  );
}

import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/session/session-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Badge } from '../../ui/Badge.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { SEGMENT_ICONS } from './segments.ts';
import type { FleetItem } from './use-fleet-items.ts';

export function FleetItemRow({ item }: { item: FleetItem }): ReactNode {
  const { record, title, subtitle } = item;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId } = useAccount();
  switch (record.type) {
    case 'user':
      return (
        <ListRow
          title={title}
          subtitle={subtitle}
          leading={<Avatar fullName={record.fullName} />}
          trailing={record.id === userId && <Badge tone="primary" label={t('fleet.member.you')} />}
          onPress={() => navigation.navigate('Member', { userId: record.id })}
        />
      );
    case 'invite':
      return (
        <ListRow
          title={title}
          subtitle={subtitle}
          leading={<IconTile icon={Ticket} tone="info" />}
          onPress={() => navigation.navigate('InviteDetail', { inviteId: record.id })}
        />
      );
    default:
      return (
        <ListRow
          title={title}
          subtitle={subtitle}
          leading={<IconTile icon={SEGMENT_ICONS[record.type]} tone={record.active ? 'primary' : 'neutral'} />}
          onPress={() => navigation.navigate('FleetRecordForm', { type: record.type, recordId: record.id })}
        />
      );
  }
}

import type { ImportKind } from '@fuel-fleet/domain/imports';
import Building from 'lucide-react-native/icons/building';
import Fuel from 'lucide-react-native/icons/fuel';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import type { RouteProps } from '../../routes/routes.ts';
import { GroupedList } from '../../ui/GroupedList.tsx';
import { IconTile, type IconComponent } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ChooseFileStep } from './ChooseFileStep.tsx';

const KIND_ICONS: Record<ImportKind, IconComponent> = {
  terminals: Warehouse,
  stations: Fuel,
  rates: Grid3x3,
  'customer-prices': Tag,
  trucks: Truck,
  drivers: Users,
  companies: Building,
  zones: MapPin,
};

export function ImportScreen({ navigation, route: { params } }: RouteProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  if (params !== undefined) {
    return <ChooseFileStep kind={params.kind} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('imports.title')} />}>
      <GroupedList<ImportKind>
        groups={[
          { key: 'routes', title: t('imports.inOrder'), items: ['terminals', 'stations', 'rates', 'customer-prices'] },
          { key: 'others', title: t('imports.otherLists'), items: ['trucks', 'drivers', 'companies', 'zones'] },
        ]}
        getItemKey={(kind) => kind}
        renderItem={(kind) => (
          <ListRow
            leading={<IconTile icon={KIND_ICONS[kind]} />}
            title={t(`imports.kind.${kind}.name`)}
            subtitle={t(`imports.kind.${kind}.summary`)}
            onPress={() => navigation.push('Import', { kind })}
          />
        )}
        header={<StatusBanner offlineMessage={t('imports.offline')} />}
      />
    </Screen>
  );
}

import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Receipt from 'lucide-react-native/icons/receipt';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/routes.ts';
import { ActionTile } from '../../ui/ActionTile.tsx';
import { Column, EqualColumns } from '../../ui/layout.tsx';

const TILE_ROWS = [
  [
    { route: 'ScheduleBuilder', icon: CalendarDays },
    { route: 'Rates', icon: Grid },
    { route: 'Expenses', icon: Receipt },
  ],
  [
    { route: 'RepairRequests', icon: Wrench },
    { route: 'LoadSearch', icon: Search },
    { route: 'Invite', icon: UserPlus },
  ],
  [
    { route: 'Insights', icon: ChartColumn },
    { route: 'Import', icon: FileSpreadsheet },
    { route: 'Billing', icon: CreditCard },
  ],
] as const;

/** Links to the broker's screens that have no tab. */
export function ManageTiles(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Column gap="sm">
      {TILE_ROWS.map((tiles) => (
        <EqualColumns key={tiles[0].route}>
          {tiles.map(({ route, icon }) => (
            <ActionTile
              key={route}
              icon={icon}
              label={t(`dashboard.tiles.${route}`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </EqualColumns>
      ))}
    </Column>
  );
}

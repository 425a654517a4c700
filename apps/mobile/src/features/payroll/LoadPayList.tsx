import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { groupItems } from '@fuel-fleet/domain/collections';
import { isLateLoad } from '@fuel-fleet/domain/pay-statements';
import type { PayWeekStatus } from '@fuel-fleet/domain/pay-weeks';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { capitalizeFirstLetter } from '../../i18n/formatter.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { GroupedList, type ListGroup } from '../../ui/GroupedList.tsx';
import type { RefreshHandler } from '../../ui/use-refresh-control.tsx';
import { LoadPayRow, type ListedLoad } from './LoadPayRow.tsx';

interface LoadPayListProps {
  weekStart: LocalDate;
  status: PayWeekStatus;
  /** Newest first. */
  approvedLoads: ListedLoad[];
  pendingLoads?: ListedLoad[];
  header: ReactNode;
  footer?: ReactNode;
  onOpenLoad: (loadId: string) => void;
  onRefresh: RefreshHandler;
}

/** One driver's loads in a pay week, by day. A late load is under its own date. */
export function LoadPayList({
  weekStart,
  status,
  approvedLoads,
  pendingLoads = [],
  onOpenLoad,
  ...listProps
}: LoadPayListProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dayGroups = [...groupItems(approvedLoads, (load) => load.localDate)].map(
    ([localDate, items]): ListGroup<ListedLoad> => ({
      key: localDate,
      title: capitalizeFirstLetter(formatter.formatWeekdayAndDate(localDate)),
      detail: isLateLoad({ localDate }, weekStart) ? t('payroll.week.lateLoad') : undefined,
      items,
    }),
  );
  const pendingGroup = {
    key: 'pending',
    title: t('payroll.week.pending'),
    detail: t('payroll.week.pendingDetail'),
    items: pendingLoads,
  };
  return (
    <GroupedList
      {...listProps}
      groups={[...dayGroups, pendingGroup]}
      getItemKey={(load) => load.id}
      renderItem={(load) => <LoadPayRow load={load} onPress={() => onOpenLoad(load.id)} />}
      empty={
        <EmptyState
          icon={Truck}
          title={t('payroll.week.emptyTitle')}
          message={t(status === 'open' ? 'payroll.week.emptyMessage' : 'payroll.week.emptyClosedMessage')}
        />
      }
    />
  );
}

import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { sumMoney } from '@fuel-fleet/domain/money';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import type { LoadView } from '../../data/queries/loads.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import type { DriverWeek } from '../../data/queries/weekly-pay.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { LoadPayList } from './LoadPayList.tsx';
import type { ListedLoad } from './LoadPayRow.tsx';
import { PaySkeleton } from './PaySkeleton.tsx';
import { StatementCard } from './StatementCard.tsx';
import { WeekPayHero } from './WeekPayHero.tsx';
import { AdjustmentLines, WeekTotalsCard } from './WeekTotalsCard.tsx';

function PendingPayBanner({ loads }: { loads: LoadView[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const amounts = loads.flatMap((load) => load.pay?.payAmount ?? []);
  const unratedCount = loads.length - amounts.length;
  return (
    <Banner
      tone="info"
      icon={Clock}
      title={
        amounts.length === 0
          ? t('payroll.week.pending')
          : t('payroll.week.pendingAmount', { amount: formatter.formatMoney(sumMoney(amounts)) })
      }
      message={joinDetails(
        t('payroll.week.pendingCount', { count: loads.length }),
        unratedCount > 0 && t('payroll.week.unratedCount', { count: unratedCount }),
      )}
      onPress={() => navigation.navigate('Tabs', { screen: 'Loads' })}
    />
  );
}

interface DriverWeekViewProps {
  weekStart: LocalDate;
  week: DriverWeek | undefined;
  /** Shown above the loads. */
  children?: ReactNode;
}

/** The signed-in driver's week. It reads only the phone's database, so it works offline. */
export function DriverWeekView({ weekStart, week, children }: DriverWeekViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { syncEngine, userId } = useAccount();
  const { stations } = useReferenceData();
  if (week === undefined) {
    return <PaySkeleton />;
  }

  const { pay, tax, statement } = week;
  const toListedLoad = (load: LoadView): ListedLoad => ({
    ...load,
    stationName: stations.get(load.stationId)?.name ?? t('common.removed'),
  });
  const approvedLoads = week.approvedLoads.map(toListedLoad);
  return (
    <LoadPayList
      weekStart={weekStart}
      status={week.status}
      approvedLoads={approvedLoads}
      pendingLoads={week.pendingLoads.map(toListedLoad)}
      onOpenLoad={(loadId) => navigation.navigate('LoadDetail', { loadId })}
      onRefresh={() => syncEngine.synchronize()}
      header={
        <>
          <StatusBanner />
          <WeekPayHero
            weekStart={weekStart}
            total={pay.total}
            tax={tax}
            hasStatement={statement !== undefined}
            loads={approvedLoads}
          />
          <WeekTotalsCard pay={pay} tax={tax} loadCount={approvedLoads.length}>
            <AdjustmentLines adjustments={week.adjustments} />
          </WeekTotalsCard>
          {week.pendingLoads.length > 0 && <PendingPayBanner loads={week.pendingLoads} />}
          {statement && <StatementCard statement={statement} weekStart={weekStart} driverId={userId} />}
          {children}
        </>
      }
    />
  );
}

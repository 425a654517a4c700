import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { getSignedAmount } from '@fuel-fleet/domain/pay';
import type { DriverPayrollReport } from '@fuel-fleet/domain/payroll';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekPicker } from '../../components/WeekPicker.tsx';
import { useReport, type Report } from '../../data/api/use-report.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation, type RouteProps } from '../../routes/routes.ts';
import { ListCard } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import type { RefreshHandler } from '../../ui/use-refresh-control.tsx';
import { AmountListRow } from './AmountListRow.tsx';
import { LoadPayList } from './LoadPayList.tsx';
import type { ListedLoad } from './LoadPayRow.tsx';
import { PayrollActions } from './PayrollActions.tsx';
import { PendingLoadsBanner } from './PendingLoadsBanner.tsx';
import { ReportBanner, ReportGate } from '../../components/ReportGate.tsx';
import { StatementCard } from './StatementCard.tsx';
import { WeekPayHero } from './WeekPayHero.tsx';
import { AdjustmentTotals, WeekTotalsCard } from './WeekTotalsCard.tsx';

function AdjustmentSection({ payroll }: { payroll: DriverPayrollReport }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  return (
    <Column gap="sm">
      <SectionHeader title={t('payroll.adjustment.listTitle')} />
      <ListCard>
        {payroll.adjustments.map((adjustment) => (
          <AmountListRow
            key={adjustment.id}
            title={adjustment.label}
            subtitle={
              adjustment.repeatUntil === null
                ? t('payroll.adjustment.oneOff')
                : t('payroll.adjustment.recurring', { date: formatter.formatDate(adjustment.repeatUntil) })
            }
            kind="adjustment"
            amount={getSignedAmount(adjustment)}
            onPress={
              payroll.status === 'open' ? () => navigation.navigate('EditAdjustment', { adjustment }) : undefined
            }
          />
        ))}
      </ListCard>
    </Column>
  );
}

interface BreakdownProps {
  weekStart: LocalDate;
  report: Report<DriverPayrollReport>;
  onRefresh: RefreshHandler;
}

function Breakdown({ weekStart, report, onRefresh }: BreakdownProps): ReactNode {
  const navigation = useAppNavigation();
  const payroll = report.result;
  const { driverId, statement } = payroll;
  const loads = payroll.loads.map((load): ListedLoad => ({ ...load, status: 'approved' })).reverse();
  return (
    <LoadPayList
      weekStart={weekStart}
      status={payroll.status}
      approvedLoads={loads}
      onOpenLoad={(loadId) => navigation.navigate('LoadReview', { loadId })}
      onRefresh={onRefresh}
      header={
        <>
          <ReportBanner report={report} />
          <WeekPayHero
            weekStart={weekStart}
            total={payroll.total}
            tax={payroll}
            hasStatement={statement !== null}
            loads={loads}
          />
          <PayrollActions query={{ weekStart, driverId }} />
          <WeekTotalsCard pay={payroll} tax={payroll} loadCount={payroll.loadCount}>
            <AdjustmentTotals pay={payroll} />
          </WeekTotalsCard>
          <PendingLoadsBanner count={payroll.pendingLoadCount} />
          {statement && <StatementCard statement={statement} weekStart={weekStart} driverId={driverId} />}
          {payroll.adjustments.length > 0 && <AdjustmentSection payroll={payroll} />}
        </>
      }
    />
  );
}

/** A broker's view of one driver's week. */
export function DriverPayrollView({
  driverId,
  initialWeekStart,
}: {
  driverId: string;
  initialWeekStart: LocalDate;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const driver = useReferenceData().users.get(driverId);
  const [weekStart, setWeekStart] = useState(initialWeekStart);
  const query = useReport<DriverPayrollReport>(`/payroll/drivers/${driverId}`, { weekStart });
  const caption = query.data && t(`payroll.status.${query.data.result.status}`);
  const profileButton = (
    <IconButton
      icon={UserRound}
      label={t('payroll.fleet.driverProfile')}
      onPress={() => navigation.navigate('Member', { userId: driverId })}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={driver?.fullName ?? t('common.role.driver')} action={profileButton} />}
      toolbar={<WeekPicker weekStart={weekStart} onChange={setWeekStart} caption={caption} />}
    >
      <ReportGate
        query={query}
        renderReport={(report) => <Breakdown weekStart={weekStart} report={report} onRefresh={query.refetch} />}
      />
    </Screen>
  );
}

export function DriverPayrollScreen({ route }: RouteProps<'DriverPayroll'>): ReactNode {
  return <DriverPayrollView driverId={route.params.driverId} initialWeekStart={route.params.weekStart} />;
}

import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { sumMoney } from '@fuel-fleet/domain/money';
import { getYear } from '@fuel-fleet/domain/pay-statements';
import type { YearlyTotals } from '@fuel-fleet/domain/payroll';
import Landmark from 'lucide-react-native/icons/landmark';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentExport } from '../../components/use-document-export.ts';
import { useReport, type Report } from '../../data/api/use-report.ts';
import { useToday } from '../../data/queries/current-time.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { GroupedList } from '../../ui/GroupedList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import type { RefreshHandler } from '../../ui/use-refresh-control.tsx';
import { AmountListRow } from './AmountListRow.tsx';
import { ReportBanner, ReportGate } from '../../components/ReportGate.tsx';
import { TotalsHero } from './TotalsHero.tsx';
import { YearPicker } from './YearPicker.tsx';

/** The slips for a year are due at the end of the next February. */
function getSlipYear(today: LocalDate): number {
  const year = getYear(today);
  return today < `${year}-03-01` ? year - 1 : year;
}

function UnpaidWeeksBanner({ weekStarts }: { weekStarts: LocalDate[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const [weekStart] = weekStarts;
  if (weekStart === undefined) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('payroll.yearly.unpaid', { count: weekStarts.length })}
      message={t('payroll.yearly.unpaidMessage', { week: formatter.formatWeek(weekStart) })}
      onPress={() => navigation.navigate('MarkWeekPaid', { weekStart })}
    />
  );
}

function YearlyTotalList({
  year,
  report,
  onRefresh,
}: {
  year: number;
  report: Report<YearlyTotals>;
  onRefresh: RefreshHandler;
}): ReactNode {
  const { t } = useTranslation();
  const { drivers, unpaidWeekStarts } = report.result;
  return (
    <GroupedList
      groups={[{ key: 'drivers', items: drivers }]}
      getItemKey={(driver) => driver.driverId}
      renderItem={({ fullName, statementCount, subtotal }) => (
        <AmountListRow
          leading={<Avatar fullName={fullName} />}
          title={fullName}
          subtitle={t('payroll.statementCount', { count: statementCount })}
          amount={subtotal}
        />
      )}
      header={
        <>
          <ReportBanner report={report} />
          <TotalsHero
            label={t('payroll.yearly.total', { year })}
            total={sumMoney(drivers.map((driver) => driver.subtotal))}
            parts={[
              { label: t('payroll.tax'), amount: sumMoney(drivers.map((driver) => driver.hst)) },
              { label: t('payroll.yearly.withTax'), amount: sumMoney(drivers.map((driver) => driver.total)) },
            ]}
          />
          <UnpaidWeeksBanner weekStarts={unpaidWeekStarts} />
        </>
      }
      empty={
        <EmptyState
          icon={Landmark}
          title={t('payroll.yearly.emptyTitle', { year })}
          message={t('payroll.yearly.emptyMessage')}
        />
      }
      onRefresh={onRefresh}
    />
  );
}

export function YearlyTotalsScreen(): ReactNode {
  const { t } = useTranslation();
  const [year, setYear] = useState(getSlipYear(useToday()));
  const query = useReport<YearlyTotals>('/payroll/yearly-totals', { year });
  const documentExport = useDocumentExport();
  const hasTotals = query.isSuccess && query.data.result.drivers.length > 0;

  function exportTotals(): void {
    documentExport.mutate({
      path: '/payroll/export/yearly-totals',
      query: { year },
      name: t('payroll.fileName.yearly', { year }),
      extension: 'csv',
      destination: 'share_sheet',
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('payroll.yearly.title')} />}
      toolbar={<YearPicker year={year} onChange={setYear} />}
      footer={
        hasTotals && (
          <Button
            icon={Share}
            label={t('payroll.export.exportCsv')}
            isBusy={documentExport.isPending}
            onPress={exportTotals}
          />
        )
      }
    >
      <ReportGate
        query={query}
        renderReport={(report) => <YearlyTotalList year={year} report={report} onRefresh={query.refetch} />}
      />
    </Screen>
  );
}

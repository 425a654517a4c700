import { groupItems } from '@fuel-fleet/domain/collections';
import type { IncomeFilter, IncomeLoad, IncomeTotals } from '@fuel-fleet/domain/insights';
import { isNegativeAmount } from '@fuel-fleet/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '../../components/AmountRow.tsx';
import { LoadRow } from '../../components/LoadRow.tsx';
import { FirstPageState, NextPageState } from '../../components/PagedReportStates.tsx';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { getErrorCode } from '../../data/api/api-error.ts';
import { usePagedReport } from '../../data/api/use-paged-report.ts';
import { useReport } from '../../data/api/use-report.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { useAppNavigation, type RouteProps } from '../../routes/routes.ts';
import { Badge } from '../../ui/Badge.tsx';
import { GroupedList } from '../../ui/GroupedList.tsx';
import { HeroCard, HeroFigure } from '../../ui/HeroCard.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { CsvExportButton } from './CsvExportButton.tsx';
import { NoApprovedLoads } from './NoApprovedLoads.tsx';
import { UnpricedLoadsBanner } from './UnpricedLoadsBanner.tsx';

function IncomeSummary({ filter, totals }: { filter: IncomeFilter; totals: IncomeTotals }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { income, driverPay, margin } = totals;
  return (
    <>
      <HeroCard>
        <HeroFigure
          size="display"
          label={joinDetails(t('insights.income'), formatter.formatPeriod(filter))}
          value={formatter.formatMoney(income)}
          isNegative={isNegativeAmount(income)}
        />
        <Row gap="md" justify="space-between" canWrap>
          <HeroFigure size="body" label={t('insights.loads')} value={formatter.formatNumber(totals.loadCount)} />
          <HeroFigure size="body" label={t('insights.driverPay')} value={formatter.formatMoney(driverPay)} />
          {margin !== null && (
            <HeroFigure
              size="body"
              label={t('insights.margin')}
              value={formatter.formatMoney(margin)}
              isNegative={isNegativeAmount(margin)}
            />
          )}
        </Row>
      </HeroCard>
      <UnpricedLoadsBanner count={totals.unpricedLoadCount} />
    </>
  );
}

function IncomeLoadRow({ load }: { load: IncomeLoad }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { users, terminals } = useReferenceData();
  return (
    <LoadRow
      load={load}
      details={joinDetails(load.bolNumber, terminals.get(load.terminalId)?.name, users.get(load.driverId)?.fullName)}
      amount={
        load.billedAmount === null ? (
          <Badge tone="info" label={t('insights.noPrice')} />
        ) : (
          <AmountText amount={load.billedAmount} kind="total" />
        )
      }
      badge={
        <Text variant="secondary" color="textSecondary" isTabular>
          {t('insights.paidToDrivers', { amount: formatter.formatMoney(load.payAmount) })}
        </Text>
      }
      onPress={() => navigation.navigate('LoadReview', { loadId: load.id })}
    />
  );
}

export function IncomeLoadsScreen({ route }: RouteProps<'IncomeLoads'>): ReactNode {
  const { title, filter } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const report = usePagedReport<IncomeLoad>('/insights/loads', filter);
  const totalsQuery = useReport<IncomeTotals>('/insights/totals', filter);
  const groups = [...groupItems(report.items ?? [], (load) => load.localDate)].map(([date, items]) => ({
    key: date,
    title: formatter.formatRelativeDay(date),
    items,
  }));
  const exportButton = <CsvExportButton path="/insights/loads/export" filter={filter} title={t('insights.loads')} />;
  return (
    <Screen header={<ScreenHeader title={title} action={exportButton} />}>
      <GroupedList
        groups={groups}
        getItemKey={(load) => load.id}
        renderItem={(load) => <IncomeLoadRow load={load} />}
        header={
          <>
            {getErrorCode(report.error) !== 'NETWORK_UNAVAILABLE' && <StatusBanner />}
            {groups.length > 0 && totalsQuery.isSuccess && (
              <IncomeSummary filter={filter} totals={totalsQuery.data.result} />
            )}
          </>
        }
        footer={<NextPageState report={report} />}
        empty={
          <FirstPageState report={report}>
            <NoApprovedLoads />
          </FirstPageState>
        }
        onRefresh={() => Promise.all([report.refetchPages(), totalsQuery.refetch()])}
        onEndReached={report.fetchNextPage}
      />
    </Screen>
  );
}

import { formatStatementNumber, hasPayLines } from '@fuel-fleet/domain/pay-statements';
import type { DriverPayroll, Payroll } from '@fuel-fleet/domain/payroll';
import Banknote from 'lucide-react-native/icons/banknote';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/formatter.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { GroupedList } from '../../ui/GroupedList.tsx';
import { useIsCompactLayout } from '../../ui/theme.ts';
import type { RefreshHandler } from '../../ui/use-refresh-control.tsx';
import { AmountListRow } from './AmountListRow.tsx';

function DriverRow({ driver, onPress }: { driver: DriverPayroll; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const taxName = driver.isZeroRated ? t('payroll.fleet.zeroRated') : t(`common.taxKind.${driver.taxKind}`);
  const detail = driver.statement ? formatStatementNumber(driver.statement.number) : driver.hstRegistered && taxName;
  const loadCountText = t('loads.count', { count: driver.loadCount });
  // In the compact layout the statement number starts a line, so it does not wrap at its hyphen.
  const isDetailStacked = useIsCompactLayout() && Boolean(driver.statement);
  return (
    <AmountListRow
      leading={<Avatar fullName={driver.fullName} />}
      title={driver.fullName}
      subtitle={isDetailStacked ? `${loadCountText}\n${detail}` : joinDetails(loadCountText, detail)}
      amount={driver.total}
      onPress={onPress}
    />
  );
}

function EmptyPayroll({ hasDrivers }: { hasDrivers: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (hasDrivers) {
    return (
      <EmptyState
        icon={Banknote}
        title={t('payroll.fleet.emptyClosedTitle')}
        message={t('payroll.fleet.emptyClosedMessage')}
      />
    );
  }
  return (
    <EmptyState icon={Banknote} title={t('payroll.fleet.noDriversTitle')} message={t('payroll.fleet.noDriversMessage')}>
      <Button
        icon={UserPlus}
        label={t('payroll.fleet.inviteDriver')}
        onPress={() => navigation.navigate('Invite', { role: 'driver' })}
      />
    </EmptyState>
  );
}

interface PayrollDriverListProps {
  payroll: Payroll;
  header: ReactNode;
  onRefresh: RefreshHandler;
}

export function PayrollDriverList({ payroll, ...listProps }: PayrollDriverListProps): ReactNode {
  const { weekStart, status, drivers } = payroll;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const driversWithoutPay = status === 'open' ? drivers.filter((driver) => !hasPayLines(driver)) : [];
  return (
    <GroupedList
      {...listProps}
      groups={[
        { key: 'withPay', items: drivers.filter(hasPayLines) },
        { key: 'withoutPay', title: t('payroll.fleet.withoutPay'), items: driversWithoutPay },
      ]}
      getItemKey={(driver) => driver.driverId}
      renderItem={(driver) => (
        <DriverRow
          driver={driver}
          onPress={() => navigation.navigate('DriverPayroll', { weekStart, driverId: driver.driverId })}
        />
      )}
      empty={<EmptyPayroll hasDrivers={drivers.length > 0} />}
    />
  );
}

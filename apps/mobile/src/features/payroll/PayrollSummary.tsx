import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { subtractMoney } from '@fuel-fleet/domain/money';
import { hasPayLines } from '@fuel-fleet/domain/pay-statements';
import { hasWeekEnded } from '@fuel-fleet/domain/pay-weeks';
import type { Payroll } from '@fuel-fleet/domain/payroll';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/queries/current-time.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Banner } from '../../ui/Banner.tsx';
import { PayrollActions } from './PayrollActions.tsx';
import { PendingLoadsBanner } from './PendingLoadsBanner.tsx';
import { TotalsHero } from './TotalsHero.tsx';
import { usePaymentText } from './use-payment-text.ts';
import { useWeekAction } from './use-week-action.ts';

interface PayrollSummaryProps {
  payroll: Payroll;
  onSelectWeek: (weekStart: LocalDate) => void;
}

export function PayrollSummary({ payroll, onSelectWeek }: PayrollSummaryProps): ReactNode {
  const { weekStart, status, totals, paidOn, earlierOpenWeekStart, earlierUnpaidWeekStart } = payroll;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatPayment = usePaymentText();
  const today = useToday();
  const weekAction = useWeekAction(payroll);
  const count = payroll.drivers.filter(hasPayLines).length;
  return (
    <>
      <TotalsHero
        label={t(status === 'open' ? 'payroll.fleet.estimate' : 'payroll.fleet.closedTotal', { count })}
        total={totals.total}
        parts={[
          { label: t('tabs.Loads'), amount: totals.loadTotal },
          {
            label: t('payroll.fleet.adjustments'),
            amount: subtractMoney(totals.bonusTotal, totals.deductionTotal),
            isSigned: true,
          },
          { label: t(`common.taxKind.${payroll.taxKind}`), amount: totals.hst },
        ]}
      />
      <PayrollActions query={{ weekStart }} weekAction={weekAction} />
      {paidOn !== null && <Banner tone="success" icon={CircleCheck} title={formatPayment(paidOn)} />}
      <PendingLoadsBanner count={payroll.pendingLoadCount} />
      {earlierOpenWeekStart !== null && hasWeekEnded(earlierOpenWeekStart, today) && (
        <Banner
          tone="warning"
          icon={LockOpen}
          title={t('payroll.fleet.earlierOpenWeek', { week: formatter.formatWeek(earlierOpenWeekStart) })}
          actionLabel={t('payroll.fleet.openEarlierWeek')}
          onPress={() => onSelectWeek(earlierOpenWeekStart)}
        />
      )}
      {earlierUnpaidWeekStart !== null && status !== 'open' && (
        <Banner
          tone="warning"
          icon={Banknote}
          title={t('payroll.fleet.earlierUnpaidWeek', { week: formatter.formatWeek(earlierUnpaidWeekStart) })}
          actionLabel={t('payroll.fleet.openEarlierWeek')}
          onPress={() => onSelectWeek(earlierUnpaidWeekStart)}
        />
      )}
    </>
  );
}

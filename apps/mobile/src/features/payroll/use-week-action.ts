import { addWeeks } from '@fuel-fleet/domain/calendar';
import { hasWeekEnded, isLastClosedWeek } from '@fuel-fleet/domain/pay-weeks';
import type { Payroll } from '@fuel-fleet/domain/payroll';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/queries/current-time.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { useToast } from '../../ui/Toast.tsx';
import type { TileAction } from './PayrollActions.tsx';

/** The tile that depends on the week's status. The action that is due, closing or paying, is in the footer instead. */
export function useWeekAction({ weekStart, paidOn }: Payroll): TileAction | undefined {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const today = useToday();
  const { firstOpenWeekStart } = useReferenceData().organisation;

  if (!hasWeekEnded(weekStart, today)) {
    const message = t('payroll.close.notEnded', { date: formatter.formatWeekdayAndDate(addWeeks(weekStart, 1)) });
    return { icon: Lock, label: t('payroll.close.action'), onPress: () => showToast(message, 'error') };
  }
  if (paidOn !== null) {
    return {
      icon: CalendarCheck,
      label: t('payroll.markPaid.changeDate'),
      onPress: () => navigation.navigate('MarkWeekPaid', { weekStart, paidOn }),
    };
  }
  if (isLastClosedWeek(weekStart, firstOpenWeekStart)) {
    return {
      icon: LockOpen,
      label: t('payroll.reopen.action'),
      onPress: () => navigation.navigate('ReopenWeek', { weekStart }),
    };
  }
  return undefined;
}

import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/formatter-context.ts';

/** Returns a function that gives "Paid Jan 8" or "Not paid yet". */
export function usePaymentText(): (paidOn: LocalDate | null) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (paidOn) =>
    paidOn === null ? t('payroll.notPaid') : t('payroll.paidOn', { date: formatter.formatDate(paidOn) });
}

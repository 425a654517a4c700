import { hasPayLines } from '@fuel-fleet/domain/pay-statements';
import type { Payroll } from '@fuel-fleet/domain/payroll';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../components/use-error-toast.ts';
import { useCommand } from '../../data/api/use-command.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Button } from '../../ui/Button.tsx';
import { useConfirm } from '../../ui/ConfirmDialog.tsx';
import { useToast } from '../../ui/Toast.tsx';

export function CloseWeekButton({ payroll, onFailure }: { payroll: Payroll; onFailure: () => void }): ReactNode {
  const { weekStart, totals, earlierOpenWeekStart, cumulativePendingLoadCount } = payroll;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  // The payroll is an argument so that the request carries the confirmed total, not one that arrived during the dialog.
  const command = useCommand((api, confirmedPayroll: Payroll) =>
    api.sendRequest('POST', `/payroll/weeks/${confirmedPayroll.weekStart}/close`, {
      body: { expectedTotal: confirmedPayroll.totals.total },
    }),
  );
  const week = formatter.formatWeek(weekStart);
  const total = formatter.formatMoney(totals.total);

  async function closeWeek(): Promise<void> {
    const paragraphs = [
      t('payroll.close.message', { count: payroll.drivers.filter(hasPayLines).length, total }),
      earlierOpenWeekStart !== null &&
        t('payroll.close.earlierWeeks', { week: formatter.formatWeek(earlierOpenWeekStart) }),
      cumulativePendingLoadCount > 0 && t('payroll.close.pending', { count: cumulativePendingLoadCount }),
    ];
    const isConfirmed = await requestConfirmation({
      icon: Lock,
      title: t('payroll.close.title', { week }),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('payroll.close.confirm'),
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await command.mutateAsync(payroll);
      showToast(t('payroll.close.done', { week }));
    } catch (error) {
      showError(error);
      onFailure();
    }
  }

  return (
    <Button
      icon={Lock}
      label={t('payroll.close.actionWithTotal', { total })}
      isBusy={command.isPending}
      onPress={() => void closeWeek()}
    />
  );
}

import { markWeekPaidSchema } from '@fuel-fleet/domain/pay-weeks';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../components/forms/FormFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useCommandForm } from '../../components/forms/use-command-form.ts';
import { useToday } from '../../data/queries/current-time.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Banner } from '../../ui/Banner.tsx';

export function MarkWeekPaidScreen({ route }: RouteProps<'MarkWeekPaid'>): ReactNode {
  const today = useToday();
  const { weekStart, paidOn = today } = route.params;
  const { t } = useTranslation();
  const week = useFormatter().formatWeek(weekStart);
  const { form, submission } = useCommandForm({
    schema: markWeekPaidSchema,
    defaultValues: { paidOn },
    sendCommand: (api, body) => api.sendRequest('POST', `/payroll/weeks/${weekStart}/mark-paid`, { body }),
    successMessage: t('payroll.markPaid.done', { week }),
  });
  return (
    <FormScreen title={t('payroll.markPaid.title')} submitLabel={t('payroll.markPaid.submit')} submission={submission}>
      <FormDateField
        form={form}
        name="paidOn"
        mode="date"
        label={t('payroll.markPaid.date')}
        hint={t('payroll.markPaid.dateHint')}
        minimumValue={weekStart}
      />
      <Banner
        tone="info"
        icon={Lock}
        title={t('payroll.markPaid.warningTitle', { week })}
        message={t('payroll.markPaid.warningMessage')}
      />
    </FormScreen>
  );
}

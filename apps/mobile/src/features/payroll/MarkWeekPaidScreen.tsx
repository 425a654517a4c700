import { markWeekPaidSchema, type MarkWeekPaidInput } from '@fuel-fleet/domain/pay-weeks';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../components/forms/FormFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useSubmittableForm } from '../../components/forms/use-submittable-form.ts';
import { useCommand } from '../../data/api/use-command.ts';
import { useToday } from '../../data/queries/current-time.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { useToast } from '../../ui/Toast.tsx';

export function MarkWeekPaidScreen({ route, navigation }: RouteProps<'MarkWeekPaid'>): ReactNode {
  const today = useToday();
  const { weekStart, paidOn = today } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const week = useFormatter().formatWeek(weekStart);
  const command = useCommand((api, body: MarkWeekPaidInput) =>
    api.sendRequest('POST', `/payroll/weeks/${weekStart}/mark-paid`, { body }),
  );
  const { form, submission } = useSubmittableForm({
    schema: markWeekPaidSchema,
    defaultValues: { paidOn },
    submitValues: (values) => command.mutateAsync(values),
    onSuccess() {
      showToast(t('payroll.markPaid.done', { week }));
      navigation.goBack();
    },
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

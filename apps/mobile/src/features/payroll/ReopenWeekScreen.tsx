import { reopenWeekSchema } from '@fuel-fleet/domain/pay-weeks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useCommandForm } from '../../components/forms/use-command-form.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Banner } from '../../ui/Banner.tsx';

export function ReopenWeekScreen({ route }: RouteProps<'ReopenWeek'>): ReactNode {
  const { weekStart } = route.params;
  const { t } = useTranslation();
  const week = useFormatter().formatWeek(weekStart);
  const { form, submission } = useCommandForm({
    schema: reopenWeekSchema,
    defaultValues: { reason: '' },
    sendCommand: (api, body) => api.sendRequest('POST', `/payroll/weeks/${weekStart}/reopen`, { body }),
    successMessage: t('payroll.reopen.done', { week }),
  });
  return (
    <FormScreen title={t('payroll.reopen.title')} submitLabel={t('payroll.reopen.submit')} submission={submission}>
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={t('payroll.reopen.warningTitle', { week })}
        message={t('payroll.reopen.warningMessage')}
      />
      <FormTextField
        form={form}
        name="reason"
        label={t('payroll.reopen.reason')}
        hint={t('payroll.reopen.reasonHint')}
        multiline
      />
    </FormScreen>
  );
}

import { reopenWeekSchema, type ReopenWeekInput } from '@fuel-fleet/domain/pay-weeks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useSubmittableForm } from '../../components/forms/use-submittable-form.ts';
import { useCommand } from '../../data/api/use-command.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { useToast } from '../../ui/Toast.tsx';

export function ReopenWeekScreen({ route, navigation }: RouteProps<'ReopenWeek'>): ReactNode {
  const { weekStart } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const week = useFormatter().formatWeek(weekStart);
  const command = useCommand((api, body: ReopenWeekInput) =>
    api.sendRequest('POST', `/payroll/weeks/${weekStart}/reopen`, { body }),
  );
  const { form, submission } = useSubmittableForm({
    schema: reopenWeekSchema,
    defaultValues: { reason: '' },
    submitValues: (values) => command.mutateAsync(values),
    onSuccess() {
      showToast(t('payroll.reopen.done', { week }));
      navigation.goBack();
    },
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

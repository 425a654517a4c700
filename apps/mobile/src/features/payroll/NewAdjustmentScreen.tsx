import { getPayWeekStart } from '@fuel-fleet/domain/pay';
import type { PayAdjustmentRecord } from '@fuel-fleet/domain/pay-adjustments';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { FormSelectField } from '../../components/forms/FormFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useSubmittableForm } from '../../components/forms/use-submittable-form.ts';
import { useCommand } from '../../data/api/use-command.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { useToast } from '../../ui/Toast.tsx';
import { adjustmentFormSchema, type AdjustmentValues } from './adjustment-form-schema.ts';
import { KindField, RepeatFields, TermFields, WeekField } from './AdjustmentFields.tsx';

export function NewAdjustmentScreen({ route, navigation }: RouteProps<'NewAdjustment'>): ReactNode {
  const { driverId = '' } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showToast = useToast();
  const { users, organisation } = useReferenceData();
  const { firstOpenWeekStart } = organisation;
  const [seriesId] = useState(() => createUuid());
  const command = useCommand((api, values: AdjustmentValues) =>
    api.sendRequest<PayAdjustmentRecord>('POST', '/pay-adjustments', { body: { ...values, seriesId } }),
  );
  const { form, submission } = useSubmittableForm({
    schema: adjustmentFormSchema,
    defaultValues: {
      driverId,
      weekStart: getPayWeekStart(route.params.weekStart, firstOpenWeekStart),
      kind: 'bonus',
      label: '',
      amount: '',
      isRecurring: false,
      repeatUntil: '',
    },
    submitValues: (values) => command.mutateAsync(values),
    onSuccess(adjustment) {
      showToast(t(`payroll.adjustment.added.${adjustment.kind}`, { week: formatter.formatWeek(adjustment.weekStart) }));
      navigation.goBack();
    },
  });
  const [kind, isRecurring] = useWatch({ control: form.control, name: ['kind', 'isRecurring'] });
  const drivers = [...users.values()].filter((user) => user.role === 'driver' && (user.active || user.id === driverId));
  const driverOptions = formatter
    .sortByName(drivers, (driver) => driver.fullName)
    .map(({ id, fullName }) => ({ value: id, label: fullName }));

  return (
    <FormScreen
      title={t('payroll.adjustment.newTitle')}
      submitLabel={t(`payroll.adjustment.add.${kind}`)}
      submission={submission}
    >
      <KindField form={form} />
      <FormSelectField
        form={form}
        name="driverId"
        label={t('common.role.driver')}
        options={driverOptions}
        emptyMessage={t('payroll.adjustment.noDrivers')}
      />
      <TermFields form={form} />
      <WeekField
        form={form}
        title={t(isRecurring ? 'payroll.adjustment.firstWeek' : 'payroll.adjustment.payWeek')}
        firstWeekStart={firstOpenWeekStart ?? undefined}
      />
      <RepeatFields form={form} />
    </FormScreen>
  );
}

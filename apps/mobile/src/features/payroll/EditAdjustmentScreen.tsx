import { getWeekStart } from '@fuel-fleet/domain/calendar';
import type { PayAdjustmentDeletion, PayAdjustmentRecord } from '@fuel-fleet/domain/pay-adjustments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useCommandForm } from '../../components/forms/use-command-form.ts';
import { useCommandButton } from '../../components/use-command-button.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { adjustmentFormSchema } from './adjustment-form-schema.ts';
import { KindField, RepeatFields, TermFields, WeekField } from './AdjustmentFields.tsx';

interface DeleteButtonProps extends PayAdjustmentDeletion {
  adjustment: PayAdjustmentRecord;
  driverName: string;
  onDeleted: () => void;
}

function DeleteButton({ adjustment, extent, driverName, onDeleted }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const week = useFormatter().formatWeek(adjustment.weekStart);
  const buttonProps = useCommandButton({
    confirmation: {
      title: t('payroll.adjustment.deleteTitle', { label: adjustment.label }),
      message: t(`payroll.adjustment.deleteMessage.${extent}`, { driver: driverName, week }),
      confirmLabel: t('payroll.adjustment.deleteConfirm'),
      isDestructive: true,
    },
    sendCommand: (api) => api.sendRequest('DELETE', `/pay-adjustments/${adjustment.id}`, { query: { extent } }),
    successMessage: t('payroll.adjustment.deleted'),
    onSuccess: onDeleted,
  });
  const label =
    adjustment.repeatUntil === null ? t('common.delete') : t(`payroll.adjustment.delete.${extent}`, { week });
  return <Button variant="danger" isCompact label={label} {...buttonProps} />;
}

export function EditAdjustmentScreen({ route, navigation }: RouteProps<'EditAdjustment'>): ReactNode {
  const { adjustment } = route.params;
  const { id, driverId, weekStart, kind, label, amount, repeatUntil } = adjustment;
  const isRecurring = repeatUntil !== null;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const driverName = useReferenceData().users.get(driverId)?.fullName ?? t('common.removed');
  const { form, submission, markSaved } = useCommandForm({
    schema: adjustmentFormSchema,
    defaultValues: {
      driverId,
      weekStart,
      kind,
      label,
      amount: formatter.formatNumberInput(amount),
      isRecurring,
      repeatUntil: repeatUntil ?? '',
    },
    sendCommand: (api, values) =>
      api.sendRequest('PUT', `/pay-adjustments/${id}`, { body: { ...values, effectiveFrom: values.weekStart } }),
    successMessage: t('payroll.adjustment.saved'),
  });

  function closeForm(): void {
    markSaved();
    navigation.goBack();
  }

  const deleteProps = { adjustment, driverName, onDeleted: closeForm };
  return (
    <FormScreen title={t('payroll.adjustment.editTitle')} submitLabel={t('common.save')} submission={submission}>
      <KindField form={form} />
      <ListCard>
        <ListRow
          leading={<Avatar fullName={driverName} />}
          title={driverName}
          subtitle={formatter.formatWeek(weekStart)}
        />
      </ListCard>
      <TermFields form={form} />
      {isRecurring && (
        <WeekField
          form={form}
          title={t('payroll.adjustment.appliesFrom')}
          firstWeekStart={weekStart}
          lastWeekStart={getWeekStart(repeatUntil)}
        />
      )}
      <RepeatFields form={form} isSavedSeries={isRecurring} />
      <DeleteButton {...deleteProps} extent="week" />
      {isRecurring && <DeleteButton {...deleteProps} extent="week_and_later" />}
    </FormScreen>
  );
}

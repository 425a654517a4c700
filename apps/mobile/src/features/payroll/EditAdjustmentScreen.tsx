import { getWeekStart } from '@fuel-fleet/domain/calendar';
import type { PayAdjustmentDeletion, PayAdjustmentRecord } from '@fuel-fleet/domain/pay-adjustments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useSubmittableForm } from '../../components/forms/use-submittable-form.ts';
import { useErrorToast } from '../../components/use-error-toast.ts';
import { useCommand } from '../../data/api/use-command.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation, type RouteProps } from '../../routes/routes.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { useConfirm } from '../../ui/ConfirmDialog.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useToast } from '../../ui/Toast.tsx';
import { adjustmentFormSchema, type AdjustmentValues } from './adjustment-form-schema.ts';
import { KindField, RepeatFields, TermFields, WeekField } from './AdjustmentFields.tsx';

interface DeleteButtonProps extends PayAdjustmentDeletion {
  adjustment: PayAdjustmentRecord;
  driverName: string;
  onConfirm: () => void;
}

function DeleteButton({ adjustment, extent, driverName, onConfirm }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const command = useCommand((api) =>
    api.sendRequest('DELETE', `/pay-adjustments/${adjustment.id}`, { query: { extent } }),
  );
  const week = formatter.formatWeek(adjustment.weekStart);

  async function deleteAdjustment(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('payroll.adjustment.deleteTitle', { label: adjustment.label }),
      message: t(`payroll.adjustment.deleteMessage.${extent}`, { driver: driverName, week }),
      confirmLabel: t('payroll.adjustment.deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    onConfirm();
    command.mutate(undefined, {
      onSuccess() {
        showToast(t('payroll.adjustment.deleted'));
        navigation.goBack();
      },
      onError: showError,
    });
  }

  const label =
    adjustment.repeatUntil === null ? t('common.delete') : t(`payroll.adjustment.delete.${extent}`, { week });
  return (
    <Button
      variant="danger"
      isCompact
      label={label}
      isBusy={command.isPending}
      onPress={() => void deleteAdjustment()}
    />
  );
}

export function EditAdjustmentScreen({ route, navigation }: RouteProps<'EditAdjustment'>): ReactNode {
  const { adjustment } = route.params;
  const { id, driverId, weekStart, kind, label, amount, repeatUntil } = adjustment;
  const isRecurring = repeatUntil !== null;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showToast = useToast();
  const driverName = useReferenceData().users.get(driverId)?.fullName ?? t('common.removed');
  const command = useCommand((api, values: AdjustmentValues) =>
    api.sendRequest('PUT', `/pay-adjustments/${id}`, { body: { ...values, effectiveFrom: values.weekStart } }),
  );
  const { form, submission } = useSubmittableForm({
    schema: adjustmentFormSchema,
    defaultValues: { driverId, weekStart, kind, label, amount, isRecurring, repeatUntil: repeatUntil ?? '' },
    submitValues: (values) => command.mutateAsync(values),
    onSuccess() {
      showToast(t('payroll.adjustment.saved'));
      navigation.goBack();
    },
  });
  // Resetting the form keeps the unsaved-changes question from following a deletion.
  const deleteProps = { adjustment, driverName, onConfirm: () => form.reset() };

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

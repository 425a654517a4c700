import { allowBlank } from '@fuel-fleet/domain/fields';
import { moneyInputSchema } from '@fuel-fleet/domain/number-input';
import type { RepairRequestRecord } from '@fuel-fleet/domain/repairs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useSubmittableForm } from '../../components/forms/use-submittable-form.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation, type RouteProps } from '../../routes/routes.ts';
import { useToast } from '../../ui/Toast.tsx';
import { RepairRequestGate } from './RepairRequestGate.tsx';
import { RepairSummaryCard } from './RepairSummaryCard.tsx';
import { useRepairStatusCommand } from './use-repair-status-command.ts';

const completionFormSchema = z.object({ invoiceAmount: allowBlank(moneyInputSchema) });

/** Marks a request done, or corrects the invoice amount of one that is. */
function RepairCompletionForm({ request }: { request: RepairRequestRecord }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const command = useRepairStatusCommand(request.id);
  const isDone = request.status === 'done';
  const { form, submission } = useSubmittableForm({
    schema: completionFormSchema,
    defaultValues: { invoiceAmount: formatter.formatNumberInput(request.invoiceAmount) },
    submitValues: ({ invoiceAmount }) => command.mutateAsync({ status: 'done', invoiceAmount }),
    onSuccess() {
      showToast(t(isDone ? 'chat.repairs.completion.invoiceSaved' : 'chat.repairs.detail.statusChanged.done'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t(isDone ? 'chat.repairs.invoiceAmount' : 'chat.repairs.completion.title')}
      submitLabel={t(isDone ? 'common.save' : 'chat.repairs.detail.markDone')}
      submission={submission}
    >
      <FormTextField
        form={form}
        name="invoiceAmount"
        label={t('chat.repairs.completion.invoiceLabel')}
        hint={t('chat.repairs.completion.invoiceHint')}
        inputMode="decimal"
        isFigure
      />
      <RepairSummaryCard request={request} />
    </FormScreen>
  );
}

export function RepairCompletionScreen({ route }: RouteProps<'RepairCompletion'>): ReactNode {
  return (
    <RepairRequestGate
      requestId={route.params.requestId}
      renderScreen={(request) => <RepairCompletionForm request={request} />}
    />
  );
}

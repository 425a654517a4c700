import type { RepairRequestRecord } from '@fuel-fleet/domain/repairs';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/ErrorState.tsx';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { ButtonPair } from '../../ui/ButtonPair.tsx';
import { useConfirm } from '../../ui/ConfirmDialog.tsx';
import { useToast } from '../../ui/Toast.tsx';
import { useRepairStatusCommand } from './use-repair-status-command.ts';

export function RepairStatusActions({ request }: { request: RepairRequestRecord }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const command = useRepairStatusCommand(request.id);
  const nextStatus = request.status === 'open' ? 'accepted' : 'open';

  async function changeStatus(): Promise<void> {
    const isConfirmed =
      request.invoiceAmount === null ||
      (await requestConfirmation({
        title: t('chat.repairs.detail.reopenTitle', { unitNumber: request.unitNumber }),
        message: t('chat.repairs.detail.reopenMessage', { amount: formatter.formatMoney(request.invoiceAmount) }),
        confirmLabel: t('chat.repairs.detail.reopen'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      command.mutate(
        { status: nextStatus, invoiceAmount: null },
        { onSuccess: () => showToast(t(`chat.repairs.detail.statusChanged.${nextStatus}`)) },
      );
    }
  }

  const statusButton = (
    <Button
      variant="secondary"
      label={t(nextStatus === 'accepted' ? 'chat.repairs.detail.markAccepted' : 'chat.repairs.detail.reopen')}
      isBusy={command.isPending}
      onPress={() => void changeStatus()}
    />
  );
  const doneButton = (
    <Button
      icon={Check}
      label={t('chat.repairs.detail.markDone')}
      onPress={() => navigation.navigate('RepairCompletion', { requestId: request.id })}
    />
  );
  return (
    <>
      <ErrorBanner error={command.error} />
      {request.status === 'done' ? statusButton : <ButtonPair secondary={statusButton} primary={doneButton} />}
    </>
  );
}

import type { RepairRequestRecord } from '@fuel-fleet/domain/repairs';
import { useMutation } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommandButton } from '../../components/use-command-button.ts';
import { enqueueMessage } from '../../data/mutations/chat.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { getErrorMessage } from '../../i18n/error-messages.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button, TextButton } from '../../ui/Button.tsx';
import { useToast } from '../../ui/Toast.tsx';

/** Sends the request to its mechanic as a message. Without an active mechanic, it offers to assign one. */
export function SendInChatButton({ request }: { request: RepairRequestRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const showToast = useToast();
  const mechanic = useReferenceData().users.get(request.mechanicId ?? '');
  const { unitNumber, plate, description } = request;
  const text = t('chat.repairs.detail.chatText', { unitNumber, plate, description });
  const sending = useMutation({
    mutationFn: (recipientId: string) =>
      enqueueMessage(account, { recipientId, text, photoPath: null, loadLink: null }),
    onSuccess: (_result, userId) => navigation.navigate('Conversation', { userId }),
    onError: (error) => showToast(getErrorMessage(t, error), 'error'),
  });

  if (!mechanic?.active) {
    return (
      <Button
        variant="secondary"
        icon={UserPlus}
        label={t('chat.repairs.detail.assignMechanic')}
        onPress={() => navigation.navigate('RepairRequestForm', { requestId: request.id })}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      icon={MessageCircle}
      label={t('chat.repairs.detail.sendInChat')}
      isBusy={sending.isPending}
      onPress={() => sending.mutate(mechanic.id)}
    />
  );
}

export function DeleteRequestButton({ request }: { request: RepairRequestRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { onPress, isBusy } = useCommandButton({
    confirmation: {
      title: t('chat.repairs.detail.deleteTitle', { unitNumber: request.unitNumber }),
      message: t('chat.repairs.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    sendCommand: (api) => api.sendRequest('DELETE', `/repair-requests/${request.id}`),
    successMessage: t('chat.repairs.detail.deleted'),
    onSuccess: () => navigation.goBack(),
  });
  return (
    <TextButton
      icon={Trash}
      color="danger"
      label={t('chat.repairs.detail.delete')}
      isDisabled={isBusy}
      onPress={onPress}
    />
  );
}

import type { DocumentRequestResult } from '@fuel-fleet/domain/documents';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/api/use-command.ts';
import { getErrorMessage } from '../../i18n/error-messages.ts';
import { useToast } from '../../ui/Toast.tsx';

/** Asks drivers to update their documents. The outcome appears as a toast. */
export function useReminder(): { sendReminder: (userIds: string[]) => void; isSending: boolean } {
  const { t } = useTranslation();
  const showToast = useToast();
  const command = useCommand((api, userIds: string[]) =>
    api.sendRequest<DocumentRequestResult>('POST', '/document-requests', { body: { userIds } }),
  );

  function sendReminder(userIds: string[]): void {
    command.mutate(userIds, {
      onSuccess: ({ remindedCount: count }) =>
        showToast(count === 0 ? t('documents.reminder.notNeeded') : t('documents.reminder.sent', { count })),
      onError: (error) => showToast(getErrorMessage(t, error), 'error'),
    });
  }

  return { sendReminder, isSending: command.isPending };
}

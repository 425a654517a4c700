import { useTranslation } from 'react-i18next';
import type { ApiClient } from '../data/api/api-client.ts';
import { useCommand } from '../data/api/use-command.ts';
import { getErrorMessage } from '../i18n/error-messages.ts';
import { useConfirm, type Confirmation } from '../ui/ConfirmDialog.tsx';
import { useToast } from '../ui/Toast.tsx';
import { getErrorCode, type AppErrorCode } from '../data/api/api-error.ts';

interface CommandButtonOptions {
  /** Asked before the command is sent. */
  confirmation?: Confirmation;
  sendCommand: (api: ApiClient) => Promise<unknown>;
  successMessage: string;
  onSuccess?: () => void;
  /** Each handler replaces the error toast for its code. */
  errorHandlers?: Partial<Record<AppErrorCode, () => void>>;
}

/** Returns the props of a button that sends one command and reports its outcome in a toast. */
export function useCommandButton(options: CommandButtonOptions): { onPress: () => void; isBusy: boolean } {
  const { confirmation, sendCommand, successMessage, onSuccess, errorHandlers } = options;
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const command = useCommand(sendCommand);

  async function runCommand(): Promise<void> {
    if (confirmation !== undefined && !(await requestConfirmation(confirmation))) {
      return;
    }
    await command.mutateAsync();
    showToast(successMessage);
    onSuccess?.();
  }

  function reportError(error: unknown): void {
    const handleError = errorHandlers?.[getErrorCode(error)];
    if (handleError === undefined) {
      showToast(getErrorMessage(t, error), 'error');
    } else {
      handleError();
    }
  }

  return { onPress: () => void runCommand().catch(reportError), isBusy: command.isPending };
}

import type { ScheduleRequestRecord, SwapAnswerInput } from '@fuel-fleet/domain/schedule-requests';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/api/use-command.ts';
import { useAccount } from '../../../data/session/session-context.ts';
import { getErrorMessage } from '../../../i18n/error-messages.ts';
import { useToast } from '../../../ui/Toast.tsx';

interface RequestCommand {
  isPending: boolean;
  /** Reports the outcome in a toast, and never rejects. */
  runCommand: (fields?: SwapAnswerInput) => Promise<void>;
}

export function useRequestCommand(
  { id, version }: ScheduleRequestRecord,
  action: 'approve' | 'deny' | 'answer',
  successMessage: string,
): RequestCommand {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const showToast = useToast();
  const command = useCommand((api, body: object) =>
    api.sendRequest('POST', `/schedule-requests/${id}/${action}`, { body }),
  );

  async function runCommand(fields?: SwapAnswerInput): Promise<void> {
    try {
      await command.mutateAsync({ ...fields, version });
      showToast(successMessage);
    } catch (error) {
      showToast(getErrorMessage(t, error), 'error');
      // A refusal means that this phone's copy of the request is out of date.
      await syncEngine.synchronize();
    }
  }

  return { isPending: command.isPending, runCommand };
}

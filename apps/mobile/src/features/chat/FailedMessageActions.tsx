import { buildRecordKey } from '@fuel-fleet/domain/records';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMessagePreview } from '../../components/message-preview.ts';
import { UnsentLabel } from '../../components/UnsentLabel.tsx';
import type { MessageView } from '../../data/queries/chat.ts';
import { useSyncStatus } from '../../data/queries/sync-status.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { getErrorMessage } from '../../i18n/error-messages.ts';
import { Button } from '../../ui/Button.tsx';
import { useConfirm } from '../../ui/ConfirmDialog.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useToast } from '../../ui/Toast.tsx';

/** Only a refused message can be deleted: after any other failure the server may have stored it. */
export function FailedMessageActions({ message }: { message: MessageView }): ReactNode {
  const { t } = useTranslation();
  const { outbox, syncEngine } = useAccount();
  const syncStatus = useSyncStatus();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const errorCode = message.refusal?.code ?? syncStatus.errorCode;

  async function retryMessage(): Promise<void> {
    await outbox.retryRecord(buildRecordKey(message));
    await syncEngine.synchronize();
  }

  async function discardMessage(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('chat.thread.deleteTitle'),
      message: t('chat.thread.deleteMessage', { preview: formatMessagePreview(t, message) }),
      confirmLabel: t('chat.thread.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await outbox.discardRecord(buildRecordKey(message));
    }
  }

  const showError = (error: Error): void => showToast(getErrorMessage(t, error), 'error');
  const retry = useMutation({ mutationFn: retryMessage, onError: showError });

  return (
    <>
      <UnsentLabel status="failed" />
      {errorCode !== null && (
        <Text variant="secondary" color="textSecondary" align="right">
          {t(`errors.${errorCode}`)}
        </Text>
      )}
      <Row justify="flex-end" canWrap>
        {message.refusal !== null && (
          <Button
            isCompact
            variant="danger"
            label={t('common.delete')}
            onPress={() => void discardMessage().catch(showError)}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          label={t('common.retry')}
          isBusy={retry.isPending}
          onPress={retry.mutate}
        />
      </Row>
    </>
  );
}

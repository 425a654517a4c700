import { canDeleteDocument, getDocumentOwner, pickDocumentInput } from '@fuel-fleet/domain/documents';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDocumentTitle } from '../../components/document-names.ts';
import { useNow } from '../../data/queries/current-time.ts';
import type { DocumentView } from '../../data/queries/documents.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { getErrorMessage } from '../../i18n/error-messages.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button, TextButton } from '../../ui/Button.tsx';
import { ButtonPair } from '../../ui/ButtonPair.tsx';
import { useConfirm } from '../../ui/ConfirmDialog.tsx';
import { useToast } from '../../ui/Toast.tsx';
import { useReminder } from './use-reminder.ts';

export function CurrentDocumentActions({
  document,
  isUrgent,
}: {
  document: DocumentView;
  isUrgent: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currentUser, users } = useReferenceData();
  const { sendReminder, isSending } = useReminder();
  const { id: replacedId, documentType } = document;
  const owner = getDocumentOwner(document);
  const replaceButton = (
    <Button
      icon={Camera}
      label={t('documents.replace')}
      onPress={() => navigation.navigate('NewDocument', { owner, documentType, replacedId, opensDetail: true })}
    />
  );

  const canRemind = isUrgent && currentUser.role === 'broker' && users.get(owner.id)?.active === true;
  if (!canRemind) {
    return replaceButton;
  }
  return (
    <ButtonPair
      secondary={
        <Button
          variant="secondary"
          label={t('documents.reminder.remind')}
          isBusy={isSending}
          onPress={() => sendReminder([owner.id])}
        />
      }
      primary={replaceButton}
    />
  );
}

/** Renders nothing for a document that the user may not delete. */
export function DeleteDocumentButton({ document }: { document: DocumentView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const { timeZone } = useReferenceData().organisation;
  const now = useNow();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  async function deleteDocument(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('documents.detail.deleteTitle', { title: getDocumentTitle(t, document) }),
      message: t('documents.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await account.outbox.deleteRecord('compliance_doc', document.id, pickDocumentInput(document));
      showToast(t('documents.detail.deleted'));
      navigation.goBack();
    }
  }

  if (!canDeleteDocument(account, document, now, timeZone)) {
    return null;
  }
  return (
    <TextButton
      color="danger"
      label={t('documents.detail.delete')}
      onPress={() => void deleteDocument().catch((error: unknown) => showToast(getErrorMessage(t, error), 'error'))}
    />
  );
}

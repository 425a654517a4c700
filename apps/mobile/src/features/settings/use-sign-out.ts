import { useMutation } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { firstValueFrom } from 'rxjs';
import { useErrorToast } from '../../components/use-error-toast.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAccount, useSessionManager } from '../../data/session/session-context.ts';
import { observeUnsentItemCount } from '../../data/sync/unsent-records.ts';
import { formatEmailAddress } from '../../i18n/format-email-address.ts';
import { useConfirm, type Confirmation } from '../../ui/ConfirmDialog.tsx';

export function useSignOut(): { confirmSignOut: () => Promise<void>; isSigningOut: boolean } {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const showErrorToast = useErrorToast();
  const sessionManager = useSessionManager();
  const account = useAccount();
  const email = formatEmailAddress(useReferenceData().currentUser.email);
  const signOut = useMutation({
    mutationFn: () => sessionManager.signOut(),
    onError: showErrorToast,
  });

  function buildConfirmation(unsentCount: number): Confirmation {
    if (unsentCount === 0) {
      return {
        icon: LogOut,
        title: t('accounts.signOut.title'),
        message: t('accounts.signOut.message', { email }),
        confirmLabel: t('accounts.signOut.label'),
      };
    }
    return {
      icon: CloudAlert,
      title: t('accounts.signOut.unsentTitle', { count: unsentCount }),
      message: t('accounts.signOut.unsentMessage', { count: unsentCount, email }),
      confirmLabel: t('accounts.signOut.confirmUnsent'),
    };
  }

  async function confirmSignOut(): Promise<void> {
    const confirmation = buildConfirmation(await firstValueFrom(observeUnsentItemCount(account)));
    if (
      await requestConfirmation({ ...confirmation, cancelLabel: t('accounts.signOut.cancel'), isDestructive: true })
    ) {
      signOut.mutate();
    }
  }

  return { confirmSignOut, isSigningOut: signOut.isPending };
}

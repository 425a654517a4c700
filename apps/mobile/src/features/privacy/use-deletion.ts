import type { IdentityProof } from '@fuel-fleet/domain/auth';
import type { DeletionKind } from '@fuel-fleet/domain/privacy.messages';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { firstValueFrom } from 'rxjs';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAccount, useSessionManager } from '../../data/session/session-context.ts';
import { observeUnsentItemCount } from '../../data/sync/unsent-records.ts';
import { useConfirm, type Confirmation } from '../../ui/ConfirmDialog.tsx';
import { useToast } from '../../ui/Toast.tsx';

/** Deleting years of a fleet's history takes longer than other requests. */
const DELETION_TIMEOUT_MS = 180_000;

/** Returns a function that asks for confirmation, deletes on the server, and then erases this phone's copy. */
export function useDeletion(kind: DeletionKind): (body: IdentityProof) => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const sessionManager = useSessionManager();
  const account = useAccount();
  const { currentUser, organisation } = useReferenceData();

  function buildConfirmation(unsentCount: number): Confirmation {
    const name = kind === 'account' ? currentUser.fullName : organisation.name;
    const warnings = unsentCount === 0 ? [] : [t('privacy.deletion.confirmUnsent', { count: unsentCount })];
    return {
      icon: TriangleAlert,
      title: t(`privacy.deletion.${kind}.confirmTitle`, { name }),
      message: [...warnings, t(`privacy.deletion.${kind}.confirmMessage`)].join('\n\n'),
      confirmLabel: t('privacy.deletion.confirm'),
      cancelLabel: t(`privacy.deletion.${kind}.cancel`),
      isDestructive: true,
    };
  }

  return async function confirmDeletion(body) {
    const unsentCount = await firstValueFrom(observeUnsentItemCount(account));
    if (await requestConfirmation(buildConfirmation(unsentCount))) {
      await account.api.sendRequest('DELETE', `/${kind}`, { body, timeoutMs: DELETION_TIMEOUT_MS });
      await sessionManager.signOutDeletedAccount(account);
      showToast(t(`privacy.deletion.${kind}.done`));
    }
  };
}

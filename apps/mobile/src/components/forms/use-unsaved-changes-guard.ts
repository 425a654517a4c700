import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/routes.ts';
import { useConfirm } from '../../ui/ConfirmDialog.tsx';

/** Asks before the screen closes with unsaved changes. Returns a function that lifts the guard after a save. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const isSavedRef = useRef(false);

  async function confirmLeaving(): Promise<boolean> {
    return (
      isSavedRef.current ||
      requestConfirmation({
        title: t('common.unsavedTitle'),
        message: t('common.unsavedMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      })
    );
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return function markSaved() {
    isSavedRef.current = true;
  };
}

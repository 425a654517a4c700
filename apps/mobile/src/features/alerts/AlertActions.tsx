import type { AlertRecord } from '@fuel-fleet/domain/alerts';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/ErrorState.tsx';
import { useCommand } from '../../data/api/use-command.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { ButtonPair } from '../../ui/ButtonPair.tsx';
import { useConfirm } from '../../ui/ConfirmDialog.tsx';
import { useToast } from '../../ui/Toast.tsx';

/** A broker's actions on one alert. */
export function AlertActions({ alert, isActive }: { alert: AlertRecord; isActive: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const endCommand = useCommand((api) => api.sendRequest('POST', `/alerts/${alert.id}/end`));

  async function endAlert(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('alerts.detail.endTitle', { title: alert.title }),
      message: t('alerts.detail.endMessage'),
      confirmLabel: t('alerts.detail.endConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      endCommand.mutate(undefined, { onSuccess: () => showToast(t('alerts.detail.endedToast')) });
    }
  }

  if (!isActive) {
    return (
      <Button
        icon={Repeat2}
        label={t('alerts.detail.postAgain')}
        onPress={() => navigation.navigate('NewAlert', { sourceAlertId: alert.id })}
      />
    );
  }
  return (
    <>
      <ErrorBanner error={endCommand.error} />
      <ButtonPair
        secondary={
          <Button
            variant="danger"
            label={t('alerts.detail.end')}
            isBusy={endCommand.isPending}
            onPress={() => void endAlert()}
          />
        }
        primary={
          <Button
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => navigation.navigate('EditAlert', { alertId: alert.id })}
          />
        }
      />
    </>
  );
}

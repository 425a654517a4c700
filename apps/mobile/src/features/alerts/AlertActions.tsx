import type { AlertRecord } from '@fuel-fleet/domain/alerts';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommandButton } from '../../components/use-command-button.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { ButtonPair } from '../../ui/ButtonPair.tsx';

/** A broker's actions on one alert. */
export function AlertActions({ alert, isActive }: { alert: AlertRecord; isActive: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const endButtonProps = useCommandButton({
    confirmation: {
      title: t('alerts.detail.endTitle', { title: alert.title }),
      message: t('alerts.detail.endMessage'),
      confirmLabel: t('alerts.detail.endConfirm'),
      isDestructive: true,
    },
    sendCommand: (api) => api.sendRequest('POST', `/alerts/${alert.id}/end`),
    successMessage: t('alerts.detail.endedToast'),
  });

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
    <ButtonPair
      secondary={<Button variant="danger" label={t('alerts.detail.end')} {...endButtonProps} />}
      primary={
        <Button
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => navigation.navigate('EditAlert', { alertId: alert.id })}
        />
      }
    />
  );
}

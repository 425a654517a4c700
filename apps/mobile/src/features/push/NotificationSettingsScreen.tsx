import { ROLE_PUSH_TYPES, type PushType } from '@fuel-fleet/domain/push';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useCommand } from '../../data/api/use-command.ts';
import { useIsReadOnly } from '../../data/queries/current-time.ts';
import { useRecord } from '../../data/queries/records.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { getErrorMessage } from '../../i18n/error-messages.ts';
import { useServices } from '../../services/services-context.ts';
import { Banner } from '../../ui/Banner.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { SwitchRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { useToast } from '../../ui/Toast.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { PUSH_ICONS } from './push-icons.ts';
import { useNotificationPermission } from './use-notification-permission.ts';

function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { status, isGranted, requestPermission } = useNotificationPermission();
  const message = t('alerts.settings.feedsStillWork');
  if (status === undefined || isGranted) {
    return null;
  }
  if (status === 'unavailable') {
    return <Banner icon={BellOff} title={t('alerts.settings.unavailableTitle')} message={message} />;
  }
  const action =
    status === 'blocked'
      ? { actionLabel: t('photos.openSettings'), onPress: () => void permissions.openSettings() }
      : { actionLabel: t('alerts.settings.turnOn'), onPress: () => void requestPermission() };
  return (
    <Banner tone="warning" icon={BellOff} title={t('alerts.settings.permissionTitle')} message={message} {...action} />
  );
}

function PushTypeSwitch({ pushType, isEnabled }: { pushType: PushType; isEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const isReadOnly = useIsReadOnly();
  const command = useCommand((api, value: boolean) =>
    api.sendRequest('PATCH', '/push-settings', { body: { pushType, isEnabled: value } }),
  );

  function saveSetting(value: boolean): void {
    command.mutateAsync(value).catch((error: unknown) => showToast(getErrorMessage(t, error), 'error'));
  }

  return (
    <SwitchRow
      icon={PUSH_ICONS[pushType]}
      title={t(`alerts.settings.type.${pushType}.title`)}
      subtitle={t(`alerts.settings.type.${pushType}.detail`)}
      value={command.isPending ? command.variables : isEnabled}
      isDisabled={isReadOnly || command.isPending}
      onChange={saveSetting}
    />
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { role, userId } = useAccount();
  const settings = useRecord('push_settings', userId);
  const pushTypes = ROLE_PUSH_TYPES[role];
  return (
    <Screen header={<ScreenHeader title={t('alerts.settings.title')} />}>
      <ScrollContent>
        <StatusBanner offlineMessage={t('alerts.settings.offline')} />
        <PermissionBanner />
        <SectionHeader title={t('alerts.settings.section')} />
        {settings === undefined ? (
          <ListSkeleton rowCount={pushTypes.length} />
        ) : (
          <ListCard>
            {pushTypes.map((pushType) => (
              <PushTypeSwitch
                key={pushType}
                pushType={pushType}
                isEnabled={!settings?.disabledTypes.includes(pushType)}
              />
            ))}
          </ListCard>
        )}
        <Text variant="secondary" color="textSecondary" style={styles.footnote}>
          {t('alerts.settings.privacy')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs },
});

import type { SignedInDevice, SignedInDeviceList } from '@fuel-fleet/domain/auth';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportGate } from '../../components/ReportGate.tsx';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useCommandButton } from '../../components/use-command-button.ts';
import { useReport } from '../../data/api/use-report.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsNarrowLayout } from '../../ui/theme.ts';

function SignOutButton({ sessionId, name }: { sessionId: string; name: string }): ReactNode {
  const { t } = useTranslation();
  const buttonProps = useCommandButton({
    confirmation: {
      icon: LogOut,
      title: t('privacy.devices.signOutTitle', { name }),
      message: t('privacy.devices.signOutMessage'),
      confirmLabel: t('privacy.devices.signOutConfirm'),
      isDestructive: true,
    },
    sendCommand: (api) => api.sendRequest('DELETE', `/auth/sessions/${sessionId}`),
    successMessage: t('privacy.devices.signedOut', { name }),
  });
  return (
    <Button
      isCompact
      variant="secondary"
      icon={LogOut}
      label={t('privacy.devices.signOut')}
      accessibilityLabel={t('privacy.devices.signOutLabel', { name })}
      {...buttonProps}
    />
  );
}

function SignOutOthersButton(): ReactNode {
  const { t } = useTranslation();
  const buttonProps = useCommandButton({
    confirmation: {
      icon: LogOut,
      title: t('privacy.devices.signOutOthersTitle'),
      message: t('privacy.devices.signOutOthersMessage'),
      confirmLabel: t('privacy.devices.signOutOthersConfirm'),
      isDestructive: true,
    },
    sendCommand: (api) => api.sendRequest('DELETE', '/auth/sessions'),
    successMessage: t('privacy.devices.othersSignedOut'),
  });
  return <Button isCompact variant="danger" label={t('privacy.devices.signOutOthers')} {...buttonProps} />;
}

function DeviceCard({ device }: { device: SignedInDevice }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isNarrowLayout = useIsNarrowLayout();
  const name = device.deviceName ?? t('privacy.devices.unnamed');
  return (
    <Card>
      <Row gap="md" accessible>
        {!isNarrowLayout && <IconTile icon={Smartphone} tone={device.isCurrent ? 'success' : 'neutral'} />}
        <Column isFlexible>
          <Text weight="semibold">{name}</Text>
          {!device.isCurrent && (
            <Text variant="secondary" color="textSecondary">
              {t('privacy.devices.lastUsedAt', { time: formatter.formatDateTime(device.lastUsedAt) })}
            </Text>
          )}
          <Text variant="secondary" color="textSecondary">
            {t('privacy.devices.signedInAt', { time: formatter.formatDateTime(device.createdAt) })}
          </Text>
        </Column>
      </Row>
      {!device.isCurrent && <SignOutButton sessionId={device.id} name={name} />}
    </Card>
  );
}

function DeviceList({ sessions: [currentDevice, ...otherDevices] }: SignedInDeviceList): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('privacy.devices.current')} />
      {currentDevice && <DeviceCard device={currentDevice} />}
      {otherDevices.length === 0 ? (
        <EmptyState
          icon={ShieldCheck}
          title={t('privacy.devices.noOthersTitle')}
          message={t('privacy.devices.noOthersMessage')}
        />
      ) : (
        <SectionHeader title={t('privacy.devices.others')} />
      )}
      {otherDevices.map((device) => (
        <DeviceCard key={device.id} device={device} />
      ))}
      {otherDevices.length > 1 && <SignOutOthersButton />}
    </>
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useReport<SignedInDeviceList>('/auth/sessions');
  return (
    <Screen header={<ScreenHeader title={t('privacy.devices.title')} />}>
      <ReportGate
        query={query}
        skeleton={<ListSkeleton rowCount={2} />}
        renderReport={({ result }) => (
          <ScrollContent onRefresh={query.refetch}>
            <StatusBanner offlineMessage={t('privacy.devices.offline')} worksReadOnly />
            <DeviceList sessions={result.sessions} />
          </ScrollContent>
        )}
      />
    </Screen>
  );
}

import HardDrive from 'lucide-react-native/icons/hard-drive';
import LogOut from 'lucide-react-native/icons/log-out';
import Share from 'lucide-react-native/icons/share';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import appConfig from '../../../app.json';
import { ErrorBanner } from '../../components/ErrorState.tsx';
import { getErrorCode } from '../../data/api/api-error.ts';
import { useSubjectValue } from '../../data/queries/use-observable.ts';
import { useSessionManager } from '../../data/session/session-context.ts';
import { useServices } from '../../services/services-context.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { useConfirm } from '../../ui/ConfirmDialog.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Text } from '../../ui/Text.tsx';
import { UnsentWorkBanner } from './UnsentWorkBanner.tsx';

interface RecoveryScreenProps {
  error: unknown;
  onReopen: () => void;
}

function formatErrorReport(error: unknown): string {
  const build = `Fuel Fleet ${appConfig.version} (${appConfig.buildNumber}), ${Platform.OS} ${Platform.Version}`;
  return `${build}\n${(error instanceof Error && error.stack) || String(error)}`;
}

function TroubleshootingCard({ error, onReopen }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const sessionManager = useSessionManager();
  const canSignOut = useSubjectValue(sessionManager.state).status !== 'signed_out';
  const requestConfirmation = useConfirm();
  const [actionError, setActionError] = useState<unknown>();

  async function signOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('recovery.signOutTitle'),
      message: t('recovery.signOutMessage'),
      confirmLabel: t('recovery.signOut'),
    });
    if (isConfirmed) {
      await sessionManager.signOut();
      onReopen();
    }
  }

  return (
    <Card>
      <Column gap="xs">
        <Text variant="section" role="heading">
          {t('recovery.troubleshootingTitle')}
        </Text>
        {canSignOut && (
          <Text variant="secondary" color="textSecondary">
            {t('recovery.troubleshootingMessage')}
          </Text>
        )}
      </Column>
      <ErrorBanner error={actionError} />
      {canSignOut && (
        <Button
          isCompact
          variant="neutral"
          icon={LogOut}
          label={t('recovery.signOut')}
          onPress={() => void signOut().catch(setActionError)}
        />
      )}
      <Button
        isCompact
        variant="neutral"
        icon={Share}
        label={t('recovery.shareDetails')}
        onPress={() => void shareSheet.shareText(formatErrorReport(error)).catch(setActionError)}
      />
    </Card>
  );
}

/** Replaces the app after a render error, or when the stored session cannot be opened. */
export function RecoveryScreen({ error, onReopen }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  const isStorageFull = getErrorCode(error) === 'STORAGE_FULL';
  const explanation = isStorageFull
    ? { icon: HardDrive, title: t('recovery.storageFullTitle'), message: t('recovery.storageFullMessage') }
    : { icon: TrafficCone, title: t('recovery.title'), message: t('recovery.message') };
  return (
    <Screen footer={<Button label={t('recovery.reopen')} onPress={onReopen} />}>
      <ScrollContent>
        <EmptyState tone="warning" {...explanation} />
        <UnsentWorkBanner />
        {!isStorageFull && <TroubleshootingCard error={error} onReopen={onReopen} />}
      </ScrollContent>
    </Screen>
  );
}

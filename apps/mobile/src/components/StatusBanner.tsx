import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsReadOnly } from '../data/queries/current-time.ts';
import { useOutboxEntries, useSessionStatus, useSyncStatus } from '../data/queries/sync-status.ts';
import { useAppNavigation } from '../routes/routes.ts';
import { Banner } from '../ui/Banner.tsx';
import { ReadOnlyBanner } from './ReadOnlyBanner.tsx';
import { TrialEndingBanner } from './TrialEndingBanner.tsx';
import { useWaitingMessage } from './use-waiting-message.ts';

interface StatusBannerProps {
  /** Replaces the list of waiting work on a screen whose action needs a connection. */
  offlineMessage?: string;
  /** Shown offline while no work is waiting. */
  offlineIdleMessage?: string;
  /** Hides the read-only banner on a screen whose actions need no subscription. */
  worksReadOnly?: boolean;
}

/** The most urgent of: session expired, read-only, refused work, offline, trial ending. Every screen shows it. */
export function StatusBanner({ offlineMessage, offlineIdleMessage, worksReadOnly }: StatusBannerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isOffline } = useSyncStatus();
  const sessionStatus = useSessionStatus();
  const isReadOnly = useIsReadOnly();
  const entries = useOutboxEntries() ?? [];
  const waitingMessage = useWaitingMessage(entries);
  const refusedCount = entries.filter((entry) => entry.refusal !== null).length;
  const openSyncScreen = (): void => navigation.navigate('Sync');

  if (sessionStatus === 'expired') {
    return (
      <Banner
        tone="warning"
        icon={KeyRound}
        title={t('status.sessionExpired')}
        message={t('status.sessionExpiredMessage')}
        onPress={() => navigation.navigate('Reauthenticate')}
      />
    );
  }
  if (isReadOnly && !worksReadOnly) {
    return <ReadOnlyBanner queuesChanges={offlineMessage === undefined} />;
  }
  if (isOffline && offlineMessage !== undefined) {
    return <Banner isAnnounced icon={CloudOff} title={t('status.offline')} message={offlineMessage} />;
  }
  if (refusedCount > 0) {
    return (
      <Banner
        tone="danger"
        icon={CloudAlert}
        title={t('status.refused', { count: refusedCount })}
        actionLabel={t('status.review')}
        onPress={openSyncScreen}
      />
    );
  }
  if (isOffline) {
    return (
      <Banner
        isAnnounced
        icon={CloudOff}
        title={t('status.offline')}
        message={waitingMessage ?? offlineIdleMessage ?? t('status.offlineIdle')}
        onPress={openSyncScreen}
      />
    );
  }
  return <TrialEndingBanner />;
}

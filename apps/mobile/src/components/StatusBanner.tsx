import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsReadOnly } from '../data/queries/current-time.ts';
import { useOutboxEntries, useSessionStatus, useSyncStatus } from '../data/queries/sync-status.ts';
import type { OutboxEntry } from '../data/sync/outbox-entry.ts';
import { useFormatter } from '../i18n/formatter-context.ts';
import { useAppNavigation } from '../routes/routes.ts';
import { Banner } from '../ui/Banner.tsx';
import { ReadOnlyBanner } from './ReadOnlyBanner.tsx';
import { TrialEndingBanner } from './TrialEndingBanner.tsx';

const COUNT_KEYS = ['loadCount', 'changeCount', 'photoCount'] as const;

function getCountKey(entry: OutboxEntry): (typeof COUNT_KEYS)[number] {
  if (entry.kind === 'upload') {
    return 'photoCount';
  }
  return entry.type === 'load' && !entry.isDeleted ? 'loadCount' : 'changeCount';
}

function useWaitingMessage(entries: OutboxEntry[]): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (entries.length === 0) {
    return t('status.offlineIdle');
  }
  const items = COUNT_KEYS.flatMap((countKey) => {
    const count = entries.filter((entry) => getCountKey(entry) === countKey).length;
    return count === 0 ? [] : t(`status.${countKey}`, { count });
  });
  return t('status.offlineWaiting', { count: entries.length, items: formatter.formatList(items) });
}

interface StatusBannerProps {
  /** Replaces the list of waiting work on a screen whose action needs a connection. */
  offlineMessage?: string;
}

/** The most urgent of: session expired, read-only, refused work, offline, trial ending. Every screen shows it. */
export function StatusBanner({ offlineMessage }: StatusBannerProps): ReactNode {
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
  if (isReadOnly) {
    return <ReadOnlyBanner />;
  }
  if (isOffline && offlineMessage !== undefined) {
    return <Banner icon={CloudOff} title={t('status.offline')} message={offlineMessage} />;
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
    return <Banner icon={CloudOff} title={t('status.offline')} message={waitingMessage} onPress={openSyncScreen} />;
  }
  return <TrialEndingBanner />;
}

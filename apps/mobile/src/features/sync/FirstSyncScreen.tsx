import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { scan } from 'rxjs';
import { useSyncStatus } from '../../data/queries/sync-status.ts';
import { useObservable } from '../../data/queries/use-observable.ts';
import { useAccount, useSessionManager } from '../../data/session/session-context.ts';
import { Button, TextButton } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme.ts';

/** Shown until the first pull completes, so that no list appears empty before its data arrives. */
export function FirstSyncScreen(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const sessionManager = useSessionManager();
  const { syncEngine } = useAccount();
  const { errorCode } = useSyncStatus();
  const recordCount = useObservable(
    useMemo(() => syncEngine.pulledRecordCounts.pipe(scan((sum, count) => sum + count)), [syncEngine]),
  );
  return (
    <Screen>
      <ScrollContent>
        {errorCode === null ? (
          <EmptyState icon={CloudDownload} title={t('sync.firstSyncTitle')} message={t('sync.firstSyncMessage')}>
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
            <Text variant="secondary" color="textSecondary" align="center">
              {t('sync.firstSyncProgress', { count: recordCount ?? 0 })}
            </Text>
          </EmptyState>
        ) : (
          <EmptyState icon={CloudOff} tone="neutral" title={t('common.errorTitle')} message={t(`errors.${errorCode}`)}>
            <Button label={t('common.retry')} onPress={() => void syncEngine.synchronize()} />
            <TextButton label={t('sync.signOut')} onPress={() => void sessionManager.signOut()} />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}

import { useMutation } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner.tsx';
import { useSessionStatus, useSyncStatus, useUnsentShiftEditCount } from '../../data/queries/sync-status.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { GroupedList } from '../../ui/GroupedList.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { useToast } from '../../ui/Toast.tsx';
import { useUnsentItems, type UnsentItem } from './unsent-items.ts';
import { UnsentItemRow } from './UnsentItemRow.tsx';
import { UnsentShiftEditsRow } from './UnsentShiftEditsRow.tsx';

/** One row stands for all of the schedule builder's edits. */
type SyncRow = UnsentItem | 'shiftEdits';

function ConnectionRow(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isOffline, errorCode, lastSyncedAt } = useSyncStatus();
  const subtitle =
    lastSyncedAt === null ? undefined : t('sync.lastSynced', { time: formatter.formatDateTime(lastSyncedAt) });

  if (isOffline) {
    return (
      <ListRow leading={<IconTile icon={CloudOff} tone="neutral" />} title={t('status.offline')} subtitle={subtitle} />
    );
  }
  if (errorCode !== null) {
    return (
      <ListRow
        leading={<IconTile icon={CloudAlert} tone="warning" />}
        title={errorCode === 'SUBSCRIPTION_REQUIRED' ? t('sync.paused') : t(`errors.${errorCode}`)}
        subtitle={subtitle}
      />
    );
  }
  return <ListRow leading={<IconTile icon={Wifi} tone="success" />} title={t('sync.connected')} subtitle={subtitle} />;
}

function SyncButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { syncEngine } = useAccount();
  const isSessionExpired = useSessionStatus() === 'expired';
  const showToast = useToast();
  const manualSync = useMutation({
    mutationFn: () => syncEngine.flushOutbox(),
    // A repeated failure changes nothing on the screen, so the button would seem to do nothing.
    onSettled() {
      const { errorCode } = syncEngine.status.value;
      if (errorCode !== null) {
        showToast(t(`errors.${errorCode}`), 'error');
      }
    },
  });
  if (isSessionExpired) {
    return <Button icon={KeyRound} label={t('sync.signIn')} onPress={() => navigation.navigate('Reauthenticate')} />;
  }
  return (
    <Button icon={RefreshCw} label={t('sync.syncNow')} isBusy={manualSync.isPending} onPress={manualSync.mutate} />
  );
}

export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const items = useUnsentItems();
  const shiftEditCount = useUnsentShiftEditCount();
  const waitingItems = items?.filter((item) => item.refusal === null) ?? [];
  const waitingRows: SyncRow[] = shiftEditCount ? [...waitingItems, 'shiftEdits'] : waitingItems;
  return (
    <Screen header={<ScreenHeader title={t('sync.title')} />} footer={<SyncButton />}>
      <GroupedList
        groups={[
          { key: 'refused', title: t('sync.refused'), items: items?.filter((item) => item.refusal !== null) ?? [] },
          { key: 'waiting', title: t('sync.waiting'), items: waitingRows },
        ]}
        getItemKey={(row) => (row === 'shiftEdits' ? row : row.recordKey)}
        renderItem={(row) =>
          row === 'shiftEdits' ? <UnsentShiftEditsRow count={shiftEditCount ?? 0} /> : <UnsentItemRow item={row} />
        }
        header={
          <>
            <ReadOnlyBanner />
            <ListCard>
              <ConnectionRow />
            </ListCard>
          </>
        }
        empty={
          items === undefined || shiftEditCount === undefined ? (
            <ListSkeleton rowCount={3} />
          ) : (
            <EmptyState
              icon={CloudCheck}
              tone="success"
              title={t('sync.emptyTitle')}
              message={t('sync.emptyMessage')}
            />
          )
        }
        onRefresh={() => syncEngine.synchronize()}
      />
    </Screen>
  );
}

import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../data/queries/sync-status.ts';
import { useAccount } from '../data/session/session-context.ts';
import { Button } from '../ui/Button.tsx';
import { EmptyState } from '../ui/EmptyState.tsx';
import type { IconComponent } from '../ui/Icon.tsx';
import { Screen } from '../ui/Screen.tsx';
import { ScreenHeader } from '../ui/ScreenHeader.tsx';
import { ScrollContent } from '../ui/ScrollContent.tsx';
import { SkeletonScreen } from './SkeletonScreen.tsx';
import { StatusBanner } from './StatusBanner.tsx';

interface AbsentRecordScreenProps {
  recordId: string;
  title: string;
  /** Shown once a pull has confirmed that the user has no such record. */
  missingState: { icon: IconComponent; title: string; message: string };
  /** A button that leads to the list of such records. */
  children?: ReactNode;
}

/** A push can name a record that this phone has not pulled, so only a completed pull shows that it is missing. */
export function AbsentRecordScreen({ recordId, title, missingState, children }: AbsentRecordScreenProps): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const { errorCode } = useSyncStatus();
  const pull = useQuery({
    queryKey: ['recordPull', recordId],
    queryFn: () => syncEngine.synchronize().then(() => null),
  });

  if (pull.isFetching) {
    return <SkeletonScreen title={title} />;
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent onRefresh={() => syncEngine.synchronize()}>
        <StatusBanner />
        {errorCode === null ? (
          <EmptyState {...missingState} tone="neutral">
            {children}
          </EmptyState>
        ) : (
          <EmptyState
            icon={CloudOff}
            tone="neutral"
            title={t('status.unsyncedTitle')}
            message={t('status.unsyncedMessage')}
          >
            <Button variant="secondary" label={t('common.retry')} onPress={() => void pull.refetch()} />
            {children}
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}

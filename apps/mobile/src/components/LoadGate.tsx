import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoad, type LoadView } from '../data/queries/loads.ts';
import { useAccount } from '../data/session/session-context.ts';
import { EmptyState } from '../ui/EmptyState.tsx';
import { Screen } from '../ui/Screen.tsx';
import { ScreenHeader } from '../ui/ScreenHeader.tsx';
import { ScrollContent } from '../ui/ScrollContent.tsx';
import { ListSkeleton } from '../ui/Skeleton.tsx';

interface LoadGateProps {
  loadId: string;
  title: string;
  renderScreen: (load: LoadView) => ReactNode;
}

/** Shows the loading and missing states of a screen about one load. */
export function LoadGate({ loadId, title, renderScreen }: LoadGateProps): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const load = useLoad(loadId);
  if (load) {
    return renderScreen(load);
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent onRefresh={() => syncEngine.synchronize()}>
        {load === undefined ? (
          <ListSkeleton heroHeight={130} rowCount={3} />
        ) : (
          <EmptyState
            icon={FileX}
            tone="neutral"
            title={t('loads.detail.missingTitle')}
            message={t('loads.detail.missingMessage')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

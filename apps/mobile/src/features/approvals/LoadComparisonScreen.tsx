import type { LoadRecord } from '@fuel-fleet/domain/loads';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState.tsx';
import { LoadGate } from '../../components/LoadGate.tsx';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useDuplicateLoads } from '../../data/queries/load-reports.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { LoadComparisonCard } from './LoadComparisonCard.tsx';

function Comparisons({ load }: { load: LoadRecord }): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useDuplicateLoads(load.id);
  if (data === undefined) {
    return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <ListSkeleton heroHeight={160} />;
  }
  if (data.result.loads.length === 0) {
    return (
      <EmptyState
        icon={CircleCheckBig}
        tone="success"
        title={t('approvals.comparison.noneTitle')}
        message={t('approvals.comparison.noneMessage')}
      />
    );
  }
  return (
    <>
      <StatusBanner />
      {data.result.loads.map((otherLoad) => (
        <LoadComparisonCard key={otherLoad.id} load={load} otherLoad={otherLoad} />
      ))}
    </>
  );
}

export function LoadComparisonScreen({ route }: RouteProps<'LoadComparison'>): ReactNode {
  const { t } = useTranslation();
  const title = t('approvals.comparison.title');
  return (
    <LoadGate
      loadId={route.params.loadId}
      title={title}
      renderScreen={(load) => (
        <Screen header={<ScreenHeader title={title} />}>
          <ScrollContent>
            <Comparisons load={load} />
          </ScrollContent>
        </Screen>
      )}
    />
  );
}

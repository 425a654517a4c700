import type { LoadRecord } from '@fuel-fleet/domain/loads';
import FileX from 'lucide-react-native/icons/file-x';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasStatusCode } from '../data/api/api-error.ts';
import { useReport } from '../data/api/use-report.ts';
import { useLoad, useLoadViews, type LoadView } from '../data/queries/loads.ts';
import { useAccount } from '../data/session/session-context.ts';
import { useAppNavigation } from '../routes/routes.ts';
import { Button, TextButton } from '../ui/Button.tsx';
import { EmptyState } from '../ui/EmptyState.tsx';
import { Screen } from '../ui/Screen.tsx';
import { ScreenHeader } from '../ui/ScreenHeader.tsx';
import { ScrollContent } from '../ui/ScrollContent.tsx';
import { ListSkeleton } from '../ui/Skeleton.tsx';
import { AbsentRecordScreen } from './AbsentRecordScreen.tsx';
import { ErrorState } from './ErrorState.tsx';

interface LoadGateProps {
  loadId: string;
  title: string;
  headerAction?: ReactNode;
  renderScreen: (load: LoadView) => ReactNode;
}

/** Shows a skeleton when it has no `children`. */
function StateScreen({ title, headerAction, children }: LoadGateProps & { children?: ReactNode }): ReactNode {
  const { syncEngine } = useAccount();
  return (
    <Screen header={<ScreenHeader title={title} action={headerAction} />}>
      <ScrollContent onRefresh={() => syncEngine.synchronize()}>
        {children ?? <ListSkeleton heroHeight={130} rowCount={3} />}
      </ScrollContent>
    </Screen>
  );
}

function ServerLoadGate(props: LoadGateProps): ReactNode {
  const { loadId, renderScreen } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data, error, refetch } = useReport<LoadRecord>(`/loads/${loadId}`);
  const [load] = useLoadViews(useMemo(() => data && [data.result], [data])) ?? [];
  if (hasStatusCode(error, 404)) {
    return (
      <StateScreen {...props}>
        <EmptyState
          icon={FileX}
          tone="neutral"
          title={t('loads.detail.deleted')}
          message={t('loads.detail.deletedMessage')}
        >
          <Button
            variant="secondary"
            label={t('approvals.history.title')}
            onPress={() => navigation.navigate('LoadHistory', { loadId })}
          />
        </EmptyState>
      </StateScreen>
    );
  }
  if (load) {
    return renderScreen(load);
  }
  return <StateScreen {...props}>{error && <ErrorState error={error} onRetry={() => void refetch()} />}</StateScreen>;
}

/**
 * Shows the loading and missing states of a screen about one load. A broker's phone holds only recent loads, so it
 * fetches any other from the server.
 */
export function LoadGate(props: LoadGateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useAccount();
  const load = useLoad(props.loadId);
  if (load) {
    return props.renderScreen(load);
  }
  if (load === undefined) {
    return <StateScreen {...props} />;
  }
  if (role === 'broker') {
    return <ServerLoadGate {...props} />;
  }
  return (
    <AbsentRecordScreen
      recordId={props.loadId}
      title={props.title}
      missingState={{ icon: FileX, title: t('loads.detail.missingTitle'), message: t('loads.detail.missingMessage') }}
    >
      <TextButton label={t('loads.detail.seeAll')} onPress={() => navigation.popTo('Tabs', { screen: 'Loads' })} />
    </AbsentRecordScreen>
  );
}

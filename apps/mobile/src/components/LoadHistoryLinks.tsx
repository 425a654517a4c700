import type { LoadRecord } from '@fuel-fleet/domain/loads';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoadHistory } from '../data/queries/load-reports.ts';
import { useAppNavigation } from '../routes/routes.ts';
import { Banner } from '../ui/Banner.tsx';
import { ListCard } from '../ui/Card.tsx';
import { ListRow } from '../ui/ListRow.tsx';

export function LoadHistoryRow({ loadId }: { loadId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        icon={ScrollText}
        title={t('approvals.history.title')}
        onPress={() => navigation.navigate('LoadHistory', { loadId })}
      />
    </ListCard>
  );
}

function LastReasonBanner({ loadId, title }: { loadId: string; title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const entries = useLoadHistory(loadId).data?.result.entries ?? [];
  const reason = entries.flatMap((entry) => entry.reason ?? []).at(-1);
  return (
    <Banner
      tone="warning"
      icon={Undo}
      title={title}
      message={reason && t('approvals.history.reason', { reason })}
      onPress={() => navigation.navigate('LoadHistory', { loadId })}
    />
  );
}

/** Explains a load that awaits approval again after an earlier decision. Renders nothing for any other load. */
export function EarlierDecisionBanner({ load }: { load: LoadRecord }): ReactNode {
  const { t } = useTranslation();
  const flag = load.reviewFlags.find((reviewFlag) => reviewFlag === 'reopened' || reviewFlag === 'stale_edit');
  return flag && <LastReasonBanner loadId={load.id} title={t(`approvals.history.returned.${flag}`)} />;
}

import { listReviewFlags } from '@fuel-fleet/domain/approvals';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useComplianceCounts } from '../../data/queries/compliance-counts.ts';
import { useLoads } from '../../data/queries/loads.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { ListCard } from '../../ui/Card.tsx';
import { IconTile, type IconComponent } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import type { Tone } from '../../ui/tokens.ts';

interface TaskRowProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  subtitle: string;
  count: number;
  onPress: () => void;
}

function TaskRow({ icon, tone, title, subtitle, count, onPress }: TaskRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      trailing={<Text variant="figure">{count}</Text>}
      accessibilityLabel={t('dashboard.countLabel', { title, count })}
      onPress={onPress}
    />
  );
}

/** The counts of what waits for the broker, each opening its list. */
export function TaskList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const loads = useLoads({ status: 'submitted' });
  const compliance = useComplianceCounts();
  if (loads === undefined || compliance === undefined) {
    return <ListSkeleton rowCount={3} />;
  }

  const flaggedCount = loads.filter((load) => listReviewFlags(load, load.pay).length > 0).length;
  const unflaggedSubtitle = t(loads.length > 0 ? 'dashboard.allReady' : 'dashboard.nothingWaiting');
  const { expiringCount, expiredCount } = compliance;
  return (
    <ListCard>
      <TaskRow
        icon={ClipboardCheck}
        tone="info"
        title={t('dashboard.loadsToApprove')}
        subtitle={flaggedCount > 0 ? t('dashboard.toCheckFirst', { count: flaggedCount }) : unflaggedSubtitle}
        count={loads.length}
        onPress={() => navigation.navigate('Approvals')}
      />
      <TaskRow
        icon={IdCard}
        tone="warning"
        title={t('dashboard.documentsExpiring')}
        subtitle={joinDetails(
          t('dashboard.withinThirtyDays'),
          expiredCount > 0 && t('dashboard.plusExpired', { count: expiredCount }),
        )}
        count={expiringCount}
        onPress={() => navigation.navigate('Compliance')}
      />
    </ListCard>
  );
}

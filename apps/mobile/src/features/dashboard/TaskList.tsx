import { listReviewFlags } from '@fuel-fleet/domain/approvals';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useComplianceCounts } from '../../data/queries/compliance-counts.ts';
import { useLoads } from '../../data/queries/loads.ts';
import { usePendingRequests } from '../../data/queries/pending-requests.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { ListCard } from '../../ui/Card.tsx';
import { IconTile, type IconComponent } from '../../ui/Icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsCompactLayout, useIsNarrowLayout } from '../../ui/theme.ts';
import type { Tone } from '../../ui/tokens.ts';

interface TaskRowProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  subtitle: string;
  count: number;
  showsZeroCounts: boolean;
  onPress: () => void;
}

function TaskRow({ icon, tone, title, subtitle, count, showsZeroCounts, onPress }: TaskRowProps): ReactNode {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const isNarrowLayout = useIsNarrowLayout();
  const showsCount = count > 0 || showsZeroCounts;
  const figure = showsCount && <Text variant="figure">{count}</Text>;
  return (
    <ListRow
      leading={
        <Row gap="md">
          <IconTile icon={icon} tone={tone} />
          {isCompactLayout && figure}
        </Row>
      }
      title={title}
      subtitle={subtitle}
      trailing={!isCompactLayout && figure}
      hasChevron={!(isNarrowLayout && showsCount)}
      accessibilityLabel={t('dashboard.countLabel', { title, count })}
      accessibilityHint={subtitle}
      onPress={onPress}
    />
  );
}

/** The counts of what waits for the broker, each opening its list. */
export function TaskList({ showsZeroCounts }: Pick<TaskRowProps, 'showsZeroCounts'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const loads = useLoads({ status: 'submitted' });
  const compliance = useComplianceCounts();
  const requests = usePendingRequests();
  if (loads === undefined || compliance === undefined || requests === undefined) {
    return <ListSkeleton rowCount={3} />;
  }

  const flaggedCount = loads.filter((load) => listReviewFlags(load, load.pay).length > 0).length;
  const unflaggedSubtitle = t(loads.length > 0 ? 'dashboard.allReady' : 'dashboard.nothingWaiting');
  const { expiringCount, expiredCount } = compliance;
  const [earliestRequest] = requests;
  return (
    <ListCard>
      <TaskRow
        icon={ClipboardCheck}
        tone="info"
        title={t('dashboard.loadsToApprove')}
        subtitle={flaggedCount > 0 ? t('dashboard.toCheckFirst', { count: flaggedCount }) : unflaggedSubtitle}
        showsZeroCounts={showsZeroCounts}
        count={loads.length}
        onPress={() => navigation.navigate('Approvals')}
      />
      <TaskRow
        icon={IdCard}
        tone="warning"
        title={t('dashboard.documentsExpiring')}
        subtitle={joinDetails(
          t(expiringCount + expiredCount > 0 ? 'dashboard.withinThirtyDays' : 'dashboard.noneExpiring'),
          expiredCount > 0 && t('dashboard.plusExpired', { count: expiredCount }),
        )}
        showsZeroCounts={showsZeroCounts}
        count={expiringCount}
        onPress={() => navigation.navigate('Compliance')}
      />
      <TaskRow
        icon={CalendarClock}
        tone="primary"
        title={t('dashboard.openRequests')}
        subtitle={
          earliestRequest === undefined
            ? t('dashboard.nothingWaiting')
            : t('dashboard.earliestRequest', { date: formatter.formatDate(earliestRequest.date) })
        }
        showsZeroCounts={showsZeroCounts}
        count={requests.length}
        onPress={() => navigation.navigate('RequestInbox')}
      />
    </ListCard>
  );
}

import type { Breakdown, Insights, Period } from '@fuel-fleet/domain/insights';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/routes.ts';
import { TextButton } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { CardHeader } from './CardHeader.tsx';
import { GroupRow } from './GroupRow.tsx';
import { rankGroups, RANKINGS } from './rankings.ts';

const PREVIEW_ROW_COUNT = 3;

interface BreakdownProps {
  period: Period;
  breakdown: Breakdown;
}

export function ShowAllRow({ period, breakdown }: BreakdownProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={t(`insights.showAll.${breakdown}`)}
      color="primary"
      onPress={() => navigation.navigate('InsightBreakdown', { period, breakdown })}
    />
  );
}

/** The first rows of a breakdown, with a link to all of them. Renders nothing for an empty breakdown. */
export function BreakdownCard({ insights, period, breakdown }: BreakdownProps & { insights: Insights }): ReactNode {
  const { t } = useTranslation();
  const [ranking, setRanking] = useState(RANKINGS[breakdown][0]);
  const groups = rankGroups(insights[breakdown], ranking);
  if (groups.length === 0) {
    return null;
  }
  const rankingName = ranking && t(`insights.ranking.${ranking}`);
  const rankingButton = rankingName !== undefined && groups.length > 1 && (
    <TextButton
      isCompact
      icon={ArrowUpDown}
      label={rankingName}
      accessibilityLabel={t('insights.changeRanking', { ranking: rankingName })}
      onPress={() => setRanking(RANKINGS[breakdown].find((option) => option !== ranking))}
    />
  );
  return (
    <ListCard>
      <CardHeader title={t(`insights.breakdown.${breakdown}`)} action={rankingButton} />
      {groups.slice(0, PREVIEW_ROW_COUNT).map((group) => (
        <GroupRow key={group.key} period={period} breakdown={breakdown} group={group} />
      ))}
      {groups.length > PREVIEW_ROW_COUNT && <ShowAllRow period={period} breakdown={breakdown} />}
    </ListCard>
  );
}

import { calculateGrowth, type Insights, type Period } from '@fuel-fleet/domain/insights';
import { isNegativeAmount, isZeroAmount } from '@fuel-fleet/domain/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeGrowth } from '../../components/growth-description.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Badge } from '../../ui/Badge.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { ShowAllRow } from './BreakdownCard.tsx';
import { GroupRow } from './GroupRow.tsx';
import { IncomeChart } from './IncomeChart.tsx';

const GROWTH_TONES = { up: 'success', down: 'danger', unchanged: 'neutral' } as const;

function GrowthBadge({ insights }: { insights: Insights }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { totals, previousIncome } = insights;
  const growth = previousIncome === null ? undefined : calculateGrowth(totals.income, previousIncome);
  if (growth === undefined) {
    return null;
  }
  const { direction, icon, percentage } = describeGrowth(formatter, growth);
  return (
    <View accessible aria-label={t(`insights.growth.${direction}`, { percentage })}>
      <Badge tone={GROWTH_TONES[direction]} icon={icon} label={percentage} />
    </View>
  );
}

/** A single week and a series of zeros have no chart, since it would show nothing that the total does not. */
export function IncomeCard({ insights, period }: { insights: Insights; period: Period }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { weeks, totals } = insights;
  const [selectedIndex, setSelectedIndex] = useState(weeks.length - 1);
  const selectedWeek = weeks[selectedIndex];
  const incomeText = formatter.formatWholeDollars(totals.income);
  const hasChart = weeks.length > 1 && weeks.some((week) => !isZeroAmount(week.income));
  return (
    <ListCard>
      <View style={styles.summary}>
        <Row justify="space-between" align="flex-end" canWrap style={styles.total}>
          <Touchable
            aria-label={t('insights.totalIncome', { amount: incomeText })}
            onPress={() => navigation.navigate('IncomeLoads', { title: t('insights.income'), filter: period })}
            style={styles.totalButton}
          >
            <Text variant="secondary" color="textSecondary">
              {t(hasChart ? 'insights.breakdown.weeks' : 'insights.income')}
            </Text>
            <Text variant="title" color={isNegativeAmount(totals.income) ? 'danger' : 'text'}>
              {incomeText}
            </Text>
          </Touchable>
          <GrowthBadge insights={insights} />
        </Row>
        {hasChart && <IncomeChart weeks={weeks} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />}
      </View>
      {hasChart && selectedWeek && <GroupRow period={period} breakdown="weeks" group={selectedWeek} />}
      {hasChart && <ShowAllRow period={period} breakdown="weeks" />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  totalButton: { maxWidth: '100%' },
  total: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});

import { buildCategoryKey } from '@fuel-fleet/domain/expenses';
import type { CategoryTotal, Insights, Period } from '@fuel-fleet/domain/insights';
import { sumMoney, type Money } from '@fuel-fleet/domain/money';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';
import { getCategoryName } from '../../components/expense-category-name.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { ListCard } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors, useIsCompactLayout } from '../../ui/theme.ts';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, type ColorName } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { CardHeader } from './CardHeader.tsx';
import { useChartTheme } from './use-chart-theme.ts';

const CHART_SIZE = 148;
const LEGEND_MIN_WIDTH = 168;
const SLICE_COLORS: ColorName[] = ['primary', 'accent', 'info'];
const LAST_SLICE_COLOR: ColorName = 'productOther';

interface Slice {
  name: string;
  amount: Money;
  color: ColorName;
  /** Undefined for the slice that merges the smallest categories. */
  categoryKey?: string;
}

/** `totals` starts with the largest amount. */
function listSlices(t: TFunction, totals: CategoryTotal[]): Slice[] {
  const slices = totals.map(({ category, amount }, index) => ({
    name: getCategoryName(t, category),
    amount,
    color: SLICE_COLORS[index] ?? LAST_SLICE_COLOR,
    categoryKey: buildCategoryKey(category),
  }));
  const remainder = slices.slice(SLICE_COLORS.length);
  if (remainder.length < 2) {
    return slices;
  }
  const amount = sumMoney(remainder.map((slice) => slice.amount));
  return [
    ...slices.slice(0, SLICE_COLORS.length),
    { name: t('insights.remainingCategories'), amount, color: LAST_SLICE_COLOR },
  ];
}

function ExpenseChart({ slices, total }: { slices: Slice[]; total: Money }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const colors = useColors();
  const theme = useChartTheme();
  return (
    <DonutChart
      data={slices.map(({ name, amount, color }) => ({ name, value: Number(amount), color: colors[color] }))}
      valueKey="value"
      labelKey="name"
      colorKey="color"
      width={CHART_SIZE}
      height={CHART_SIZE}
      theme={theme}
      legend={false}
      innerRadiusRatio={0.72}
      sliceSeparator={{ visible: slices.length > 1, color: colors.surface, width: 2 }}
      accessibilityLabel={t('insights.expenseChart', { total: formatter.formatWholeDollars(total) })}
      centerLabel={
        <Text variant="section" weight="bold" allowFontScaling={false}>
          {t('format.dollars', { value: formatter.formatCompactNumber(Math.round(Number(total))) })}
        </Text>
      }
    />
  );
}

export function ExpenseCard({ insights, period }: { insights: Insights; period: Period }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const colors = useColors();
  const navigation = useAppNavigation();
  const isCompactLayout = useIsCompactLayout();
  const slices = listSlices(t, insights.expenseCategories);
  return (
    <ListCard>
      <CardHeader title={t('insights.expenses.title')} />
      {slices.length === 0 ? (
        <ListRow
          title={t('insights.expenses.add')}
          subtitle={t('insights.expenses.emptyTitle')}
          color="primary"
          onPress={() => navigation.navigate('ExpenseForm')}
        />
      ) : (
        <Row justify="center" canWrap style={styles.content}>
          <ExpenseChart slices={slices} total={insights.expenseTotal} />
          <Column style={[styles.legend, isCompactLayout && styles.fullWidth]}>
            {slices.map(({ name, amount, color, categoryKey }) => (
              <Touchable key={color} onPress={() => navigation.navigate('Expenses', { period, categoryKey })}>
                <Row style={styles.legendRow}>
                  <View style={[styles.marker, { backgroundColor: colors[color] }]} />
                  <Row isFlexible justify="space-between" canWrap style={styles.legendText}>
                    <Text variant="secondary" color="textSecondary" style={styles.name}>
                      {name}
                    </Text>
                    <Text variant="secondary" weight="semibold" isTabular>
                      {formatter.formatWholeDollars(amount)}
                    </Text>
                  </Row>
                </Row>
              </Touchable>
            ))}
          </Column>
        </Row>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.sm, columnGap: 0 },
  legend: { flexGrow: 1, flexBasis: LEGEND_MIN_WIDTH, paddingHorizontal: SPACING.sm },
  fullWidth: { flexBasis: '100%' },
  legendRow: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: SPACING.sm },
  legendText: { rowGap: 0 },
  name: { flexShrink: 1 },
  marker: { width: 10, height: 10, borderRadius: RADIUS.pill },
});

import type { IncomeGroup } from '@fuel-fleet/domain/insights';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useColors } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';
import { useLayoutWidth } from '../../ui/use-layout-width.ts';
import { useChartTheme } from './use-chart-theme.ts';

const CHART_HEIGHT = 180;
const UNSELECTED_BAR_OPACITY = 0.4;

interface IncomeChartProps {
  /** At least one week. */
  weeks: IncomeGroup[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function IncomeChart({ weeks, selectedIndex, onSelect }: IncomeChartProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const colors = useColors();
  const theme = useChartTheme();
  const { width, onLayout } = useLayoutWidth(2 * SPACING.lg + SPACING.xs);
  const points = weeks.map((week) => ({ weekStart: week.key, amount: week.income, value: Number(week.income) }));
  const highest = points.reduce((first, second) => (second.value > first.value ? second : first));
  const lowest = points.reduce((first, second) => (second.value < first.value ? second : first));
  return (
    <View onLayout={onLayout} style={styles.chart}>
      <BarChart
        data={points}
        xKey="weekStart"
        yKey="value"
        width={width}
        height={CHART_HEIGHT}
        theme={theme}
        yTickCount={4}
        barWidthRatio={0.9}
        selectionAnimation={false}
        interaction={{ mode: 'tap', onSelect: ({ dataIndex }) => onSelect(dataIndex) }}
        formatXLabel={(weekStart) => formatter.formatPattern(String(weekStart), t('format.datePattern'))}
        formatYLabel={(value) => formatter.formatCompactNumber(value)}
        accessibilityLabel={t('insights.incomeChart', {
          highestAmount: formatter.formatWholeDollars(highest.amount),
          highestWeek: formatter.formatWeek(highest.weekStart),
          lowestAmount: formatter.formatWholeDollars(lowest.amount),
          lowestWeek: formatter.formatWeek(lowest.weekStart),
        })}
        renderBar={({ bar, radius }) => (
          <Rect
            x={bar.x}
            y={bar.y}
            width={bar.width}
            height={bar.height}
            rx={radius}
            fill={bar.value < 0 ? colors.danger : colors.primary}
            opacity={bar.dataIndex === selectedIndex ? 1 : UNSELECTED_BAR_OPACITY}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginLeft: SPACING.xs },
});

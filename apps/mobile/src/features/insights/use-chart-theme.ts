import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { useColors } from '../../ui/theme.ts';
import { FONT_FAMILIES } from '../../ui/tokens.ts';

/** The theme of a chart on a card. */
export function useChartTheme(): CartesianChartTheme {
  const colors = useColors();
  return {
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.border,
    axis: colors.border,
    text: colors.text,
    mutedText: colors.textSecondary,
    series: [colors.primary],
    typography: { fontFamily: FONT_FAMILIES.regular, axisLabelSize: 12 },
  };
}

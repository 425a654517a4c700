import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { useColors } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';
import { useLayoutWidth } from '../../ui/use-layout-width.ts';

const HEIGHT = 56;
const DOT_RADIUS = 4;
/** The lowest point stays above the bottom edge, so that a flat series still has an area. */
const LOWEST_POINT_Y = HEIGHT - SPACING.md;

/** A line without axes, for which the chart library always reserves space. */
export function Sparkline({ values }: { values: number[] }): ReactNode {
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth(4 * SPACING.lg);
  const lineWidth = width - DOT_RADIUS;
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum || 1;
  const getY = (value: number): number => LOWEST_POINT_Y - ((value - minimum) / range) * (LOWEST_POINT_Y - DOT_RADIUS);
  const stepWidth = lineWidth / Math.max(values.length - 1, 1);
  const points = values.map((value, index) => `${index * stepWidth},${getY(value)}`).join(' ');
  return (
    <View aria-hidden onLayout={onLayout}>
      <Svg width={width} height={HEIGHT}>
        <Polygon points={`0,${HEIGHT} ${points} ${lineWidth},${HEIGHT}`} fill={colors.accent} opacity={0.12} />
        <Polyline points={points} fill="none" stroke={colors.accent} strokeWidth={2.5} strokeLinejoin="round" />
        <Circle cx={lineWidth} cy={getY(values.at(-1) ?? minimum)} r={DOT_RADIUS} fill={colors.accent} />
      </Svg>
    </View>
  );
}

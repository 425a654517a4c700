import { isOvernight, type ShiftHours } from '@fuel-fleet/domain/shifts';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/Icon.tsx';
import { Column } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/Text.tsx';
import { ColorSchemeContext, useColors, type ColorScheme } from '../../../ui/theme.ts';
import { SPACING, TONE_COLORS, TOUCH_TARGET_SIZE, type ColorName, type ColorPair } from '../../../ui/tokens.ts';
import { getShiftIcon } from './shift-icon.ts';

export const TILE_RADIUS = 10;
/** Seven columns leave no room for larger text. Each tile's button has a full label. */
export const GRID_MAX_FONT_SCALE = 1.15;
/** "5 am" fits a tile at the regular size; "10:30a" needs a smaller one. */
const MAX_REGULAR_LINE_LENGTH = 4;

/** In the dark theme `hero` is too close to the day colour. */
const OVERNIGHT_COLORS: Record<ColorScheme, ColorPair> = {
  light: { foreground: 'onHero', background: 'hero' },
  dark: TONE_COLORS.info,
};

/** Text sized for one of seven columns. */
export function TileText({ lines, color }: { lines: string[]; color: ColorName }): ReactNode {
  const isCondensed = lines.some((line) => line.length > MAX_REGULAR_LINE_LENGTH);
  return (
    <Text
      variant="badge"
      color={color}
      align="center"
      numberOfLines={lines.length}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={isCondensed || lines.length > 1 ? 1 : GRID_MAX_FONT_SCALE}
      style={isCondensed && styles.condensed}
    >
      {lines.join('\n')}
    </Text>
  );
}

interface ShiftTileProps {
  hours: ShiftHours;
  lines: string[];
  hasWarning?: boolean;
}

/** A shift in a week grid. */
export function ShiftTile({ hours, lines, hasWarning }: ShiftTileProps): ReactNode {
  const colors = useColors();
  const overnightColors = OVERNIGHT_COLORS[useContext(ColorSchemeContext)];
  const shiftColors = isOvernight(hours) ? overnightColors : TONE_COLORS.primary;
  const { foreground, background } = hasWarning ? TONE_COLORS.warning : shiftColors;
  return (
    <Column gap="xxs" align="center" justify="center" style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon icon={hasWarning ? TriangleAlert : getShiftIcon(hours)} color={foreground} size={14} />
      <TileText lines={lines} color={foreground} />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: TOUCH_TARGET_SIZE, paddingVertical: SPACING.sm, borderRadius: TILE_RADIUS },
  condensed: { fontSize: 10.5, letterSpacing: -0.3 },
});

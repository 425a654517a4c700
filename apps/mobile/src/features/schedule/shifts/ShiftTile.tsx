import { isOvernight, type ShiftHours } from '@fuel-fleet/domain/shifts';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/Icon.tsx';
import { Column } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/Text.tsx';
import { ColorSchemeContext, useColors, type ColorScheme } from '../../../ui/theme.ts';
import { SPACING, TONE_COLORS, type ColorName, type ColorPair } from '../../../ui/tokens.ts';
import { getShiftIcon } from './shift-icon.ts';

export const TILE_RADIUS = 10;
/** "5 am" fits a tile at the regular size; "10:30a" needs a smaller one. */
const MAX_REGULAR_LINE_LENGTH = 4;
/** "17h" fits beside the icon. */
const MAX_INLINE_LINE_LENGTH = 3;

/** In the dark theme `hero` is too close to the day colour. */
const OVERNIGHT_COLORS: Record<ColorScheme, ColorPair> = {
  light: { foreground: 'onHero', background: 'hero' },
  dark: TONE_COLORS.info,
};

interface TileTextProps {
  lines: string[];
  color: ColorName;
  /** Defaults to 1, because seven columns leave no room for larger text. Each tile's button has a full label. */
  maxFontScale?: number;
}

export function TileText({ lines, color, maxFontScale = 1 }: TileTextProps): ReactNode {
  const isCondensed = lines.some((line) => line.length > MAX_REGULAR_LINE_LENGTH);
  return (
    <Text
      variant="badge"
      color={color}
      align="center"
      numberOfLines={lines.length}
      maxFontSizeMultiplier={maxFontScale}
      style={isCondensed && styles.condensed}
    >
      {lines.join('\n')}
    </Text>
  );
}

interface ShiftTileProps extends Omit<TileTextProps, 'color'> {
  hours: ShiftHours;
  hasWarning?: boolean;
}

/** A shift in a week grid. It fills the height of its parent. */
export function ShiftTile({ hours, lines, maxFontScale, hasWarning }: ShiftTileProps): ReactNode {
  const colors = useColors();
  const overnightColors = OVERNIGHT_COLORS[useContext(ColorSchemeContext)];
  const shiftColors = isOvernight(hours) ? overnightColors : TONE_COLORS.primary;
  const { foreground, background } = hasWarning ? TONE_COLORS.warning : shiftColors;
  const isMultiline = lines.length > 1;
  const isInline = !isMultiline && lines.every((line) => line.length <= MAX_INLINE_LINE_LENGTH);
  return (
    <Column
      align="center"
      justify="center"
      style={[
        styles.tile,
        isInline && styles.inline,
        isMultiline && styles.multiline,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={hasWarning ? TriangleAlert : getShiftIcon(hours)} color={foreground} size={isMultiline ? 14 : 12} />
      <TileText lines={lines} color={foreground} maxFontScale={maxFontScale} />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingTop: SPACING.xxs, borderRadius: TILE_RADIUS },
  inline: { flexDirection: 'row', gap: SPACING.xxs, paddingTop: 0 },
  multiline: { gap: SPACING.xxs, paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  condensed: { fontSize: 10.5, letterSpacing: -0.3 },
});

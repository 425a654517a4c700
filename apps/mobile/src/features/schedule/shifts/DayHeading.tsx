import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { ReactNode } from 'react';
import { useFormatter } from '../../../i18n/formatter-context.ts';
import { Column } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStyles } from '../../../ui/theme.ts';
import { SPACING } from '../../../ui/tokens.ts';
import { TILE_RADIUS } from './ShiftTile.tsx';

/** Seven columns leave no room for larger text. */
export const GRID_MAX_FONT_SCALE = 1.15;

interface DayHeadingProps {
  date: LocalDate;
  isToday: boolean;
  maxFontScale?: number;
}

export function DayHeading({ date, isToday, maxFontScale = GRID_MAX_FONT_SCALE }: DayHeadingProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  return (
    <Column align="center" style={[styles.heading, isToday && styles.today]}>
      <Text
        variant="badge"
        weight="medium"
        color={isToday ? 'onPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={maxFontScale}
      >
        {formatter.formatPattern(date, 'ccc')}
      </Text>
      <Text weight="semibold" color={isToday ? 'onPrimary' : 'text'} maxFontSizeMultiplier={maxFontScale}>
        {formatter.formatPattern(date, 'd')}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  heading: { paddingVertical: SPACING.xs, borderRadius: TILE_RADIUS },
  today: { backgroundColor: colors.primary },
}));

import { useWindowDimensions } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../ui/tokens.ts';

/** The width of seven touch targets. */
export const MIN_WEEK_WIDTH = 7 * TOUCH_TARGET_SIZE;

interface WeekLayout {
  /** False when the window is narrower than MIN_WEEK_WIDTH. */
  fitsWindow: boolean;
  /** False when the card must reach the window's edges. */
  hasMargins: boolean;
  paddingHorizontal: number;
}

/** How a card of seven day columns gives up its padding, then its margins, to keep each column a touch target. */
export function useWeekLayout(): WeekLayout {
  const sideWidth = (useWindowDimensions().width - MIN_WEEK_WIDTH) / 2;
  const hasMargins = sideWidth > SPACING.lg;
  return {
    fitsWindow: sideWidth >= 0,
    hasMargins,
    paddingHorizontal: hasMargins ? Math.min(sideWidth - SPACING.lg, SPACING.sm) : Math.max(sideWidth, 0),
  };
}

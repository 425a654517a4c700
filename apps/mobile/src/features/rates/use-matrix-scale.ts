import { useWindowDimensions } from 'react-native';
import { SPACING } from '../../ui/tokens.ts';

/** The widths at a scale of 1. */
export const STATION_COLUMN_WIDTH = 140;
export const TERMINAL_COLUMN_WIDTH = 96;

/**
 * The factor by which the matrix's text and columns both grow, so that a word that fits at 1 always fits. It follows
 * the font scale for as long as one whole cell fits beside the station column.
 */
export function useMatrixScale(): number {
  const { width, fontScale } = useWindowDimensions();
  const maxScale = (width - SPACING.xl) / (STATION_COLUMN_WIDTH + TERMINAL_COLUMN_WIDTH);
  return Math.max(Math.min(fontScale, maxScale), 1);
}

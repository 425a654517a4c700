import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../ui/layout.tsx';
import { useIsCompactLayout } from '../ui/theme.ts';

/** The longest BOL number that the figure size fits in half of the screen's width. */
const MAX_HALF_WIDTH_BOL_LENGTH = 9;

interface BolColumnsProps {
  bolNumber: string;
  first: ReactNode;
  second: ReactNode;
}

/**
 * A BOL number beside its litres, or above them when it is long. Only styles differ between the two layouts, so a
 * field keeps its focus while the number grows.
 */
export function BolColumns({ bolNumber, first, second }: BolColumnsProps): ReactNode {
  const isHorizontal = !useIsCompactLayout() && bolNumber.length <= MAX_HALF_WIDTH_BOL_LENGTH;
  return (
    <Column gap="sm" style={isHorizontal && styles.horizontal}>
      <Column isFlexible={isHorizontal}>{first}</Column>
      <Column isFlexible={isHorizontal}>{second}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row' },
});

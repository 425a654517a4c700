import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout.tsx';
import { useIsCompactLayout } from './theme.ts';

interface ButtonPairProps {
  secondary: ReactNode;
  primary: ReactNode;
  /** Outside the compact layout, wraps a long primary label instead of stacking the buttons. */
  wrapsPrimaryLabel?: boolean;
}

/** Two buttons side by side, with more width for the primary one. They wrap when their labels do not fit. */
export function ButtonPair({ secondary, primary, wrapsPrimaryLabel }: ButtonPairProps): ReactNode {
  const isCompactLayout = useIsCompactLayout();
  return (
    <Row canWrap>
      <View style={styles.secondary}>{secondary}</View>
      <View style={[styles.primary, wrapsPrimaryLabel && !isCompactLayout && styles.halfWidth]}>{primary}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 8, maxWidth: '100%' },
  halfWidth: { flexBasis: '50%' },
});

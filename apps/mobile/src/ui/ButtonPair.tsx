import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout.tsx';

/** Two buttons side by side, with more width for the primary one. They wrap when their labels do not fit. */
export function ButtonPair({ secondary, primary }: { secondary: ReactNode; primary: ReactNode }): ReactNode {
  return (
    <Row canWrap>
      <View style={styles.secondary}>{secondary}</View>
      <View style={styles.primary}>{primary}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 8, maxWidth: '100%' },
});

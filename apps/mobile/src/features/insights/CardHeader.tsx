import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader, type SectionHeaderProps } from '../../ui/SectionHeader.tsx';
import { SPACING } from '../../ui/tokens.ts';

/** The first row of a `ListCard`. */
export function CardHeader(props: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <SectionHeader {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});

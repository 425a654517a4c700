import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { SPACING } from './tokens.ts';

export interface SectionHeaderProps {
  title: string;
  detail?: string;
  /** A compact `TextButton`. */
  action?: ReactNode;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactNode {
  return (
    <Row justify="space-between" canWrap style={styles.header}>
      <Text variant="section" role="heading" style={styles.text}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="secondary" color="textSecondary" style={styles.text}>
          {detail}
        </Text>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  header: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm, rowGap: 0 },
});

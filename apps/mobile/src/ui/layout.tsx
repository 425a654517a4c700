import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useIsCompactLayout } from './theme.ts';
import { SPACING, type SpacingName } from './tokens.ts';

export interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'none', align, justify, isFlexible, style, ...props }: LayoutProps): ReactNode {
  const spacing = gap === 'none' ? undefined : SPACING[gap];
  // One property per axis, so that `style` can override `rowGap` or `columnGap` alone.
  const layoutStyle = { rowGap: spacing, columnGap: spacing, alignItems: align, justifyContent: justify };
  return <View {...props} style={[layoutStyle, isFlexible && styles.flexible, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  canWrap,
  style,
  ...props
}: LayoutProps & { canWrap?: boolean }): ReactNode {
  return <Column {...props} gap={gap} align={align} style={[styles.row, canWrap && styles.wrap, style]} />;
}

/** Lays out its children in equal columns, or one under the other at a large font scale. */
export function EqualColumns({ children }: { children: ReactNode }): ReactNode {
  if (useIsCompactLayout()) {
    return <Column gap="sm">{children}</Column>;
  }
  return <Row align="stretch">{Children.map(children, (child) => child && <Column isFlexible>{child}</Column>)}</Row>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
});

import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Column, type LayoutProps } from './layout.tsx';
import { createStyles } from './theme.ts';
import { RADIUS, SPACING } from './tokens.ts';

export function Card({ gap = 'md', style, ...props }: LayoutProps): ReactNode {
  const styles = useStyles();
  return <Column {...props} gap={gap} style={[styles.card, styles.padded, style]} />;
}

/** A card of a few rows, with a divider between them. For a list that can grow, use `GroupedList`. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider({ isInset }: { isInset?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createStyles((colors) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface, overflow: 'hidden' },
  padded: { padding: SPACING.lg },
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginLeft: SPACING.lg },
}));

import type { ReactNode } from 'react';
import { Icon, type IconComponent } from './Icon.tsx';
import { Text } from './Text.tsx';
import { createStyles, useIsCompactLayout } from './theme.ts';
import { RADIUS, SPACING, type ColorName } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  labelColor?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** An icon above a label, or beside it in the compact layout. Put two or three in `EqualColumns`. */
export function ActionTile({ icon, label, labelColor, isDisabled, onPress }: ActionTileProps): ReactNode {
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, isCompactLayout && styles.horizontalTile]}
    >
      <Icon icon={icon} color="primary" size={22} />
      <Text variant="secondary" weight="semibold" align="center" color={labelColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 14,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  horizontalTile: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
}));

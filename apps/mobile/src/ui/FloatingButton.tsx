import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './Button.tsx';
import { Icon } from './Icon.tsx';
import { useScreenInsets } from './Screen.tsx';
import { createStyles, useIsCompactLayout } from './theme.ts';
import { FLOATING_SHADOW, PRIMARY_ACTION_HEIGHT, RADIUS, SPACING } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

type FloatingButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;

/** Pass it as a `Screen`'s `floatingButton`, which makes the screen's list clear it. */
export function FloatingButton({ icon = Plus, label, onPress }: FloatingButtonProps): ReactNode {
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const { safeAreaBottom } = useScreenInsets();
  const floatingStyle = [styles.floating, { bottom: safeAreaBottom + SPACING.lg }];

  // A wrapped label would exceed the height that the list clears, and cover its last row.
  if (isCompactLayout) {
    return (
      <Touchable aria-label={label} onPress={() => onPress()} style={[floatingStyle, styles.iconOnly]}>
        <Icon icon={icon} color="onAccent" size={32} />
      </Touchable>
    );
  }
  return <Button icon={icon} label={label} onPress={onPress} style={[floatingStyle, styles.labelled]} />;
}

const useStyles = createStyles((colors) => ({
  floating: { position: 'absolute', right: SPACING.lg, borderRadius: RADIUS.pill, boxShadow: FLOATING_SHADOW },
  labelled: { maxWidth: '90%', paddingHorizontal: 20 },
  iconOnly: {
    width: PRIMARY_ACTION_HEIGHT + SPACING.sm,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CountBadge } from './Badge.tsx';
import { Icon, type IconComponent } from './Icon.tsx';
import { useColors } from './theme.ts';
import { RADIUS, SPACING, type ColorName } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  background,
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      hitSlop={SPACING.xs}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={color} size={24} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  badge: { position: 'absolute', top: -2, right: -2 },
});

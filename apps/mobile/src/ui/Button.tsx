import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useColors, useIsCompactLayout } from './theme.ts';
import {
  MAX_CONTROL_FONT_SCALE,
  PRIMARY_ACTION_HEIGHT,
  RADIUS,
  SPACING,
  TONE_COLORS,
  TOUCH_TARGET_SIZE,
  type ColorName,
  type ColorPair,
} from './tokens.ts';
import { Touchable } from './Touchable.tsx';

const VARIANT_COLORS = {
  /** One per screen. */
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: TONE_COLORS.primary,
  danger: TONE_COLORS.danger,
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  onHero: { foreground: 'onHero', background: 'heroRaised' },
} satisfies Record<string, ColorPair>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** A `Button` omits it in the compact layout, where the label needs the whole width. */
  icon?: IconComponent;
  /** 48 dp high instead of 56, for a button inside a card. */
  isCompact?: boolean;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: ViewProps['style'];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const isCompactLayout = useIsCompactLayout();
  const { foreground, background } = VARIANT_COLORS[variant];
  const leadingIcon = icon && !isCompactLayout && <Icon icon={icon} color={foreground} />;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[background] }, style]}
    >
      {isBusy ? <ActivityIndicator color={colors[foreground]} /> : leadingIcon}
      <Text
        variant={isCompact ? 'body' : 'section'}
        weight="semibold"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface TextButtonProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'icon' | 'isCompact' | 'isDisabled' | 'accessibilityLabel'
> {
  color?: ColorName;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'primary',
  isCompact,
  isDisabled,
  accessibilityLabel,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      hitSlop={SPACING.sm}
      style={[styles.textButton, isCompact && styles.compactTextButton]}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text
        variant={isCompact ? 'secondary' : 'body'}
        weight="semibold"
        color={color}
        // A wrapped label stays beside `icon`.
        align={icon ? undefined : 'center'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: PRIMARY_ACTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.md, borderRadius: RADIUS.field },
  label: { flexShrink: 1 },
  textButton: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  compactTextButton: { minHeight: TOUCH_TARGET_SIZE - 2 * SPACING.sm },
});

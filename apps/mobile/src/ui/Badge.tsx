import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { createStyles, useColors } from './theme.ts';
import { RADIUS, SPACING, TONE_COLORS, type Tone } from './tokens.ts';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  /** Replaces `label` for screen readers, when the icon carries part of the meaning. */
  accessibilityLabel?: string;
}

export function Badge({ label, tone = 'neutral', icon, accessibilityLabel }: BadgeProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <Text variant="badge" color={foreground} aria-label={accessibilityLabel} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

/** An unread count. Renders nothing for zero. */
export function CountBadge({ count, style }: { count: number; style?: ViewProps['style'] }): ReactNode {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.count, style]}>
      <Text variant="badge" color="onNotification" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: { maxWidth: '100%', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADIUS.badge },
  label: { flexShrink: 1 },
  count: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.notification,
  },
}));

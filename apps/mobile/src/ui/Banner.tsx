import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { useColors, useIsCompactLayout, useIsNarrowLayout } from './theme.ts';
import { RADIUS, SPACING, TONE_COLORS, TOUCH_TARGET_SIZE, type Tone } from './tokens.ts';
import { Touchable } from './Touchable.tsx';
import { useAnnouncement } from './use-announcement.ts';

export interface BannerProps {
  tone?: Tone;
  icon: IconComponent;
  title: string;
  message?: string;
  onPress?: () => void;
  /** Replaces the chevron of a pressable banner. On a narrow screen it follows the message instead. */
  actionLabel?: string;
  /** A screen reader speaks the banner when it appears. Defaults to true for the 'danger' and 'warning' tones. */
  isAnnounced?: boolean;
  maxFontScale?: number;
}

export function Banner({
  tone = 'neutral',
  icon,
  title,
  message,
  onPress,
  actionLabel,
  isAnnounced = tone === 'danger' || tone === 'warning',
  maxFontScale,
}: BannerProps): ReactNode {
  useAnnouncement([title, message], isAnnounced);
  const colors = useColors();
  const isCompactLayout = useIsCompactLayout();
  const isActionInline = !useIsNarrowLayout();
  const { foreground, background } = TONE_COLORS[tone];
  const action = actionLabel !== undefined && (
    <Text variant="secondary" weight="bold" color={foreground} maxFontSizeMultiplier={maxFontScale}>
      {actionLabel}
    </Text>
  );
  const leadingIcon = <Icon icon={icon} color={foreground} />;
  const chevron = onPress && !(action && isActionInline) && <Icon icon={ChevronRight} color={foreground} />;
  const content = (
    <Row gap="md" accessible={onPress === undefined} style={[styles.banner, { backgroundColor: colors[background] }]}>
      {!isCompactLayout && leadingIcon}
      <Column isFlexible>
        {isCompactLayout && (
          <Row justify="space-between">
            {leadingIcon}
            {chevron}
          </Row>
        )}
        <Text variant="secondary" weight="semibold" color={foreground} maxFontSizeMultiplier={maxFontScale}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="secondary" color={foreground} maxFontSizeMultiplier={maxFontScale}>
            {message}
          </Text>
        )}
        {!isActionInline && action}
      </Column>
      {isActionInline && action}
      {!isCompactLayout && chevron}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.field,
  },
});

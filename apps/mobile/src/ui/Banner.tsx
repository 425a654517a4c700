import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { useColors, useIsCompactLayout, useIsNarrowLayout } from './theme.ts';
import { RADIUS, SPACING, TONE_COLORS, TOUCH_TARGET_SIZE, type Tone } from './tokens.ts';
import { Touchable } from './Touchable.tsx';
import { useAnnouncement } from './use-announcement.ts';

/** False where a pinned banner has room for its title only. A screen reader still hears the message. */
export const BannerMessageVisibilityContext = createContext(true);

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
  const isMessageVisible = useContext(BannerMessageVisibilityContext);
  const colors = useColors();
  const isCompactLayout = useIsCompactLayout();
  const isActionInline = !useIsNarrowLayout();
  const { foreground, background } = TONE_COLORS[tone];
  const action = actionLabel !== undefined && (
    <Text
      variant="secondary"
      weight="bold"
      color={foreground}
      maxFontSizeMultiplier={maxFontScale}
      style={styles.action}
    >
      {actionLabel}
    </Text>
  );
  const leadingIcon = <Icon icon={icon} color={foreground} />;
  const chevron = onPress && <Icon icon={ChevronRight} color={foreground} />;
  const content = (
    <Row gap="md" accessible={onPress === undefined} style={[styles.banner, { backgroundColor: colors[background] }]}>
      {!isCompactLayout && leadingIcon}
      <Column isFlexible>
        {isCompactLayout && (
          <Row justify="space-between" style={styles.iconLine}>
            {leadingIcon}
            {!action && chevron}
          </Row>
        )}
        <Text variant="secondary" weight="semibold" color={foreground} maxFontSizeMultiplier={maxFontScale}>
          {title}
        </Text>
        {message !== undefined && isMessageVisible && (
          <Text variant="secondary" color={foreground} maxFontSizeMultiplier={maxFontScale}>
            {message}
          </Text>
        )}
        {!isActionInline && action && (
          <Row gap="xxs" style={styles.actionLine}>
            {action}
            {chevron}
          </Row>
        )}
      </Column>
      {isActionInline && action}
      {!isCompactLayout && !action && chevron}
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
  iconLine: { marginBottom: SPACING.xs },
  actionLine: { marginTop: SPACING.xs },
  action: { flexShrink: 1 },
});

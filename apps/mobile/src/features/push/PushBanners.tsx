import type { PushNotification } from '@fuel-fleet/domain/push';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles, useColors } from '../../ui/theme.ts';
import { FLOATING_SHADOW, MAX_CONTROL_FONT_SCALE, RADIUS, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { PUSH_ICONS } from './push-icons.ts';

function FloatingFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Row gap="none" style={[styles.frame, { top: insets.top + SPACING.xs }]}>
      {children}
    </Row>
  );
}

interface ForegroundPushBannerProps {
  push: PushNotification;
  onPress: () => void;
  onDismiss: () => void;
}

export function ForegroundPushBanner({ push, onPress, onDismiss }: ForegroundPushBannerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FloatingFrame>
      <Touchable onPress={onPress} style={styles.content}>
        <Icon icon={PUSH_ICONS[push.payload.type]} color="onHero" size={24} />
        <Column isFlexible>
          <Text weight="semibold" color="onHero" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {push.title}
          </Text>
          <Text variant="secondary" color="onHeroSecondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {push.body}
          </Text>
        </Column>
      </Touchable>
      <IconButton icon={X} label={t('alerts.push.dismiss')} color="onHeroSecondary" onPress={onDismiss} />
    </FloatingFrame>
  );
}

export function OpeningPushBanner(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <FloatingFrame>
      <Row accessible role="progressbar" style={styles.content}>
        <ActivityIndicator color={colors.onHero} />
        <Text weight="semibold" color="onHero">
          {t('alerts.push.opening')}
        </Text>
      </Row>
    </FloatingFrame>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.heroRaised,
    boxShadow: FLOATING_SHADOW,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));

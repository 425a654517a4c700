import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { CountBadge } from '../ui/Badge.tsx';
import { Text } from '../ui/Text.tsx';
import { createStyles, useColors } from '../ui/theme.ts';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../ui/tokens.ts';
import { Touchable } from '../ui/Touchable.tsx';

/** VoiceOver does not announce the 'tab' role as something to press. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
/** VoiceOver reads each button of a 'tabbar' as "tab, 1 of 5". Android does not know that role. */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <View accessibilityRole={TAB_BAR_ROLE} style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}>
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIcon, tabBarBadge = 0 } = descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const unreadCount = Number(tabBarBadge);
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-label={unreadCount > 0 ? t('common.tabWithUnread', { title, count: unreadCount }) : title}
            aria-selected={isSelected}
            // The label does not scale, so iOS shows it enlarged on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              {tabBarIcon?.({ focused: isSelected, color: colors[color], size: 22 })}
              <CountBadge count={unreadCount} style={styles.badge} />
            </View>
            <Text
              variant="badge"
              weight={isSelected ? 'bold' : 'medium'}
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: TOUCH_TARGET_SIZE, alignItems: 'center', gap: SPACING.xxs },
  indicator: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primarySoft },
  badge: { position: 'absolute', top: -4, right: 2 },
  label: { fontSize: 11.5, letterSpacing: -0.15 },
}));

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout.tsx';
import { createStyles } from './theme.ts';
import { PRIMARY_ACTION_HEIGHT, SPACING } from './tokens.ts';

interface ScreenInsets {
  /** The part of the home indicator that neither a tab bar nor a footer covers. */
  safeAreaBottom: number;
  /** The padding with which scrolling content clears the home indicator and the floating button. */
  contentBottom: number;
  footerHeight: number;
}

export const NO_SCREEN_INSETS: ScreenInsets = { safeAreaBottom: 0, contentBottom: SPACING.lg, footerHeight: 0 };
export const ScreenInsetsContext = createContext(NO_SCREEN_INSETS);

export function useScreenInsets(): ScreenInsets {
  return useContext(ScreenInsetsContext);
}

export interface ScreenProps {
  header?: ReactNode;
  /** Controls that stay under the header while the content scrolls: search, filters, a week picker. */
  toolbar?: ReactNode;
  /** The primary action. It stays above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** Usually one `ScrollContent`, `FormContent` or `GroupedList`. */
  children: ReactNode;
}

export function Screen({ header, toolbar, footer, floatingButton, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);

  const uncoveredBottom = hasTabBar ? 0 : safeArea.bottom;
  const footerPadding = Math.max(uncoveredBottom, SPACING.md);
  const safeAreaBottom = footer ? 0 : uncoveredBottom;
  const contentBottom = safeAreaBottom + SPACING.lg + (floatingButton ? PRIMARY_ACTION_HEIGHT + SPACING.lg : 0);

  return (
    <View
      style={[styles.screen, { paddingTop: safeArea.top, paddingLeft: safeArea.left, paddingRight: safeArea.right }]}
    >
      {header}
      {toolbar && (
        <Column gap="md" style={styles.toolbar}>
          {toolbar}
        </Column>
      )}
      <ScreenInsetsContext value={{ safeAreaBottom, contentBottom, footerHeight: footer ? footerHeight : 0 }}>
        <Column isFlexible>
          {children}
          {floatingButton}
        </Column>
      </ScreenInsetsContext>
      {footer && (
        <KeyboardStickyView offset={{ opened: footerPadding - SPACING.md }}>
          <Column
            gap="sm"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: footerPadding }]}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { VisibleErrorsContext } from './FieldFrame.tsx';
import { IconButton } from './IconButton.tsx';
import { Column, Row } from './layout.tsx';
import { NO_SCREEN_INSETS, ScreenInsetsContext } from './Screen.tsx';
import { Text } from './Text.tsx';
import { createStyles } from './theme.ts';
import { SPACING } from './tokens.ts';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Fills the screen and leaves scrolling to `children`, for a list. Otherwise the sheet fits its content. */
  isFullHeight?: boolean;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open while mounted. It covers dialogs and toasts, so close it before showing one. */
export function Sheet({ title, onClose, isFullHeight, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={[StyleSheet.absoluteFill, styles.scrim]} />
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top + SPACING.md }]}>
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            { paddingBottom: Math.max(insets.bottom, SPACING.md) },
          ]}
        >
          <Row style={styles.header}>
            <Text variant="figure" role="heading" isFlexible>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} color="textSecondary" onPress={onClose} />
          </Row>
          <ScreenInsetsContext value={NO_SCREEN_INSETS}>
            <VisibleErrorsContext value={undefined}>
              {isFullHeight ? (
                children
              ) : (
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                  {children}
                </ScrollView>
              )}
            </VisibleErrorsContext>
          </ScreenInsetsContext>
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: SPACING.xl,
    borderTopRightRadius: SPACING.xl,
    // In the dark theme, the scrim alone does not separate the sheet from the screen.
    boxShadow: `0 -1px 0 ${colors.border}`,
    backgroundColor: colors.background,
  },
  fullHeight: { flex: 1 },
  header: { paddingLeft: 20, paddingRight: SPACING.sm, paddingVertical: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
}));

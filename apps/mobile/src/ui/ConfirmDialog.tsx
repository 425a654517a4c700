import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { createRequiredContext } from '../required-context.ts';
import { Button } from './Button.tsx';
import { IconTile, type IconComponent } from './Icon.tsx';
import { Column } from './layout.tsx';
import { Text } from './Text.tsx';
import { createStyles, useIsCompactLayout } from './theme.ts';
import { FLOATING_SHADOW, SPACING } from './tokens.ts';
import { useAnnouncement } from './use-announcement.ts';

export interface Confirmation {
  /** Names the object of the action. */
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
}

interface DialogProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

const [ConfirmContext, useConfirm] =
  createRequiredContext<(confirmation: Confirmation) => Promise<boolean>>('ConfirmContext');
export { useConfirm };

/** Drawn in the app's own view tree: iOS cannot present the camera or a share sheet while a modal is closing. */
function Dialog({ title, message, confirmLabel, cancelLabel, icon, isDestructive, onAnswer }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  useAnnouncement([title, message]);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onAnswer(false);
      return true;
    });
    return () => subscription.remove();
  }, [onAnswer]);

  return (
    <View
      role="alertdialog"
      aria-modal
      onAccessibilityEscape={() => onAnswer(false)}
      style={[StyleSheet.absoluteFill, styles.scrim, isCompactLayout && styles.compactScrim]}
    >
      <View style={styles.dialog}>
        <ScrollView
          contentContainerStyle={[styles.content, isCompactLayout && styles.compactContent]}
          bounces={false}
          persistentScrollbar
        >
          {icon && !isCompactLayout && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} size={56} />}
          <Column gap="sm">
            <Text variant="figure" role="heading">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </Column>
        </ScrollView>
        <Column gap="sm" style={[styles.actions, isCompactLayout && styles.compactActions]}>
          <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => onAnswer(true)} />
          <Button label={cancelLabel ?? t('common.cancel')} variant="neutral" onPress={() => onAnswer(false)} />
        </Column>
      </View>
    </View>
  );
}

export function ConfirmDialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialog, setDialog] = useState<DialogProps>();

  const requestConfirmation = useCallback((confirmation: Confirmation) => {
    Keyboard.dismiss();
    return new Promise<boolean>((resolve) => {
      setDialog({
        ...confirmation,
        onAnswer(isConfirmed) {
          setDialog(undefined);
          resolve(isConfirmed);
        },
      });
    });
  }, []);

  return (
    <ConfirmContext value={requestConfirmation}>
      <Column isFlexible collapsable={false} aria-hidden={dialog !== undefined}>
        {children}
      </Column>
      {dialog && <Dialog {...dialog} />}
    </ConfirmContext>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { justifyContent: 'center', padding: SPACING.xl, backgroundColor: colors.scrim },
  dialog: {
    maxHeight: '88%',
    borderRadius: SPACING.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: SPACING.lg, padding: SPACING.xl, paddingBottom: 0 },
  compactScrim: { paddingHorizontal: SPACING.sm },
  compactContent: { padding: SPACING.md, paddingBottom: SPACING.md },
  actions: { padding: SPACING.xl, paddingTop: SPACING.lg },
  // The border shows that a long message continues behind the buttons.
  compactActions: { padding: SPACING.md, paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
}));

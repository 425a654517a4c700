import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createRequiredContext } from '../required-context.ts';
import { useServices } from '../services/services-context.ts';
import { Icon } from './Icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { createStyles } from './theme.ts';
import { FLOATING_SHADOW, MAX_CONTROL_FONT_SCALE, RADIUS, SPACING } from './tokens.ts';
import { announceMessage } from './use-announcement.ts';

type ToastKind = 'success' | 'error';

const DURATIONS_MS: Record<ToastKind, number> = { success: 3000, error: 6000 };

const [ToastContext, useToast] = createRequiredContext<(message: string, kind?: ToastKind) => void>('ToastContext');
export { useToast };

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { haptics } = useServices();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind }>();

  const showToast = useCallback(
    (message: string, kind: ToastKind = 'success') => {
      setToast({ message, kind });
      haptics.playFeedback(kind);
      announceMessage(message);
    },
    [haptics],
  );

  useEffect(() => {
    if (toast === undefined) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(undefined), DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Row gap="md" style={[styles.toast, { top: insets.top + SPACING.xs }]}>
          {toast.kind === 'success' ? (
            <Icon icon={CircleCheck} color="onHeroSuccess" />
          ) : (
            <Icon icon={CircleAlert} color="onHeroDanger" />
          )}
          <Text weight="semibold" color="onHero" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} isFlexible>
            {toast.message}
          </Text>
        </Row>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.heroRaised,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
}));

import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button.tsx';
import { useScreenInsets } from './Screen.tsx';
import { FLOATING_SHADOW, RADIUS, SPACING } from './tokens.ts';

/** Pass it as a `Screen`'s `floatingButton`, which makes the screen's list clear it. */
export function FloatingButton({ icon = Plus, ...props }: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>): ReactNode {
  const { safeAreaBottom } = useScreenInsets();
  return <Button {...props} icon={icon} style={[styles.button, { bottom: safeAreaBottom + SPACING.lg }]} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    maxWidth: '90%',
    paddingHorizontal: 20,
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
});

import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from './theme.ts';
import { FONT_FAMILIES, TYPOGRAPHY, type ColorName, type FontWeight, type TextVariant } from './tokens.ts';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Equal-width digits, for a column of figures. */
  isTabular?: boolean;
  /** Takes the free width of a row, and wraps within it. */
  isFlexible?: boolean;
}

/** Large type scales less than body text, as the platforms' own titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.15, title: 1, figure: 1.5 };

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  isFlexible,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && styles.tabular,
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  flexible: { flex: 1 },
});

import type { ReactNode } from 'react';
import { Column, type LayoutProps } from './layout.tsx';
import { Text } from './Text.tsx';
import { createStyles } from './theme.ts';
import { RADIUS, SPACING, TYPOGRAPHY } from './tokens.ts';

/** The longest text that the display size fits at a width of 320 dp. */
const MAX_DISPLAY_LENGTH = 10;
/** The largest font size, after scaling, at which a negative seven-figure amount fits that width. */
const MAX_LONG_VALUE_FONT_SIZE = TYPOGRAPHY.title.fontSize;

/** The dark card that holds the figure a screen leads with. */
export function HeroCard({ gap = 'md', style, ...props }: LayoutProps): ReactNode {
  const styles = useStyles();
  return <Column {...props} gap={gap} style={[styles.card, style]} />;
}

interface HeroFigureProps {
  label: string;
  value: string;
  size?: 'display' | 'figure' | 'body';
  isNegative?: boolean;
}

export function HeroFigure({ label, value, size = 'figure', isNegative }: HeroFigureProps): ReactNode {
  const isLong = value.length > MAX_DISPLAY_LENGTH;
  const variant = size === 'display' && isLong ? 'title' : size;
  return (
    <Column accessible aria-label={`${label}: ${value}`}>
      <Text variant="secondary" color="onHeroSecondary">
        {label}
      </Text>
      <Text
        variant={variant}
        weight={size === 'body' ? 'semibold' : 'bold'}
        color={isNegative ? 'onHeroDanger' : 'onHero'}
        {...(isLong && { maxFontSizeMultiplier: MAX_LONG_VALUE_FONT_SIZE / TYPOGRAPHY[variant].fontSize })}
      >
        {value}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingHorizontal: 20, paddingVertical: SPACING.lg, borderRadius: RADIUS.hero, backgroundColor: colors.hero },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, type LayoutProps } from './layout.tsx';
import { Text } from './Text.tsx';
import { createStyles } from './theme.ts';
import { MAX_CONTROL_FONT_SCALE, RADIUS, SPACING } from './tokens.ts';

/** The longest text that the display size fits at a width of 320 dp. */
const MAX_DISPLAY_LENGTH = 10;
/** At these scales a negative seven-figure amount fits that width, and no part is larger than its total. */
const MAX_FONT_SCALES = { display: 1.15, title: 1, figure: 1.35, body: 1.5 };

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
  const { t } = useTranslation();
  const styles = useStyles();
  const variant = size === 'display' && value.length > MAX_DISPLAY_LENGTH ? 'title' : size;
  return (
    <Column accessible aria-label={t('common.labelAndValue', { label, value })} style={styles.figure}>
      <Text variant="secondary" color="onHeroSecondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </Text>
      <Text
        variant={variant}
        weight={size === 'body' ? 'semibold' : 'bold'}
        color={isNegative ? 'onHeroDanger' : 'onHero'}
        maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      >
        {value}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingHorizontal: 20, paddingVertical: SPACING.lg, borderRadius: RADIUS.hero, backgroundColor: colors.hero },
  figure: { maxWidth: '100%' },
}));

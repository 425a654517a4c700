import { describe, expect, test } from 'vitest';
import { DARK_COLORS, LIGHT_COLORS, TONE_COLORS } from '../src/ui/tokens.ts';

const TEXT_COLORS = ['text', 'textSecondary', 'primary', 'success', 'warning', 'danger', 'info'];
const HERO_TEXT_COLORS = ['onHero', 'onHeroSecondary', 'onHeroSuccess', 'onHeroDanger'];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((color) => ['background', 'surface', 'surfaceMuted'].map((background) => [color, background])),
  ...HERO_TEXT_COLORS.flatMap((color) => ['hero', 'heroRaised'].map((background) => [color, background])),
  ...Object.values(TONE_COLORS).map(({ foreground, background }) => [foreground, background]),
  ['placeholder', 'surface'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onNotification', 'notification'],
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s theme', (_name, colors) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

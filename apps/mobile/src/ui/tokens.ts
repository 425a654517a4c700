const BRAND_COLORS = {
  accent: '#FFB020',
  onAccent: '#231500',
  onHero: '#FFFFFF',
  onHeroSecondary: '#A9C6CD',
  onHeroSuccess: '#7FE3B0',
  onHeroDanger: '#FFB4AD',
  heroRaised: '#19434E',
  heroMuted: '#3E7480',
  notification: '#D92D20',
  onNotification: '#FFFFFF',
  productRegular: '#FFFFFF',
  productPremium: '#D92D20',
  productDiesel: '#F2B200',
  productOther: '#8593A0',
  photoBackdrop: '#0A1217',
  scrim: 'rgba(4, 12, 16, 0.6)',
};

export const LIGHT_COLORS = {
  ...BRAND_COLORS,
  background: '#F3F5F7',
  surface: '#FFFFFF',
  surfaceMuted: '#E8EDF1',
  border: '#DFE5EA',
  text: '#0E1B24',
  textSecondary: '#51616E',
  placeholder: '#677682',
  primary: '#0B5563',
  onPrimary: '#FFFFFF',
  primarySoft: '#DFF0F2',
  hero: '#0A2A33',
  success: '#0F7144',
  successSoft: '#DFF5E8',
  warning: '#8A5200',
  warningSoft: '#FFF0D1',
  danger: '#B3261E',
  dangerSoft: '#FDE7E5',
  info: '#1B5BB5',
  infoSoft: '#E3EDFC',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...BRAND_COLORS,
  background: '#0A1217',
  surface: '#141F26',
  surfaceMuted: '#1E2C35',
  border: '#26363F',
  text: '#EDF3F6',
  textSecondary: '#9DB0BC',
  placeholder: '#7C8F9B',
  primary: '#62CDDB',
  onPrimary: '#04232A',
  primarySoft: '#12343C',
  hero: '#0F3540',
  success: '#5FD69B',
  successSoft: '#11301F',
  warning: '#FFC55C',
  warningSoft: '#382808',
  danger: '#FF938A',
  dangerSoft: '#3E1714',
  info: '#8DB9FF',
  infoSoft: '#14284A',
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger' | 'info';

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const TONE_COLORS: Record<Tone, ColorPair> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primarySoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  info: { foreground: 'info', background: 'infoSoft' },
};

export const SPACING = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { badge: 8, field: 14, card: 16, hero: 20, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;
export const PRIMARY_ACTION_HEIGHT = 56;
/** The footer stays above the keyboard, so larger text would leave no room for the form. */
export const MAX_FOOTER_FONT_SCALE = 1.3;
/** Buttons, chips and toasts stay on screen while the content scrolls, so their labels scale less than body text. */
export const MAX_CONTROL_FONT_SCALE = 1.5;
export const FLOATING_SHADOW = '0 6px 18px rgba(4, 12, 16, 0.28)';

/** Each weight is its own font file. The file name equals the PostScript name, so one value serves both platforms. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontSize: 38, lineHeight: 46, letterSpacing: -1, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 30, lineHeight: 36, letterSpacing: -0.7, fontFamily: FONT_FAMILIES.bold },
  figure: { fontSize: 22, lineHeight: 28, letterSpacing: -0.3, fontFamily: FONT_FAMILIES.bold },
  section: { fontSize: 17, lineHeight: 22, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  badge: { fontSize: 12.5, lineHeight: 16, fontFamily: FONT_FAMILIES.semibold },
} as const;
export type TextVariant = keyof typeof TYPOGRAPHY;

export type Scheme = 'light' | 'dark';

export const WHITE = '#FFFFFF';
/** For hidden text. Android takes 'transparent' for no colour at all, and draws it in black. */
export const CLEAR = '#FFFFFF00';
export const INK = '#111827';

export const NEUTRALS = {
  light: {
    page: WHITE,
    card: WHITE,
    ink: INK,
    muted: '#5B6472',
    faint: '#868E9C',
    line: '#ECEEF2',
    well: '#F3F4F6',
  },
  dark: {
    page: '#1C1C14',
    card: '#27271F',
    ink: '#FAFAF9',
    muted: '#B5B0AA',
    faint: '#8B9099',
    line: '#36362D',
    well: '#31312A',
  },
};

const HUES = {
  amber: { gradient: ['#FCD34D', '#F59E0B'], tint: '#FEF3C7', light: '#92400E', dark: '#FBBF24' },
  violet: { gradient: ['#7C3AED', '#5B21B6'], tint: '#F3EEFF', light: '#6D28D9', dark: '#C4B5FD' },
  orange: { gradient: ['#D1440A', '#9A3412'], tint: '#FFF1E7', light: '#B93C0B', dark: '#FDBA74' },
  blue: { gradient: ['#2563EB', '#1E40AF'], tint: '#EAF1FF', light: '#1D4ED8', dark: '#93C5FD' },
  green: { gradient: ['#05875F', '#065F46'], tint: '#E4F8EF', light: '#047857', dark: '#6EE7B7' },
  pink: { gradient: ['#DB2777', '#9D174D'], tint: '#FDECF4', light: '#BE185D', dark: '#F9A8D4' },
  cyan: { gradient: ['#0B7F9E', '#155E75'], tint: '#E3F6FB', light: '#0E7490', dark: '#67E8F9' },
  red: { gradient: ['#DC2626', '#991B1B'], tint: '#FEECEC', light: '#B91C1C', dark: '#FCA5A5' },
} as const;

/** The mark's petals, clockwise from the top. */
export const PETALS = ['#8B5CF6', '#F97316', '#3B82F6', '#10B981', '#EC4899'];

export type HueName = keyof typeof HUES;
export type NeutralName = keyof typeof NEUTRALS.light;

export interface Hue {
  gradient: readonly [string, string];
  /** Text and icons on the gradient. */
  onGradient: string;
  /** Behind an icon on the gradient. */
  glass: string;
  /** Behind text on the gradient: it adds to the text's contrast. */
  pane: string;
  tint: string;
  /** Text and icons on the tint, a card or the page. */
  text: string;
}

export interface Theme extends Record<NeutralName, string>, Record<HueName, Hue> {
  scheme: Scheme;
}

export function withAlpha(colour: string, alpha: number): string {
  return `${colour}${Math.round(alpha * 255)
    .toString(16)
    .padStart(2, '0')}`;
}

function themeFor(scheme: Scheme): Theme {
  const hues = Object.entries(HUES).map(([name, hue]): [string, Hue] => [
    name,
    {
      gradient: hue.gradient,
      onGradient: name === 'amber' ? INK : WHITE,
      glass: withAlpha(WHITE, name === 'amber' ? 0.38 : 0.18),
      pane: name === 'amber' ? withAlpha(WHITE, 0.38) : withAlpha(INK, 0.2),
      tint: scheme === 'light' ? hue.tint : withAlpha(hue.dark, 0.14),
      text: hue[scheme],
    },
  ]);
  return { scheme, ...NEUTRALS[scheme], ...(Object.fromEntries(hues) as Record<HueName, Hue>) };
}

export const THEMES: Record<Scheme, Theme> = { light: themeFor('light'), dark: themeFor('dark') };

/** The colours to use on a ground of ink. */
export const inverseOf = ({ scheme }: Theme): Theme => THEMES[scheme === 'dark' ? 'light' : 'dark'];

export const FONTS = {
  medium: 'FigtreeMedium',
  bold: 'FigtreeBold',
  black: 'FigtreeBlack',
} as const;

export const FLOATING_SHADOW = `0 8px 28px ${withAlpha('#000000', 0.12)}`;
export const BACKDROP = withAlpha('#000000', 0.55);

import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { FONTS, NEUTRALS, WHITE, type Scheme } from './config/theme';

const variables = (scheme: Scheme): Record<string, string> =>
  Object.fromEntries(Object.entries(NEUTRALS[scheme]).map(([name, hex]) => [`--${name}`, hex]));

const neutrals = Object.keys(NEUTRALS.light).map((name) => [name, `var(--${name})`]);

// In pixels, so that a larger text size enlarges the text and leaves the gutters alone.
const spacing = Array.from({ length: 193 }, (_, half) => [half / 2, `${half * 2}px`]);

export default {
  content: {
    relative: true,
    files: ['./{components,navigation,screens}/**/*.tsx', './config/typography.ts'],
  },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module types
  presets: [require('nativewind/preset')],
  // Each weight is a font of its own, so font-bold names a family.
  corePlugins: { fontWeight: false },
  future: { hoverOnlyWhenSupported: true },
  // Otherwise every element on the web declares fifty variables, which slows each change of style.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    fontFamily: Object.fromEntries(
      Object.entries(FONTS).map(([weight, name]) => [weight, [name, 'system-ui', 'sans-serif']]),
    ),
    colors: { ...Object.fromEntries(neutrals), white: WHITE, transparent: 'transparent' },
    spacing: { px: '1px', ...Object.fromEntries(spacing) },
    borderRadius: {
      none: '0',
      sm: '4px',
      md: '9px',
      xl: '13px',
      '2xl': '16px',
      card: '18px',
      sheet: '28px',
      full: '9999px',
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables('light'),
        '@media (prefers-color-scheme: dark)': { ':root': variables('dark') },
      }),
    ),
  ],
} satisfies Config;

import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, useColorScheme, useWindowDimensions } from 'react-native';
import { THEMES, type Theme } from '../config/theme';

interface Layout {
  /** Room for the side rail and two columns. */
  wide: boolean;
  /** Large text on a small screen: what sat side by side must stack. */
  cramped: boolean;
  /** A small phone. */
  narrow: boolean;
  /** A small phone or laptop, once the browser has taken its share. */
  short: boolean;
}

const ThemeContext = createContext(THEMES.light);
const LayoutContext = createContext<Layout>({
  wide: false,
  cramped: false,
  narrow: false,
  short: false,
});

export const useTheme = (): Theme => use(ThemeContext);
export const useLayout = (): Layout => use(LayoutContext);

function browserTextScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
}

export function DisplayProvider({ children }: PropsWithChildren): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { width, height, fontScale } = useWindowDimensions();
  const widthForText = width / (Platform.OS === 'web' ? browserTextScale() : fontScale);
  const wide = Math.min(width, widthForText) >= 900;
  const cramped = widthForText < 290;
  const narrow = widthForText < 385;
  const short = height < 760;
  const layout = useMemo(() => ({ wide, cramped, narrow, short }), [wide, cramped, narrow, short]);

  return (
    <ThemeContext value={THEMES[scheme]}>
      <LayoutContext value={layout}>{children}</LayoutContext>
    </ThemeContext>
  );
}

import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { PaperProvider, ThemeProvider, useTheme as usePaperTheme } from 'react-native-paper';
import type { IconName } from '../config/icons';
import { BACKDROP, INK } from '../config/theme';
import { useTheme } from '../hooks/display';
import { useReducedMotion } from '../hooks/useReducedMotion';
import Icon from './Icon';

// Paper draws its icons from our small font, and so never loads the whole one.
const SETTINGS = {
  icon: ({
    name,
    color = INK,
    size,
  }: {
    name: string;
    color?: string;
    size: number;
  }): ReactElement => <Icon name={name as IconName} color={color} size={size} />,
};

// Paper's own themes are reached through its provider: importing them would bundle all of Paper.
function Recoloured({ children }: PropsWithChildren): ReactElement {
  const stock = usePaperTheme();
  const { amber, card, ink } = useTheme();
  const still = useReducedMotion();
  const theme = useMemo(
    () => ({
      ...stock,
      animation: { scale: still ? 0 : 0.5 },
      colors: {
        ...stock.colors,
        primary: amber.text,
        surface: card,
        onSurface: ink,
        backdrop: BACKDROP,
      },
    }),
    [stock, still, amber, card, ink],
  );
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}

export default function PaperTheme({ children }: PropsWithChildren): ReactElement {
  return (
    <PaperProvider settings={SETTINGS}>
      <Recoloured>{children}</Recoloured>
    </PaperProvider>
  );
}

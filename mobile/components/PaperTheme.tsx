import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';
import type { IconName } from '../config/icons';
import { BACKDROP, INK, type Theme } from '../config/theme';
import { useTheme } from '../hooks/display';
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

/** Leaves `animation` out, so that Paper follows the system's reduced-motion setting. */
function paperTheme(theme: Theme): Partial<MD3Theme> {
  const dark = theme.scheme === 'dark';
  return {
    dark,
    colors: {
      ...(dark ? MD3DarkTheme : MD3LightTheme).colors,
      primary: theme.amber.text,
      surface: theme.card,
      onSurface: theme.ink,
      backdrop: BACKDROP,
    },
  };
}

export default function PaperTheme({ children }: PropsWithChildren): ReactElement {
  const theme = useTheme();
  const paper = useMemo(() => paperTheme(theme), [theme]);
  return (
    <PaperProvider theme={paper} settings={SETTINGS}>
      {children}
    </PaperProvider>
  );
}

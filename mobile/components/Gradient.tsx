import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { withAlpha, type Hue, type HueName } from '../config/theme';
import { useTheme } from '../hooks/display';
import DiagonalFill from './DiagonalFill';

export interface FillProps extends ViewProps {
  colors: Hue['gradient'];
}

interface GradientProps extends ViewProps {
  hue: HueName;
  /** A soft shadow in its own colour. */
  glow?: boolean;
}

export default function Gradient({ hue, glow, style, ...rest }: GradientProps): ReactElement {
  const theme = useTheme();
  const { gradient } = theme[hue];
  const shadow = glow &&
    theme.scheme === 'light' && { boxShadow: `0 5px 14px ${withAlpha(gradient[1], 0.26)}` };
  return <DiagonalFill colors={gradient} style={[shadow, style]} {...rest} />;
}

import type { ReactElement } from 'react';
import { withAlpha, type Hue, type HueName } from '../config/theme';
import { useTheme } from '../hooks/display';
import type { BoxProps } from './Box';
import DiagonalFill from './DiagonalFill';

export interface FillProps extends BoxProps {
  colors: Hue['gradient'] | undefined;
}

interface GradientProps extends BoxProps {
  /** Without one it is a plain box, so that a choice can light up without being rebuilt. */
  hue: HueName | undefined;
  /** A soft shadow in its own colour. */
  glow?: boolean;
}

export default function Gradient({ hue, glow, style, ...rest }: GradientProps): ReactElement {
  const theme = useTheme();
  const colours = hue && theme[hue].gradient;
  const shadow = colours &&
    glow &&
    theme.scheme === 'light' && { boxShadow: `0 5px 14px ${withAlpha(colours[1], 0.26)}` };
  return <DiagonalFill colors={colours} style={{ ...shadow, ...style }} {...rest} />;
}

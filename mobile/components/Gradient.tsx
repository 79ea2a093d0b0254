import { LinearGradient } from 'expo-linear-gradient';
import { cssInterop } from 'nativewind';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { withAlpha, type HueName } from '../config/theme';
import { useTheme } from '../hooks/display';

cssInterop(LinearGradient, { className: 'style' });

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
  return (
    <LinearGradient
      colors={gradient}
      start={[0, 0]}
      end={[1, 1]}
      style={[shadow, style]}
      {...rest}
    />
  );
}

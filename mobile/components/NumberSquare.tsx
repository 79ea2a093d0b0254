import type { ReactElement } from 'react';
import type { HueName } from '../config/theme';
import { useTheme } from '../hooks/display';
import AppText from './AppText';
import Gradient from './Gradient';

interface NumberSquareProps {
  number: number;
  /** Fills it. Without a hue it is grey. */
  hue?: HueName;
}

export default function NumberSquare({ number, hue }: NumberSquareProps): ReactElement {
  const theme = useTheme();
  return (
    <Gradient
      hue={hue}
      className="min-h-9 min-w-9 items-center justify-center rounded-xl bg-well px-1">
      <AppText variant="strong" color={hue && theme[hue].onGradient}>
        {number}
      </AppText>
    </Gradient>
  );
}

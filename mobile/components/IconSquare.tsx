import type { ReactElement } from 'react';
import type { Look } from '../config/looks';
import { useTheme } from '../hooks/display';
import Box from './Box';
import Icon from './Icon';

interface IconSquareProps extends Look {
  /** Frosted, for use on a gradient of the same hue. */
  glass?: boolean;
}

export default function IconSquare({ icon, hue, glass }: IconSquareProps): ReactElement {
  const colours = useTheme()[hue];
  return (
    <Box
      className="size-11 items-center justify-center rounded-xl"
      style={{ backgroundColor: glass ? colours.glass : colours.tint }}>
      <Icon name={icon} color={glass ? colours.onGradient : colours.text} />
    </Box>
  );
}

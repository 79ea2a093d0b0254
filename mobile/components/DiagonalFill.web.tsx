import type { ReactElement } from 'react';
import Box from './Box';
import type { FillProps } from './Gradient';

/** Plain CSS. In a browser, expo-linear-gradient measures every gradient and then draws it again. */
export default function DiagonalFill({ colors, style, ...rest }: FillProps): ReactElement {
  const fill = colors && { backgroundImage: `linear-gradient(135deg, ${colors.join()})` };
  return <Box style={{ ...fill, ...style }} {...rest} />;
}

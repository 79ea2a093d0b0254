import type { ReactElement } from 'react';
import Box from '../../components/Box';
import Mark from '../../components/Mark';

/** Matches the native splash and the web page's first paint, so that the three read as one. */
export default function SplashScreen(): ReactElement {
  return (
    <Box
      accessible
      role="progressbar"
      aria-label="Fivefold is loading"
      className="flex-1 items-center justify-center bg-page">
      <Mark size={96} />
    </Box>
  );
}

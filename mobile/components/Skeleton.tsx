import type { ReactElement } from 'react';
import Box from './Box';

export default function Skeleton(): ReactElement {
  return (
    <Box accessible role="progressbar" aria-label="Loading" className="gap-4">
      <Box className="h-44 rounded-card bg-well" />
      <Box className="h-6 w-36 rounded-md bg-well" />
      <Box className="h-28 rounded-card bg-well" />
    </Box>
  );
}

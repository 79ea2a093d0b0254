import type { ReactElement } from 'react';
import Box, { type BoxProps } from './Box';

export default function Card({ className = '', ...rest }: BoxProps): ReactElement {
  return <Box className={`rounded-card border border-line bg-card ${className}`} {...rest} />;
}

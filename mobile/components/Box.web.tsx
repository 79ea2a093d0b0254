import type { ReactElement } from 'react';
import type { BoxProps } from './Box';

/** Plain HTML. Each of React Native's Views brings hooks, and a layer for the browser to sort and hit-test. */
export default function Box({ className = '', accessible, ...rest }: BoxProps): ReactElement {
  return <div className={`box ${className}`} {...rest} />;
}

import type { ReactElement } from 'react';
import type { MarkProps } from './Mark';

/** The file that the page shows while it loads, so that Sign-in need not wait for react-native-svg. */
export default function Mark({ size }: MarkProps): ReactElement {
  return <img src="/mark.svg" alt="" width={size} height={size} />;
}

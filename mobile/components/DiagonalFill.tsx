import { LinearGradient } from 'expo-linear-gradient';
import { cssInterop } from 'nativewind';
import type { ReactElement } from 'react';
import type { FillProps } from './Gradient';

cssInterop(LinearGradient, { className: 'style' });

export default function DiagonalFill(props: FillProps): ReactElement {
  return <LinearGradient start={[0, 0]} end={[1, 1]} {...props} />;
}

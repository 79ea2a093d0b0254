import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

type Side = 'top' | 'right' | 'bottom' | 'left';

/** The styles that React Native and CSS spell alike. */
export type BoxStyle = Partial<
  Record<'backgroundColor' | 'borderColor' | 'boxShadow', string> &
    Record<'width', number | `${number}%`> &
    Record<'height' | 'minHeight' | Side, number> &
    Record<`${'margin' | 'padding'}${Capitalize<Side>}`, number>
>;

export interface BoxProps extends Pick<
  ViewProps,
  'className' | 'children' | 'role' | 'accessible' | Extract<keyof ViewProps, `aria-${string}`>
> {
  style?: BoxStyle;
}

/** A view that only lays out and draws. */
export default function Box(props: BoxProps): ReactElement {
  return <View {...props} />;
}

import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { FillProps } from './Gradient';

/** Plain CSS. In a browser, expo-linear-gradient measures every gradient and then draws it again. */
export default function DiagonalFill({ colors, style, ...rest }: FillProps): ReactElement {
  const fill = { backgroundImage: `linear-gradient(135deg, ${colors.join()})` } as ViewStyle;
  return <View style={[fill, style]} {...rest} />;
}

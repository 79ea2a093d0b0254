import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FillProps } from './Gradient';

/** The gradient sits inside a plain view, because on iOS it would clip its own shadow. */
export default function DiagonalFill({
  colors,
  className,
  children,
  ...rest
}: FillProps): ReactElement {
  return (
    <View className={`overflow-hidden ${className}`} {...rest}>
      {colors && (
        <LinearGradient
          colors={colors}
          start={[0, 0]}
          end={[1, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

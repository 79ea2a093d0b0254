import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export default function Card({ className = '', ...rest }: ViewProps): ReactElement {
  return <View className={`rounded-card border border-line bg-card ${className}`} {...rest} />;
}

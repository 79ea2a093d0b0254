import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function Skeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-4">
      <View className="h-44 rounded-card bg-well" />
      <View className="h-6 w-36 rounded-md bg-well" />
      <View className="h-28 rounded-card bg-well" />
    </View>
  );
}

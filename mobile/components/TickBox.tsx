import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../hooks/display';
import Icon from './Icon';

interface TickBoxProps {
  ticked: boolean;
}

/** The drawing alone. What it sits in has the checkbox's role. */
export default function TickBox({ ticked }: TickBoxProps): ReactElement {
  const { green } = useTheme();
  if (!ticked) return <View className="size-7 rounded-md border-2 border-faint" />;
  return (
    <View
      className="size-7 items-center justify-center rounded-md"
      style={{ backgroundColor: green.gradient[0] }}>
      <Icon name="check" color={green.onGradient} size={18} />
    </View>
  );
}

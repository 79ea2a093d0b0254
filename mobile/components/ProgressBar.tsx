import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { HueName } from '../config/theme';
import Gradient from './Gradient';

export interface ProgressBarProps {
  hue: HueName;
  label: string;
  done: number;
  total: number;
}

export default function ProgressBar({ hue, label, done, total }: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      className="h-2.5 overflow-hidden rounded-full bg-well">
      <Gradient
        hue={hue}
        className="size-full rounded-full web:transition-transform"
        style={{ transform: [{ translateX: `${(done / total - 1) * 100}%` }] }}
      />
    </View>
  );
}

import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import { WHITE } from '../config/theme';
import { useTheme } from '../hooks/display';

export interface ToggleProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export default function Toggle({ label, on, onChange }: ToggleProps): ReactElement {
  const { green, faint } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={on}
      onValueChange={onChange}
      thumbColor={WHITE}
      trackColor={{ true: green.gradient[0], false: faint }}
    />
  );
}

import type { ReactElement } from 'react';
import type { HueName } from '../config/theme';
import Box from './Box';
import Gradient from './Gradient';

export interface ProgressBarProps {
  hue: HueName;
  label: string;
  done: number;
  total: number;
}

export default function ProgressBar({ hue, label, done, total }: ProgressBarProps): ReactElement {
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      className="h-2.5 rounded-full bg-well">
      <Gradient
        hue={hue}
        className="h-full rounded-full"
        style={{ width: `${(done / total) * 100}%` }}
      />
    </Box>
  );
}

import { useDeferredValue, type ReactElement } from 'react';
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
  // The answer that moved it is painted first.
  const share = useDeferredValue(done / total);
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      className="h-2.5 rounded-full bg-well">
      <Gradient hue={hue} className="h-full rounded-full" style={{ width: `${share * 100}%` }} />
    </Box>
  );
}

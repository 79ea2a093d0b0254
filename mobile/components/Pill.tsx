import type { ReactElement } from 'react';
import type { HueName } from '../config/theme';
import { useTheme } from '../hooks/display';
import AppText from './AppText';
import Box from './Box';

export interface PillProps {
  label: string;
  hue?: HueName;
}

export default function Pill({ label, hue = 'amber' }: PillProps): ReactElement {
  const { tint, text } = useTheme()[hue];
  return (
    <Box className="max-w-full rounded-2xl px-3 py-1.5" style={{ backgroundColor: tint }}>
      <AppText variant="tag" color={text}>
        {label}
      </AppText>
    </Box>
  );
}

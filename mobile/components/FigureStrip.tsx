import type { ReactElement } from 'react';
import { withAlpha, type HueName } from '../config/theme';
import { useLayout, useTheme } from '../hooks/display';
import AppText from './AppText';
import Box from './Box';

export interface Figure {
  value: string | number;
  label: string;
}

interface FigureStripProps {
  hue: HueName;
  figures: Figure[];
}

/** A glass strip of figures on a gradient card. */
export default function FigureStrip({ hue, figures }: FigureStripProps): ReactElement {
  const { onGradient, pane } = useTheme()[hue];
  const { cramped } = useLayout();
  return (
    <Box
      className={`rounded-xl py-2.5 ${cramped ? 'gap-2' : 'flex-row'}`}
      style={{ backgroundColor: pane }}>
      {figures.map(({ value, label }, index) => (
        <Box
          key={label}
          accessible
          className={`items-center px-1 ${cramped ? '' : 'flex-1'} ${index > 0 && !cramped ? 'border-l' : ''}`}
          style={{ borderColor: withAlpha(onGradient, 0.2) }}>
          <AppText variant="heading" color={onGradient} className="text-center">
            {value}
          </AppText>
          <AppText variant="caption" color={onGradient} className="text-center">
            {label}
          </AppText>
        </Box>
      ))}
    </Box>
  );
}

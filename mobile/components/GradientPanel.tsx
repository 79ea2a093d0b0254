import type { ReactElement, ReactNode } from 'react';
import type { Look } from '../config/looks';
import { useTheme } from '../hooks/display';
import Box from './Box';
import Gradient from './Gradient';
import Icon from './Icon';

interface GradientPanelProps extends Look {
  className?: string;
  children: ReactNode;
}

/** The ground of hero cards and tiles: a gradient with a large, faint icon in its corner. */
export default function GradientPanel({
  hue,
  icon,
  className = '',
  children,
}: GradientPanelProps): ReactElement {
  const { onGradient } = useTheme()[hue];
  return (
    <Gradient
      hue={hue}
      glow
      className={`relative gap-3 overflow-hidden rounded-card p-4 web:isolate ${className}`}>
      <Box className="absolute -bottom-6 -right-5 opacity-10 web:-z-10">
        <Icon name={icon} color={onGradient} size={112} />
      </Box>
      {children}
    </Gradient>
  );
}

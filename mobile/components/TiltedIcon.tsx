import type { ReactElement } from 'react';
import type { Look } from '../config/looks';
import { useTheme } from '../hooks/display';
import Gradient from './Gradient';
import Icon from './Icon';

interface TiltedIconProps extends Look {
  large?: boolean;
}

export default function TiltedIcon({ icon, hue, large }: TiltedIconProps): ReactElement {
  const { onGradient } = useTheme()[hue];
  return (
    <Gradient
      hue={hue}
      glow
      className={`rotate-3 items-center justify-center ${large ? 'size-20 rounded-sheet' : 'size-14 rounded-card'}`}>
      <Icon name={icon} color={onGradient} size={large ? 40 : 28} />
    </Gradient>
  );
}

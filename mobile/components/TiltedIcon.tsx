import type { ReactElement } from 'react';
import type { Look } from '../config/looks';
import { TILT } from '../config/theme';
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
      style={TILT}
      hue={hue}
      glow
      className={`items-center justify-center ${large ? 'size-20 rounded-sheet' : 'size-14 rounded-card'}`}>
      <Icon name={icon} color={onGradient} size={large ? 40 : 28} />
    </Gradient>
  );
}

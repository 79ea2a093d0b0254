import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { PETALS } from '../config/theme';

export interface MarkProps {
  size: number;
}

export default function Mark({ size }: MarkProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" aria-hidden>
      {PETALS.map((colour, turn) => (
        <Path
          key={colour}
          d="M0-44L11.5-24L0-9L-11.5-24Z"
          transform={`rotate(${turn * 72})`}
          fill={colour}
          stroke={colour}
          strokeWidth={7}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

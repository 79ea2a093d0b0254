import type { ReactElement } from 'react';
import { CLEAR } from '../config/theme';
import { useTheme } from '../hooks/display';
import Box from './Box';
import Icon from './Icon';

interface TickBoxProps {
  ticked: boolean;
}

/** The drawing alone. What it sits in has the checkbox's role. */
export default function TickBox({ ticked }: TickBoxProps): ReactElement {
  const { green } = useTheme();
  // Only its colours change, which spares a long list from being laid out again.
  const fill = { backgroundColor: green.gradient[0], borderColor: green.gradient[0] };
  return (
    <Box
      className="size-7 items-center justify-center rounded-md border-2 border-faint"
      style={ticked ? fill : undefined}>
      <Icon name="check" color={ticked ? green.onGradient : CLEAR} size={18} />
    </Box>
  );
}

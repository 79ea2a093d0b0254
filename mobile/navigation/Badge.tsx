import type { ReactElement } from 'react';
import AppText from '../components/AppText';
import Box from '../components/Box';
import { useTheme } from '../hooks/display';

interface BadgeProps {
  count: number;
  className?: string;
}

export default function Badge({ count, className = '' }: BadgeProps): ReactElement {
  const { red } = useTheme();
  return (
    <Box
      className={`min-h-5 min-w-5 items-center justify-center rounded-full px-1.5 web:w-max ${className}`}
      style={{ backgroundColor: red.gradient[0] }}>
      <AppText variant="tag" color={red.onGradient}>
        {count > 99 ? '99+' : count}
      </AppText>
    </Box>
  );
}

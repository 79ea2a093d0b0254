import type { ReactElement, ReactNode } from 'react';
import type { Look } from '../config/looks';
import AppText from './AppText';
import Box from './Box';
import Card from './Card';
import TiltedIcon from './TiltedIcon';

interface EmptyStateProps {
  look: Look;
  title: string;
  detail: ReactNode;
  /** Set when it is all that the screen shows. */
  alone?: boolean;
  /** What to do next. */
  children?: ReactNode;
}

export default function EmptyState({
  look,
  title,
  detail,
  alone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card className="items-center px-5 pb-6 pt-8">
      <TiltedIcon {...look} large />
      <Box className="mt-5 w-full max-w-96 gap-2">
        <AppText
          variant={alone ? 'statement' : 'heading'}
          level={alone ? 1 : 2}
          className="text-center">
          {title}
        </AppText>
        <AppText muted className="text-center">
          {detail}
        </AppText>
        {children && <Box className="mt-2 gap-3">{children}</Box>}
      </Box>
    </Card>
  );
}

import type { ReactElement } from 'react';
import type { Look } from '../config/looks';
import { useLayout } from '../hooks/display';
import AppText from './AppText';
import Box from './Box';
import IconSquare from './IconSquare';

interface IconHeadingProps extends Look {
  title: string;
}

export default function IconHeading({ title, ...look }: IconHeadingProps): ReactElement {
  const { cramped } = useLayout();
  return (
    <Box className="flex-row items-center gap-3">
      {!cramped && <IconSquare {...look} />}
      <AppText variant="heading" level={2} className="flex-1">
        {title}
      </AppText>
    </Box>
  );
}

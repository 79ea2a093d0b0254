import { Children, type ReactElement, type ReactNode } from 'react';
import { useLayout } from '../hooks/display';
import Box from './Box';

interface ColumnsProps {
  /** Whether the children stand side by side. By default, only on a wide screen. */
  beside?: boolean;
  children: ReactNode;
}

export default function Columns({ beside, children }: ColumnsProps): ReactElement {
  const { wide } = useLayout();
  const inRow = beside ?? wide;
  return (
    <Box className={`${inRow ? 'flex-row' : ''} ${wide ? 'gap-6' : 'gap-4'}`}>
      {Children.map(
        children,
        (child) => child && <Box className={inRow ? 'flex-1' : ''}>{child}</Box>,
      )}
    </Box>
  );
}

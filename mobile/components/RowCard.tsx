import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import Box from './Box';
import Card from './Card';

/** A few rows in one card, with a line between them. */
export default function RowCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card className="px-3.5">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Box key={row.key} className={index > 0 ? 'border-t border-line' : ''}>
            {row}
          </Box>
        ))}
    </Card>
  );
}

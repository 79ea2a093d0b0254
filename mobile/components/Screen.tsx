import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/display';
import Box from './Box';
import ScreenFrame from './ScreenFrame';
import Scroller, { type ScrollerProps } from './Scroller';

interface ScreenProps extends Pick<ScrollerProps, 'page' | 'latest'> {
  children: ReactNode;
  /** The main action. On a phone it stays under the thumb, unless large text needs the room. */
  footer?: ReactNode;
  /** A narrow column in the middle of the page. */
  centred?: boolean;
  /** Set on a long page, to keep the footer in view on a laptop too. */
  long?: boolean;
}

/** A scrolling screen of one column. */
export default function Screen({
  children,
  footer,
  centred,
  long,
  ...scrolling
}: ScreenProps): ReactElement {
  const { wide, cramped } = useLayout();
  const bottom = useSafeAreaInsets().bottom + 20;
  const column = `w-full self-center px-6 ${centred ? 'max-w-[460px]' : 'max-w-[680px]'}`;
  const pinned = Boolean(footer) && (long || !wide) && !cramped;

  return (
    <ScreenFrame>
      <Scroller {...scrolling}>
        <Box
          className={`${column} grow gap-4 ${wide ? 'pt-8' : 'pt-5'} ${centred ? 'justify-center' : ''}`}
          style={{ paddingBottom: pinned ? 8 : bottom }}>
          {children}
          {footer && !pinned && <Box className="gap-3">{footer}</Box>}
        </Box>
      </Scroller>
      {pinned && (
        <Box className={`${column} gap-3 pt-2`} style={{ paddingBottom: bottom }}>
          {footer}
        </Box>
      )}
    </ScreenFrame>
  );
}

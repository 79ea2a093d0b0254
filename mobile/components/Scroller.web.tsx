import { useLayoutEffect, useRef, type ReactElement } from 'react';
import type { ScrollerProps } from './Scroller';

/** Plain HTML. ScrollView listens to every touch, and is slow to redraw. */
export default function Scroller({ page, latest, children }: ScrollerProps): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    if (page) scroller.current?.scrollTo(0, 0);
  }, [page]);
  useLayoutEffect(() => {
    if (latest) scroller.current?.scrollTo(0, scroller.current.scrollHeight);
  }, [latest]);
  return (
    <div ref={scroller} className="box flex-1 overflow-y-auto overflow-x-hidden">
      {children}
    </div>
  );
}

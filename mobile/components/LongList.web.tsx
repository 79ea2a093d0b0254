import { Fragment, startTransition, useEffect, useRef, useState, type ReactElement } from 'react';
import { useDockClearance } from '../navigation/dockLayout';
import type { Cell, LongListProps } from './LongList';
import Scroller from './Scroller';

const CELLS_A_PAGE = 7;
const PAGES_ALWAYS_DRAWN = 2;
const USUAL_CELL_HEIGHT = 64;

interface PageProps {
  cells: Cell[];
  alwaysDrawn: boolean;
}

/** A few cells while they are within a screen of being seen, and otherwise a gap of their height. */
function Page({ cells, alwaysDrawn }: PageProps): ReactElement {
  const page = useRef<HTMLDivElement>(null);
  const [gap, setGap] = useState(alwaysDrawn ? undefined : cells.length * USUAL_CELL_HEIGHT);

  useEffect(() => {
    if (alwaysDrawn || !page.current) return;
    const follow = ({
      isIntersecting,
      boundingClientRect: { height },
    }: IntersectionObserverEntry): void => {
      // A hidden section measures as nothing, and stays as it was.
      if (height > 0) startTransition(() => setGap(isIntersecting ? undefined : height));
    };
    const observer = new IntersectionObserver((changes) => changes.forEach(follow), {
      root: page.current.closest('.overflow-y-auto'),
      rootMargin: '100% 0px',
    });
    observer.observe(page.current);
    return () => observer.disconnect();
  }, [alwaysDrawn]);

  return (
    <div ref={page} className="box" style={{ height: gap }}>
      {!gap && cells.map(({ key, draw }) => <Fragment key={key}>{draw()}</Fragment>)}
    </div>
  );
}

/** In a browser, FlatList goes on measuring and redrawing for a second after it opens. */
export default function LongList({ cells, header, className }: LongListProps): ReactElement {
  const pages = Array.from({ length: Math.ceil(cells.length / CELLS_A_PAGE) }, (_, index) =>
    cells.slice(index * CELLS_A_PAGE, (index + 1) * CELLS_A_PAGE),
  );
  return (
    <Scroller>
      <div className={className} style={{ paddingBottom: useDockClearance() }}>
        {header}
        {pages.map((page, index) => (
          <Page key={index} cells={page} alwaysDrawn={index < PAGES_ALWAYS_DRAWN} />
        ))}
      </div>
    </Scroller>
  );
}

import { use, useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ShownContext } from '../stores/useWhileShown';

const AFTER_PAINT_MS = 100;

/** The keyboard and a screen reader carry on from the title, unless the focus finds a place first. */
function focusTitle(screen: HTMLElement | null): void {
  const opener = document.activeElement;
  setTimeout(() => {
    const held = document.activeElement;
    if (
      ![opener, document.body].includes(held) ||
      screen?.contains(held) ||
      held?.closest('[role=dialog]')
    )
      return;
    screen?.querySelector<HTMLElement>('h1:not(.closed *)')?.focus({ preventScroll: true });
  }, AFTER_PAINT_MS);
}

/** The browser makes room for the keyboard itself, and index.html's styles keep clear of the notch. */
export default function ScreenFrame({ children }: PropsWithChildren): ReactElement {
  const screen = useRef<HTMLElement>(null);
  const shown = use(ShownContext);
  useEffect(() => {
    focusTitle(screen.current);
    return shown.subscribe((inSight) => inSight && focusTitle(screen.current));
  }, [shown]);

  return (
    <main ref={screen} className="box relative flex-1">
      {children}
    </main>
  );
}

import { useEffect, useRef, type ReactElement } from 'react';
import type { CurtainProps } from './Curtain';

const AFTER_PAINT_MS = 100;

/** Measuring a hidden screen lays it out, which its first opening is then spared. */
function layOutAhead(curtain: HTMLElement): void {
  curtain.style.contentVisibility = 'visible';
  curtain.firstElementChild?.getBoundingClientRect();
  curtain.style.contentVisibility = '';
}

/** The keyboard and a screen reader carry on from the title, unless the focus has found a place already. */
function focusTitle(curtain: HTMLElement, opener: Element | null): void {
  const held = document.activeElement;
  if (![opener, document.body].includes(held) || curtain.contains(held)) return;
  curtain.querySelector<HTMLElement>('h1:not(.closed *)')?.focus({ preventScroll: true });
}

/** Hides a screen but keeps its layout, so that showing it costs only a paint. */
export default function Curtain({ open, children }: CurtainProps): ReactElement {
  const curtain = useRef<HTMLDivElement>(null);

  useEffect(() => {
    window.requestIdleCallback?.(() => curtain.current && layOutAhead(curtain.current));
  }, []);

  useEffect(() => {
    if (!open || !curtain.current) return;
    const timer = setTimeout(focusTitle, AFTER_PAINT_MS, curtain.current, document.activeElement);
    return () => clearTimeout(timer);
  }, [open]);

  return (
    <div ref={curtain} className={`box curtain ${open ? '' : 'closed'}`}>
      {children}
    </div>
  );
}

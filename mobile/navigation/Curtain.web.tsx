import { useEffect, useRef, type ReactElement } from 'react';
import type { CurtainProps } from './Curtain';

/** Measuring a hidden screen lays it out, which its first opening is then spared. */
function layOutAhead(curtain: HTMLElement): void {
  curtain.style.contentVisibility = 'visible';
  curtain.firstElementChild?.getBoundingClientRect();
  curtain.style.contentVisibility = '';
}

/** Hides a screen but keeps its layout, so that showing it costs only a paint. */
export default function Curtain({ open, children }: CurtainProps): ReactElement {
  const curtain = useRef<HTMLDivElement>(null);

  useEffect(() => {
    window.requestIdleCallback?.(() => curtain.current && layOutAhead(curtain.current));
  }, []);

  return (
    <div ref={curtain} className={`box curtain ${open ? '' : 'closed'}`}>
      {children}
    </div>
  );
}

import type { MouseEvent, ReactElement } from 'react';
import type { LinkProps } from './Link';
import { prepareTap } from './prepareTap.web';

/** A real link, which a new tab can open. */
export default function Link({ here, onPress, className, ...rest }: LinkProps): ReactElement {
  function follow(event: MouseEvent): void {
    if (event.ctrlKey || event.metaKey || event.shiftKey) return;
    event.preventDefault();
    onPress();
  }
  return (
    <a
      className={`box tappable ${className}`}
      aria-current={here && 'page'}
      onPointerDown={prepareTap}
      onClick={follow}
      {...rest}
    />
  );
}

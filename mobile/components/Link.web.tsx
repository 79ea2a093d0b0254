import type { MouseEvent, ReactElement } from 'react';
import type { LinkProps } from './Link';
import { quickTap } from './quickTap.web';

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
      {...quickTap}
      onClick={follow}
      {...rest}
    />
  );
}

import type { ReactElement, Ref } from 'react';
import { quickTap } from './quickTap.web';
import type { TappableProps } from './Tappable';

/** The browser's own button. Pressable redraws on every hover, focus and press, which slows each tap. */
export default function Tappable({
  className = '',
  onPress,
  disabled,
  selected,
  ground,
  skipTab,
  onKey,
  ref,
  ...rest
}: TappableProps): ReactElement {
  return (
    <button
      ref={ref as Ref<HTMLButtonElement>}
      type="button"
      className={`box tappable ${className}`}
      style={{ backgroundColor: ground }}
      // Not `disabled`, which would take the keyboard's focus away.
      aria-disabled={disabled}
      aria-pressed={selected}
      tabIndex={skipTab ? -1 : undefined}
      {...quickTap}
      onClick={() => disabled || onPress()}
      onKeyDown={(event) => onKey?.(event.nativeEvent)}
      {...rest}
    />
  );
}

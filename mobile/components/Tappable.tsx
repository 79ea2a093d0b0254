import type { ReactElement, ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'onPress' | 'onKeyDown' | 'children'> {
  onPress: () => void;
  /** Browsers only. */
  onKey?: (event: KeyboardEvent) => void;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** Anything that can be pressed: a button unless told otherwise, dimmed while it is held. */
export default function Tappable({
  role = 'button',
  className = '',
  onPress,
  onKey,
  ...rest
}: TappableProps): ReactElement {
  const keyboard: object = {
    onKeyDown(event: KeyboardEvent) {
      // React Native for Web gives the space bar to buttons alone.
      if (event.key === ' ' && role !== 'button' && !rest.disabled) {
        event.preventDefault();
        onPress();
      }
      onKey?.(event);
    },
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      className={`active:opacity-70 web:select-none web:hover:brightness-[0.97] ${className}`}
      {...keyboard}
      {...rest}
    />
  );
}

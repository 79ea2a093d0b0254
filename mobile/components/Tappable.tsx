import type { ReactElement, ReactNode, Ref } from 'react';
import { Pressable, type View, type ViewProps } from 'react-native';

export type Focusable = Pick<View, 'focus'>;

export interface TappableProps extends Pick<
  ViewProps,
  'className' | 'aria-label' | 'aria-checked' | 'aria-busy' | 'aria-expanded'
> {
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  onPress: () => void;
  disabled?: boolean;
  selected?: boolean;
  ground?: string;
  /** In a browser: leaves it out of the Tab order, for a group that the arrow keys move through. */
  skipTab?: boolean;
  /** In a browser: hears keys while it has the focus. */
  onKey?: (event: KeyboardEvent) => void;
  children?: ReactNode;
  ref?: Ref<Focusable>;
}

/** Anything that can be pressed: a button unless told otherwise, dimmed while it is held. */
export default function Tappable({
  role = 'button',
  className = '',
  onPress,
  selected,
  ground,
  ref,
  ...rest
}: TappableProps): ReactElement {
  return (
    <Pressable
      ref={ref as Ref<View>}
      role={role}
      aria-selected={selected}
      onPress={() => onPress()}
      className={`active:opacity-70 ${className}`}
      style={ground ? { backgroundColor: ground } : undefined}
      {...rest}
    />
  );
}

import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { BoxProps } from './Box';

export interface LinkProps extends Pick<
  BoxProps,
  'className' | 'style' | 'children' | 'aria-label'
> {
  href: string;
  /** Set when it leads to the screen that is open. */
  here: boolean;
  onPress: () => void;
}

export default function Link({ href, here, className, ...rest }: LinkProps): ReactElement {
  return (
    <Pressable
      role="link"
      aria-selected={here}
      className={`active:opacity-70 ${className}`}
      {...rest}
    />
  );
}

import type { ReactElement } from 'react';
import { Platform, Pressable, type GestureResponderEvent, type ViewProps } from 'react-native';
import type { SectionName } from '../config/looks';
import { sectionPath } from './links';
import { useGo } from './useGo';

interface SectionLinkProps extends Pick<ViewProps, 'className' | 'style' | 'children'> {
  section: SectionName;
  here: boolean;
  badge: number;
}

/** An item of the dock or the rail. In a browser it is a real link, which a new tab can open. */
export default function SectionLink({
  section,
  here,
  badge,
  className,
  ...rest
}: SectionLinkProps): ReactElement {
  const go = useGo();

  function follow(
    event?: GestureResponderEvent & Partial<Pick<MouseEvent, 'ctrlKey' | 'metaKey' | 'shiftKey'>>,
  ): void {
    if (event?.ctrlKey || event?.metaKey || event?.shiftKey) return;
    event?.preventDefault();
    go.to(section);
  }

  const link =
    Platform.OS === 'web'
      ? { href: `/${sectionPath(section)}`, 'aria-current': here && 'page' }
      : { 'aria-selected': here };
  return (
    <Pressable
      role="link"
      aria-label={badge > 0 ? `${section}, ${badge} new` : section}
      onPress={follow}
      className={`active:opacity-70 ${className}`}
      {...link}
      {...rest}
    />
  );
}

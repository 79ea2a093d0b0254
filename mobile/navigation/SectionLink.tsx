import type { ReactElement } from 'react';
import Link, { type LinkProps } from '../components/Link';
import type { SectionName } from '../config/looks';
import { sectionPath } from './links';
import { useGo } from './useGo';

interface SectionLinkProps extends Pick<LinkProps, 'className' | 'style' | 'children' | 'here'> {
  section: SectionName;
  badge: number;
}

/** An item of the dock or the rail. */
export default function SectionLink({ section, badge, ...rest }: SectionLinkProps): ReactElement {
  const go = useGo();
  return (
    <Link
      aria-label={badge > 0 ? `${section}, ${badge} new` : section}
      href={`/${sectionPath(section)}`}
      onPress={() => go.to(section)}
      {...rest}
    />
  );
}

import type { ReactElement } from 'react';
import { SECTION_LOOKS, type SectionName } from '../config/looks';
import { useLayout } from '../hooks/display';
import { isDocked } from '../navigation/dockLayout';
import { useGo } from '../navigation/useGo';
import { useOnceLoaded } from '../stores/loaded';
import ScreenHeader, { type ScreenHeaderProps } from './ScreenHeader';
import SyncNotice from './SyncNotice';

export interface SectionHeaderProps extends Pick<ScreenHeaderProps, 'eyebrow' | 'trailing'> {
  section: SectionName;
  title?: string;
}

export default function SectionHeader({
  section,
  title = section,
  eyebrow,
  ...rest
}: SectionHeaderProps): ReactElement {
  const { wide } = useLayout();
  const go = useGo();
  const onBack = wide || isDocked(section) ? undefined : () => go.back('Menu');
  return (
    <>
      <ScreenHeader
        eyebrow={useOnceLoaded(section, eyebrow)}
        title={title}
        look={SECTION_LOOKS[section]}
        onBack={onBack}
        {...rest}
      />
      <SyncNotice />
    </>
  );
}

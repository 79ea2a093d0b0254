import type { ReactElement, ReactNode } from 'react';
import { useLayout } from '../hooks/display';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useDockClearance } from '../navigation/dockLayout';
import { SECTION_NEEDS } from '../stores/loaded';
import Box from './Box';
import ScreenFrame from './ScreenFrame';
import Scroller from './Scroller';
import SectionHeader, { type SectionHeaderProps } from './SectionHeader';
import WhenLoaded from './WhenLoaded';

interface SectionScreenProps extends SectionHeaderProps {
  children: ReactNode;
}

export const sectionColumn = (wide: boolean): string =>
  `w-full self-center ${wide ? 'max-w-[1180px] px-8 pt-8' : 'max-w-[680px] px-6 pt-5'}`;

/** One of the app's sections, such as the Hub or the Report. */
export default function SectionScreen({ children, ...header }: SectionScreenProps): ReactElement {
  const { wide } = useLayout();
  return (
    <ScreenFrame>
      <Scroller refreshControl={usePullToRefresh()}>
        <Box
          className={`${sectionColumn(wide)} gap-4`}
          style={{ paddingBottom: useDockClearance() }}>
          <SectionHeader {...header} />
          <WhenLoaded tables={SECTION_NEEDS[header.section]}>{children}</WhenLoaded>
        </Box>
      </Scroller>
    </ScreenFrame>
  );
}

import { memo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Box from '../components/Box';
import Icon from '../components/Icon';
import Mark from '../components/Mark';
import Scroller from '../components/Scroller';
import { SECTION_LOOKS, SECTION_NAMES, type SectionName } from '../config/looks';
import { FLOATING_SHADOW } from '../config/theme';
import { useTheme } from '../hooks/display';
import { useBadge } from '../stores/assignments';
import Badge from './Badge';
import SectionLink from './SectionLink';

// The rail lists everything, so it has no need of the Menu.
const SECTIONS = SECTION_NAMES.filter((name) => name !== 'Menu');

interface RailItemProps {
  section: SectionName;
  here: boolean;
  badge: number;
}

const RailItem = memo(function RailItem({ section, here, badge }: RailItemProps): ReactElement {
  const { amber, muted } = useTheme();
  const colour = here ? amber.text : muted;
  return (
    <SectionLink
      section={section}
      here={here}
      badge={badge}
      className="min-h-12 flex-row items-center gap-3 rounded-2xl px-3.5 web:hover:bg-well"
      style={here ? { backgroundColor: amber.tint } : undefined}>
      <Icon name={SECTION_LOOKS[section].icon} color={colour} />
      <AppText variant="strong" color={colour} className="flex-1">
        {section}
      </AppText>
      {badge > 0 && <Badge count={badge} />}
    </SectionLink>
  );
});

interface SideRailProps {
  current: string;
}

export default memo(function SideRail({ current }: SideRailProps): ReactElement {
  const { top, bottom, left } = useSafeAreaInsets();
  const badge = useBadge();
  const margins = { marginTop: top + 20, marginBottom: bottom + 20, marginLeft: left + 20 };
  return (
    <Box
      role="navigation"
      aria-label="Main"
      className="z-10 w-[14.5rem] rounded-sheet border border-line bg-card"
      style={{ ...margins, boxShadow: FLOATING_SHADOW }}>
      <Box className="flex-row items-center gap-3 px-5 pb-2 pt-5">
        <Mark size={40} />
        <AppText variant="statement">Fivefold</AppText>
      </Box>
      <Scroller>
        <Box className="p-3">
          {SECTIONS.map((section) => (
            <RailItem
              key={section}
              section={section}
              here={section === current}
              badge={section === 'Assignments' ? badge : 0}
            />
          ))}
        </Box>
      </Scroller>
    </Box>
  );
});

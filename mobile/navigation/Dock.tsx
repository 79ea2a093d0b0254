import { memo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Box from '../components/Box';
import Icon from '../components/Icon';
import { SECTION_LOOKS } from '../config/looks';
import { FLOATING_SHADOW } from '../config/theme';
import { useLayout, useTheme } from '../hooks/display';
import { useBadge } from '../stores/assignments';
import Badge from './Badge';
import { DOCKED } from './dockLayout';
import SectionLink from './SectionLink';

interface DockProps {
  current: string;
}

export default memo(function Dock({ current }: DockProps): ReactElement {
  const { amber, muted } = useTheme();
  const { cramped } = useLayout();
  const news = useBadge();
  const bottom = Math.max(useSafeAreaInsets().bottom, 14);
  return (
    <Box
      role="navigation"
      aria-label="Main"
      className="absolute w-[90%] max-w-[440px] flex-row self-center rounded-sheet border border-line bg-card px-2"
      style={{ bottom, boxShadow: FLOATING_SHADOW }}>
      {DOCKED.map(({ section, restingIcon }) => {
        const here = section === current;
        const badge = section === 'Assignments' ? news : 0;
        return (
          <SectionLink
            key={section}
            section={section}
            here={here}
            badge={badge}
            className="relative min-h-17 grow items-center justify-center gap-0.5 rounded-sheet">
            <Box
              className="h-8 w-13 items-center justify-center rounded-2xl"
              style={{ backgroundColor: here ? amber.tint : 'transparent' }}>
              <Icon
                name={here ? SECTION_LOOKS[section].icon : restingIcon}
                color={here ? amber.text : muted}
                size={24}
              />
            </Box>
            {!cramped && (
              <AppText variant="tag" muted={!here}>
                {section}
              </AppText>
            )}
            {badge > 0 && <Badge count={badge} className="absolute left-1/2 top-1 ml-0.5" />}
          </SectionLink>
        );
      })}
    </Box>
  );
});

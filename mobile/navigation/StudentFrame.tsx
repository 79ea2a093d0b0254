import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import Box from '../components/Box';
import Toast from '../components/Toast';
import type { SectionName } from '../config/looks';
import { useLayout } from '../hooks/display';
import Editors from './Editors';
import SideRail from './SideRail';

/** The section that the rail marks while a screen is open above the sections. */
const HOME_SECTION: Record<string, SectionName> = {
  Questionnaire: 'Hub',
  Activity: 'Activities',
  Homework: 'Assignments',
  Comment: 'Assignments',
  ChangePassword: 'Settings',
  Privacy: 'Settings',
};

interface StudentFrameProps {
  state: NavigationState;
  children: ReactNode;
}

/** What surrounds every one of a student's screens. */
export default function StudentFrame({ state, children }: StudentFrameProps): ReactElement {
  const { wide } = useLayout();
  const top = state.routes[state.index];
  const section = top && (HOME_SECTION[top.name] ?? getFocusedRouteNameFromRoute(top));
  return (
    <Box className="flex-1 flex-row bg-page">
      {wide && <SideRail current={section ?? 'Hub'} />}
      <Box className="relative flex-1">
        {children}
        <Toast />
        <Editors />
      </Box>
    </Box>
  );
}

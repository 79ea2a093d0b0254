import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { SECOND } from '@fivefold/core/durations';
import { useLayout } from '../hooks/display';
import ActivitiesScreen from '../screens/activities/ActivitiesScreen';
import AssignmentsScreen from '../screens/assignments/AssignmentsScreen';
import CalendarScreen from '../screens/calendar/CalendarScreen';
import HubScreen from '../screens/hub/HubScreen';
import MenuScreen from '../screens/menu/MenuScreen';
import PlannerScreen from '../screens/planner/PlannerScreen';
import ReportScreen from '../screens/report/ReportScreen';
import RevisionScreen from '../screens/revision/RevisionScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import { useRecords } from '../stores/useRecords';
import Dock from './Dock';
import { isDocked } from './dockLayout';
import type { SectionParams } from './routes';
import { screenLayout } from './screenOptions';

const Tabs = createBottomTabNavigator<SectionParams>();

const ON_THE_WEB = Platform.OS === 'web';

// The page is painted once, and not again by each hidden section.
const NO_GROUND = { backgroundColor: 'transparent' };

const QUIET_AFTER = 1.5 * SECOND;

/** True once the launch is over. React then draws the hidden sections between frames, ready to open. */
function useSettled(): boolean {
  const loaded = useRecords(({ tables }) => ON_THE_WEB && 'homework' in tables);
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(loaded)), QUIET_AFTER);
    return () => clearTimeout(timer);
  }, [loaded]);
  return settled;
}

export default function SectionsNavigator(): ReactElement {
  const settled = useSettled();
  const { wide } = useLayout();
  return (
    <Tabs.Navigator
      backBehavior={ON_THE_WEB ? 'fullHistory' : 'history'}
      screenOptions={{ headerShown: false, lazy: !settled, sceneStyle: NO_GROUND }}
      screenLayout={screenLayout}
      tabBar={({ state }) => {
        const current = state.routeNames[state.index] ?? '';
        return !wide && isDocked(current) && <Dock current={current} />;
      }}>
      <Tabs.Screen name="Hub" component={HubScreen} />
      <Tabs.Screen name="Report" component={ReportScreen} />
      <Tabs.Screen name="Activities" component={ActivitiesScreen} />
      <Tabs.Screen name="Assignments" component={AssignmentsScreen} />
      <Tabs.Screen name="Planner" component={PlannerScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Revision" component={RevisionScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
      <Tabs.Screen name="Menu" component={MenuScreen} />
    </Tabs.Navigator>
  );
}

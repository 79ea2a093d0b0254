import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { Activity, type PropsWithChildren, type ReactElement } from 'react';
import { Platform } from 'react-native';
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
import Dock from './Dock';
import { isDocked } from './dockLayout';
import type { SectionParams } from './routes';

const Tabs = createBottomTabNavigator<SectionParams>();

/** A section out of sight keeps its state, but neither redraws nor takes the keyboard's focus. */
function WhileShown({ children }: PropsWithChildren): ReactElement {
  const { key } = useRoute();
  const shown = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return <Activity mode={shown ? 'visible' : 'hidden'}>{children}</Activity>;
}

export default function SectionsNavigator(): ReactElement {
  const { wide } = useLayout();
  return (
    <Tabs.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <WhileShown>{children}</WhileShown>}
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

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import ActivityScreen from '../screens/activities/ActivityScreen';
import CommentScreen from '../screens/assignments/CommentScreen';
import HomeworkScreen from '../screens/homework/HomeworkScreen';
import QuestionnaireScreen from '../screens/questionnaire/QuestionnaireScreen';
import ChangePasswordScreen from '../screens/settings/ChangePasswordScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import { studentLinks } from './links';
import Notifications from './Notifications';
import type { StudentParams } from './routes';
import { screenLayout, STACK_OPTIONS } from './screenOptions';
import SectionsNavigator from './SectionsNavigator';
import StudentFrame from './StudentFrame';
import ThemedNavigation from './ThemedNavigation';

const Stack = createNativeStackNavigator<StudentParams>();

export default function StudentNavigator(): ReactElement {
  return (
    <ThemedNavigation links={studentLinks}>
      <Stack.Navigator
        screenOptions={STACK_OPTIONS}
        screenLayout={screenLayout}
        layout={({ state, children }) => <StudentFrame state={state}>{children}</StudentFrame>}>
        <Stack.Screen name="Sections" component={SectionsNavigator} />
        <Stack.Screen name="Questionnaire" component={QuestionnaireScreen} />
        <Stack.Screen name="Activity" component={ActivityScreen} />
        <Stack.Screen name="Homework" component={HomeworkScreen} />
        <Stack.Screen name="Comment" component={CommentScreen} />
        <Stack.Screen
          name="ChangePassword"
          component={ChangePasswordScreen}
          options={{ title: 'Change password' }}
        />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
      {/* After the navigator, which must be ready for a tap that launched the app. */}
      <Notifications />
    </ThemedNavigation>
  );
}

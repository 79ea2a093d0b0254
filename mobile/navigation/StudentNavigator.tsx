import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import QuestionnaireScreen from '../screens/questionnaire/QuestionnaireScreen';
import { studentLinks } from './links';
import type { StudentParams } from './routes';
import SectionsNavigator from './SectionsNavigator';
import StudentFrame from './StudentFrame';
import ThemedNavigation from './ThemedNavigation';

const Stack = createNativeStackNavigator<StudentParams>();

export default function StudentNavigator(): ReactElement {
  return (
    <ThemedNavigation links={studentLinks}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => <StudentFrame state={state}>{children}</StudentFrame>}>
        <Stack.Screen name="Sections" component={SectionsNavigator} />
        <Stack.Screen name="Questionnaire" component={QuestionnaireScreen} />
      </Stack.Navigator>
    </ThemedNavigation>
  );
}

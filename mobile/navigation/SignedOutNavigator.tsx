import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import SignInScreen from '../screens/auth/SignInScreen';
import { signedOutLinks } from './links';
import type { SignedOutParams } from './routes';
import ThemedNavigation from './ThemedNavigation';

const Stack = createNativeStackNavigator<SignedOutParams>();

export default function SignedOutNavigator(): ReactElement {
  return (
    <ThemedNavigation links={signedOutLinks}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
      </Stack.Navigator>
    </ThemedNavigation>
  );
}

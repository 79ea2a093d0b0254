import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import SetPasswordScreen from '../screens/auth/SetPasswordScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import { signedOutLinks } from './links';
import type { SignedOutParams } from './routes';
import { screenLayout, STACK_OPTIONS } from './screenOptions';
import ThemedNavigation from './ThemedNavigation';

const Stack = createNativeStackNavigator<SignedOutParams>();

export default function SignedOutNavigator(): ReactElement {
  return (
    <ThemedNavigation links={signedOutLinks}>
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={screenLayout}>
        <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
        <Stack.Screen
          name="SetPassword"
          component={SetPasswordScreen}
          options={{ title: 'Set your password' }}
        />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </ThemedNavigation>
  );
}

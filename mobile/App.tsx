import './global.css';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DisplayProvider } from './hooks/display';
import AppNavigator from './navigation/AppNavigator';
import CrashScreen from './screens/auth/CrashScreen';
import type { Api } from './services/api/Api';
import { deviceStorage } from './services/deviceStorage';
import type { PushService } from './services/push/PushService';
import { stopPush } from './services/push/stopPush';
import { tokenVault } from './services/tokenVault';
import { onWake } from './services/wakeups';
import { AppContext } from './stores/context';
import { createSession } from './stores/session';

/** Everything outside the app's own code. An entry point hands these in. */
interface AppParts {
  api: Api;
  push: PushService;
}

export default function createApp({ api, push }: AppParts): ComponentType {
  const session = createSession(api, {
    storage: deviceStorage,
    vault: tokenVault,
    now: () => Date.now(),
  });
  const stores = { api, push, session };
  session.store.subscribe(({ name }) => {
    if (name === 'signedOut') stopPush(push);
  });

  return function App(): ReactElement {
    useEffect(() => session.launch(), []);
    useEffect(() => onWake(session.refresh), []);

    return (
      <SafeAreaProvider>
        <DisplayProvider>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <AppContext value={stores}>
              <StatusBar style="auto" />
              <AppNavigator />
            </AppContext>
          </ErrorBoundary>
        </DisplayProvider>
      </SafeAreaProvider>
    );
  };
}

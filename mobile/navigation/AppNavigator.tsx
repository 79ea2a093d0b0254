import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAppFonts } from '../hooks/useAppFonts';
import SplashScreen from '../screens/auth/SplashScreen';
import { useApp } from '../stores/context';
import { findProviders } from '../stores/providerSignIn';
import SignedOutNavigator from './SignedOutNavigator';
import { useSignedInScreens } from './useSignedInScreens';

export default function AppNavigator(): ReactElement {
  const app = useApp();
  const stage = useStore(app.session.store);
  const fontsReady = useAppFonts();
  // On a first visit they wait their turn, and arrive while the student is typing.
  const screens = useSignedInScreens(fontsReady || stage.name === 'admitted');
  // Asked while the fonts load, so that Sign-in does not jump as its buttons arrive.
  useEffect(() => (stage.name === 'signedOut' ? findProviders(app) : undefined), [stage.name, app]);

  if (!fontsReady || stage.name === 'restoring') return <SplashScreen />;
  if (stage.name === 'signedOut') return <SignedOutNavigator />;
  return screens ? <screens.default stage={stage} /> : <SplashScreen />;
}

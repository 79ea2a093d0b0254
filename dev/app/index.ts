import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import createApp from '@fivefold/mobile/App';
import { httpApi } from '@fivefold/mobile/services/api/httpApi';
import { localPush } from './localPush';

// On a phone, the server is on the computer that Expo Go loaded this code from.
const computer = Constants.expoConfig?.hostUri?.split(':')[0];
const serverUrl =
  Platform.OS === 'web'
    ? window.location.origin
    : `http://${computer}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;

registerRootComponent(createApp({ api: httpApi(serverUrl), push: localPush(serverUrl) }));

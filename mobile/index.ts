import { registerRootComponent } from 'expo';
import createApp from './App';
import { httpApi } from './services/api/httpApi';
import { devicePush } from './services/push/devicePush';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl?.startsWith('https://')) {
  throw new Error(
    'Build the phone apps with EXPO_PUBLIC_SERVER_URL set to the server’s https address.',
  );
}

registerRootComponent(createApp({ api: httpApi(new URL(serverUrl).origin), push: devicePush }));

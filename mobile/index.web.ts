import './services/preloadFonts.web';
import { registerRootComponent } from 'expo';
import { SECOND } from '@fivefold/core/durations';
import createApp from './App';
import { httpApi } from './services/api/httpApi';
import { devicePush } from './services/push/devicePush';

registerRootComponent(createApp({ api: httpApi(window.location.origin), push: devicePush }));

// Held back, so that filling the offline cache does not slow the first screen.
setTimeout(
  () => navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined),
  SECOND,
);

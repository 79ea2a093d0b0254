import { onWorkerMessage } from './onWorkerMessage.web';
import type { Notifier } from './PushService';
import { notificationOptions } from './workerMessages';

// An iPhone has notifications only for a web app that is on its Home Screen.
const supported = 'Notification' in window;

export const notifier: Notifier = {
  isAllowed: async () => supported && Notification.permission === 'granted',
  askPermission: async () => supported && (await Notification.requestPermission()) === 'granted',
  async show(message) {
    const options = notificationOptions(message);
    const worker = await navigator.serviceWorker?.getRegistration();
    if (worker?.active) await worker.showNotification(message.title, options);
    else
      new Notification(message.title, options).onclick = () => window.location.assign(message.path);
  },
  onTap: (open) => onWorkerMessage('tapped', ({ path }) => open(path)),
  howToAllow: supported
    ? 'Press the icon beside the web address, allow Notifications, then try again.'
    : 'On an iPhone, press Share, then Add to Home Screen, and try again from there.',
};

import type { PushMessage } from '@fivefold/core/notifications';
import {
  KEPT_FLAG,
  notificationOptions,
  type WorkerMessage,
} from '../services/push/workerMessages';

declare const self: ServiceWorkerGlobalScope;

const openTabs = (): Promise<readonly WindowClient[]> =>
  self.clients.matchAll({ type: 'window', includeUncontrolled: true });

export async function receivePush(message: PushMessage): Promise<void> {
  const tabs = await openTabs();
  if (tabs.length === 0 && !(await caches.has(KEPT_FLAG))) {
    // The student has left a shared computer without signing out, and someone else may be at it.
    await (await self.registration.pushManager.getSubscription())?.unsubscribe();
    return;
  }
  for (const tab of tabs) tab.postMessage({ event: 'received', message } satisfies WorkerMessage);
  await self.registration.showNotification(message.title, notificationOptions(message));
}

export async function openTapped(notification: Notification): Promise<void> {
  const message = notification.data as PushMessage;
  notification.close();
  const [tab] = await openTabs();
  tab?.postMessage({ event: 'tapped', message } satisfies WorkerMessage);
  await (tab?.focus() ?? self.clients.openWindow(message.path));
}

import type { PushMessage } from '@fivefold/core/notifications';

/** What the service worker tells open tabs. */
export interface WorkerMessage {
  event: 'received' | 'tapped';
  message: PushMessage;
}

/** An empty cache whose existence tells the worker that the sign-in outlasts the browser. */
export const KEPT_FLAG = 'fivefold-kept';

/** The tag makes a second notification of the same item replace the first. */
export function notificationOptions(message: PushMessage): NotificationOptions {
  return { body: message.body, tag: message.path, icon: '/icon-192.png', data: message };
}

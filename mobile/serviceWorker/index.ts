import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { openTapped, receivePush } from './push';

declare const self: ServiceWorkerGlobalScope;

// A new release takes over at once. An open tab already holds all of its code, and unsent work is
// in storage that this worker never touches.
void self.skipWaiting();
clientsClaim();

precacheAndRoute(self.__WB_MANIFEST);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [/^\/api\//] }),
);

self.addEventListener('push', (event) => event.waitUntil(receivePush(event.data?.json())));
self.addEventListener('notificationclick', (event) =>
  event.waitUntil(openTapped(event.notification)),
);

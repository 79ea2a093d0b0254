import { onWorkerMessage } from './onWorkerMessage.web';
import type { PushService } from './PushService';
import { KEPT_FLAG } from './workerMessages';

async function unregister(): Promise<void> {
  const worker = await navigator.serviceWorker.getRegistration();
  await (await worker?.pushManager.getSubscription())?.unsubscribe();
}

export const devicePush: PushService = {
  async register({ webPushKey }, kept) {
    if (!webPushKey) return null;
    await (kept ? caches.open(KEPT_FLAG) : caches.delete(KEPT_FLAG));
    const { pushManager } = await navigator.serviceWorker.ready;
    const subscribe = (): Promise<PushSubscription> =>
      pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: webPushKey });
    // A subscription made with the server's previous key blocks a new one.
    const subscription = await subscribe().catch(() => unregister().then(subscribe));
    return { token: JSON.stringify(subscription), platform: 'web' };
  },
  unregister,
  onReceive: (handler) => onWorkerMessage('received', handler),
};

import type { PushService } from './PushService';

/** Unregistering fails on a device that has no push at all, where there is nothing to stop. */
export function stopPush(push: PushService): void {
  push.unregister().catch(() => undefined);
}

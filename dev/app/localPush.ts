import { Platform } from 'react-native';
import type { PushMessage } from '@fivefold/core/notifications';
import { notifier } from '@fivefold/mobile/services/push/notifier';
import type { PushService } from '@fivefold/mobile/services/push/PushService';

/** A PushService with a made-up token, which collects its messages from the dev server. */
export function localPush(serverUrl: string): PushService {
  const token = `local-${Math.random().toString(36).slice(2)}`;
  const handlers = new Set<(message: PushMessage) => void>();
  let timer: ReturnType<typeof setInterval> | undefined;

  async function collect(): Promise<void> {
    const response = await fetch(`${serverUrl}/dev/push/${token}`);
    for (const message of (await response.json()) as PushMessage[]) {
      handlers.forEach((handler) => handler(message));
      await notifier.show(message);
    }
  }

  return {
    async register() {
      timer ??= setInterval(() => collect().catch(() => undefined), 1500);
      return { token, platform: Platform.OS as 'ios' | 'android' | 'web' };
    },
    async unregister() {
      clearInterval(timer);
      timer = undefined;
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}

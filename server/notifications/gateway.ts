import { SECOND } from '@fivefold/core/durations';
import type { PushSender } from './PushSender';

/** How Apple and Google say that a token is finished. */
const DEAD_TOKEN =
  /BadDeviceToken|Unregistered|ExpiredToken|not[- ]?registered|entity was not found|not a valid FCM/i;

export interface Gateway {
  url: URL;
  iosBundleId: string;
}

/** Pushes to phones through a gateway that speaks Gorush's protocol, in sync mode. */
export function gatewaySender({ url, iosBundleId }: Gateway): PushSender['phones'] {
  return {
    // One token a call: the gateway masks tokens in its reply, so a batch's failures could not be told apart.
    async send({ token, platform }, { title, body: message, path }) {
      // expo-notifications reads our data from `body`: an object on iOS, and JSON text on Android.
      // Android gets no `topic`, which there would broadcast the message.
      const forPlatform =
        platform === 'ios'
          ? { platform: 1, topic: iosBundleId, data: { body: { path } } }
          : { platform: 2, data: { title, message, body: JSON.stringify({ path }) } };

      const response = await fetch(`${url.href.replace(/\/$/, '')}/api/push`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({
          notifications: [{ tokens: [token], title, message, ...forPlatform }],
        }),
        signal: AbortSignal.timeout(20 * SECOND),
      });
      if (!response.ok) throw new Error(`The push gateway answered ${response.status}`);

      const { logs } = (await response.json()) as { logs?: { type: string; error: string }[] };
      const failure = logs?.find(({ type }) => type === 'failed-push');
      if (!failure) return 'sent';
      if (DEAD_TOKEN.test(failure.error)) return 'dead';
      throw new Error(
        `The push gateway could not send: ${failure.error.replaceAll(token, '[token]')}`,
      );
    },
  };
}

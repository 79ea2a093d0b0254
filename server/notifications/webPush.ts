import webPush, { type PushSubscription } from 'web-push';
import { SECOND } from '@fivefold/core/durations';
import type { PushSender } from './PushSender';

// The endpoint comes from the client, so nothing is ever sent to any other host.
const BROWSER_SERVICES =
  /^((fcm|android)\.googleapis\.com|jmt17\.google\.com|updates\.push\.services\.mozilla\.com|[\w.-]+\.(notify\.windows|push\.apple)\.com)$/;

const KEEP_FOR_SECONDS = 24 * 60 * 60;

export interface VapidDetails {
  subject: string;
  publicKey: string;
  privateKey: string;
}

/** A web token is a PushSubscription as JSON. Null unless it is sound, and a browser service's. */
function requestFor(token: string, payload: string, vapidDetails: VapidDetails): Request | null {
  try {
    const subscription = JSON.parse(token) as PushSubscription;
    const endpoint = new URL(subscription.endpoint);
    if (endpoint.protocol !== 'https:' || !BROWSER_SERVICES.test(endpoint.host)) return null;
    const { method, headers, body } = webPush.generateRequestDetails(subscription, payload, {
      vapidDetails,
      TTL: KEEP_FOR_SECONDS,
    });
    return new Request(endpoint, {
      method,
      headers,
      body: new Uint8Array(body),
      redirect: 'error',
    });
  } catch {
    return null;
  }
}

export function webPushSender(vapid: VapidDetails): PushSender['web'] {
  return {
    publicKey: vapid.publicKey,
    async send({ token }, message) {
      const request = requestFor(token, JSON.stringify(message), vapid);
      if (!request) return 'dead';
      const { ok, status, body } = await fetch(request, {
        signal: AbortSignal.timeout(10 * SECOND),
      });
      await body?.cancel();
      if (status === 404 || status === 410) return 'dead';
      if (!ok) throw new Error(`The browser’s push service answered ${status}`);
      return 'sent';
    },
  };
}

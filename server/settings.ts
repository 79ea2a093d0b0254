import { isLoopback } from './loopback';
import type { Gateway } from './notifications/gateway';
import type { VapidDetails } from './notifications/webPush';
import type { OpenIdClient } from './providers/openId';

interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  publicUrl: URL;
  smtpUrl: URL;
  mailFrom: string;
  microsoft?: OpenIdClient;
  google?: OpenIdClient;
  vapid?: VapidDetails;
  gateway?: Gateway;
}

interface Rule {
  /** Finishes the sentence "It must be …". */
  mustBe: string;
  accepts?: (value: string) => boolean;
  /** Makes it optional, but needed whenever the setting named here is set. */
  goesWith?: string;
}

const urlThat =
  (accepts: (url: URL) => boolean) =>
  (value: string): boolean =>
    URL.canParse(value) && accepts(new URL(value));
const matching =
  (pattern: RegExp) =>
  (value: string): boolean =>
    pattern.test(value);
const isEncrypted = (url: URL): boolean =>
  url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback(url));
const vapidKey = (length: number, goesWith: string): Rule => ({
  mustBe: 'a key from `npx web-push generate-vapid-keys`',
  accepts: matching(new RegExp(`^[\\w-]{${length}}$`)),
  goesWith,
});

const RULES = {
  DATABASE_URL: {
    mustBe: 'an address such as postgresql://user:password@host/fivefold',
    accepts: matching(/^postgres(ql)?:\/\//),
  },
  PORT: {
    mustBe: 'a number from 1 to 65535',
    accepts: (value) => /^[1-9]\d*$/.test(value) && Number(value) <= 65_535,
  },
  PUBLIC_URL: {
    mustBe: 'an https address with no path (http only on loopback)',
    accepts: urlThat((url) => isEncrypted(url) && url.pathname === '/'),
  },
  SMTP_URL: {
    mustBe:
      'an address such as smtp://user:password@host:587, or smtps://, with any % written as %25',
    accepts: urlThat(
      ({ protocol, host, href }) =>
        /^smtps?:$/.test(protocol) && host !== '' && !/%(?![0-9a-f]{2})/i.test(href),
    ),
  },
  MAIL_FROM: {
    mustBe: 'a sender such as Fivefold <fivefold@school.example>',
    accepts: matching(/\S@\S/),
  },
  MICROSOFT_CLIENT_ID: {
    mustBe: 'the app registration’s client ID',
    goesWith: 'MICROSOFT_CLIENT_SECRET',
  },
  MICROSOFT_CLIENT_SECRET: {
    mustBe: 'the app registration’s secret',
    goesWith: 'MICROSOFT_CLIENT_ID',
  },
  GOOGLE_CLIENT_ID: { mustBe: 'the OAuth client’s ID', goesWith: 'GOOGLE_CLIENT_SECRET' },
  GOOGLE_CLIENT_SECRET: { mustBe: 'the OAuth client’s secret', goesWith: 'GOOGLE_CLIENT_ID' },
  VAPID_PUBLIC_KEY: vapidKey(87, 'VAPID_PRIVATE_KEY'),
  VAPID_PRIVATE_KEY: vapidKey(43, 'VAPID_PUBLIC_KEY'),
  PUSH_GATEWAY_URL: {
    mustBe: 'an https address with no password (http only on loopback)',
    accepts: urlThat((url) => isEncrypted(url) && !url.username),
    goesWith: 'IOS_BUNDLE_ID',
  },
  IOS_BUNDLE_ID: { mustBe: 'the iOS app’s bundle identifier', goesWith: 'PUSH_GATEWAY_URL' },
} satisfies Record<string, Rule>;

type Name = keyof typeof RULES;

/** Gives the named settings, empty where unset, or throws naming every one that is wrong. */
export function checkSettings<Wanted extends Name>(
  env: NodeJS.ProcessEnv,
  names: Wanted[],
): Record<Wanted, string> {
  const problems = names.flatMap((name) => {
    const { mustBe, accepts, goesWith }: Rule = RULES[name];
    const value = env[name];
    if (value) return accepts?.(value) === false ? `${name} is wrong. It must be ${mustBe}.` : [];
    return goesWith && !env[goesWith] ? [] : `${name} is not set. It must be ${mustBe}.`;
  });
  if (problems.length > 0) throw new Error(problems.join('\n'));
  return Object.fromEntries(names.map((name) => [name, env[name] ?? ''])) as Record<Wanted, string>;
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const set = checkSettings(env, Object.keys(RULES) as Name[]);
  const client = (clientId: string, clientSecret: string): OpenIdClient | undefined =>
    clientId ? { clientId, clientSecret } : undefined;
  const contact = `mailto:${/[^\s<]+@[^\s>]+/.exec(set.MAIL_FROM)?.[0]}`;

  return {
    databaseUrl: set.DATABASE_URL,
    // TLS ends at a proxy, so by default nothing beyond this computer reaches the plain port.
    host: env.LISTEN_HOST || '127.0.0.1',
    port: Number(set.PORT),
    publicUrl: new URL(set.PUBLIC_URL),
    smtpUrl: new URL(set.SMTP_URL),
    mailFrom: set.MAIL_FROM,
    microsoft: client(set.MICROSOFT_CLIENT_ID, set.MICROSOFT_CLIENT_SECRET),
    google: client(set.GOOGLE_CLIENT_ID, set.GOOGLE_CLIENT_SECRET),
    vapid: set.VAPID_PUBLIC_KEY
      ? { subject: contact, publicKey: set.VAPID_PUBLIC_KEY, privateKey: set.VAPID_PRIVATE_KEY }
      : undefined,
    gateway: set.PUSH_GATEWAY_URL
      ? { url: new URL(set.PUSH_GATEWAY_URL), iosBundleId: set.IOS_BUNDLE_ID }
      : undefined,
  };
}

import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import OpenIdProvider, { interactionPolicy, type Configuration } from 'oidc-provider';
import type { Provider } from '@fivefold/core/shapes/auth';
import type { IdentityProvider } from '@fivefold/server/providers/identity';
import { openIdProvider } from '@fivefold/server/providers/openId';
import { DEMO_TENANT, LOGINS } from '../demo/logins';
import { memoryStore } from './memoryStore';
import { page } from './page';

const CLIENT = { clientId: 'fivefold-dev', clientSecret: 'not-a-secret' };

const CLAIMS: Record<Provider, (email: string) => object> = {
  microsoft: (email) => ({ tid: DEMO_TENANT, oid: email.toLowerCase(), preferred_username: email }),
  google: (email) => ({ email, email_verified: true, hd: email.split('@')[1] }),
};

const BLOCKED: Record<Provider, { error: string; error_description?: string }> = {
  microsoft: {
    error: 'access_denied',
    error_description: 'AADSTS90094: an administrator must consent',
  },
  google: { error: 'access_not_configured' },
};

const FORM = `
  <p>This local page signs in any address, with no password.</p>
  <form method="post">
    <label>Account <input name="email" type="email" value="${LOGINS.maya.email}" required></label>
    <button name="choice" value="continue">Continue</button>
    <button name="choice" value="cancel">Cancel</button>
    <button name="choice" value="blocked">Act as if the school has blocked the app</button>
  </form>`;

function configuration(name: Provider, appUrl: URL): Configuration {
  const policy = interactionPolicy.base();
  policy.add(new interactionPolicy.Prompt({ name: 'select_account', requestable: true }), 0);
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    adapter: memoryStore,
    clients: [
      {
        client_id: CLIENT.clientId,
        client_secret: CLIENT.clientSecret,
        token_endpoint_auth_method: 'client_secret_post',
        redirect_uris: [new URL(`/api/auth/${name}/callback`, appUrl).href],
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()], names: { session: `${name}_session` } },
    claims: {
      openid: ['sub', 'email', 'email_verified', 'hd', 'tid', 'oid', 'preferred_username'],
    },
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({ sub: email, ...CLAIMS[name](email) }),
    }),
    features: { devInteractions: { enabled: false } },
    interactions: { policy },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((kind) => [kind, 600]),
    ),
  };
}

/** A local OpenID provider that speaks as Microsoft or Google, and the server's real client for it. */
export async function startIdentityProvider(
  name: Provider,
  appUrl: URL,
): Promise<IdentityProvider> {
  const server = createServer().listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const provider = new OpenIdProvider(issuer, configuration(name, appUrl));

  async function choose(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { choice, email: accountId = '' } = Object.fromEntries(
      new URLSearchParams(await text(request)),
    );
    if (choice !== 'continue') {
      const refusal = choice === 'blocked' ? BLOCKED[name] : { error: 'access_denied' };
      return provider.interactionFinished(request, response, refusal);
    }
    const grant = new provider.Grant({ accountId, clientId: CLIENT.clientId });
    grant.addOIDCScope('openid');
    const consent = { grantId: await grant.save() };
    return provider.interactionFinished(request, response, {
      select_account: {},
      login: { accountId },
      consent,
    });
  }

  const protocol = provider.callback();
  server.on('request', (request, response) => {
    if (!request.url?.startsWith('/interaction/')) void protocol(request, response);
    else if (request.method === 'POST')
      choose(request, response).catch(() => response.end('This sign-in has expired.'));
    else response.setHeader('content-type', 'text/html').end(page(`Stand-in for ${name}`, FORM));
  });

  return openIdProvider(name, { ...CLIENT, issuer });
}

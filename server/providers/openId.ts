import * as oidc from 'openid-client';
import type { Provider } from '@fivefold/core/shapes/auth';
import { isLoopback } from '../loopback';
import { IDENTITY_FROM, type FlowSecrets, type IdentityProvider } from './identity';

const ISSUERS: Record<Provider, string> = {
  microsoft: 'https://login.microsoftonline.com/organizations/v2.0',
  google: 'https://accounts.google.com',
};

const TIMEOUT_SECONDS = 10;

export interface OpenIdClient {
  clientId: string;
  clientSecret: string;
  issuer?: string;
}

/** The OpenID Connect code flow, with state, nonce and PKCE. */
export function openIdProvider(
  name: Provider,
  { clientId, clientSecret, issuer = ISSUERS[name] }: OpenIdClient,
): IdentityProvider {
  const issuerUrl = new URL(issuer);

  // A code can be spent once, but Google's reply may have to be checked twice: see `identify`.
  const tokenReplies = new Map<string, Promise<Response>>();
  const fetchTokensOnce: oidc.CustomFetch = async (url, request) => {
    const verifier = request.body instanceof URLSearchParams && request.body.get('code_verifier');
    if (!verifier) return fetch(url, request as RequestInit);
    const reply = tokenReplies.get(verifier) ?? fetch(url, request as RequestInit);
    tokenReplies.set(verifier, reply);
    return (await reply).clone();
  };

  function prepare(config: oidc.Configuration): oidc.Configuration {
    // The library checks an ID token's signature only when asked to.
    oidc.enableNonRepudiationChecks(config);
    config[oidc.customFetch] = fetchTokensOnce;
    return config;
  }

  // Discovered on first use, so that the server starts while a provider is down.
  let discovering: Promise<oidc.Configuration> | undefined;
  function discover(): Promise<oidc.Configuration> {
    const execute = isLoopback(issuerUrl) ? [oidc.allowInsecureRequests] : [];
    discovering ??= oidc
      .discovery(issuerUrl, clientId, clientSecret, undefined, {
        timeout: TIMEOUT_SECONDS,
        execute,
      })
      .then(prepare, (error: unknown) => {
        discovering = undefined;
        throw error;
      });
    return discovering;
  }

  async function claimsFrom(
    config: oidc.Configuration,
    reply: URL,
    { state, nonce, verifier }: FlowSecrets,
  ): Promise<oidc.IDToken> {
    const tokens = await oidc.authorizationCodeGrant(config, reply, {
      expectedState: state,
      expectedNonce: nonce,
      pkceCodeVerifier: verifier,
    });
    const claims = tokens.claims();
    if (!claims) throw new Error('The provider sent no ID token');
    return claims;
  }

  return {
    signInUrl: async (callback, { state, nonce, verifier }) =>
      oidc.buildAuthorizationUrl(await discover(), {
        redirect_uri: callback.href,
        scope: 'openid email profile',
        // School computers are shared, so the last student's account is never assumed.
        prompt: 'select_account',
        code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
        code_challenge_method: 'S256',
        state,
        nonce,
      }),

    async identify(reply, secrets) {
      const config = await discover();
      const claims = await claimsFrom(config, reply, secrets)
        .catch((error: oidc.ClientError) => {
          if (name !== 'google' || error.code !== 'OAUTH_JWT_CLAIM_COMPARISON_FAILED') throw error;
          // Google may spell its issuer without https://, and the library takes one spelling at a time.
          const { token_endpoint, jwks_uri } = config.serverMetadata();
          const bare = new oidc.Configuration(
            { issuer: issuerUrl.host, token_endpoint, jwks_uri },
            clientId,
            clientSecret,
          );
          reply.searchParams.delete('iss');
          return claimsFrom(prepare(bare), reply, secrets);
        })
        .finally(() => tokenReplies.delete(secrets.verifier));
      return IDENTITY_FROM[name](claims);
    },
  };
}

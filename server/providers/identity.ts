import type { IDToken } from 'openid-client';
import type { Provider } from '@fivefold/core/shapes/auth';

/** Who a provider says has signed in. */
export interface Identity {
  subject: string;
  email: string;
  /** The tenant or domain that vouches for the address, or null where none does. */
  organisation: string | null;
}

export interface FlowSecrets {
  state: string;
  nonce: string;
  verifier: string;
}

export interface IdentityProvider {
  signInUrl(callback: URL, secrets: FlowSecrets): Promise<URL>;
  /** Takes the address that the provider sent the browser back to. Rejects unless all is in order. */
  identify(reply: URL, secrets: FlowSecrets): Promise<Identity>;
}

function required(claim: unknown): string {
  if (typeof claim !== 'string' || !claim) throw new Error('The ID token lacks a claim');
  return claim;
}

export const IDENTITY_FROM: Record<Provider, (claims: IDToken) => Identity> = {
  // Any tenant can put any address in `email`, and a guest's is not the host tenant's to vouch for.
  microsoft: ({ iss, tid, oid, email, preferred_username: signInName, acct, idp = iss }) => ({
    subject: `${required(tid)}/${required(oid)}`,
    email: required(email || signInName),
    organisation: Number(acct) === 1 || idp !== iss ? null : required(tid).toLowerCase(),
  }),
  google: ({ sub, email, email_verified: verified, hd }) => ({
    subject: sub,
    email: required(email),
    organisation: String(verified) === 'true' && typeof hd === 'string' ? hd.toLowerCase() : null,
  }),
};

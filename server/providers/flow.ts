import { MINUTE } from '@fivefold/core/durations';
import { Refusal } from '@fivefold/core/refusals';
import type {
  Provider,
  ProviderProblem,
  ProviderStart,
  SignedIn,
  TicketSignIn,
} from '@fivefold/core/shapes/auth';
import { digest, randomToken } from '../auth/secrets';
import { startSession } from '../auth/sessions';
import type { Parts } from '../parts';
import { handovers } from './handovers';
import type { Identity, IdentityProvider } from './identity';
import { claimOf, linkedAccount } from './linking';

const PHONE_RETURN = 'fivefold://sign-in';

/** How each provider says that the school's administrator has not allowed the app. */
const BLOCKED =
  /AADSTS(65001|90094|50105)|consent_required|access_not_configured|admin_policy_enforced/;

function problemIn(reply: URLSearchParams): ProviderProblem {
  if (BLOCKED.test(`${reply.get('error')} ${reply.get('error_description')}`)) return 'blocked';
  return reply.get('error') === 'access_denied' ? 'cancelled' : 'failed';
}

/** A provider's sign-in, in order. The first two steps give the address to send the browser to. */
interface SignInFlow {
  start(request: ProviderStart): Promise<string>;
  finish(reply: URLSearchParams): Promise<string>;
  redeem(request: TicketSignIn): Promise<SignedIn>;
}

export function signInFlow(parts: Parts, name: Provider): SignInFlow {
  const { db, clock, log, publicUrl, providers } = parts;
  const callback = new URL(`/api/auth/${name}/callback`, publicUrl);
  const webReturn = new URL('/sign-in', publicUrl).href;
  const flows = handovers<ProviderStart & { nonce: string; verifier: string }>(
    parts,
    `${name} flow`,
    10 * MINUTE,
  );
  const tickets = handovers<{ identity: Identity; challenge: string }>(
    parts,
    `${name} ticket`,
    MINUTE,
  );

  function provider(): IdentityProvider {
    if (!providers[name]) throw new Error(`Sign-in with ${name} is not set up`);
    return providers[name];
  }

  // A fragment never reaches a server, so no proxy logs a ticket.
  const backTo = (
    returnTo: string,
    outcome: { ticket: string } | { problem: ProviderProblem },
  ): string => `${returnTo}#${new URLSearchParams(outcome)}`;

  function failed(returnTo: string, err: unknown): string {
    log.warn({ err, provider: name }, 'provider sign-in failed');
    return backTo(returnTo, { problem: 'failed' });
  }

  return {
    async start({ challenge, returnTo }) {
      if (returnTo !== webReturn && returnTo !== PHONE_RETURN) {
        throw new Refusal('invalid', 'returnTo is not one of Fivefold’s addresses');
      }
      const secrets = { nonce: randomToken(), verifier: randomToken() };
      const state = await flows.leave({ ...secrets, challenge, returnTo });
      try {
        return (await provider().signInUrl(callback, { ...secrets, state })).href;
      } catch (error) {
        return failed(returnTo, error);
      }
    },

    async finish(reply) {
      const state = reply.get('state') ?? '';
      const flow = await flows.take(state);
      if (!flow) return backTo(webReturn, { problem: 'failed' });
      const { returnTo, challenge } = flow;
      if (reply.has('error')) return backTo(returnTo, { problem: problemIn(reply) });
      try {
        const identity = await provider().identify(new URL(`?${reply}`, callback), {
          ...flow,
          state,
        });
        return backTo(returnTo, { ticket: await tickets.leave({ identity, challenge }) });
      } catch (error) {
        return failed(returnTo, error);
      }
    },

    async redeem({ ticket, verifier }) {
      const held = await tickets.take(ticket);
      if (held?.challenge !== digest(verifier)) throw new Refusal('wrong_ticket');
      const claim = claimOf(name, held.identity);
      const accountId = await linkedAccount(db, claim);
      return startSession(
        db,
        { email: held.identity.email, accountId, authMethod: name, ...(!accountId && { claim }) },
        clock(),
      );
    },
  };
}

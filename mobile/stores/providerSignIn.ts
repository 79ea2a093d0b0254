import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { Refusal } from '@fivefold/core/refusals';
import type { Provider, ProviderProblem, Providers } from '@fivefold/core/shapes/auth';
import { providerBrowser } from '../services/providerBrowser';
import type { ProviderVisit } from '../services/ProviderVisit';
import { keepTrying } from '../services/retrying';
import type { AppStores } from './context';
import { enter, useKeepSignedIn } from './signIn';

export const PROVIDER_NAMES: Record<Provider, string> = {
  microsoft: 'Microsoft',
  google: 'Google',
};

function explain(problem: ProviderProblem, name: string): string {
  switch (problem) {
    case 'cancelled':
      return `${name} sign-in was cancelled. Try again, or use your school email.`;
    case 'blocked':
      return `Your school hasn’t allowed ${name} sign-in for Fivefold yet. Tell your teacher, and use your school email for now.`;
    default:
      return `${name} sign-in didn’t work. Try again, or use your school email.`;
  }
}

const useOffered = create<Partial<Providers>>(() => ({}));

/** Keeps asking which providers this server offers, until the returned function is called. */
export function findProviders({ api }: AppStores): () => void {
  return keepTrying(async () => useOffered.setState(await api.providers()));
}

export function useProviders(): Provider[] {
  const offered = useOffered();
  return (Object.keys(PROVIDER_NAMES) as Provider[]).filter((provider) => offered[provider]);
}

export async function visitProvider(
  { api }: AppStores,
  provider: Provider,
): Promise<ProviderVisit | null> {
  const verifier = randomUUID() + randomUUID();
  const challenge = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier);
  return providerBrowser.visit(
    (returnTo) => api.providerStartUrl(provider, { challenge, returnTo }),
    { provider, verifier, kept: useKeepSignedIn.getState() },
  );
}

export async function finishProviderSignIn(
  app: AppStores,
  visit: ProviderVisit | null,
): Promise<void> {
  if (!visit) return;
  const { provider, verifier, kept, reply } = visit;
  const { ticket, problem = 'cancelled' } = Object.fromEntries(new URLSearchParams(reply));
  if (!ticket)
    throw new Refusal(
      'wrong_ticket',
      explain(problem as ProviderProblem, PROVIDER_NAMES[provider]),
    );
  await enter(app, await app.api.signInWithTicket(provider, { ticket, verifier }), kept);
}

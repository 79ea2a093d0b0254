import type { Provider } from '@fivefold/core/shapes/auth';

/** What the app must remember while the student is away at Microsoft or Google. */
export interface PendingSignIn {
  provider: Provider;
  verifier: string;
  kept: boolean;
}

export interface ProviderVisit extends PendingSignIn {
  /** The fragment that the server sent the browser back with. Empty if the student just left. */
  reply: string;
}

export interface ProviderBrowser {
  /** Null on the web, where the page itself leaves and `takeReturn` has the outcome. */
  visit(
    startUrl: (returnTo: string) => string,
    pending: PendingSignIn,
  ): Promise<ProviderVisit | null>;
  /** The visit that this page load is the return from, once. */
  takeReturn(): ProviderVisit | null;
}

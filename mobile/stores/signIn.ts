import { create } from 'zustand';
import type { CodeSignIn, PasswordSignIn, SignedIn } from '@fivefold/core/shapes/auth';
import { mayBeShared } from '../services/tokenVault';
import type { AppStores } from './context';

/** The "Keep me signed in" tick, which holds for every way of signing in. */
export const useKeepSignedIn = create<boolean>(() => !mayBeShared);

export async function enter(
  { session }: AppStores,
  signedIn: SignedIn,
  kept = useKeepSignedIn.getState(),
): Promise<void> {
  await session.signIn(signedIn, kept);
  // The next student at this computer makes their own choice.
  useKeepSignedIn.setState(!mayBeShared);
}

export async function signInWithPassword(app: AppStores, details: PasswordSignIn): Promise<void> {
  await enter(app, await app.api.signInWithPassword(details));
}

export async function signInWithCode(app: AppStores, details: CodeSignIn): Promise<void> {
  await enter(app, await app.api.signInWithCode(details));
}

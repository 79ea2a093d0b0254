import { reloadAppAsync } from 'expo';
import { useEffect, useState } from 'react';
import { keepTrying } from '../services/retrying';
import { useApp } from '../stores/context';

type SignedInModule = typeof import('./SignedInApp');

const TRIES_BEFORE_RELOAD = 3;

/** Fetches the signed-in screens, and keeps trying on a poor connection, which `lazy` would not. */
export function useSignedInScreens(wanted: boolean): SignedInModule | undefined {
  const { session } = useApp();
  const [screens, setScreens] = useState<SignedInModule>();

  useEffect(() => {
    if (!wanted) return;
    let tries = 0;
    async function load(): Promise<void> {
      // If the server answers and yet the file keeps failing, a new release has replaced it.
      if (++tries > TRIES_BEFORE_RELOAD && (await session.refresh())) await reloadAppAsync();
      setScreens(await import('./SignedInApp'));
    }
    return keepTrying(load);
  }, [wanted, session]);

  return screens;
}

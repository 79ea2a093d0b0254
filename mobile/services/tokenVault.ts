import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenVault } from './Device';

const KEY = 'fivefold.token';

export const tokenVault: TokenVault = {
  read: () => getItemAsync(KEY),
  save: (token) => setItemAsync(KEY, token),
  forget: () => deleteItemAsync(KEY),
};

/** A phone is one student's own, so it always stays signed in. */
export const mayBeShared: boolean = false;

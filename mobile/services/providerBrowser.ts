import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { ProviderBrowser } from './ProviderVisit';

export const providerBrowser: ProviderBrowser = {
  async visit(startUrl, pending) {
    const returnTo = createURL('sign-in');
    const result = await openAuthSessionAsync(startUrl(returnTo), returnTo);
    return { ...pending, reply: result.type === 'success' ? (result.url.split('#')[1] ?? '') : '' };
  },
  takeReturn: () => null,
};

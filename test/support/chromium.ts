import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

const UNWANTED_FEATURES = [
  // These load pages for the address bar, at a second of CPU for every window.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,InitialWebUI,PreloadTopChromeWebUI',
  // This list replaces Playwright's own, so it must also keep the browser quiet and steady.
  'MediaRouter,DialMediaRouteProvider,GlobalMediaControls,OptimizationHints,Translate,LensOverlay',
  'NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch,HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades,PaintHolding,DestroyProfileOnBrowserClose,AvoidUnnecessaryBeforeUnloadCheckSync',
].join();

export function launchChromium() {
  const onPath = process.env.PATH.split(delimiter)
    .flatMap((folder) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
    )
    .find(existsSync);
  const executablePath = process.env.CHROMIUM_PATH ?? onPath;
  if (!executablePath) throw new Error('Put Chromium on the PATH, or set CHROMIUM_PATH.');
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic', `--disable-features=${UNWANTED_FEATURES}`],
  });
}

export const PHONE = { width: 390, height: 844 };
export const LAPTOP = { width: 1366, height: 800 };

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const link = (page, name) => page.getByRole('link', { name });
export const radio = (page, name) => page.getByRole('radio', { name, exact: true });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });
export const field = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
export const text = (page, words) =>
  page.getByText(words, { exact: true }).filter({ visible: true });
export const hub = (page) => page.getByRole('heading', { name: 'Latest scores' });

export async function typeSignIn(page, email, password) {
  await field(page, 'School email').fill(email);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

export const offlineReady = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);

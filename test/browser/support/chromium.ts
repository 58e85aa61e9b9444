import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const FEATURES_OFF = [
  // Chromium would load its address bar's pop-ups for every new context, at a second of CPU each.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup',
  // This list replaces Playwright's, so it repeats those that keep the browser steady and off the network.
  'AvoidUnnecessaryBeforeUnloadCheckSync,AvoidCorsURLLoaderRestartOnRedirect,DestroyProfileOnBrowserClose',
  'HttpsUpgrades,HttpsFirstBalancedModeAutoEnable,PaintHolding,LensOverlay,MediaRouter,AimEnabled',
  'OptimizationHints,NetworkTimeServiceQuerying,PreconnectToSearch',
].join();

/** Starts the Chromium named in `CHROMIUM_PATH`, or else the one on the PATH. */
export function launchOptions() {
  const folders: string[] = process.env.PATH?.split(delimiter) ?? [];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-background-networking', `--disable-features=${FEATURES_OFF}`] };
}

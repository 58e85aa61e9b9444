import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import type { Clock } from '@/backend/src/platform/services';
import * as calls from '@/contract/calls';
import type { Person } from '@/dev/api-client';

/** Such as `timezoneId`, `locale`, `geolocation`, or `serviceWorkers: 'allow'` to reload without signal. */
export type PhoneOptions = BrowserContextOptions;

async function storedSession(origin: string, person: Person) {
  const value = JSON.stringify({ token: person.token, user: await person.call(calls.getAccount) });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: 'session', value }] }] };
}

/** A blank page in a browser context of its own, at phone size and the backend's time, with `person` signed in. */
export async function newPhonePage(
  browser: Browser,
  backend: { url: string; clock?: Clock },
  person: Person | null,
  options: PhoneOptions = {},
) {
  const context = await browser.newContext({
    baseURL: backend.url,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    permissions: options.geolocation ? ['geolocation'] : [],
    storageState: person ? await storedSession(backend.url, person) : undefined,
    ...options,
  });
  context.setDefaultTimeout(20_000);
  if (backend.clock) await context.clock.setSystemTime(backend.clock.now());
  return context.newPage();
}

/** Chromium itself logs every refusal and every request made without signal. Neither is a fault of the app. */
const EXPECTED = /status of 4\d\d|net::ERR_|WebSocket connection to .* failed|blocked by Playwright/;

/** Gathers the page's uncaught errors, and its console's errors and warnings. */
export function watchConsole(page: Page, complaints: string[] = []) {
  page.on('pageerror', (error) => complaints.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !EXPECTED.test(message.text()))
      complaints.push(message.text());
  });
  return complaints;
}

/** Waits until the page could be reloaded without signal. It needs `serviceWorkers: 'allow'`. */
export async function readyForOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

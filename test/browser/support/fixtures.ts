import { test as base, expect, type Page } from '@playwright/test';

import type { Moment } from '@/contract/time';
import type { Person } from '@/dev/api-client';
import type { StageOptions } from '@/dev/staged-backend';

import { startBackend, type TestBackend } from '../../support/backend';
import { newPhonePage, type PhoneOptions, watchConsole } from './phone';

interface Fixtures {
  /** Set with `test.use`. */
  backendOptions: StageOptions;
  /** This test's own backend. It serves the web build and works through its queue. */
  backend: TestBackend;
  /** Opens the app on a phone of its own, signed in as `person` or signed out. A fault in its console fails the test. */
  open(person: Person | null, path?: string, options?: PhoneOptions): Promise<Page>;
  /** Moves the backend's clock and every phone's. */
  setTime(moment: Moment): Promise<void>;
}

export const test = base.extend<Fixtures>({
  backendOptions: [{}, { option: true }],

  async backend({ backendOptions }, provide) {
    const backend = await startBackend(backendOptions);
    await backend.work();
    await provide(backend);
    await backend.close();
  },

  async open({ browser, backend }, provide) {
    const pages: Page[] = [];
    const complaints: string[] = [];
    await provide(async (person, path = '/', options = {}) => {
      const page = await newPhonePage(browser, backend, person, options);
      pages.push(page);
      watchConsole(page, complaints);
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(complaints, 'the browser’s console').toEqual([]);
  },

  async setTime({ browser, backend }, provide) {
    await provide(async (moment) => {
      backend.clock.set(moment);
      await Promise.all(browser.contexts().map((context) => context.clock.setSystemTime(moment)));
    });
  },
});

export { expect };

import { join } from 'node:path';

import { type Browser, expect, type Page, type Request } from '@playwright/test';

import { Refusal } from '@/backend/src/platform/refusal';
import * as calls from '@/contract/calls';
import type { Company } from '@/dev/samples/company';
import { translatorFor } from '@/locales/translator';

import { newPhonePage, watchConsole } from '../../browser/support/phone';
import { axeFindings, brokenWords } from './findings';
import type { Options } from './options';
import type { Shot } from './shot';

const WINDOWS = {
  320: { width: 320, height: 640 },
  390: { width: 390, height: 844 },
  desktop: { width: 1280, height: 800 },
};
const TALL = 1600;
const QUIET_MS = 450;

/** Returns a way to wait until the page has stopped loading and moving. */
function watchLoading(page: Page) {
  const pending = new Set<Request>();
  let lastChange = 0;
  const end = (request: Request) => {
    pending.delete(request);
    lastChange = performance.now();
  };
  page
    .on('request', (request) => pending.add(request))
    .on('response', (response) => end(response.request()))
    .on('requestfailed', end);

  const spinners = page.locator('[role=progressbar]:not([aria-valuenow]):visible');
  const isSettled = async () =>
    (await spinners.count()) === 0 && pending.size === 0 && performance.now() - lastChange > QUIET_MS;
  return () => {
    lastChange = performance.now();
    return expect
      .poll(isSettled, { message: 'The screen never finished loading.', intervals: [100], timeout: 20_000 })
      .toBe(true);
  };
}

async function personOf({ who }: Shot, company: Company, { language }: Options) {
  if (who === null) return null;
  const person = typeof who === 'string' ? company[who] : await who(company);
  if (person.language !== language) await person.call(calls.updateAccount, { body: { language } });
  return person;
}

/** Saves the picture, and returns what is wrong on the screen. */
export async function takeShot(browser: Browser, company: Company, shot: Shot, options: Options) {
  const window = WINDOWS[options.width];
  const page = await newPhonePage(browser, company.backend, await personOf(shot, company, options), {
    viewport: options.tall ? { ...window, height: TALL } : window,
    deviceScaleFactor: options.sharp ? 2 : 1,
    isMobile: options.width !== 'desktop',
    locale: `${options.language}-PT`,
    colorScheme: options.dark ? 'dark' : 'light',
  });
  const complaints = watchConsole(page);
  const settled = watchLoading(page);
  if (options.state === 'failing') {
    const json = new Refusal(500, 'server.failed').toBody();
    await page.route(/\/api\/(?!health)/, (route) => route.fulfill({ status: 500, json }));
  }

  try {
    await page.goto(typeof shot.path === 'string' ? shot.path : await shot.path(company));
    await page.getByRole('heading').or(page.getByRole('button')).first().waitFor();
    await settled();
    if (shot.steps) await shot.steps({ page, company, t: translatorFor(options.language) }).then(settled);
  } catch (error) {
    complaints.push(String(error));
  }
  await page.screenshot({ path: join(options.folder, `${shot.name}.png`) });
  complaints.push(...(await brokenWords(page)));
  if (!options['no-axe']) complaints.push(...(await axeFindings(page)));
  await page.context().close();
  return complaints.filter(
    (complaint) => options.state !== 'failing' || !complaint.includes('status of 500'),
  );
}

// Saves a PNG of every screen, from the samples, and reports console messages, broken words and
// axe's serious findings.
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { basename } from 'node:path';

import { type Browser, chromium } from '@playwright/test';

import { startFeedServer } from '@/dev/feed-server';
import type { Company } from '@/dev/samples/company';
import { loadSamples } from '@/dev/samples/load';
import { SAMPLE_PEOPLE } from '@/dev/samples/people';

import { launchOptions } from '../browser/support/chromium';
import { newPhone, startBackend } from '../support/backend';
import { readOptions } from './support/options';
import type { Shot } from './support/shot';
import { takeShot } from './support/take-shot';

/** A Wednesday morning, with the day's work under way. */
const NOW = '2027-03-10T10:40:00.000Z';
const AT_ONCE = Math.min(availableParallelism(), 4);

const options = readOptions();

async function shotsIn(file: string) {
  const { shots }: { shots: Shot[] } = await import(`./${file}`);
  return shots.map((shot) => ({ ...shot, name: `${basename(file, '.ts')}-${shot.name}` }));
}

/** Steps need the samples on screen, and a new account has nothing with an id to open. */
function fitsState({ path, steps }: Shot) {
  return options.state === 'full' || (!steps && (options.state === 'failing' || typeof path === 'string'));
}

async function replacePeopleWithNewcomers(company: Company) {
  for (const who of ['owner', 'manager', 'ines', 'marek'] as const) {
    Object.assign(company[who], await company.backend.signIn({ ...SAMPLE_PEOPLE[who], phone: newPhone() }));
  }
}

async function takeAll(browser: Browser, company: Company, queue: Iterable<Shot>) {
  for (const shot of queue) {
    const complaints = await takeShot(browser, company, shot, options);
    console.log([`${shot.name}.png`, ...complaints].join('\n    '));
    if (complaints.length > 0) process.exitCode = 1;
  }
}

const files = readdirSync(import.meta.dirname).filter((name) => name.endsWith('.ts') && name !== 'run.ts');
const shots = (await Promise.all(files.map(shotsIn)))
  .flat()
  .filter((shot) => shot.name.match(options.only) && fitsState(shot));

if (!process.env.WEB_DIR) await import('@/tools/build-web');
const backend = await startBackend({ now: NOW, settings: { BILLING_PRICE: '4.50' } });
const feeds = await startFeedServer();
const browser = await chromium.launch(launchOptions());
try {
  const company = await loadSamples(backend, feeds);
  if (options.state === 'empty') await replacePeopleWithNewcomers(company);
  await backend.work();
  const queue = shots.filter((shot) => !shot.leavesTraces).values();
  await Promise.all(Array.from({ length: AT_ONCE }, () => takeAll(browser, company, queue)));
  await takeAll(
    browser,
    company,
    shots.filter((shot) => shot.leavesTraces),
  );
} finally {
  await browser.close();
  await Promise.all([backend.close(), feeds.close()]);
}

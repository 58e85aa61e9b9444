import { fork } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { buildBackend } from '@/backend/src/backend';
import { users } from '@/backend/src/database/schema/accounts';
import { exitOnSetupError, readSettings } from '@/backend/src/platform/settings';
import { publicOnlyClient } from '@/backend/src/services/outbound';
import { productionServices } from '@/backend/src/services/production';

import { DEV_DATABASE_URL, prepareDevDatabase } from './databases';
import { localEnvironment } from './environment';
import { startExpo } from './expo';
import { type FeedServer, type SampleFeed, startFeedServer } from './feed-server';
import { startInbox } from './inbox';
import { freePort, LOOPBACK } from './loopback';
import { loadSamples } from './samples/load';
import { SAMPLE_PEOPLE } from './samples/people';
import { sampleAccounts } from './samples/vendor-accounts';
import { startStagedBackend } from './staged-backend';
import { serveStandInsPage } from './stand-ins-server';
import { startVendorServer } from './vendors/server';

const DATA_DIR = 'dev/.data';
const FEEDS_FILE = `${DATA_DIR}/feeds.json`;
const STORAGE = { databaseUrl: DEV_DATABASE_URL, mediaDir: `${DATA_DIR}/media` };
const USUAL_PORTS = { app: 8081, api: 3000, standIns: 8025, feeds: 8026 };

function saveFeeds({ feeds }: FeedServer): void {
  writeFileSync(FEEDS_FILE, JSON.stringify([...feeds]));
}

function restoreFeeds({ serve }: FeedServer): void {
  const saved: [string, SampleFeed][] = existsSync(FEEDS_FILE)
    ? JSON.parse(readFileSync(FEEDS_FILE, 'utf8'))
    : [];
  for (const [name, feed] of saved) serve(name, feed);
}

async function loadSamplesOnce(feeds: FeedServer): Promise<void> {
  const staged = await startStagedBackend(STORAGE);
  if ((await staged.ctx.db.$count(users)) === 0) {
    console.log('Loading the samples…');
    await loadSamples(staged, feeds);
    saveFeeds(feeds);
  }
  await staged.close();
}

/** The production backend, except that calendars and management software are on this machine. Resolves to its port. */
async function startBackend(appUrl: string, smtpUrl: string): Promise<number> {
  const settings = readSettings({
    ...localEnvironment({ ...STORAGE, smtpUrl, port: await freePort(USUAL_PORTS.api) }),
    // So that a phone on the same network can reach it.
    HOST: '0.0.0.0',
    PUBLIC_URL: appUrl,
    BILLING_PRICE: '4.50',
  });
  const vendors = await startVendorServer(() => new Date());
  vendors.accounts.push(...sampleAccounts(new Date()));
  const backend = await buildBackend(settings, {
    ...(await productionServices(settings)),
    outbound: publicOnlyClient([LOOPBACK]),
    vendorUrls: vendors.urls,
  });
  await backend.work();
  return backend.listen();
}

async function run(): Promise<void> {
  const { reset = false } = parseArgs({ options: { reset: { type: 'boolean' } } }).values;
  await prepareDevDatabase(reset);
  if (reset) rmSync(DATA_DIR, { recursive: true, force: true });
  mkdirSync(DATA_DIR, { recursive: true });
  fork('tools/build-towns.ts');

  const feeds = await startFeedServer(await freePort(USUAL_PORTS.feeds));
  restoreFeeds(feeds);
  await loadSamplesOnce(feeds);

  const inbox = await startInbox(0, ({ channel, to, text }) =>
    console.log(`${channel === 'sms' ? 'SMS' : 'E-mail'} to ${to}: ${text}`),
  );
  const standIns = await serveStandInsPage(await freePort(USUAL_PORTS.standIns), {
    inbox,
    feeds,
    onFeedChange: () => saveFeeds(feeds),
  });
  const appPort = await freePort(USUAL_PORTS.app);
  const appUrl = `http://localhost:${appPort}`;
  startExpo(appPort, await startBackend(appUrl, inbox.smtpUrl));

  console.log(`
Stayswept                ${appUrl}
Messages and calendars   ${standIns.url}

Sign in with any number, or as a sample account. Each code is printed here and on the messages page.
${Object.values(SAMPLE_PEOPLE)
  .map(({ phone, name, part }) => `  ${phone}  ${name}, ${part}`)
  .join('\n')}

A calendar link to paste: ${feeds.linkTo('spare')}
`);
}

await run().catch(exitOnSetupError);

import { once } from 'node:events';

import { expect, onTestFinished, test } from 'vitest';

import { pollAccounts } from '@/backend/src/management/polling';
import * as calls from '@/contract/calls';
import { DAY, HOUR, MINUTE } from '@/contract/time';

import { aHostAt, flat, openAccount, reserved, upTo } from '../../support/management';
import { accountsForFile, isBookingList } from './support';

const { backend, importedFrom, watch } = await accountsForFile();
const renewals = (requests: { path: string }[]) => requests.filter(({ path }) => /token/i.test(path));

async function pass(milliseconds: number) {
  backend.clock.advance(milliseconds);
  await backend.sweep();
}

/** Holds the first request to Hostaway until it is let go. */
function stallHostaway() {
  const events = new EventTarget();
  const held = [once(events, 'go')];
  const letGo = () => void events.dispatchEvent(new Event('go'));
  watch(async ({ vendor }) => {
    if (vendor !== 'hostaway') return;
    events.dispatchEvent(new Event('reached'));
    await held.pop();
  });
  onTestFinished(letGo);
  return { reached: once(events, 'reached'), letGo };
}

test('a Hostaway token is kept, and renewed when it has died or is about to', async () => {
  const host = await importedFrom('hostaway');
  const requests = watch();
  host.account.tokens.clear();
  await host.sync();
  expect([renewals(requests).length, await host.errors()]).toEqual([1, []]);

  const later = watch();
  await pass(183 * DAY);
  expect(renewals(later)).toEqual([]);
  await pass(DAY);
  expect([renewals(later).length, later.filter(({ status }) => status !== 200)]).toEqual([1, []]);
});

test('of two workers one renews a Beds24 token, and the rotated refresh token outlives a failed read', async () => {
  const host = await importedFrom('beds24', { inviteCode: 'invite+code/1==' });
  const requests = watch((asked) => isBookingList(asked) && { status: 500 });
  backend.clock.advance(25 * HOUR);
  await Promise.all([pollAccounts(backend.ctx, host), pollAccounts(backend.ctx, host)]);
  expect([renewals(requests).length, await host.errors()]).toEqual([1, ['down']]);

  const later = watch();
  await pass(25 * HOUR);
  expect([renewals(later).length, await host.errors()]).toEqual([1, []]);
});

test('an account with nothing linked is read once a day, so that its key does not lapse', async () => {
  await (await aHostAt(backend, 'beds24')).connect();
  const requests = watch();
  await pass(23 * HOUR);
  await pass(2 * HOUR);
  await pass(HOUR);
  expect(requests).toMatchObject([{ path: '/properties' }]);
});

test('Hostaway’s limit for one address holds across organisations', async () => {
  const enquiries = upTo(1200).map((id) => reserved(id, 5, 10, { status: 'inquiry' }));
  await importedFrom('hostaway', { bookings: enquiries });
  await pass(MINUTE);
  await importedFrom('hostaway', { bookings: enquiries });
  const requests = watch();
  await pass(30 * MINUTE);
  expect(requests.map(({ status }) => status)).toEqual(Array(28).fill(200));
});

test('a 429 from Hostaway is waited out', async () => {
  const host = await importedFrom('hostaway');
  const refusals = [{ status: 429, body: { status: 'fail', message: 'Too many requests' } }];
  const requests = watch(() => refusals.pop());
  await host.sync();
  expect([requests[1].now - requests[0].now, await host.errors()]).toEqual([10_000, []]);
});

test('Smoobu is left alone until the time that it names, and is read then', async () => {
  const host = await importedFrom('smoobu', { bookings: [reserved(1, 5, 10)] });
  watch(({ now }) => ({ status: 429, headers: { 'X-RateLimit-Retry-After': (now + 3 * MINUTE) / 1000 } }));
  await host.sync();
  const requests = watch();
  await host.sync();
  await pass(2 * MINUTE);
  expect([requests, await host.errors(), await host.days()]).toEqual([[], ['busy'], [10]]);
  await pass(MINUTE);
  expect(await host.errors()).toEqual([]);
});

test('Beds24 credits are left for the account’s other tools, and never overdrawn between pages', async () => {
  const host = await importedFrom('beds24', {
    bookings: upTo(250).map((id) => reserved(id, 5, 10, { status: 'inquiry' })),
  });
  const requests = watch();
  host.account.creditsUsedElsewhere = 60;
  await pass(30 * MINUTE);
  await host.sync();
  expect([requests.length, await host.errors()]).toEqual([4, []]);

  host.account.creditsUsedElsewhere = 97;
  await pass(5 * MINUTE);
  expect([requests.map(({ status }) => status), await host.errors()]).toEqual([Array(6).fill(200), ['busy']]);
  host.account.creditsUsedElsewhere = 0;
  await pass(5 * MINUTE);
  expect(await host.errors()).toEqual([]);
});

test('a slow account delays no other', async () => {
  const host = await importedFrom('hostaway');
  const { owner, organisationId } = host;
  const quick = openAccount(backend, 'smoobu', { listings: [flat(1)], bookings: [reserved(1, 5, 10)] });
  const body = { vendor: quick.vendor, key: quick.key, secret: quick.secret };
  host.params.connectionId = (await owner.call(calls.addConnection, { params: { organisationId }, body })).id;
  await host.importAll();

  quick.bookings.push(reserved(2, 12, 14));
  const { letGo } = stallHostaway();
  await owner.call(calls.syncOrganisation, { params: { organisationId } });
  const polling = backend.runJobs();
  await expect.poll(() => host.days()).toEqual([10, 14]);
  letGo();
  await polling;
});

test('a poll under way with the old key neither undoes a new key nor reports the old one’s failure', async () => {
  const host = await importedFrom('hostaway');
  const { reached, letGo } = stallHostaway();
  const polling = pass(30 * MINUTE);
  await reached;
  Object.assign(host.account, { secret: 'new', tokens: new Map() });
  const body = { vendor: 'hostaway', key: host.account.key, secret: 'new' } as const;
  await host.owner.call(calls.replaceConnectionKey, { params: host.params, body });
  await pollAccounts(backend.ctx, host);
  letGo();
  await polling;
  expect([(await host.view()).lastError, await host.errors()]).toEqual([null, []]);
});

import { describe, expect, test } from 'vitest';

import { bookings, calendarSources } from '@/backend/src/database/schema/calendars';
import { connections, listings } from '@/backend/src/database/schema/management';
import * as calls from '@/contract/calls';
import { VENDORS } from '@/contract/management/shapes';

import { aHostAt, flat, openAccount, reserved } from '../../support/management';
import { accountsForFile } from './support';

const { backend, importedFrom, watch } = await accountsForFile();
const refusal = (code: string) => ({ code: `management.${code}` });

describe.each(VENDORS)('%s', (vendor) => {
  test('a key pasted with stray spaces connects, and the listings show', async () => {
    const host = await aHostAt(backend, vendor, { listings: [flat(10), flat(2)] });
    await host.connect({ key: ` ${host.account.key}\n`, secret: `\u200B${host.account.secret} ` });
    expect(await host.view()).toMatchObject({
      ...{ vendor, listingCount: 2, linkedCount: 0, lastError: null },
      listings: [{ name: 'Flat 2', address: '2 Rua das Flores, Porto', link: null }, { name: 'Flat 10' }],
    });
  });

  test('a wrong key, an outage and an empty account are refused, and nothing is stored', async () => {
    const host = await aHostAt(backend, vendor, { listings: [] });
    await expect(host.connect({ key: '123' })).rejects.toMatchObject(refusal('keyRefused'));
    await expect(host.connect()).rejects.toMatchObject(refusal('noListings'));
    watch(() => ({ status: 503 }));
    await expect(host.connect()).rejects.toMatchObject(refusal('noAnswer'));
    expect(await backend.ctx.db.$count(connections)).toBe(0);
  });

  test('an account is connected once, whatever its key and however close the tries', async () => {
    const host = await aHostAt(backend, vendor);
    const tries = await Promise.allSettled([host.connect(), host.connect()]);
    expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    host.account.key += '1';
    await expect(host.connect()).rejects.toMatchObject(refusal('alreadyConnected'));
  });

  test('no key, token, door code or guest’s name is stored in the clear or sent back', async () => {
    const host = await importedFrom(vendor, { key: '918273645546', bookings: [reserved(1, 5, 10)] });
    const tables = [connections, listings, calendarSources, bookings].map((table) =>
      backend.ctx.db.select().from(table),
    );
    const everything = JSON.stringify([await Promise.all(tables), await host.view()]);
    const { key, secret, tokens } = host.account;
    for (const hidden of [key, secret, ...tokens.keys(), 'door-5521', 'Lindqvist'])
      expect(everything).not.toContain(hidden);
  });

  test('a revoked key keeps the cleanings, and only a key of the same account replaces it', async () => {
    const host = await importedFrom(vendor, { bookings: [reserved(1, 5, 10)] });
    const { account, params } = host;
    const replaceWith = ({ key, secret }: typeof account) =>
      host.owner.call(calls.replaceConnectionKey, { params, body: { vendor, key, secret } });
    account.key += '2';
    account.tokens.clear();
    account.bookings.push(reserved(2, 12, 14));
    await host.sync();
    expect([(await host.view()).lastError, await host.errors(), await host.days()]).toEqual([
      'keyRefused',
      ['keyRefused'],
      [10],
    ]);

    const stranger = openAccount(backend, vendor, { listings: [flat(9)] });
    await expect(replaceWith(stranger)).rejects.toMatchObject(refusal('otherAccount'));
    await replaceWith(account);
    await backend.runJobs();
    expect([await host.errors(), await host.days()]).toEqual([[], [10, 14]]);
  });
});

test('what cannot be a key is refused before any vendor is asked', async () => {
  const host = await aHostAt(backend, 'hostaway');
  const requests = watch();
  await expect(host.connect({ key: 'olivia@example.com' })).rejects.toMatchObject(refusal('notAnAccountId'));
  await expect(host.connect({ secret: '3f9a••••' })).rejects.toMatchObject(refusal('notAKey'));
  await expect(host.connect({ secret: ' ' })).rejects.toMatchObject(refusal('noSecret'));
  expect(requests).toEqual([]);
});

test('a Beds24 key that cannot read bookings is refused as such', async () => {
  const host = await aHostAt(backend, 'beds24', { scopes: ['read:properties'] });
  await expect(host.connect()).rejects.toMatchObject(refusal('missingScope'));
});

test('disconnecting says how many cleanings it cancels, keeps today’s, and is one message', async () => {
  const host = await importedFrom('smoobu', {
    listings: [flat(1), flat(2)],
    bookings: [reserved(1, -2, 1), reserved(2, 5, 10), reserved(3, 6, 12, { listingId: 2 })],
  });
  const { owner, params, organisationId } = host;
  expect(await owner.call(calls.previewConnectionRemoval, { params })).toEqual({ cancelled: 2 });
  expect(await owner.call(calls.removeConnection, { params })).toEqual({ cancelled: 2 });
  await backend.runJobs();
  expect(await host.days()).toEqual([1]);
  expect(host.texts()).toHaveLength(2);
  expect(await owner.call(calls.listConnections, { params: { organisationId } })).toEqual({
    connections: [],
  });

  await host.connect();
  await host.importAll();
  expect(await host.days()).toEqual([1, 10, 12]);
});

test('only owners see or change a connection', async () => {
  const host = await importedFrom('smoobu');
  const { params, organisationId } = host;
  const body = { vendor: 'smoobu', key: 'k', secret: 's' } as const;
  const [{ id: listingId }] = (await host.view()).listings;
  for (const { call } of [await host.addManager([host.property.id]), host.cleaner, await backend.signIn()]) {
    const tries = await Promise.allSettled([
      call(calls.listConnections, { params: { organisationId } }),
      call(calls.addConnection, { params: { organisationId }, body }),
      call(calls.getConnection, { params }),
      call(calls.syncConnection, { params }),
      call(calls.importListings, { params, body: { listings: [{ listingId, propertyId: null }] } }),
      call(calls.replaceConnectionKey, { params, body }),
      call(calls.previewConnectionRemoval, { params }),
      call(calls.removeConnection, { params }),
    ]);
    expect(tries).toMatchObject(tries.map(() => ({ reason: { status: 403 } })));
  }
});

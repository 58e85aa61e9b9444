import { afterAll, describe, expect, it } from 'vitest';

import type { CallInput } from '@/contract/call';
import * as calls from '@/contract/calls';
import type { Person } from '@/dev/api-client';
import { startFeedServer, stay } from '@/dev/feed-server';
import { aHost, type Host } from '@/test/support/host';
import { backendForFile } from '@/test/support/shared-backend';

const backend = await backendForFile();
const feeds = await startFeedServer();
afterAll(() => feeds.close());

type Query = CallInput<typeof calls.listProperties>['query'];

const list = ({ owner, organisationId }: Host, query: Query = {}, reader: Person = owner) =>
  reader.call(calls.listProperties, { params: { organisationId }, query });
const namesIn = ({ properties }: { properties: { name: string }[] }) => properties.map(({ name }) => name);

describe('the property list', () => {
  it('shows each one’s next cleaning, cleaner and calendar health', async () => {
    const host = await aHost(backend);
    const ines = await host.addCleaner();
    const { id: propertyId } = await host.addProperty({ defaultCleanerId: ines.membershipId });
    await host.addProperty({ name: 'Pine Cottage' });
    const link = feeds.serve('loft', [stay('2027-03-12', '2027-03-15'), stay('2027-03-07', '2027-03-10')]);
    await host.owner.call(calls.addCalendar, { params: { propertyId }, body: { link } });

    expect((await list(host)).properties).toMatchObject([
      {
        calendars: 'working',
        nextCleaning: {
          scheduledStart: '2027-03-10T11:00:00.000Z',
          status: 'pending',
          cleaner: { name: 'Inês Carvalho' },
        },
      },
      { calendars: 'none', nextCleaning: null, defaultCleaner: null },
    ]);

    feeds.serve('loft', { status: 404 });
    backend.clock.set('2027-03-11T09:00:00Z');
    await host.owner.call(calls.syncProperty, { params: { propertyId } });
    expect((await list(host)).properties[0]).toMatchObject({
      calendars: 'failing',
      nextCleaning: { scheduledStart: '2027-03-15T11:00:00.000Z' },
    });
  });

  it('comes in pages, with numbers in their natural order', async () => {
    const host = await aHost(backend);
    const names = Array.from({ length: 23 }, (_, at) => `${at % 2 ? 'flat' : 'Flat'} ${at + 1}`);
    await Promise.all(names.map((name) => host.addProperty({ name })));

    const first = await list(host);
    const second = await list(host, { cursor: first.next ?? undefined });

    expect([...namesIn(first), ...namesIn(second)]).toEqual(names);
    expect(second.next).toBeNull();
  });

  it('searches names, clients and addresses, blind to case and accents', async () => {
    const host = await aHost(backend);
    await host.addProperty({ name: 'Casa São João', town: 'Évora' });
    const { id: propertyId } = await host.addProperty({ name: '100% Sea View' });
    await host.owner.call(calls.editProperty, { params: { propertyId }, body: { clientName: 'Müller' } });

    expect(namesIn(await list(host, { search: 'evora, JOAO' }))).toEqual(['Casa São João']);
    expect(namesIn(await list(host, { search: 'muller' }))).toEqual(['100% Sea View']);
    expect(namesIn(await list(host, { search: '%' }))).toEqual(['100% Sea View']);
  });

  it('keeps archived ones apart, and shows a manager only theirs', async () => {
    const host = await aHost(backend);
    const [a, , c] = await Promise.all(['A', 'B', 'C'].map((name) => host.addProperty({ name })));
    const manager = await host.addManager([a.id]);
    await host.owner.call(calls.archiveProperty, { params: { propertyId: c.id } });

    expect(namesIn(await list(host))).toEqual(['A', 'B']);
    expect(namesIn(await list(host, { shelf: 'archived' }))).toEqual(['C']);
    expect(namesIn(await list(host, {}, manager))).toEqual(['A']);
    expect(
      namesIn(
        await manager.call(calls.listPropertyNames, { params: { organisationId: host.organisationId } }),
      ),
    ).toEqual(['A']);
  });
});

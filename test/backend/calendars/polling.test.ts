import type { ServerResponse } from 'node:http';

import { beforeEach, expect, test } from 'vitest';

import { pollHost } from '@/backend/src/calendars/polling';
import { bookings, calendarSources } from '@/backend/src/database/schema/calendars';
import * as calls from '@/contract/calls';
import { MINUTE } from '@/contract/time';
import { calendarText } from '@/dev/feed-server';

import { booked, ics } from '../../support/calendars';
import { rentalsForFile } from './support';

const { backend, feedHost, rentalWith } = await rentalsForFile({ settings: { FEED_REQUESTS_PER_HOST: '2' } });
beforeEach(async () => void (await backend.ctx.db.delete(calendarSources)));

/** Lets time pass sweep by sweep, and gives the minutes at which a link was fetched. */
async function pollsOf(link: string, minutes: number, step = 1) {
  const polls = [];
  for (let minute = step; minute <= minutes; minute += step) {
    const before = feedHost.requestsFor(link);
    backend.clock.advance(step * MINUTE);
    await backend.sweep();
    if (feedHost.requestsFor(link) > before) polls.push(minute);
  }
  return polls;
}

/** A feed that answers only when the test does. */
function stalling() {
  const waiting: ServerResponse[] = [];
  return { waiting, feed: (_: unknown, response: ServerResponse) => void waiting.push(response) };
}

test('a feed is polled every 30 minutes, changed or not', async () => {
  const rental = await rentalWith({ airbnb: [] });
  const [first, ...others] = await pollsOf(rental.serve('airbnb', [booked('a', 5, 10)]), 90, 10);
  expect(others).toEqual([first + 30, first + 60]);
  expect(await rental.days()).toEqual([10]);
  const [{ lastSyncAt }] = (await rental.tab()).calendars;
  expect(Date.parse(lastSyncAt ?? '')).toBe(backend.clock.now().getTime() - (30 - first) * MINUTE);
});

test('a poll that fails through a fault of ours shows as an error, and is soon tried again', async () => {
  const rental = await rentalWith({ airbnb: [booked('a', 5, 10)] });
  const { db } = backend.ctx;
  const [{ link }] = await db.select().from(calendarSources);
  async function errorAfter(minutes, storedLink) {
    await db.update(calendarSources).set({ link: storedLink });
    backend.clock.advance(minutes * MINUTE);
    await backend.sweep();
    return (await db.select().from(calendarSources))[0].lastError;
  }

  expect(await errorAfter(30, 'corrupted')).toBe('damaged');
  expect(await rental.days()).toEqual([10]);
  expect(await errorAfter(1, link)).toBeNull();
});

test('a feed is polled every 5 minutes while a cleaning starts within 90 minutes', async () => {
  const stays = [booked('a', -2, 1)];
  const rental = await rentalWith({ airbnb: stays });
  await backend.ctx.db.update(calendarSources).set({ pollMinute: 20 });
  rental.at(1, '09:20');
  await rental.sync({ airbnb: stays });
  expect(await pollsOf(rental.serve('airbnb', stays), 21)).toEqual([10, 15, 20]);
});

test.each(['7200', 'Mon, 01 Mar 2027 11:00:00 GMT'])(
  'Retry-After: %s holds polls and refreshes back',
  async (wait) => {
    const rental = await rentalWith({ airbnb: [] });
    await rental.sync({ airbnb: (_, response) => response.writeHead(429, { 'retry-after': wait }).end() });
    await rental.sync({ airbnb: [] });
    expect(await rental.errors()).toEqual(['busy']);
    expect(await pollsOf(rental.serve('airbnb', []), 120, 40)).toEqual([120]);
    expect(await rental.errors()).toEqual([]);
  },
);

test('a slow feed delays no other', async () => {
  const slow = await rentalWith({ airbnb: [] });
  backend.clock.advance(MINUTE);
  const quick = await rentalWith({ airbnb: [], vrbo: [] });
  const { waiting, feed } = stalling();
  slow.serve('airbnb', feed);
  quick.serve('airbnb', [booked('a', 5, 10)]);
  quick.serve('vrbo', [booked('b', 12, 15)]);

  backend.clock.advance(30 * MINUTE);
  const sweep = backend.sweep();
  await expect.poll(quick.days).toEqual([10, 15]);
  waiting[0].end(ics());
  await sweep;
});

test('a host gets no more requests at once than its bound, and each feed one however many jobs ask', async () => {
  const rental = await rentalWith({ a: [], b: [], c: [] });
  const { waiting, feed } = stalling();
  for (const name of 'abc') rental.serve(name, feed);
  backend.clock.advance(30 * MINUTE);

  const job = () => pollHost(backend.ctx, { host: new URL(feedHost.url).host });
  const first = job();
  await expect.poll(() => waiting.length).toBe(2);
  await job();
  expect(waiting).toHaveLength(2);
  for (const response of [...waiting]) response.end(ics());
  await expect.poll(() => waiting.length).toBe(3);
  waiting[2].end(ics());
  await first;
});

test('an older fetch that lands after a newer one is dropped', async () => {
  const rental = await rentalWith({ airbnb: [booked('a', 5, 10)] });
  const { waiting, feed } = stalling();
  const older = rental.sync({ airbnb: feed });
  await expect.poll(() => waiting.length).toBe(1);
  backend.clock.advance(1000);
  await rental.sync({ airbnb: [booked('a', 5, 12)] });
  waiting[0].end(calendarText('airbnb', [booked('a', 5, 10)]));
  await older;
  expect(await rental.days()).toEqual([12]);
});

test('syncs of one property that run at once make one cleaning and one offer', async () => {
  const rental = await rentalWith({ airbnb: [], vrbo: [] });
  const stays = [booked('a', 5, 10)];
  await Promise.all(['airbnb', 'vrbo', 'airbnb', 'vrbo'].map((name) => rental.sync({ [name]: stays })));
  expect(await rental.all()).toHaveLength(1);
  expect(await rental.news()).toEqual(['offered']);
});

test('a refresh of an organisation is one message, and leaves what it cannot wait for to the queue', async () => {
  const rental = await rentalWith();
  const links = [];
  for (let count = 0; count < 22; count += 1) {
    const { id: propertyId } = await rental.addProperty({ defaultCleanerId: rental.cleaner.membershipId });
    await rental.owner.call(calls.addCalendar, {
      params: { propertyId },
      body: { link: feedHost.serve([], propertyId) },
    });
    links.push(feedHost.serve([booked('a', 5, 10)], propertyId));
  }
  backend.clock.advance(5 * MINUTE);
  await rental.owner.call(calls.syncOrganisation, { params: { organisationId: rental.organisationId } });
  expect(links.filter((link) => feedHost.requestsFor(link) === 2)).toHaveLength(20);
  await backend.runJobs();
  expect(links.filter((link) => feedHost.requestsFor(link) === 2)).toHaveLength(22);
  expect(rental.texts()).toEqual([expect.stringContaining('22 new jobs')]);
});

test('the owner is told once when a feed has failed for three hours, and again only after it has recovered', async () => {
  const rental = await rentalWith({ airbnb: [] });
  const newsAt = async (time: string) => {
    rental.at(1, time);
    await backend.sweep();
    return rental.news(rental.owner);
  };
  await rental.sync({ airbnb: 404 });
  expect([await newsAt('11:59'), await newsAt('12:00'), await newsAt('15:00')]).toEqual([
    [],
    ['calendarFailing'],
    [],
  ]);
  await rental.sync({ airbnb: [] });
  await rental.sync({ airbnb: 503 });
  expect(await newsAt('18:00')).toEqual(['calendarFailing']);
});

test('an archived property is not polled, and gets its cleanings back when it is restored', async () => {
  const rental = await rentalWith({ airbnb: [booked('a', 5, 10)] });
  await rental.owner.call(calls.archiveProperty, { params: rental.params });
  expect(await pollsOf(rental.serve('airbnb', [booked('a', 5, 10), booked('b', 12, 15)]), 60, 30)).toEqual(
    [],
  );
  expect(await rental.days()).toEqual([]);
  await rental.owner.call(calls.restoreProperty, { params: rental.params });
  await backend.runJobs();
  expect(await rental.days()).toEqual([10, 15]);
});

test('a stay is forgotten some time after a year, and its cleaning is not', async () => {
  const rental = await rentalWith({ airbnb: [booked('a', 5, 10)] });
  const bookingsOn = async (day: number) => {
    rental.at(day);
    await backend.sweep();
    return backend.ctx.db.$count(bookings);
  };
  expect([await bookingsOn(376), await bookingsOn(420)]).toEqual([1, 0]);
  expect(await rental.days()).toEqual([10]);
});

import { randomUUID } from 'node:crypto';
import type { RequestListener } from 'node:http';

import { eq } from 'drizzle-orm';

import { cleanings } from '@/backend/src/database/schema/cleanings';
import type { EntryChanges } from '@/contract/calendars/shapes';
import * as calls from '@/contract/calls';
import { daysBetween, shiftDay } from '@/contract/time';
import { calendarText, type SampleStay, stay } from '@/dev/feed-server';
import { serveLocally } from '@/dev/loopback';

import type { TestBackend } from './backend';
import { aStaffedFlat, inboxOf } from './messages';

/** A day counted from 1 March 2027, when tests start. Until the 28th, Lisbon's clocks show UTC. */
export const march = (day: number) => shiftDay('2027-02-28', day);
export const dayNumber = (day: string) => daysBetween('2027-02-28', day);

export const booked = (uid: string, from: number, to: number, more: Partial<SampleStay> = {}) =>
  stay(march(from), march(to), { uid, ...more });

export const blocked = (from: number, to: number) => booked(`block-${from}`, from, to, { title: 'Blocked' });

/** A Booking.com range, whose UID follows from its first night. */
export const closed = (from: number, to: number) =>
  booked(`${from}@booking.com`, from, to, { title: 'CLOSED - Not available' });

/** A calendar of events that are given line by line. */
export const ics = (...events: string[][]) =>
  [
    'BEGIN:VCALENDAR',
    ...events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']),
    'END:VCALENDAR',
  ].join('\r\n');

/** Stays, a whole body, an HTTP status, or a handler. */
export type Served = SampleStay[] | string | number | RequestListener;

/** A feed host that can misbehave. */
export async function startFeedHost() {
  const feeds = new Map<string, Served>();
  const requests: string[] = [];
  const server = await serveLocally((request, response) => {
    const name = request.url?.slice(1) ?? '';
    const feed = feeds.get(name) ?? 404;
    requests.push(name);
    if (typeof feed === 'function') feed(request, response);
    else if (typeof feed === 'number') response.writeHead(feed).end();
    else response.end(typeof feed === 'string' ? feed : calendarText(name, feed));
  });
  return {
    ...server,
    /** Returns the link. */
    serve(feed: Served, name: string = randomUUID()) {
      feeds.set(name, feed);
      return `${server.url}/${name}`;
    },
    requestsFor: (link: string) => requests.filter((name) => link.endsWith(`/${name}`)).length,
  };
}

export type FeedHost = Awaited<ReturnType<typeof startFeedHost>>;

/** A flat with a default cleaner, whose calendars go by the names `airbnb`, `vrbo` and `booking`. */
export async function aRental(backend: TestBackend, feedHost: FeedHost) {
  const flat = await aStaffedFlat(backend);
  const { owner, property } = flat;
  const params = { propertyId: property.id };
  const calendarIds: Record<string, string> = {};
  const seenNotices = new Set((await inboxOf(flat.cleaner)).concat(await inboxOf(owner)).map(({ id }) => id));

  const serve = (name: string, feed: Served) => feedHost.serve(feed, `${property.id}-${name}`);
  const tab = () => owner.call(calls.listCalendars, { params });
  const month = () => owner.call(calls.getCalendarMonth, { params, query: { month: '2027-03' } });
  const all = () =>
    backend.ctx.db
      .select()
      .from(cleanings)
      .where(eq(cleanings.propertyId, property.id))
      .orderBy(cleanings.scheduledStart, cleanings.id);
  const live = async () => (await all()).filter(({ status }) => status !== 'cancelled');

  async function add(link: string, name = 'other') {
    const findings = await owner.call(calls.addCalendar, { params, body: { link } });
    calendarIds[name] = findings.calendar.id;
    return findings;
  }

  return {
    ...flat,
    params,
    calendarIds,
    serve,
    add,
    tab,
    month,
    all,
    live,
    at: (day: number, time = '09:00') => backend.clock.set(`${march(day)}T${time}Z`),
    /** Sets what calendars hold, and syncs them one after another. A new name is added. */
    async sync(feeds: Record<string, Served>) {
      for (const [name, feed] of Object.entries(feeds)) {
        const link = serve(name, feed);
        const calendarId = calendarIds[name];
        await (calendarId ? owner.call(calls.syncCalendar, { params: { calendarId } }) : add(link, name));
      }
    },
    /** The days of the live cleanings. */
    days: async () => (await live()).map(({ day }) => dayNumber(day)),
    errors: async () => (await tab()).calendars.flatMap(({ lastError }) => lastError ?? []),
    questions: async () => (await tab()).questions.map(({ kind, day }) => `${kind} ${dayNumber(day)}`),
    /** Answers the first open question. */
    async answer(needsCleaning: boolean) {
      const [{ id: questionId }] = (await tab()).questions;
      await owner.call(calls.answerCalendarQuestion, { params: { questionId }, body: { needsCleaning } });
    },
    /** Changes the entry that ends on a day. */
    async change(day: number, body: EntryChanges) {
      const [{ id: bookingId }] = (await month()).entries.filter(({ checkOut }) => checkOut === march(day));
      await owner.call(calls.updateCalendarEntry, { params: { bookingId }, body });
    },
    /** The kinds of notice that somebody has had since this was last asked. */
    async news(person = flat.cleaner) {
      const unseen = (await inboxOf(person)).filter(({ id }) => !seenNotices.has(id));
      for (const { id } of unseen) seenNotices.add(id);
      return unseen.map(({ kind }) => kind).sort();
    },
  };
}

import { createHmac, hash, randomUUID } from 'node:crypto';

import { z } from 'zod';

import { localDay, MINUTE, shiftDay } from '@/contract/time';

import type { Entry } from '../../calendars/reading';
import type { ListingDetails } from '../../database/schema/management';
import { type Adapter, type Keys, type Session, type VendorBooking, VendorError } from './adapter';
import { coordinate, count, date, guestsOf, identifier, maybe, positionAt, time, words } from './fields';
import { type Limit, read, type Reply, send } from './http';

const PAGE_SIZE = 100;
const YEAR = 366;

/** The burst and a minute of the pace together stay within Smoobu's 700 requests a minute. */
const LIMIT: Limit = {
  pace: { name: 'smoobu', burst: 280, spacing: 150 },
  per: 'account',
  period: MINUTE,
  waitAskedBy: ({ headers }, now) => Number(headers['x-ratelimit-retry-after']) * 1000 - now.getTime(),
};

/** Its values are dates, numbers and flags, which need no escaping. */
type Query = Record<string, string | number | boolean>;

const apartments = z.object({ apartments: z.array(z.object({ id: identifier, name: words })) });

const apartment = z
  .object({
    location: maybe(
      z.object({ street: words, city: words, country: words, latitude: coordinate, longitude: coordinate }),
    ),
    timeZone: words,
    rooms: maybe(z.object({ maxOccupancy: count, bedrooms: count, bathrooms: count })),
  })
  .transform(({ location, timeZone, rooms }): ListingDetails => ({
    street: location?.street,
    town: location?.city,
    country: location?.country,
    position: positionAt(location?.latitude, location?.longitude),
    timeZone,
    bedrooms: rooms?.bedrooms,
    bathrooms: rooms?.bathrooms,
    maxGuests: rooms?.maxOccupancy,
  }));

/** `reservation` and `modification of booking` are stays, and so is any other type. */
function kindOf(type?: string, blocked?: boolean): Entry['kind'] {
  if (type === 'cancellation') return 'cancelled';
  return blocked ? 'block' : 'stay';
}

const reservation = z
  .object({
    id: identifier,
    type: words,
    arrival: date,
    departure: date,
    apartment: z.object({ id: identifier }),
    adults: count,
    children: count,
    'check-in': time,
    'check-out': time,
    'is-blocked-booking': maybe(z.boolean()),
  })
  .transform((row): VendorBooking => ({
    uid: row.id,
    listingIds: [row.apartment.id],
    kind: kindOf(row.type, row['is-blocked-booking']),
    checkIn: row.arrival,
    checkOut: row.departure,
    checkInTime: row['check-in'],
    checkOutTime: row['check-out'],
    guests: guestsOf(row.adults, row.children),
    reservationCode: row.id,
  }));

const reservationPage = z.object({
  page_count: z.int(),
  total_items: z.int(),
  bookings: z.array(reservation),
});

export function signedHeaders(
  { key, secret }: Keys,
  { path, query, at, nonce }: { path: string; query: string; at: Date; nonce: string },
): Record<string, string> {
  const timestamp = at.toISOString().replace(/\.\d+/, '');
  const signed = ['GET', path, query, timestamp, nonce, hash('sha256', ''), key].join('\n');
  return {
    'X-API-Key': key,
    'X-Timestamp': timestamp,
    'X-Nonce': nonce,
    'X-Signature': createHmac('sha256', secret).update(signed).digest('base64'),
  };
}

function get(session: Session, path: string, params: Query = {}): Promise<Reply> {
  const query = Object.keys(params)
    .sort()
    .map((name) => `${name}=${params[name]}`)
    .join('&');
  return send(session, LIMIT, () => ({
    url: query ? `${path}?${query}` : path,
    headers: signedHeaders(session.keys, { path, query, at: session.ctx.clock.now(), nonce: randomUUID() }),
  }));
}

/** `whole` is false if rows shifted between pages, so that one may have been missed. */
async function allPages(
  session: Session,
  filter: Query,
): Promise<{ bookings: VendorBooking[]; whole: boolean }> {
  const byUid = new Map<string, VendorBooking>();
  const totals: number[] = [];
  for (let page = 1; ; page += 1) {
    const params = { ...filter, showCancellation: true, pageSize: PAGE_SIZE, page };
    const body = read(await get(session, '/api/reservations', params), reservationPage);
    for (const booking of body.bookings) byUid.set(booking.uid, booking);
    totals.push(body.total_items);
    if (page >= body.page_count)
      return { bookings: [...byUid.values()], whole: totals.every((total) => total === byUid.size) };
  }
}

export const smoobu: Adapter = {
  async listings(session) {
    const list = read(await get(session, '/api/apartments'), apartments).apartments;
    return list.map(({ id, name }) => ({ externalId: id, name: name ?? id, details: null }));
  },

  async describe(session, listingId) {
    const reply = await get(session, `/api/apartments/${listingId}`);
    return reply.status === 404 ? {} : read(reply, apartment);
  },

  async bookings(session, since) {
    const filter = { departureFrom: since, departureTo: shiftDay(since, 3 * YEAR) };
    return (await allPages(session, filter)).bookings;
  },

  /** No call for a single reservation is documented, so the listing's own list is read, over far wider dates. */
  async lookUp(session, uids, apartmentId) {
    const today = localDay(session.ctx.clock.now(), 'UTC');
    const { bookings, whole } = await allPages(session, {
      apartmentId,
      departureFrom: shiftDay(today, -YEAR),
      departureTo: shiftDay(today, 10 * YEAR),
    });
    if (!whole) throw new VendorError('damaged');
    return bookings.filter(({ uid }) => uids.includes(uid));
  },
};

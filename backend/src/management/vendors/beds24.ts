import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { MINUTE } from '@/contract/time';

import type { Entry } from '../../calendars/reading';
import { Refusal } from '../../platform/refusal';
import { type Adapter, type Session, type VendorBooking, VendorError, type VendorListing } from './adapter';
import { coordinate, count, date, guestsOf, identifier, maybe, positionAt, time, words } from './fields';
import { type Limit, read, refusesKey, type Reply, send, timeAskedBy, withToken } from './http';

/** An account has 100 credits in five minutes, shared with its other tools. Each reply says what is left. */
const LIMIT: Limit = {
  pace: { name: 'beds24', burst: 10, spacing: 500 },
  per: 'account',
  period: 5 * MINUTE,
  waitAskedBy: ({ headers }) => Number(headers['x-five-min-limit-resets-in']) * 1000,
};
/** With fewer credits left, a read under way goes on, but the next one waits for new credits. */
const LEFT_FOR_OTHER_TOOLS = 50;

const SCOPES = ['bookings', 'properties'];
/** Without a date, only upcoming bookings are listed. */
const EVER = '2000-01-01';

const KINDS: Record<string, Entry['kind']> = {
  confirmed: 'stay',
  new: 'stay',
  request: 'tentative',
  black: 'block',
  inquiry: 'cancelled',
  cancelled: 'cancelled',
};

const roomType = z.object({
  id: identifier,
  name: words,
  qty: count,
  maxPeople: count,
  units: maybe(z.array(z.object({ id: identifier, name: words }))),
});

const property = z.object({
  name: words,
  address: words,
  city: words,
  country: words,
  latitude: coordinate,
  longitude: coordinate,
  checkInStart: time,
  checkOutEnd: time,
  roomTypes: z.array(roomType).default([]),
});

/** Unit ids start again at 1 in each room type, so a rental is known by both ids. */
function rentalIds(roomId: string, firstUnit: number, units: number): string[] {
  return Array.from({ length: units }, (_, index) => `${roomId}:${firstUnit + index}`);
}

function rentalsOf(row: z.infer<typeof property>): VendorListing[] {
  return row.roomTypes.flatMap((room) =>
    rentalIds(room.id, 1, room.qty || 1).map((externalId, index, all) => {
      const unitId = String(index + 1);
      const unitName = room.units?.find(({ id }) => id === unitId)?.name ?? unitId;
      const names = [row.name, row.roomTypes.length > 1 && room.name, all.length > 1 && unitName];
      return {
        externalId,
        name: names.filter(Boolean).join(' · ') || externalId,
        details: {
          street: row.address,
          town: row.city,
          country: row.country,
          position: positionAt(row.latitude, row.longitude),
          maxGuests: room.maxPeople,
          checkInTime: row.checkInStart,
          checkoutTime: row.checkOutEnd,
        },
      };
    }),
  );
}

const booking = z
  .object({
    id: identifier,
    roomId: identifier,
    unitId: count,
    roomQty: count,
    status: z.string(),
    arrival: date,
    departure: date,
    arrivalTime: time,
    numAdult: count,
    numChild: count,
  })
  .transform((row): VendorBooking => ({
    uid: row.id,
    listingIds: rentalIds(row.roomId, row.unitId || 1, row.roomQty || 1),
    kind: KINDS[row.status] ?? 'stay',
    checkIn: row.arrival,
    checkOut: row.departure,
    // Guests type this themselves, and their "3:00" may well be in the afternoon.
    checkInTime: row.arrivalTime && row.arrivalTime >= '12:00' ? row.arrivalTime : null,
    guests: guestsOf(row.numAdult, row.numChild),
    reservationCode: row.id,
  }));

const grant = z.object({ token: z.string(), expiresIn: z.number(), refreshToken: maybe(z.string().min(1)) });
const tokenDetails = z.object({
  validToken: z.boolean(),
  token: maybe(z.object({ scopes: z.array(z.string()) })),
});

async function ask(session: Session, request: AxiosRequestConfig): Promise<Reply> {
  const reply = await send(session, LIMIT, () => request);
  if (Number(reply.headers['x-five-min-limit-remaining']) < LEFT_FOR_OTHER_TOOLS)
    session.retryAt = timeAskedBy(reply, LIMIT, session.ctx.clock.now());
  return reply;
}

function affordsAnother({ headers }: Reply): boolean {
  return !(Number(headers['x-five-min-limit-remaining']) < Number(headers['x-request-cost']));
}

async function takeGrant(session: Session, request: AxiosRequestConfig): Promise<string> {
  const {
    token,
    expiresIn,
    refreshToken = session.keys.refreshToken,
  } = read(await ask(session, request), grant);
  await session.keep({
    token,
    refreshToken,
    tokenExpiresAt: session.ctx.clock.now().getTime() + expiresIn * 1000,
  });
  return token;
}

async function newToken(session: Session): Promise<string> {
  const { refreshToken } = session.keys;
  if (!refreshToken) throw new VendorError('keyRefused');
  return takeGrant(session, { url: '/authentication/token', headers: { refreshToken } });
}

async function detailsOf(session: Session, token: string): Promise<z.infer<typeof tokenDetails>> {
  const reply = await ask(session, { url: '/authentication/details', headers: { token } });
  return refusesKey(reply) ? { validToken: false } : read(reply, tokenDetails);
}

async function allPages<Row>(
  session: Session,
  url: string,
  params: object,
  row: z.ZodType<Row>,
): Promise<Row[]> {
  const shape = z.object({
    success: z.literal(true),
    pages: z.object({ nextPageExists: z.boolean() }),
    data: z.array(row),
  });
  const rows: Row[] = [];
  for (let page = 1; ; page += 1) {
    const reply = await withToken(session, newToken, (token) =>
      ask(session, { url, params: { ...params, page }, headers: { token } }),
    );
    const { pages, data } = read(reply, shape);
    rows.push(...data);
    if (!pages.nextPageExists) return rows;
    if (!affordsAnother(reply)) throw new VendorError('busy');
  }
}

function findBookings(session: Session, filter: object): Promise<VendorBooking[]> {
  // Cancelled bookings are left out unless they are asked for.
  return allPages(session, '/bookings', { ...filter, status: Object.keys(KINDS) }, booking);
}

export const beds24: Adapter = {
  /** The owner gives either a long-life token or an invite code. */
  async setUp(session) {
    const { key } = session.keys;
    let details = await detailsOf(session, key);
    if (details.validToken) {
      await session.keep({ token: key });
    } else {
      const token = await takeGrant(session, { url: '/authentication/setup', headers: { code: key } });
      details = await detailsOf(session, token);
    }
    const granted = details.token?.scopes.map((scope) => scope.replace(/^(read|all):/, '')) ?? SCOPES;
    if (!SCOPES.every((scope) => granted.includes(scope))) throw new Refusal(422, 'management.missingScope');
  },

  listings: async (session) =>
    (await allPages(session, '/properties', { includeAllRooms: true }, property)).flatMap(rentalsOf),
  bookings: (session, since) => findBookings(session, { departureFrom: since }),
  lookUp: (session, uids) => findBookings(session, { id: uids, departureFrom: EVER }),
};

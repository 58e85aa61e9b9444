import { z } from 'zod';

import { after } from '@/contract/time';

import type { Entry } from '../../calendars/reading';
import { type Adapter, type Session, type VendorBooking, VendorError, type VendorListing } from './adapter';
import { splitAddress } from './address';
import { coordinate, count, date, guestsOf, identifier, positionAt, wholeHour, words } from './fields';
import { type Limit, read, type Reply, send, withToken } from './http';

const PAGE_SIZE = 100;
/** A new token works only after a second. */
const TOKEN_DELAY = 1_100;

/** Hostaway takes 15 requests in ten seconds from one address, which is less than it takes for one account. */
const LIMIT: Limit = {
  pace: { name: 'hostaway', burst: 2, spacing: 800 },
  per: 'server',
  period: 10_000,
  waitAskedBy: ({ headers }) => Number(headers['retry-after']) * 1000,
};

const NOT_FIRM = ['pending', 'unconfirmed', 'awaitingPayment', 'awaitingGuestVerification'];
const NOBODY_COMES = ['cancelled', 'declined', 'expired', 'unknown'];

/** `new`, `modified` and `ownerStay` are stays, and so is any status that Hostaway may add. */
function kindOf(status: string): Entry['kind'] {
  if (NOBODY_COMES.includes(status) || status.startsWith('inquiry')) return 'cancelled';
  return NOT_FIRM.includes(status) ? 'tentative' : 'stay';
}

const listing = z.object({
  id: identifier,
  name: words,
  internalListingName: words,
  address: words,
  countryCode: words,
  lat: coordinate,
  lng: coordinate,
  timeZoneName: words,
  bedroomsNumber: count,
  bathroomsNumber: count,
  personCapacity: count,
  maxPetsAllowed: count,
  checkInTimeStart: wholeHour,
  checkOutTime: wholeHour,
  specialStatus: words,
});

function asListing(row: z.infer<typeof listing>): VendorListing {
  return {
    externalId: row.id,
    name: row.internalListingName ?? row.name ?? row.id,
    details: {
      publicName: row.name,
      ...splitAddress(row.address, row.countryCode),
      country: row.countryCode,
      position: positionAt(row.lat, row.lng),
      timeZone: row.timeZoneName,
      bedrooms: row.bedroomsNumber,
      bathrooms: row.bathroomsNumber,
      maxGuests: row.personCapacity,
      petsAllowed: Boolean(row.maxPetsAllowed),
      checkInTime: row.checkInTimeStart,
      checkoutTime: row.checkOutTime,
    },
  };
}

const reservation = z
  .object({
    id: identifier,
    reservationId: words,
    listingMapId: identifier,
    status: z.string(),
    arrivalDate: date,
    departureDate: date,
    isDatesUnspecified: count,
    checkInTime: wholeHour,
    checkOutTime: wholeHour,
    numberOfGuests: count,
    adults: count,
    children: count,
    infants: count,
    pets: count,
  })
  .transform((row): VendorBooking => ({
    uid: row.id,
    listingIds: [row.listingMapId],
    kind: row.isDatesUnspecified ? 'cancelled' : kindOf(row.status),
    checkIn: row.arrivalDate,
    checkOut: row.departureDate,
    checkInTime: row.checkInTime,
    checkOutTime: row.checkOutTime,
    guests: guestsOf(row.numberOfGuests) ?? guestsOf(row.adults, row.children),
    pet: Boolean(row.pets),
    baby: Boolean(row.infants),
    reservationCode: row.reservationId ?? row.id,
  }));

const success = z.object({ status: z.literal('success') });
const listingPage = success.extend({ result: z.array(listing), count: z.int() });
const reservationPage = success.extend({ result: z.array(reservation) });
const oneReservation = success.extend({ result: reservation });
const failure = z.object({ status: z.literal('fail'), message: words, result: words });
const grant = z.object({ access_token: z.string(), expires_in: z.number() });

async function newToken(session: Session): Promise<string> {
  const { keys, ctx } = session;
  const data = new URLSearchParams({
    grant_type: 'client_credentials',
    client_id: keys.key,
    client_secret: keys.secret,
    scope: 'general',
  });
  const reply = await send(session, LIMIT, () => ({ method: 'POST', url: '/accessTokens', data }));
  // How a wrong secret is answered is not documented.
  if (reply.status < 500 && (reply.status === 400 || failure.safeParse(reply.data).success))
    throw new VendorError('keyRefused');

  const { access_token: token, expires_in: seconds } = read(reply, grant);
  const now = ctx.clock.now();
  await session.keep({ token, tokenExpiresAt: now.getTime() + seconds * 1000 });
  await ctx.clock.waitUntil(after(now, TOKEN_DELAY));
  return token;
}

function get(session: Session, url: string, params?: object): Promise<Reply> {
  return withToken(session, newToken, (token) =>
    send(session, LIMIT, () => ({ url, params, headers: { Authorization: `Bearer ${token}` } })),
  );
}

/** Only Hostaway's own word counts, and not the 404 page of something in between. */
function saysNotFound({ status, data }: Reply): boolean {
  const said = failure.safeParse(data).data;
  return (
    said !== undefined &&
    status < 500 &&
    (status === 404 || /not found/i.test(`${said.message} ${said.result}`))
  );
}

export const hostaway: Adapter = {
  async listings(session) {
    const rows: z.infer<typeof listing>[] = [];
    for (;;) {
      const page = read(
        await get(session, '/listings', { limit: PAGE_SIZE, offset: rows.length }),
        listingPage,
      );
      rows.push(...page.result);
      if (rows.length >= page.count)
        return rows.filter((row) => row.specialStatus !== 'archived').map(asListing);
      if (page.result.length === 0) throw new VendorError('damaged');
    }
  },

  async bookings(session, since) {
    const bookings: VendorBooking[] = [];
    for (;;) {
      const afterId = bookings.at(-1)?.uid;
      const params = { departureStartDate: since, limit: PAGE_SIZE, afterId };
      const { result } = read(await get(session, '/reservations', params), reservationPage);
      if (result.length === 0) return bookings;
      if (result.at(-1)?.uid === afterId) throw new VendorError('damaged');
      bookings.push(...result);
    }
  },

  async lookUp(session, uids) {
    const bookings: VendorBooking[] = [];
    for (const uid of uids) {
      const reply = await get(session, `/reservations/${uid}`);
      if (!saysNotFound(reply)) bookings.push(read(reply, oneReservation).result);
    }
    return bookings;
  },
};

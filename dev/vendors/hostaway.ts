import { randomUUID } from 'node:crypto';

import { DAY } from '@/contract/time';

import {
  type Answer,
  type Asked,
  endsBetween,
  holderOf,
  slidingWindow,
  type StandIn,
  type StandInAccount,
  type StandInBooking,
  type StandInListing,
} from './account';

const TOKEN_LIFE = 184 * DAY;
const REQUESTS_AN_ADDRESS = 15;

function listingRow({ id, name, street, town, position, bedrooms, guests, raw }: StandInListing): object {
  return {
    id,
    name,
    address: [street, town].filter(Boolean).join(', '),
    countryCode: 'PT',
    ...position,
    bedroomsNumber: bedrooms,
    personCapacity: guests,
    checkInTimeStart: 15,
    checkOutTime: 10,
    specialStatus: null,
    doorSecurityCode: 'door-5521',
    ...raw,
  };
}

function reservationRow(booking: StandInBooking): object {
  const { id, status = 'new', adults = null, children = null } = booking;
  return {
    ...{ id, status, adults, children },
    listingMapId: booking.listingId,
    guestName: 'Greta Lindqvist',
    arrivalDate: booking.checkIn,
    departureDate: booking.checkOut,
    isDatesUnspecified: 0,
    ...{ checkInTime: null, checkOutTime: null, numberOfGuests: null, infants: null, pets: null },
    ...booking.raw,
  };
}

function fail(status: number, result: string): Answer {
  return { status, body: { status: 'fail', result } };
}

function grantToken({ body, now }: Asked, accounts: StandInAccount[]): Answer {
  const form = Object.fromEntries(new URLSearchParams(body));
  const account = accounts.find(({ key, secret }) => key === form.client_id && secret === form.client_secret);
  if (!account || form.grant_type !== 'client_credentials' || form.scope !== 'general')
    return fail(401, 'Client authentication failed');
  const token = randomUUID();
  account.tokens.set(token, { from: now + 1000, until: now + TOKEN_LIFE });
  return { body: { token_type: 'Bearer', expires_in: TOKEN_LIFE / 1000, access_token: token } };
}

function answer({ path, query }: Asked, { listings, bookings }: StandInAccount): Answer {
  const limit = Number(query.get('limit') ?? 100);
  if (path === '/listings') {
    const offset = Number(query.get('offset'));
    const result = listings.slice(offset, offset + limit).map(listingRow);
    return { body: { status: 'success', result, count: listings.length, limit, offset } };
  }
  if (path === '/reservations') {
    const all = bookings
      .filter(endsBetween(query.get('departureStartDate'), query.get('departureEndDate')))
      .reverse();
    const start = all.findIndex(({ id }) => String(id) === query.get('afterId')) + 1;
    const result = all.slice(start, start + limit).map(reservationRow);
    return { body: { status: 'success', result, count: all.length, limit, offset: null } };
  }
  const booking = bookings.find(({ id }) => path === `/reservations/${id}`);
  return booking ? { body: { status: 'success', result: reservationRow(booking) } } : fail(404, 'Not found');
}

export function hostawayStandIn(): StandIn {
  const recentRequests = slidingWindow(10_000);
  return (asked, accounts) => {
    if (recentRequests('this machine', asked.now).length > REQUESTS_AN_ADDRESS)
      return { status: 429, body: { status: 'fail', message: 'Too many requests' } };
    if (asked.method === 'POST' && asked.path === '/accessTokens') return grantToken(asked, accounts);
    const account = holderOf(asked.headers.authorization?.replace('Bearer ', ''), accounts, asked.now);
    return account ? answer(asked, account) : fail(403, 'Access denied');
  };
}

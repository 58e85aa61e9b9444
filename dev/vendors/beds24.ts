import { randomUUID } from 'node:crypto';

import { DAY, localDay, MINUTE } from '@/contract/time';

import {
  type Answer,
  type Asked,
  endsBetween,
  holderOf,
  type StandIn,
  type StandInAccount,
  type StandInBooking,
  type StandInListing,
} from './account';

const CREDITS = 100;
const REQUEST_COST = 1.1;
const PERIOD = 5 * MINUTE;
const PAGE_SIZE = 100;
const NOT_VALID: Answer = {
  status: 401,
  body: { success: false, type: 'error', code: 401, error: 'Token not valid' },
};

/** A property with one room type, whose id is the listing's. */
function propertyRow({ id, name, street = '', town = '', position, guests, raw }: StandInListing): object {
  return {
    id: id + 500_000,
    name,
    address: street,
    city: town,
    country: 'PT',
    latitude: position?.lat ?? null,
    longitude: position?.lng ?? null,
    ...{ checkInStart: '15:00', checkInEnd: '24:00', checkOutEnd: '10:00' },
    roomTypes: [{ id, name: 'Flat', qty: 1, maxPeople: guests, units: [{ id: 1, name: 'A' }] }],
    ...raw,
  };
}

function bookingRow({ id, listingId, status = 'confirmed', ...booking }: StandInBooking): object {
  return {
    ...{ id, status, roomId: listingId, unitId: 1, roomQty: 1 },
    arrival: booking.checkIn,
    departure: booking.checkOut,
    numAdult: booking.adults ?? 0,
    numChild: booking.children ?? 0,
    lastName: 'Lindqvist',
    arrivalTime: '',
    ...booking.raw,
  };
}

function bookingsFor({ query, now }: Asked, account: StandInAccount): StandInBooking[] {
  const [ids, statuses] = [query.getAll('id'), query.getAll('status')];
  return account.bookings
    .filter(endsBetween(query.get('departureFrom'), query.get('departureTo')))
    .filter(({ checkIn }) => query.has('departureFrom') || checkIn >= localDay(now, 'UTC'))
    .filter(({ id }) => ids.length === 0 || ids.includes(String(id)))
    .filter(({ status = 'confirmed' }) =>
      statuses.length > 0 ? statuses.includes(status) : status !== 'cancelled',
    );
}

function pageOf(rows: object[], { query }: Asked): Answer {
  const end = Number(query.get('page') ?? 1) * PAGE_SIZE;
  const data = rows.slice(end - PAGE_SIZE, end);
  return { body: { success: true, count: data.length, pages: { nextPageExists: end < rows.length }, data } };
}

/** Beds24 does not say whether refresh tokens rotate, so here they do. */
function grantToken(account: StandInAccount, now: number): Answer {
  const token = randomUUID();
  account.tokens.set(token, { from: now, until: now + DAY });
  Object.assign(account, { inviteCode: undefined, refreshToken: randomUUID() });
  return { body: { token, expiresIn: DAY / 1000, refreshToken: account.refreshToken } };
}

function accountFor({ path, headers, now }: Asked, accounts: StandInAccount[]): StandInAccount | undefined {
  if (path === '/authentication/setup')
    return accounts.find(({ inviteCode }) => inviteCode && inviteCode === headers.code);
  if (path === '/authentication/token')
    return accounts.find(({ refreshToken }) => refreshToken && refreshToken === headers.refreshtoken);
  return accounts.find(({ key }) => key === headers.token) ?? holderOf(headers.token, accounts, now);
}

function answer(asked: Asked, account: StandInAccount): Answer {
  const { path, query } = asked;
  const { scopes = ['read:bookings', 'read:properties'] } = account;
  if (path === '/authentication/details') return { body: { validToken: true, token: { scopes } } };
  if (path.startsWith('/authentication/')) return grantToken(account, asked.now);
  if (!scopes.includes(`read:${path.slice(1)}`)) return NOT_VALID;
  if (path === '/bookings') return pageOf(bookingsFor(asked, account).map(bookingRow), asked);
  const rooms = query.get('includeAllRooms') === 'true' ? {} : { roomTypes: undefined };
  return pageOf(
    account.listings.map((listing) => ({ ...propertyRow(listing), ...rooms })),
    asked,
  );
}

export function beds24StandIn(): StandIn {
  const periods = new Map<StandInAccount, { left: number; endsAt: number }>();
  return (asked, accounts) => {
    const account = accountFor(asked, accounts);
    if (!account)
      return asked.path === '/authentication/details' ? { body: { validToken: false } } : NOT_VALID;

    const known = periods.get(account);
    const fresh = { left: CREDITS - (account.creditsUsedElsewhere ?? 0), endsAt: asked.now + PERIOD };
    const period = known && asked.now < known.endsAt ? known : fresh;
    periods.set(account, period);
    const affordable = period.left >= REQUEST_COST;
    if (affordable) period.left -= REQUEST_COST;
    return {
      ...(affordable ? answer(asked, account) : { status: 429, body: { success: false, code: 429 } }),
      headers: {
        'x-five-min-limit-remaining': period.left.toFixed(1),
        'x-five-min-limit-resets-in': Math.ceil((period.endsAt - asked.now) / 1000),
        'x-request-cost': REQUEST_COST,
      },
    };
  };
}

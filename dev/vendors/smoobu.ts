import { createHmac, hash } from 'node:crypto';

import { MINUTE } from '@/contract/time';

import {
  type Answer,
  type Asked,
  endsBetween,
  slidingWindow,
  type StandIn,
  type StandInAccount,
  type StandInBooking,
  type StandInListing,
} from './account';

const REQUESTS_A_MINUTE = 700;

function apartmentRow({ street, town, position, bedrooms, guests, raw }: StandInListing): object {
  const [latitude, longitude] = [position?.lat.toString(), position?.lng.toString()];
  return {
    location: { street, city: town, country: 'Portugal', latitude, longitude },
    timeZone: 'Europe/Lisbon',
    rooms: { maxOccupancy: guests, bedrooms, bathrooms: 1 },
    ...raw,
  };
}

function reservationRow(booking: StandInBooking): object {
  return {
    id: booking.id,
    adults: booking.adults ?? null,
    children: booking.children ?? null,
    type: booking.status ?? 'reservation',
    arrival: booking.checkIn,
    departure: booking.checkOut,
    apartment: { id: booking.listingId },
    'guest-name': 'Greta Lindqvist',
    ...{ 'check-in': null, 'check-out': null, 'is-blocked-booking': false },
    ...booking.raw,
  };
}

function isSigned({ method, path, query, headers, body }: Asked, { key, secret }: StandInAccount): boolean {
  const sorted = new URLSearchParams(query);
  sorted.sort();
  const timestamp = String(headers['x-timestamp']);
  const parts = [method, path, sorted, timestamp, headers['x-nonce'], hash('sha256', body), key];
  const signature = createHmac('sha256', secret).update(parts.join('\n')).digest('base64');
  return /:\d\dZ$/.test(timestamp) && headers['x-signature'] === signature;
}

function reservationsFor({ query }: Asked, { bookings }: StandInAccount): Answer {
  const all = bookings
    .filter(endsBetween(query.get('departureFrom'), query.get('departureTo')))
    .filter(({ listingId }) => [null, String(listingId)].includes(query.get('apartmentId')))
    .filter(({ status }) => status !== 'cancellation' || query.get('showCancellation') === 'true');
  const page = Number(query.get('page') ?? 1);
  const size = Math.min(100, Number(query.get('pageSize') ?? 25));
  return {
    body: {
      ...{ page, page_size: size, page_count: Math.ceil(all.length / size), total_items: all.length },
      bookings: all.slice((page - 1) * size, page * size).map(reservationRow),
    },
  };
}

function answer(asked: Asked, account: StandInAccount): Answer {
  if (asked.path === '/api/reservations') return reservationsFor(asked, account);
  if (asked.path === '/api/apartments')
    return { body: { apartments: account.listings.map(({ id, name }) => ({ id, name })) } };
  const listing = account.listings.find(({ id }) => asked.path === `/api/apartments/${id}`);
  return listing ? { body: apartmentRow(listing) } : { status: 404, body: { title: 'Not Found' } };
}

export function smoobuStandIn(): StandIn {
  const recentRequests = slidingWindow(MINUTE);
  const usedNonces = new Set<unknown>();
  return (asked, accounts) => {
    const { headers, now } = asked;
    const account = accounts.find(({ key }) => key === headers['x-api-key']);
    if (!account || !isSigned(asked, account) || usedNonces.has(headers['x-nonce']))
      return { status: 401, body: { title: 'Unauthorized', detail: 'Authentication required' } };
    usedNonces.add(headers['x-nonce']);
    if (recentRequests(account, now).length > REQUESTS_A_MINUTE)
      return { status: 429, headers: { 'X-RateLimit-Retry-After': Math.ceil((now + MINUTE) / 1000) } };
    return answer(asked, account);
  };
}

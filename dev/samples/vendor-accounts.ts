import { daysBetween, localDay, shiftDay } from '@/contract/time';

import type { StandInAccount, StandInBooking, StandInListing } from '../vendors/account';

const A_MONDAY = '2024-01-01';

function listing(
  id: number,
  name: string,
  address: string,
  lat: number,
  lng: number,
  bedrooms: number,
): StandInListing {
  const [street, town] = address.split(', ');
  return { id, name, street, town, position: { lat, lng }, bedrooms, guests: Math.max(2, bedrooms * 2) };
}

export const SAMPLE_ACCOUNTS: Omit<StandInAccount, 'bookings' | 'tokens'>[] = [
  {
    vendor: 'hostaway',
    key: '48213',
    secret: 'sample-hostaway-key',
    listings: [
      listing(501, 'Alfama Terrace', '14 Rua de São Miguel, Lisbon', 38.7113, -9.1294, 2),
      listing(502, 'Belém Riverside', '60 Rua da Junqueira, Lisbon', 38.6979, -9.1893, 3),
      listing(503, 'Chiado Attic', '22 Rua Garrett, Lisbon', 38.7108, -9.1407, 1),
      listing(504, 'Cottage in the Pines', '8 Rua dos Pinheiros, Sintra', 38.8003, -9.3791, 3),
      listing(505, 'Graça View', '9 Rua da Graça, Lisbon', 38.7186, -9.1301, 0),
    ],
  },
  {
    vendor: 'beds24',
    key: 'sample-beds24-token',
    secret: '',
    listings: [
      listing(811, 'Cascais Bay House', '3 Rua das Flores, Cascais', 38.6979, -9.4207, 3),
      listing(812, 'Estoril Garden Flat', '41 Avenida de Nice, Estoril', 38.7051, -9.3996, 1),
    ],
  },
  {
    vendor: 'smoobu',
    key: 'sample-smoobu-key',
    secret: 'sample-smoobu-secret',
    listings: [
      listing(31, 'Casa do Surf', '7 Rua do Norte, Ericeira', 38.9654, -9.4189, 2),
      listing(32, 'Casa da Praia', '18 Rua da Fonte, Ericeira', 38.9627, -9.4171, 1),
    ],
  },
];

/** A stay each week. Its dates follow from its id, so a restart on another day moves none. */
function staysAt({ id, guests }: StandInListing, now: Date): StandInBooking[] {
  const thisWeek = Math.floor(daysBetween(A_MONDAY, localDay(now, 'UTC')) / 7);
  return Array.from({ length: 4 + (id % 3) }, (_, index) => {
    const week = thisWeek - 1 + index;
    const checkIn = shiftDay(A_MONDAY, week * 7 + (id % 5));
    const checkOut = shiftDay(checkIn, 3 + (week % 3));
    return { id: id * 10_000 + week, listingId: id, checkIn, checkOut, adults: guests };
  });
}

export function sampleAccounts(now: Date): StandInAccount[] {
  return SAMPLE_ACCOUNTS.map((account) => ({
    ...account,
    bookings: account.listings.flatMap((each) => staysAt(each, now)),
    tokens: new Map(),
  }));
}

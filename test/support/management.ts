import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { cleanings } from '@/backend/src/database/schema/cleanings';
import * as calls from '@/contract/calls';
import type { Vendor } from '@/contract/management/shapes';
import type { StandInAccount, StandInBooking, StandInListing } from '@/dev/vendors/account';

import type { TestBackend } from './backend';
import { dayNumber, march } from './calendars';
import { aStaffedFlat } from './messages';

let accountsOpened = 0;

/** A flat in Porto, a kilometre from the one before. */
export const flat = (id: number, more: Partial<StandInListing> = {}): StandInListing => ({
  id,
  name: `Flat ${id}`,
  street: `${id} Rua das Flores`,
  town: 'Porto',
  position: { lat: 41.14 + (id % 50) / 100, lng: -8.61 },
  bedrooms: 2,
  guests: 5,
  ...more,
});

/** A booking from one day of March to another, at listing 1 unless `more` says otherwise. */
export const reserved = (
  id: number,
  from: number,
  to: number,
  more: Partial<StandInBooking> = {},
): StandInBooking => ({
  id,
  listingId: 1,
  checkIn: march(from),
  checkOut: march(to),
  ...more,
});

export const upTo = (last: number) => Array.from({ length: last }, (_, index) => index + 1);

export function openAccount(backend: TestBackend, vendor: Vendor, given: Partial<StandInAccount> = {}) {
  const account: StandInAccount = {
    vendor,
    key: String(70_000 + ++accountsOpened),
    secret: randomUUID(),
    listings: [flat(1)],
    bookings: [],
    tokens: new Map(),
    ...given,
  };
  backend.vendors.accounts.push(account);
  return account;
}

/** A host with a flat and a cleaner, and an account at a vendor that is not connected yet. */
export async function aHostAt(backend: TestBackend, vendor: Vendor, given: Partial<StandInAccount> = {}) {
  const host = await aStaffedFlat(backend);
  const { owner, organisationId } = host;
  const account = openAccount(backend, vendor, given);
  const params = { connectionId: '' };
  const view = () => owner.call(calls.getConnection, { params });
  const all = () =>
    backend.ctx.db
      .select()
      .from(cleanings)
      .where(eq(cleanings.organisationId, organisationId))
      .orderBy(cleanings.scheduledStart, cleanings.id);
  const live = async () => (await all()).filter(({ status }) => status !== 'cancelled');
  const idOf = async (name: string) =>
    (await view()).listings.find((each) => each.name === name)?.link?.propertyId ?? '';

  return {
    ...host,
    account,
    params,
    view,
    all,
    live,
    async connect({ key = account.inviteCode ?? account.key, secret = account.secret } = {}) {
      const { id } = await owner.call(calls.addConnection, {
        params: { organisationId },
        body: { vendor, key, secret },
      });
      params.connectionId = id;
    },
    /** Imports every listing that is not linked, as suggested, and gives the new properties to the cleaner. */
    async importAll() {
      const listings = (await view()).listings
        .filter(({ link }) => !link)
        .map(({ id, match }) => ({ listingId: id, propertyId: match?.id ?? null }));
      const body = { listings, defaultCleanerId: host.cleaner.membershipId };
      const outcome = await owner.call(calls.importListings, { params, body });
      await backend.runJobs();
      return outcome;
    },
    async sync() {
      await owner.call(calls.syncConnection, { params });
      await backend.runJobs();
    },
    /** Changes a booking, which makes it the latest. */
    change(id: number, changes: Partial<StandInBooking>) {
      const [booking] = account.bookings.splice(
        account.bookings.findIndex((each) => each.id === id),
        1,
      );
      account.bookings.push({ ...booking, ...changes });
    },
    propertyOf: async (listingName: string) =>
      owner.call(calls.getProperty, { params: { propertyId: await idOf(listingName) } }),
    /** The days of the live cleanings, at one listing or at all. */
    async days(listingName?: string) {
      const only = listingName && (await idOf(listingName));
      return (await live())
        .filter(({ propertyId }) => !listingName || propertyId === only)
        .map(({ day }) => dayNumber(day));
    },
    errors: async () => (await view()).listings.flatMap(({ link }) => link?.lastError ?? []),
  };
}

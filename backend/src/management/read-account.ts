// One read of a whole account, as what each linked listing holds. Nothing is applied until all of it has come.

import { and, eq, gte, ne } from 'drizzle-orm';

import { groupBy } from '@/contract/lists';
import type { AccountError } from '@/contract/management/shapes';
import { after, localDay, MINUTE, shiftDay } from '@/contract/time';

import type { Contents, Entry, Failure } from '../calendars/reading';
import { type Booking, bookings } from '../database/schema/calendars';
import { listings } from '../database/schema/management';
import type { Context } from '../platform/context';
import { type Link, readListings, storedListings } from './listings';
import { ADAPTERS } from './sessions';
import { type Session, type VendorBooking, VendorError, type VendorListing } from './vendors/adapter';

/** Yesterday in any time zone, and a day more, since a vendor's filter may leave out its boundary. */
const DAYS_BACK = 3;
/** Missing bookings that have not been looked up by then stay as they are, until a later poll gets to them. */
const TIME_FOR_LOOKUPS = 2 * MINUTE;

async function liveBookings(
  ctx: Context,
  connectionId: string,
  since: string,
): Promise<Map<string, Booking[]>> {
  const rows = await ctx.db
    .select({ booking: bookings })
    .from(listings)
    .innerJoin(bookings, eq(bookings.sourceId, listings.sourceId))
    .where(
      and(
        eq(listings.connectionId, connectionId),
        gte(bookings.checkOut, since),
        ne(bookings.state, 'cancelled'),
      ),
    );
  return groupBy(
    rows.map(({ booking }) => booking),
    ({ sourceId }) => sourceId,
  );
}

function asEntry(stored: Booking): Entry {
  return { ...stored, uid: stored.externalUid };
}

function isReadable(booking: VendorBooking): booking is VendorBooking & Entry {
  const { checkIn, checkOut } = booking;
  return checkIn !== undefined && checkOut !== undefined && checkIn <= checkOut;
}

/**
 * `seen` has the listing's bookings, and those stored for it that are now elsewhere. One that is nowhere is
 * just left out, so the planner treats it as a stay that has left a feed, and doubts a calendar gone empty.
 */
function contentsOf(link: Link, seen: VendorBooking[], stored: Booking[], today: string): Contents {
  const isHere = ({ listingIds }: VendorBooking): boolean => listingIds.includes(link.externalId);
  const standing = seen.filter((booking) => booking.kind !== 'cancelled' && isHere(booking));
  const byUid = new Map(seen.map((booking) => [booking.uid, booking]));
  const calledOff = stored.filter(({ externalUid, checkOut }) => {
    const now = byUid.get(externalUid);
    // Guests who are moved on their last day have still slept here.
    return now && (now.kind === 'cancelled' || (!isHere(now) && checkOut > today));
  });
  return {
    entries: [
      ...standing.filter(isReadable),
      ...calledOff.map((each): Entry => ({ ...asEntry(each), kind: 'cancelled' })),
    ],
    unreadableUids: standing.filter((booking) => !isReadable(booking)).map(({ uid }) => uid),
  };
}

function isMissing(stored: Booking, listed: Map<string, VendorBooking>, today: string): boolean {
  return stored.state === 'listed' && stored.checkOut >= today && !listed.has(stored.externalUid);
}

/** Makes a function that gives what one listing holds, having looked up the bookings that the list lacks. */
function listingReader(
  session: Session,
  all: VendorBooking[],
): (link: Link, stored: Booking[]) => Promise<Contents> {
  const { clock } = session.ctx;
  const lookUpUntil = after(clock.now(), TIME_FOR_LOOKUPS);
  // A row that moves between pages can come twice, and the later copy is the newer.
  const listed = new Map(all.map((booking) => [booking.uid, booking]));
  const placings = all.flatMap(({ uid, listingIds }) => listingIds.map((at) => ({ uid, at })));
  const placedAt = groupBy(placings, ({ at }) => at);

  async function lookUp({ externalId }: Link, missing: Entry[]): Promise<VendorBooking[]> {
    if (missing.length === 0 || clock.now() > lookUpUntil)
      return missing.map((entry) => ({ ...entry, listingIds: [externalId] }));
    const uids = missing.map(({ uid }) => uid);
    return ADAPTERS[session.vendor].lookUp(session, uids, externalId);
  }

  return async (link, stored) => {
    const today = localDay(clock.now(), link.timeZone);
    const uids = new Set(
      [...(placedAt.get(link.externalId) ?? []), ...stored.map(asEntry)].map(({ uid }) => uid),
    );
    const found = await lookUp(link, stored.filter((each) => isMissing(each, listed, today)).map(asEntry));
    return contentsOf(link, [...uids].flatMap((uid) => listed.get(uid) ?? []).concat(found), stored, today);
  };
}

/** A bad answer about one booking fails only its listing. Any other trouble is the whole account's. */
function asListingFailure(error: unknown): Failure {
  if (error instanceof VendorError && (error.code === 'down' || error.code === 'damaged'))
    return { error: error.code };
  throw error;
}

export interface AccountRead {
  results: (Link & (Contents | Failure))[];
  /** Of these two, the first is given if the account could be read, and the second if not. */
  listings?: VendorListing[];
  error?: AccountError;
}

async function readWhole(session: Session, connectionId: string, links: Link[]): Promise<AccountRead> {
  const { ctx, vendor } = session;
  const since = shiftDay(localDay(ctx.clock.now(), 'UTC'), -DAYS_BACK);
  const allBookings = links.length > 0 ? await ADAPTERS[vendor].bookings(session, since) : [];
  // Listings come second. If one went meanwhile and took its bookings along, that is no cancellation.
  const allListings = await readListings(session, await storedListings(ctx, connectionId));
  const present = new Set(allListings.map(({ externalId }) => externalId));
  const stored = await liveBookings(ctx, connectionId, since);

  const readListing = listingReader(session, allBookings);
  const results: AccountRead['results'] = [];
  for (const link of links) {
    const result = present.has(link.externalId)
      ? await readListing(link, stored.get(link.sourceId) ?? []).catch(asListingFailure)
      : { error: 'listingGone' as const };
    results.push({ ...link, ...result });
  }
  return { results, listings: allListings };
}

export async function readAccount(
  session: Session,
  connectionId: string,
  links: Link[],
): Promise<AccountRead> {
  try {
    return await readWhole(session, connectionId, links);
  } catch (error) {
    if (!(error instanceof VendorError)) throw error;
    return { error: error.code, results: links.map((link) => ({ ...link, error: error.code })) };
  }
}

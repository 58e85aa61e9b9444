// One read of a whole account, as what each linked listing holds. Nothing is applied until all of it has come.

import { and, eq, gte, ne } from 'drizzle-orm';

import { after, localDay, MINUTE, shiftDay } from '@/contract/time';

import { groupBy } from '../calendars/lists';
import type { Contents, Entry } from '../calendars/reading';
import { type Booking, bookings } from '../database/schema/calendars';
import { listings } from '../database/schema/management';
import type { Context } from '../platform/context';
import type { Link } from './listings';
import { ADAPTERS } from './sessions';
import type { Session, VendorBooking } from './vendors/adapter';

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

export async function readBookings(
  session: Session,
  connectionId: string,
  links: Link[],
): Promise<Map<Link, Contents>> {
  const contents = new Map<Link, Contents>();
  if (links.length === 0) return contents;

  const { ctx, vendor } = session;
  const since = shiftDay(localDay(ctx.clock.now(), 'UTC'), -DAYS_BACK);
  // A row that moves between pages can come twice, and the later copy is the newer.
  const listed = new Map((await ADAPTERS[vendor].bookings(session, since)).map((each) => [each.uid, each]));
  const placings = [...listed.values()].flatMap(({ uid, listingIds }) =>
    listingIds.map((at) => ({ uid, at })),
  );
  const placedAt = groupBy(placings, ({ at }) => at);
  const storedBySource = await liveBookings(ctx, connectionId, since);
  const lookUpUntil = after(ctx.clock.now(), TIME_FOR_LOOKUPS);

  function confirm(link: Link, missing: Booking[]): VendorBooking[] | Promise<VendorBooking[]> {
    if (missing.length > 0 && ctx.clock.now() < lookUpUntil)
      return ADAPTERS[vendor].lookUp(
        session,
        missing.map(({ externalUid }) => externalUid),
        link.externalId,
      );
    return missing.map((each) => ({ ...asEntry(each), listingIds: [link.externalId] }));
  }

  for (const link of links) {
    const today = localDay(ctx.clock.now(), link.timeZone);
    const stored = storedBySource.get(link.sourceId) ?? [];
    const uids = new Set(placedAt.get(link.externalId)?.map(({ uid }) => uid));
    for (const { externalUid } of stored) uids.add(externalUid);
    const missing = stored.filter(
      (each) => each.state === 'listed' && each.checkOut >= today && !listed.has(each.externalUid),
    );
    const seen = [...uids].flatMap((uid) => listed.get(uid) ?? []).concat(await confirm(link, missing));
    contents.set(link, contentsOf(link, seen, stored, today));
  }
  return contents;
}

import { and, eq, sql } from 'drizzle-orm';
import pLimit from 'p-limit';

import { ownProperty } from '../calendars/due';
import { calendarSources, type SourceRow } from '../database/schema/calendars';
import { type ConnectionRow, type ListingRow, listings } from '../database/schema/management';
import { properties, type PropertyRow } from '../database/schema/properties';
import type { Context } from '../platform/context';
import { ADAPTERS } from './sessions';
import type { Session, VendorListing } from './vendors/adapter';

const DESCRIBED_AT_ONCE = 6;
/** The others are described by later reads, or when they are imported. */
const DESCRIBED_A_READ = 100;

export function storedListings(ctx: Context, connectionId: string): Promise<ListingRow[]> {
  return ctx.db.select().from(listings).where(eq(listings.connectionId, connectionId));
}

/** A listing and its calendar at a property. */
export interface Link
  extends
    Pick<ListingRow, 'externalId'>,
    Pick<SourceRow, 'propertyId' | 'fingerprint'>,
    Pick<PropertyRow, 'timeZone' | 'archivedAt'> {
  sourceId: string;
}

export function linksOf(ctx: Context, connectionId: string): Promise<Link[]> {
  const { id: sourceId, propertyId, fingerprint } = calendarSources;
  const { timeZone, archivedAt } = properties;
  return ctx.db
    .select({ externalId: listings.externalId, sourceId, propertyId, fingerprint, timeZone, archivedAt })
    .from(listings)
    .innerJoin(calendarSources, eq(sourceId, listings.sourceId))
    .innerJoin(properties, ownProperty)
    .where(eq(listings.connectionId, connectionId))
    .orderBy(propertyId);
}

/** Reads the details of listings, where the vendor's list leaves them out. */
export async function describeListings(session: Session, wanted: VendorListing[]): Promise<VendorListing[]> {
  const { describe } = ADAPTERS[session.vendor];
  if (!describe) return [];
  const limit = pLimit(DESCRIBED_AT_ONCE);
  const described = wanted.map((each) =>
    limit(async () => ({ ...each, details: await describe(session, each.externalId) })),
  );
  return Promise.all(described).finally(limit.clearQueue);
}

/** All of an account's listings. Details that are `known` are not asked for again, once they give a position. */
export async function readListings(session: Session, known: ListingRow[] = []): Promise<VendorListing[]> {
  const listed = await ADAPTERS[session.vendor].listings(session);
  const settled = new Set(
    known.filter((row) => row.sourceId ?? row.details?.position).map((row) => row.externalId),
  );
  const wanted = listed.filter(({ externalId }) => !settled.has(externalId)).slice(0, DESCRIBED_A_READ);
  // Bookings never wait on details. An import asks again for those that it needs, and says if that fails.
  const described = await describeListings(session, wanted).catch(() => []);
  return [...new Map([...listed, ...described].map((each) => [each.externalId, each])).values()];
}

/** Adds listings and updates those that have changed. Resolves to how many it wrote: none of another account's. */
export async function storeListings(
  ctx: Context,
  connection: ConnectionRow,
  given: VendorListing[],
): Promise<number> {
  const { rowCount } = await ctx.db.execute(sql`
    insert into listings (connection_id, organisation_id, vendor, external_id, name, details)
    select ${connection.id}, ${connection.organisationId}, ${connection.vendor}, *
    from json_to_recordset(${JSON.stringify(given)}::json) as given("externalId" text, name text, details jsonb)
    on conflict (organisation_id, vendor, external_id) do update
    set name = excluded.name, details = coalesce(excluded.details, listings.details), gone = false
    where listings.connection_id = excluded.connection_id
      and (listings.gone or listings.name <> excluded.name
        or listings.details is distinct from coalesce(excluded.details, listings.details))`);
  return rowCount ?? 0;
}

/** Makes the stored listings those that the account has now. */
export async function replaceListings(
  ctx: Context,
  connection: ConnectionRow,
  all: VendorListing[],
): Promise<void> {
  await storeListings(ctx, connection, all);
  const present = sql.param(all.map(({ externalId }) => externalId));
  await ctx.db
    .update(listings)
    .set({ gone: true })
    .where(
      and(
        eq(listings.connectionId, connection.id),
        eq(listings.gone, false),
        sql`${listings.externalId} <> all(${present})`,
      ),
    );
}

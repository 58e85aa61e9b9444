import { and, count, eq, gte, isNotNull, isNull, not, notExists, or, type SQL, sql } from 'drizzle-orm';

import type { Connection, Listing } from '@/contract/management/shapes';
import { localDay, shiftDay } from '@/contract/time';
import { addressLine } from '@/locales/common-words';

import { ownProperty } from '../calendars/due';
import { bookings, calendarSources } from '../database/schema/calendars';
import { type ConnectionRow, connections, type ListingRow, listings } from '../database/schema/management';
import { properties } from '../database/schema/properties';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import { suggestMatches } from './matches';

const byName = new Intl.Collator('en', { numeric: true });

/** A listing that has left its account is shown for as long as it is linked. */
const isShown = or(not(listings.gone), isNotNull(listings.sourceId));

export async function findConnections(ctx: Context, where: SQL): Promise<Connection[]> {
  const { id, organisationId, vendor, lastSyncAt, lastError } = connections;
  const rows = await ctx.db
    .select({
      id,
      organisationId,
      vendor,
      lastSyncAt,
      lastError,
      listingCount: count(listings.id),
      linkedCount: count(listings.sourceId),
    })
    .from(connections)
    .leftJoin(listings, and(eq(listings.connectionId, id), isShown))
    .where(where)
    .groupBy(id)
    .orderBy(connections.createdAt, id);
  return rows.map((row) => ({ ...row, lastSyncAt: row.lastSyncAt.toISOString() }));
}

async function linksByListing(ctx: Context, connectionId: string): Promise<Map<string, Listing['link']>> {
  const now = ctx.clock.now();
  const { sourceId, kind, state, checkOut } = bookings;
  const recent = gte(checkOut, shiftDay(localDay(now, 'UTC'), -1));
  const checkouts = ctx.db
    .select({ checkOut })
    .from(bookings)
    .where(and(eq(sourceId, calendarSources.id), eq(kind, 'stay'), eq(state, 'listed'), recent));
  const rows = await ctx.db
    .select({
      listingId: listings.id,
      propertyId: properties.id,
      propertyName: properties.name,
      archivedAt: properties.archivedAt,
      lastSyncAt: calendarSources.lastSyncAt,
      lastError: calendarSources.lastError,
      timeZone: properties.timeZone,
      days: sql<string[]>`to_json(array${checkouts})`,
    })
    .from(listings)
    .innerJoin(calendarSources, eq(calendarSources.id, listings.sourceId))
    .innerJoin(properties, ownProperty)
    .where(eq(listings.connectionId, connectionId));
  return new Map(
    rows.map(({ listingId, archivedAt, lastSyncAt, timeZone, days, ...link }) => {
      const today = localDay(now, timeZone);
      const stays = lastSyncAt && days.filter((day) => day >= today).length;
      return [listingId, { ...link, archived: archivedAt !== null, stays }];
    }),
  );
}

/** Only properties in use that no listing feeds yet are suggested. */
async function matchesByListing(
  ctx: Context,
  organisationId: string,
  unlinked: ListingRow[],
): Promise<Map<string, Listing['match']>> {
  if (unlinked.length === 0) return new Map();
  const { id, name, street, town, lat, lng, positionExact } = properties;
  const links = ctx.db
    .select({ id: calendarSources.id })
    .from(calendarSources)
    .where(and(ownProperty, eq(calendarSources.kind, 'pms')));
  const free = await ctx.db
    .select({ id, name, street, town, lat, lng, positionExact })
    .from(properties)
    .where(
      and(eq(properties.organisationId, organisationId), isNull(properties.archivedAt), notExists(links)),
    );
  const matches = suggestMatches(
    unlinked.map((listing) => ({ ...listing, ...listing.details })),
    free.map((property) => ({ ...property, position: property.positionExact ? property : undefined })),
  );
  const named = new Map(free.map((property) => [property.id, { id: property.id, name: property.name }]));
  return new Map([...matches].map(([listingId, propertyId]) => [listingId, named.get(propertyId) ?? null]));
}

export async function describeConnection(
  ctx: Context,
  { id, organisationId }: ConnectionRow,
): Promise<Connection & { listings: Listing[] }> {
  const [connection] = await findConnections(ctx, eq(connections.id, id));
  const rows = await ctx.db
    .select()
    .from(listings)
    .where(and(eq(listings.connectionId, id), isShown));
  const links = await linksByListing(ctx, id);
  const matches = await matchesByListing(
    ctx,
    organisationId,
    rows.filter((row) => !links.has(row.id)),
  );
  return {
    ...found(connection),
    listings: rows
      .sort(
        (one, other) =>
          byName.compare(one.name, other.name) || byName.compare(one.externalId, other.externalId),
      )
      .map((row) => ({
        id: row.id,
        name: row.name,
        address: addressLine(row.details ?? {}),
        link: links.get(row.id) ?? null,
        match: matches.get(row.id) ?? null,
      })),
  };
}

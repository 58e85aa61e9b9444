import { and, eq, inArray, isNull } from 'drizzle-orm';

import { distinct } from '@/contract/lists';
import { type ImportOutcome, type ListingImport, VENDOR_NAMES } from '@/contract/management/shapes';

import { addSource } from '../calendars/sources';
import { type ConnectionRow, type ListingRow, listings } from '../database/schema/management';
import { properties } from '../database/schema/properties';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import { transact, type Transaction } from '../platform/transaction';
import type { Member } from '../platform/viewer';
import { addProperty } from '../portfolio/add';
import { holdConnection } from './connections';
import { describeListings, storedListings, storeListings } from './listings';
import { propertyFrom } from './new-property';
import { pollAccountSoon } from './polling';
import { askVendor, unsealKeys } from './sessions';

interface Choice {
  listing: ListingRow;
  propertyId: string | null;
}

/** Refuses unless every listing is the account's and free, and every property the organisation's and in use. */
async function loadChoices(ctx: Context, connection: ConnectionRow, asked: ListingImport): Promise<Choice[]> {
  const rows = new Map((await storedListings(ctx, connection.id)).map((row) => [row.id, row]));
  const targets = new Map(asked.listings.map(({ listingId, propertyId }) => [listingId, propertyId]));
  const choices = [...targets].map(([listingId, propertyId]) => ({
    listing: found(rows.get(listingId)),
    propertyId,
  }));
  const taken = choices.find(({ listing }) => listing.sourceId);
  if (taken) throw new Refusal(409, 'management.alreadyLinked', { listing: taken.listing.name });

  const propertyIds = distinct(choices.map(({ propertyId }) => propertyId));
  const { id, organisationId, archivedAt } = properties;
  const usable = and(
    inArray(id, propertyIds),
    eq(organisationId, connection.organisationId),
    isNull(archivedAt),
  );
  if ((await ctx.db.$count(properties, usable)) < propertyIds.length)
    throw new Refusal(404, 'server.notFound');
  return choices;
}

async function fetchMissingDetails(
  ctx: Context,
  connection: ConnectionRow,
  choices: Choice[],
): Promise<void> {
  const wanted = choices.flatMap(({ listing, propertyId }) => (propertyId || listing.details ? [] : listing));
  const described = await askVendor(ctx, connection.vendor, unsealKeys(ctx, connection), (session) =>
    describeListings(session, wanted),
  );
  await storeListings(ctx, connection, described);
}

async function link(
  tx: Transaction,
  connection: ConnectionRow,
  listing: ListingRow,
  propertyId: string,
): Promise<void> {
  const source = await addSource(tx, propertyId, {
    kind: 'pms',
    name: VENDOR_NAMES[connection.vendor],
    fingerprint: tx.vault.sign(`${connection.vendor}:${listing.externalId}`),
    pollMinute: connection.pollMinute,
  });
  await tx.db.update(listings).set({ sourceId: source.id }).where(eq(listings.id, listing.id));
}

/** Links listings in one transaction. One poll then brings the bookings of them all. */
export async function importListings(
  ctx: Context,
  owner: Member,
  connection: ConnectionRow,
  asked: ListingImport,
): Promise<ImportOutcome> {
  await fetchMissingDetails(ctx, connection, await loadChoices(ctx, connection, asked));
  const defaultCleanerId = asked.defaultCleanerId ?? undefined;

  async function createProperty(tx: Transaction, listing: ListingRow): Promise<string | undefined> {
    const details = await propertyFrom(listing);
    return (
      details && (await addProperty(tx, owner.organisationId, { ...details, defaultCleanerId }, owner.id)).id
    );
  }

  return transact(ctx, async (tx) => {
    await holdConnection(tx, connection);
    const choices = await loadChoices(tx, connection, asked);
    const unplaced: string[] = [];
    for (const { listing, propertyId: chosenId } of choices) {
      const propertyId = chosenId ?? (await createProperty(tx, listing));
      if (propertyId) await link(tx, connection, listing, propertyId);
      else unplaced.push(listing.name);
    }
    await pollAccountSoon(tx, connection);
    return { imported: choices.length - unplaced.length, unplaced };
  });
}

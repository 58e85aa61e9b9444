// Connecting an account, and replacing its key. A key is stored only once it has given listings.

import { eq } from 'drizzle-orm';

import { type Credentials, VENDOR_NAMES } from '@/contract/management/shapes';
import { HOUR } from '@/contract/time';

import { requireOwner } from '../access/rights';
import { anyPollMinute } from '../calendars/poll-times';
import { type ConnectionRow, connections } from '../database/schema/management';
import type { Context } from '../platform/context';
import { enforceRate, type Rate } from '../platform/rate-limit';
import { found, Refusal } from '../platform/refusal';
import { transact, type Transaction } from '../platform/transaction';
import type { Member, Viewer } from '../platform/viewer';
import { readListings, storedListings, storeListings } from './listings';
import { nextIdleRead, pollAccountSoon } from './polling';
import { ADAPTERS, askVendor, NO_LEASE, sealKeys } from './sessions';
import type { VendorListing } from './vendors/adapter';

const MAX_CONNECTIONS = 20;
/** Each try uses up requests that other organisations' polls need. */
const KEY_TRIES: Rate = { name: 'management-keys', limit: 30, period: HOUR };

export async function ownedConnection(
  ctx: Context,
  viewer: Viewer,
  connectionId: string,
): Promise<{ connection: ConnectionRow; owner: Member }> {
  const [row] = await ctx.db.select().from(connections).where(eq(connections.id, connectionId));
  const connection = found(row);
  return { connection, owner: requireOwner(viewer, connection.organisationId) };
}

/** Until the transaction ends, nobody else links its listings or removes it. Open apps then hear of the change. */
export async function holdConnection(tx: Transaction, { id, organisationId }: ConnectionRow): Promise<void> {
  const [held] = await tx.db
    .select({ id: connections.id })
    .from(connections)
    .where(eq(connections.id, id))
    .for('no key update');
  found(held);
  tx.live.refresh({ organisationIds: [organisationId] }, ['calendars', 'properties']);
}

async function openAccount(
  ctx: Context,
  organisationId: string,
  { vendor, ...given }: Credentials,
): Promise<{ keys: string; listings: VendorListing[] }> {
  await enforceRate(ctx, KEY_TRIES, organisationId, 'management.tooManyTries');
  return askVendor(ctx, vendor, given, async (session) => {
    await ADAPTERS[vendor].setUp?.(session);
    const listings = await readListings(session);
    if (listings.length === 0)
      throw new Refusal(422, 'management.noListings', { name: VENDOR_NAMES[vendor] });
    return { keys: sealKeys(ctx, session.keys), listings };
  });
}

export async function addConnection(
  ctx: Context,
  organisationId: string,
  credentials: Credentials,
): Promise<{ id: string }> {
  const { vendor } = credentials;
  if ((await ctx.db.$count(connections, eq(connections.organisationId, organisationId))) >= MAX_CONNECTIONS)
    throw new Refusal(409, 'management.tooManyAccounts', { limit: MAX_CONNECTIONS });
  const { keys, listings } = await openAccount(ctx, organisationId, credentials);

  return transact(ctx, async (tx) => {
    const times = { createdAt: tx.now, lastSyncAt: tx.now, nextReadAt: nextIdleRead(tx.now) };
    const [added] = await tx.db
      .insert(connections)
      .values({ organisationId, vendor, keys, pollMinute: anyPollMinute(), ...times })
      .returning();
    const connection = found(added);
    if ((await storeListings(tx, connection, listings)) < listings.length)
      throw new Refusal(409, 'management.alreadyConnected', { name: VENDOR_NAMES[vendor] });
    await holdConnection(tx, connection);
    return { id: connection.id };
  });
}

export async function replaceKey(
  ctx: Context,
  connection: ConnectionRow,
  credentials: Credentials,
): Promise<void> {
  const otherAccount = new Refusal(409, 'management.otherAccount', { name: VENDOR_NAMES[connection.vendor] });
  if (credentials.vendor !== connection.vendor) throw otherAccount;
  const { keys, listings } = await openAccount(ctx, connection.organisationId, credentials);
  const known = new Set((await storedListings(ctx, connection.id)).map(({ externalId }) => externalId));
  if (!listings.some(({ externalId }) => known.has(externalId))) throw otherAccount;

  await transact(ctx, async (tx) => {
    await holdConnection(tx, connection);
    // A poll under way with the old key loses its lease, and what it finds is dropped.
    await tx.db
      .update(connections)
      .set({ keys, lastError: null, retryAt: null, ...NO_LEASE })
      .where(eq(connections.id, connection.id));
    await pollAccountSoon(tx, connection);
  });
}

import { and, eq, exists, lte, or } from 'drizzle-orm';

import { groupBy } from '@/contract/lists';
import { after, DAY } from '@/contract/time';

import { applyReadings } from '../calendars/apply';
import { isDue, ownProperty } from '../calendars/due';
import { recordFault } from '../calendars/failures';
import { pollAccountsJob } from '../calendars/jobs';
import { calendarSources } from '../database/schema/calendars';
import { type ConnectionRow, connections, listings } from '../database/schema/management';
import { properties } from '../database/schema/properties';
import { gatherMessages } from '../notices/gathering';
import type { Context } from '../platform/context';
import { enqueue } from '../platform/jobs';
import { linksOf, replaceListings } from './listings';
import { type AccountRead, readAccount } from './read-account';
import { type Lease, withLease } from './sessions';

/** Beds24 ends a key that lies idle for a month, so even an account with nothing linked is read now and then. */
export function nextIdleRead(now: Date): Date {
  return after(now, DAY);
}

/** Each property has its own transaction, so that its trouble is no other's. People get one message for all. */
function applyAll(ctx: Context, { results }: AccountRead, fetchedAt: Date): Promise<void> {
  return gatherMessages(ctx, async (gathering) => {
    for (const [propertyId, own] of groupBy(results, (result) => result.propertyId)) {
      const readings = own.map((result) => ({ ...result, fetchedAt }));
      await applyReadings(gathering, propertyId, readings).catch((err: unknown) =>
        recordFault(
          ctx,
          own.map(({ sourceId }) => sourceId),
          err,
        ),
      );
    }
  });
}

async function poll(ctx: Context, lease: Lease): Promise<void> {
  const { connection, session } = lease;
  const fetchedAt = ctx.clock.now();
  // Set first, so that a wish for another read that comes during this one stands.
  await lease.update({ nextReadAt: nextIdleRead(fetchedAt) });
  const links = (await linksOf(ctx, connection.id)).filter(({ archivedAt }) => !archivedAt);
  const read = await readAccount(session, connection.id, links);

  const stillWanted = await lease.update({
    lastError: read.error,
    lastSyncAt: read.error ? undefined : fetchedAt,
    retryAt: session.retryAt ?? null,
    nextReadAt: read.error === 'busy' ? session.retryAt : undefined,
  });
  if (!stillWanted) return;
  if (read.listings) await replaceListings(ctx, connection, read.listings);
  await applyAll(ctx, read, fetchedAt);
  ctx.live.refresh({ organisationIds: [connection.organisationId] }, ['calendars']);
}

/** If the account cannot be had just now, it stays due for the next sweep. */
async function pollAccount(ctx: Context, connectionId: string): Promise<void> {
  await withLease(ctx, connectionId, (lease) => poll(ctx, lease)).catch((err: unknown) =>
    ctx.log.error({ err }, 'account not polled'),
  );
}

/** Polls an organisation's due accounts side by side, so that a slow one delays no other. */
export async function pollAccounts(
  ctx: Context,
  { organisationId }: { organisationId: string },
): Promise<void> {
  const now = ctx.clock.now();
  const dueCalendars = ctx.db
    .select({ id: listings.id })
    .from(listings)
    .innerJoin(calendarSources, eq(calendarSources.id, listings.sourceId))
    .innerJoin(properties, ownProperty)
    .where(and(eq(listings.connectionId, connections.id), isDue(now)));
  const due = await ctx.db
    .select({ id: connections.id })
    .from(connections)
    .where(
      and(
        eq(connections.organisationId, organisationId),
        or(lte(connections.nextReadAt, now), exists(dueCalendars)),
      ),
    );
  await Promise.all(due.map(({ id }) => pollAccount(ctx, id)));
}

function queuePolls(ctx: Context, due: Pick<ConnectionRow, 'organisationId'>[]): Promise<void> {
  return enqueue(
    ctx,
    pollAccountsJob,
    due.map(({ organisationId }) => ({ payload: { organisationId }, key: organisationId })),
  );
}

export async function pollAccountSoon(ctx: Context, connection: ConnectionRow): Promise<void> {
  await ctx.db
    .update(connections)
    .set({ nextReadAt: ctx.clock.now() })
    .where(eq(connections.id, connection.id));
  await queuePolls(ctx, [connection]);
}

/** The calendars' own sweep queues the accounts that have a calendar due. This one queues the others. */
export async function queueDueAccounts(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectDistinct({ organisationId: connections.organisationId })
    .from(connections)
    .where(lte(connections.nextReadAt, ctx.clock.now()));
  await queuePolls(ctx, due);
}

// Which sources are to be polled. That lives in their own rows, so nothing is lost with a process or a job.

import { and, eq, exists, gt, inArray, isNull, lte, or, type SQL } from 'drizzle-orm';

import { OPEN_STATUSES } from '@/contract/cleanings/state';
import { after, MINUTE } from '@/contract/time';

import { calendarSources } from '../database/schema/calendars';
import { cleanings } from '../database/schema/cleanings';
import { properties } from '../database/schema/properties';
import type { Context } from '../platform/context';
import { enqueue } from '../platform/jobs';
import { pollAccountsJob, pollHostJob } from './jobs';

const BEFORE_A_CLEANING = 90 * MINUTE;
/** Five minutes, less some slack: a fetch begins a little after the sweep that asks for it. */
const CLOSE_WATCH = 4.5 * MINUTE;

export const ownProperty = eq(properties.id, calendarSources.propertyId);

/** On sources joined to `ownProperty`: it is not archived, and the host has not asked to be left alone. */
export function mayBeFetched(now: Date): SQL | undefined {
  const { retryAt } = calendarSources;
  return and(isNull(properties.archivedAt), or(isNull(retryAt), lte(retryAt, now)));
}

/** On sources joined to `ownProperty`. */
export function isDue(now: Date): SQL | undefined {
  return and(lte(calendarSources.nextPollAt, now), mayBeFetched(now));
}

async function queueDuePolls(ctx: Context, where?: SQL): Promise<void> {
  const due = await ctx.db
    .selectDistinct({ host: calendarSources.host, organisationId: calendarSources.organisationId })
    .from(calendarSources)
    .innerJoin(properties, ownProperty)
    .where(and(where, isDue(ctx.clock.now())));
  await enqueue(
    ctx,
    pollHostJob,
    due.flatMap(({ host }) => (host ? { payload: { host }, key: host } : [])),
  );
  await enqueue(
    ctx,
    pollAccountsJob,
    due.flatMap(({ host, organisationId }) =>
      host ? [] : { payload: { organisationId }, key: organisationId },
    ),
  );
}

async function makeDue(ctx: Context, where: SQL | undefined): Promise<void> {
  const now = ctx.clock.now();
  // A row that is locked is having a fetch applied to it just now.
  const waiting = ctx.db
    .select({ id: calendarSources.id })
    .from(calendarSources)
    .where(and(where, gt(calendarSources.nextPollAt, now)))
    .for('no key update', { skipLocked: true });
  await ctx.db.update(calendarSources).set({ nextPollAt: now }).where(inArray(calendarSources.id, waiting));
}

/** Has some sources polled in the background, ahead of their turn. */
export async function pollSoon(ctx: Context, where: SQL | undefined): Promise<void> {
  await makeDue(ctx, where);
  await queueDuePolls(ctx, where);
}

/** Guests do extend on checkout morning, so a property's sources are watched closely just before a cleaning. */
export async function queuePolls(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const imminent = ctx.db
    .select({ id: cleanings.id })
    .from(cleanings)
    .where(
      and(
        eq(cleanings.propertyId, calendarSources.propertyId),
        gt(cleanings.scheduledStart, now),
        lte(cleanings.scheduledStart, after(now, BEFORE_A_CLEANING)),
        inArray(cleanings.status, OPEN_STATUSES),
      ),
    );
  await makeDue(ctx, and(lte(calendarSources.lastFetchAt, after(now, -CLOSE_WATCH)), exists(imminent)));
  await queueDuePolls(ctx);
}

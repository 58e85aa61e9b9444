// Sync on pull-to-refresh. The caller waits for a bounded part of it, and the rest follows in the background.

import { setTimeout as wait } from 'node:timers/promises';

import { and, eq, lte, notInArray, or, type SQL } from 'drizzle-orm';

import { after, MINUTE } from '@/contract/time';

import { calendarSources } from '../database/schema/calendars';
import type { Context } from '../platform/context';
import { enforceRate, type Rate } from '../platform/rate-limit';
import type { Viewer } from '../platform/viewer';
import { mayBeFetched, pollSoon } from './due';
import { applyFeedReadings, type Feed, type FeedReading, fetchStored, findFeeds, readingOf } from './feeds';

const FEEDS_WHILE_WAITING = 20;
/** Less than the ten seconds after which the app offers a retry. */
const PATIENCE_MS = 7000;
/** Pulling again and again does not have a thousand feeds fetched each time. */
const FRESH_ENOUGH = 5 * MINUTE;
const SYNCS: Rate = { name: 'sync', limit: 30, period: MINUTE };

/** What a feed gives before `patience` runs out. What it gives later is applied then, on its own. */
async function readInTime(ctx: Context, feed: Feed, patience: Promise<void>): Promise<FeedReading[]> {
  const reading = fetchStored(ctx, feed).then((fetched) => readingOf(feed, fetched));
  const inTime = await Promise.race([reading, patience]);
  if (inTime) return [inTime];
  reading
    .then((late) => applyFeedReadings(ctx, [late]))
    .catch((err: unknown) => ctx.log.error({ err }, 'late sync failed'));
  return [];
}

/** The feeds are applied together, so a stay and its echo change in one step, and a person gets one message. */
async function syncFeeds(ctx: Context, feeds: Feed[]): Promise<void> {
  const patience = wait(PATIENCE_MS, undefined, { ref: false });
  const readings = await Promise.all(feeds.map((feed) => readInTime(ctx, feed, patience)));
  await applyFeedReadings(ctx, readings.flat());
}

/** `where` picks the sources. */
export async function syncNow(ctx: Context, viewer: Viewer, where: SQL | undefined): Promise<void> {
  await enforceRate(ctx, SYNCS, viewer.userId, 'calendars.syncedTooOften');
  const now = ctx.clock.now();
  const feeds = await findFeeds(ctx, and(where, mayBeFetched(now)), FEEDS_WHILE_WAITING);
  const { id, kind, lastFetchAt } = calendarSources;
  const others = notInArray(
    id,
    feeds.map((feed) => feed.id),
  );
  await pollSoon(ctx, and(where, others, or(eq(kind, 'pms'), lte(lastFetchAt, after(now, -FRESH_ENOUGH)))));
  await syncFeeds(ctx, feeds);
}

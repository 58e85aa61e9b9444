import { and, eq, lte, sql } from 'drizzle-orm';
import pLimit from 'p-limit';

import { after, MINUTE } from '@/contract/time';

import { calendarSources, hostLeases } from '../database/schema/calendars';
import type { Context } from '../platform/context';
import { enqueue } from '../platform/jobs';
import { applyReadings } from './apply';
import { isDue } from './due';
import { type Feed, fetchStored, findFeeds, readingOf } from './feeds';
import { pollHostJob } from './jobs';
import { nextPollAt } from './poll-times';

const FEEDS_A_ROUND = 2000;
/** A round starts no fetch after this long, so it ends well within its lease and never holds up a shutdown. */
const ROUND_MS = 30_000;
const LEASE = 2 * MINUTE;
/** However high the bound for a host is set, each feed under way holds its text in memory. */
const MOST_AT_ONCE = 32;

/** Leaves most of the database's connections to people's requests. */
const amongWriters = pLimit(6);

interface Unchanged {
  id: string;
  digest: string;
  fetchedAt: Date;
  nextPollAt: Date;
}

/** Most polls find nothing new, and are recorded together without a look at any booking. */
async function recordUnchanged(ctx: Context, polls: Unchanged[]): Promise<void> {
  if (polls.length === 0) return;
  await ctx.db
    .update(calendarSources)
    .set({
      lastFetchAt: sql`poll."fetchedAt"`,
      lastSyncAt: sql`poll."fetchedAt"`,
      nextPollAt: sql`poll."nextPollAt"`,
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(polls)}::json)
        as poll(id uuid, digest text, "fetchedAt" timestamptz, "nextPollAt" timestamptz)`,
    )
    .where(
      sql`${calendarSources.id} = poll.id and ${calendarSources.digest} = poll.digest
        and ${calendarSources.lastFetchAt} <= poll."fetchedAt"`,
    );
}

async function pollFeed(ctx: Context, feed: Feed, unchanged: Unchanged[]): Promise<void> {
  const fetched = await fetchStored(ctx, feed);
  const { digest, fetchedAt } = fetched;
  if (digest === feed.digest) {
    unchanged.push({ id: feed.id, digest, fetchedAt, nextPollAt: nextPollAt(feed.pollMinute, fetchedAt) });
  } else {
    await amongWriters(() => applyReadings(ctx, feed.propertyId, [readingOf(feed, fetched)]));
  }
}

/** Polls feeds in several lanes, so that a slow one holds up only its own. Resolves to whether more are waiting. */
async function pollRound(ctx: Context, host: string): Promise<boolean> {
  const feeds = await findFeeds(
    ctx,
    and(eq(calendarSources.host, host), isDue(ctx.clock.now())),
    FEEDS_A_ROUND,
  );
  const waiting = feeds.toReversed();
  const unchanged: Unchanged[] = [];
  const deadline = performance.now() + ROUND_MS;
  let polled = 0;

  async function lane(): Promise<void> {
    for (let feed = waiting.pop(); feed; feed = performance.now() < deadline ? waiting.pop() : undefined) {
      await pollFeed(ctx, feed, unchanged).then(
        () => (polled += 1),
        (err: unknown) => ctx.log.error({ err }, 'poll failed'),
      );
    }
    await recordUnchanged(ctx, unchanged.splice(0));
  }

  await Promise.all(
    Array.from({ length: Math.min(ctx.settings.FEED_REQUESTS_PER_HOST, MOST_AT_ONCE) }, lane),
  );
  return polled > 0 && (waiting.length > 0 || feeds.length === FEEDS_A_ROUND);
}

async function takeLease(ctx: Context, host: string): Promise<boolean> {
  const now = ctx.clock.now();
  const until = after(now, LEASE);
  const taken = await ctx.db
    .insert(hostLeases)
    .values({ host, until })
    .onConflictDoUpdate({ target: hostLeases.host, set: { until }, setWhere: lte(hostLeases.until, now) })
    .returning();
  return taken.length > 0;
}

/** If another job has the host, what is due waits for the next sweep. */
export async function pollHost(ctx: Context, { host }: { host: string }): Promise<void> {
  if (!(await takeLease(ctx, host))) return;
  const more = await pollRound(ctx, host).finally(() =>
    ctx.db.delete(hostLeases).where(eq(hostLeases.host, host)),
  );
  if (more) await enqueue(ctx, pollHostJob, [{ payload: { host }, key: host }]);
}

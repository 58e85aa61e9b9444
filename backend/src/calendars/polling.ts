import { and, eq, lte } from 'drizzle-orm';

import { after, MINUTE } from '@/contract/time';

import { calendarSources, hostLeases } from '../database/schema/calendars';
import type { Context } from '../platform/context';
import { enqueue } from '../platform/jobs';
import { isDue } from './due';
import { recordFault } from './failures';
import { fetchStored, findFeeds } from './feeds';
import { pollHostJob } from './jobs';
import { pollResults } from './poll-results';

const FEEDS_A_ROUND = 2000;
/** A round starts no fetch after this long, so it ends well within its lease. */
const ROUND_MS = 30_000;
const LEASE = 2 * MINUTE;
/** However high the bound for a host is set, each feed under way holds its text in memory. */
const MOST_AT_ONCE = 32;

/** Polls feeds in several lanes, so that a slow one holds up only its own. Resolves to whether more are waiting. */
async function pollRound(ctx: Context, host: string): Promise<boolean> {
  const due = and(eq(calendarSources.host, host), isDue(ctx.clock.now()));
  const feeds = await findFeeds(ctx, due, FEEDS_A_ROUND);
  const waiting = feeds.values();
  const results = pollResults(ctx);
  const deadline = performance.now() + ROUND_MS;

  async function lane(): Promise<void> {
    for (const feed of waiting) {
      await fetchStored(ctx, feed)
        .then((fetched) => results.add(feed, fetched))
        .catch((err: unknown) => recordFault(ctx, [feed.id], err));
      if (performance.now() > deadline) break;
    }
    await results.flush();
  }

  await Promise.all(
    Array.from({ length: Math.min(ctx.settings.FEED_REQUESTS_PER_HOST, MOST_AT_ONCE) }, lane),
  );
  // If the first is still due, nothing could be recorded, and another round at once would only pester the host.
  const [next] = await findFeeds(ctx, due, 1);
  return next !== undefined && next.id !== feeds[0]?.id;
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

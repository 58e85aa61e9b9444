import { setTimeout as wait } from 'node:timers/promises';

import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';

import { calendarSources } from '../database/schema/calendars';
import type { Context } from '../platform/context';
import { recordFault } from './failures';
import type { Fetched } from './feed/fetch';
import { applyFeedReadings, type Feed, type FeedReading, readingOf } from './feeds';
import { nextPollAt } from './poll-times';

/** Leaves most of the database's connections to people's requests. */
const amongWriters = pLimit(3);

/** A changed feed waits this long for others to share its transaction. */
const LINGER_MS = 15;
const FEEDS_A_TRANSACTION = 8;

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

/** If they fail together they are tried singly, so that one property's trouble is no other's. */
async function applyTogether(ctx: Context, readings: FeedReading[]): Promise<void> {
  try {
    await applyFeedReadings(ctx, readings);
  } catch (err) {
    if (readings.length === 1)
      return recordFault(
        ctx,
        readings.map(({ sourceId }) => sourceId),
        err,
      );
    for (const reading of readings) await applyTogether(ctx, [reading]);
  }
}

interface PollResults {
  add(feed: Feed, fetched: Fetched): Promise<void>;
  /** Records the unchanged feeds added so far. */
  flush(): Promise<void>;
}

/** A changed feed is applied as soon as a writer is free, along with others that have come in by then. */
export function pollResults(ctx: Context): PollResults {
  const unchanged: Unchanged[] = [];
  const changed: FeedReading[] = [];
  return {
    async add(feed, fetched) {
      const { digest, fetchedAt } = fetched;
      if (digest === feed.digest) {
        unchanged.push({
          id: feed.id,
          digest,
          fetchedAt,
          nextPollAt: nextPollAt(feed.pollMinute, fetchedAt),
        });
      } else {
        changed.push(readingOf(feed, fetched));
        await wait(LINGER_MS);
        await amongWriters(() => applyTogether(ctx, changed.splice(0, FEEDS_A_TRANSACTION)));
      }
    },
    flush: () => recordUnchanged(ctx, unchanged.splice(0)),
  };
}

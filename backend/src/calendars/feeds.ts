import { and, eq, type SQL, sql } from 'drizzle-orm';

import { groupBy } from '@/contract/lists';

import { calendarSources, type SourceRow } from '../database/schema/calendars';
import { properties } from '../database/schema/properties';
import type { Context } from '../platform/context';
import { applyReadingsOf } from './apply';
import { ownProperty } from './due';
import { type Fetched, fetchFeed } from './feed/fetch';
import type { Reading } from './reading';

/** What it takes to fetch a stored feed. */
export interface Feed extends Pick<SourceRow, 'id' | 'propertyId' | 'fingerprint' | 'digest' | 'pollMinute'> {
  link: string;
  timeZone: string;
}

/** Those fetched longest ago come first. */
export function findFeeds(ctx: Context, where: SQL | undefined, limit: number): Promise<Feed[]> {
  const { id, propertyId, fingerprint, digest, pollMinute, link, kind, lastFetchAt } = calendarSources;
  return ctx.db
    .select({
      id,
      propertyId,
      fingerprint,
      digest,
      pollMinute,
      link: sql<string>`${link}`,
      timeZone: properties.timeZone,
    })
    .from(calendarSources)
    .innerJoin(properties, ownProperty)
    .where(and(eq(kind, 'ical'), where))
    .orderBy(sql`${lastFetchAt} nulls first`, id)
    .limit(limit);
}

export async function fetchStored(ctx: Context, { link, timeZone }: Feed): Promise<Fetched> {
  return fetchFeed(ctx, ctx.vault.decrypt(link), timeZone);
}

export type FeedReading = Reading & Pick<Feed, 'propertyId'>;

export function readingOf({ id, propertyId, fingerprint }: Feed, { fetchedAt, read }: Fetched): FeedReading {
  return { sourceId: id, propertyId, fingerprint, fetchedAt, ...read() };
}

export function applyFeedReadings(ctx: Context, readings: FeedReading[]): Promise<void> {
  return applyReadingsOf(
    ctx,
    groupBy(readings, ({ propertyId }) => propertyId),
  );
}

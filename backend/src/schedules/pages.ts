import { and, asc, desc, type SQL, sql } from 'drizzle-orm';

import type { CleaningSummary } from '@/contract/cleanings/shapes';
import type { CleaningsPage, Cursor } from '@/contract/schedules/shapes';

import { findSummaries, preparedSummaries } from '../cleanings/summaries';
import { cutPage } from '../database/pages';
import { cleanings } from '../database/schema/cleanings';
import { properties } from '../database/schema/properties';
import type { Context } from '../platform/context';

const PAGE_SIZE = 30;

const ORDER = [cleanings.day, cleanings.scheduledStart, properties.sortKey, cleanings.id];

const DIRECTIONS = {
  forwards: { sort: asc, beyond: sql`>` },
  backwards: { sort: desc, beyond: sql`<` },
};

function pastCursor({ afterDay, afterStart, afterId }: Cursor, beyond: SQL): SQL | undefined {
  if (!afterDay || !afterStart || !afterId) return undefined;
  const sortKey = sql`(
    select place.sort_key from cleanings last join properties place on place.id = last.property_id
    where last.id = ${afterId})`;
  // The first comparison follows from the second, but only it can use the index.
  return sql`(${cleanings.day}, ${cleanings.scheduledStart}) ${beyond}= (${afterDay}, ${afterStart})
    and ${ORDER} ${beyond} (${afterDay}, ${afterStart}, ${sortKey}, ${afterId})`;
}

function pageOf(found: CleaningSummary[]): CleaningsPage {
  const { page, last } = cutPage(found, PAGE_SIZE);
  return {
    cleanings: page,
    next: last ? { afterDay: last.day, afterStart: last.scheduledStart, afterId: last.id } : null,
  };
}

export async function findPage(
  ctx: Context,
  where: SQL | undefined,
  cursor: Cursor,
  direction: keyof typeof DIRECTIONS = 'forwards',
): Promise<CleaningsPage> {
  const { sort, beyond } = DIRECTIONS[direction];
  const orderBy = ORDER.map((column) => sort(column));
  return pageOf(
    await findSummaries(ctx, {
      where: and(where, pastCursor(cursor, beyond)),
      orderBy,
      limit: PAGE_SIZE + 1,
    }),
  );
}

export function preparedFirstPage(
  name: string,
  where: SQL | undefined,
): (ctx: Context, values: Record<string, unknown>) => Promise<CleaningsPage> {
  const find = preparedSummaries(name, { where, orderBy: ORDER, limit: PAGE_SIZE + 1 });
  return async (ctx, values) => pageOf(await find(ctx, values));
}

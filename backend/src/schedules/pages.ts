import { and, asc, desc, type SQL, sql } from 'drizzle-orm';

import type { CleaningsPage, Cursor } from '@/contract/schedules/shapes';

import { findSummaries } from '../cleanings/summaries';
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

export async function findPage(
  ctx: Context,
  where: SQL | undefined,
  cursor: Cursor,
  direction: keyof typeof DIRECTIONS = 'forwards',
): Promise<CleaningsPage> {
  const { sort, beyond } = DIRECTIONS[direction];
  const found = await findSummaries(ctx, {
    where: and(where, pastCursor(cursor, beyond)),
    orderBy: ORDER.map((column) => sort(column)),
    limit: PAGE_SIZE + 1,
  });
  const last = found.length > PAGE_SIZE ? found[PAGE_SIZE - 1] : undefined;
  return {
    cleanings: found.slice(0, PAGE_SIZE),
    next: last ? { afterDay: last.day, afterStart: last.scheduledStart, afterId: last.id } : null,
  };
}

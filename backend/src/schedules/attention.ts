import { and, type SQL, sql } from 'drizzle-orm';

import {
  type Concern,
  type ConcernGroup,
  type ConcernKind,
  concernKind,
  mostUrgentFirst,
} from '@/contract/schedules/attention';
import type { CleaningsPage, Cursor } from '@/contract/schedules/shapes';

import { withinScope } from '../access/rights';
import { prepared } from '../database/prepared';
import { cleanings } from '../database/schema/cleanings';
import type { Context } from '../platform/context';
import type { Member } from '../platform/viewer';
import { CONCERNS } from './concerns';
import { findPage } from './pages';
import { scopeOf, withinPreparedScope } from './prepared-scope';

const MAX_LISTED = 200;

function concernsOf(kind: ConcernKind): SQL {
  const { table, where, order, fields } = CONCERNS[kind];
  return sql`(
    select total::int, json_build_object(
      'kind', ${kind}::text, 'id', item.id, 'propertyId', place.id, 'propertyName', place.name, ${fields}) as concern
    from (
      select *, count(*) over () as total from ${table}
      where ${kind} = any(${sql.placeholder('kinds')}::text[])
        and ${withinPreparedScope(table)}
        and ${where(sql`${sql.placeholder('now')}::timestamptz`)}
      order by ${order}, id limit ${sql.placeholder('limit')}) item
    join properties place on place.id = item.property_id
    order by ${order}, item.id)`;
}

// One prepared statement, since planning its ten parts takes longer than running them.
const concernsQuery = prepared((db) =>
  db
    .select({ first: sql<Concern>`concern`, count: sql<number>`total` })
    .from(sql`(${sql.join(concernKind.options.map(concernsOf), sql` union all `)}) concerns`)
    .prepare('concerns'),
);

function findConcerns(
  ctx: Context,
  organiser: Member,
  kinds: ConcernKind[],
  limit: number,
): Promise<ConcernGroup[]> {
  return concernsQuery(ctx.db).execute({
    ...scopeOf(organiser),
    now: ctx.clock.now().toISOString(),
    kinds,
    limit,
  });
}

export async function readAttention(ctx: Context, organiser: Member): Promise<ConcernGroup[]> {
  return mostUrgentFirst(await findConcerns(ctx, organiser, concernKind.options, 1), ctx.clock.now());
}

export async function listConcerns(ctx: Context, organiser: Member, kind: ConcernKind): Promise<Concern[]> {
  return (await findConcerns(ctx, organiser, [kind], MAX_LISTED)).map(({ first }) => first);
}

export function listUnstaffed(
  ctx: Context,
  organiser: Member,
  { kind, ...cursor }: Cursor & { kind: 'unassigned' | 'unanswered' },
): Promise<CleaningsPage> {
  const concerning = CONCERNS[kind].where(sql`${ctx.clock.now()}::timestamptz`);
  return findPage(ctx, and(withinScope(organiser, cleanings), concerning), cursor);
}

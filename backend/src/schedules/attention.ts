import { and, type SQL, sql } from 'drizzle-orm';

import {
  type Concern,
  type ConcernGroup,
  type ConcernKind,
  concernKind,
  mostUrgentFirst,
} from '@/contract/schedules/attention';
import type { CleaningsPage, Cursor } from '@/contract/schedules/shapes';

import { scopeOf, withinPreparedScope, withinScope } from '../access/scopes';
import { prepared } from '../database/prepared';
import { cleanings } from '../database/schema/cleanings';
import type { Context } from '../platform/context';
import type { Member } from '../platform/viewer';
import { CONCERNS } from './concerns';
import { findPage } from './pages';

const MAX_LISTED = 200;

function concernsOf(kind: ConcernKind, limit: number): SQL {
  const { table, where, order, fields } = CONCERNS[kind];
  // With the limit written out and the time in a subquery, PostgreSQL sees no gain in planning each run afresh.
  return sql`(
    select total::int, json_build_object(
      'kind', ${kind}::text, 'id', item.id, 'propertyId', place.id, 'propertyName', place.name, ${fields}) as concern
    from (
      select *, count(*) over () as total from ${table}
      where ${withinPreparedScope(table)} and ${where(sql`(select ${sql.placeholder('now')}::timestamptz)`)}
      order by ${order}, id limit ${sql.raw(String(limit))}) item
    join properties place on place.id = item.property_id
    order by ${order}, item.id)`;
}

/** Prepared, since planning the banner's ten parts takes far longer than running them. */
function concernsReader(
  name: string,
  parts: SQL[],
): (ctx: Context, organiser: Member) => Promise<ConcernGroup[]> {
  const statement = prepared((db) =>
    db
      .select({ first: sql<Concern>`concern`, count: sql<number>`total` })
      .from(sql`(${sql.join(parts, sql` union all `)}) concerns`)
      .prepare(name),
  );
  return (ctx, organiser) =>
    statement(ctx.db).execute({ ...scopeOf(organiser), now: ctx.clock.now().toISOString() });
}

const firstOfEachKind = concernsReader(
  'first_concerns',
  concernKind.options.map((kind) => concernsOf(kind, 1)),
);

export async function readAttention(ctx: Context, organiser: Member): Promise<ConcernGroup[]> {
  return mostUrgentFirst(await firstOfEachKind(ctx, organiser), ctx.clock.now());
}

export async function listConcerns(ctx: Context, organiser: Member, kind: ConcernKind): Promise<Concern[]> {
  const allOfKind = concernsReader(`${kind}_concerns`, [concernsOf(kind, MAX_LISTED)]);
  return (await allOfKind(ctx, organiser)).map(({ first }) => first);
}

export function listUnstaffed(
  ctx: Context,
  organiser: Member,
  { kind, ...cursor }: Cursor & { kind: 'unassigned' | 'unanswered' },
): Promise<CleaningsPage> {
  const concerning = CONCERNS[kind].where(sql`${ctx.clock.now()}::timestamptz`);
  return findPage(ctx, and(withinScope(organiser, cleanings), concerning), cursor);
}

import { and, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';

import type { CallRequest, CallResponse } from '@/contract/call';
import type * as calls from '@/contract/calls';
import type { ListedProperty } from '@/contract/properties/listed';

import { organisedBy } from '../access/scopes';
import { asInstant } from '../database/as-instant';
import { stillToDo } from '../database/cleaning-expressions';
import { cutPage } from '../database/pages';
import { calendarSources } from '../database/schema/calendars';
import { cleanings } from '../database/schema/cleanings';
import { properties } from '../database/schema/properties';
import type { Context } from '../platform/context';
import type { Member } from '../platform/viewer';
import { colleague } from '../teams/colleagues';
import { matchingProperties } from './search';

const PAGE_SIZE = 20;

export async function listPropertyNames(
  ctx: Context,
  reader: Member,
): Promise<CallResponse<typeof calls.listPropertyNames>> {
  const { id, name, clientName, town, defaultCleanerId } = properties;
  return {
    properties: await ctx.db
      .select({ id, name, clientName, town, defaultCleanerId })
      .from(properties)
      .where(and(organisedBy(reader), isNull(properties.archivedAt)))
      .orderBy(properties.sortKey, id),
  };
}

function nextCleaning(now: Date): SQL<ListedProperty['nextCleaning']> {
  const coming = and(eq(cleanings.propertyId, properties.id), stillToDo(now));
  return sql`(
    select json_build_object(
      'scheduledStart', ${sql.raw(asInstant('scheduled_start'))},
      'status', status,
      'cleaner', ${colleague(cleanings.cleanerId)})
    from ${cleanings} where ${coming} order by scheduled_start limit 1)`;
}

const calendarHealth = sql<ListedProperty['calendars']>`(
  select case when count(*) = 0 then 'none' when count(last_error) > 0 then 'failing' else 'working' end
  from ${calendarSources} where ${eq(calendarSources.propertyId, properties.id)})`;

export async function listProperties(
  ctx: Context,
  reader: Member,
  { search, shelf, cursor }: CallRequest<typeof calls.listProperties>['query'],
): Promise<CallResponse<typeof calls.listProperties>> {
  const { id, kind, name, clientName, street, town, timeZone, sortKey, archivedAt } = properties;
  const rows = await ctx.db
    .select({
      id,
      kind,
      name,
      clientName,
      street,
      town,
      timeZone,
      defaultCleaner: colleague(properties.defaultCleanerId),
      nextCleaning: nextCleaning(ctx.clock.now()),
      calendars: calendarHealth,
    })
    .from(properties)
    .where(
      and(
        organisedBy(reader),
        shelf === 'archived' ? isNotNull(archivedAt) : isNull(archivedAt),
        matchingProperties(search),
        cursor
          ? sql`(${sortKey}, ${id}) > ((select sort_key from properties where id = ${cursor}), ${cursor}::uuid)`
          : undefined,
      ),
    )
    .orderBy(sortKey, id)
    .limit(PAGE_SIZE + 1);
  const { page, last } = cutPage(rows, PAGE_SIZE);
  return { properties: page, next: last?.id ?? null };
}

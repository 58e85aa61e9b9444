import { and, eq, isNull, sql } from 'drizzle-orm';

import type { SetUp } from '@/contract/schedules/shapes';

import { properties } from '../database/schema/properties';
import type { Context } from '../platform/context';

export async function readSetUp(ctx: Context, organisationId: string): Promise<SetUp> {
  const { id, name, kind, positionExact } = properties;
  const ours = sql`organisation_id = ${organisationId}`;
  const [setUp] = await ctx.db
    .select({
      property: { id, name, kind, positionExact },
      hasCleanings: sql<boolean>`
        exists(select from calendar_sources where ${ours}) or exists(select from cleanings where ${ours})`,
      hasCleaner: sql<boolean>`
        exists(select from properties where ${ours} and default_cleaner_id is not null)
        or exists(select from cleanings where ${ours} and cleaner_id is not null)`,
    })
    .from(properties)
    .where(and(eq(properties.organisationId, organisationId), isNull(properties.archivedAt)))
    .orderBy(properties.createdAt)
    .limit(1);
  return setUp ?? { property: null, hasCleanings: false, hasCleaner: false };
}

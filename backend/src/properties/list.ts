import { and, isNull } from 'drizzle-orm';

import type { CallResponse } from '@/contract/call';
import type * as calls from '@/contract/calls';

import { properties } from '../database/schema/properties';
import type { Context } from '../platform/context';
import type { Member } from '../platform/viewer';
import { organisedBy } from '../teams/scopes';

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
      .orderBy(name, id),
  };
}

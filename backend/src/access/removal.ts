import { and, eq, ne } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';

import { cleanings } from '../database/schema/cleanings';
import { backupCleaners, properties } from '../database/schema/properties';
import type { MembershipRow } from '../database/schema/teams';
import type { Context } from '../platform/context';
import type { Member } from '../platform/viewer';
import { isOwner } from './rights';

/** The properties where somebody is the default or a backup, or has or had a job. */
function workplacesOf({ db }: Context, membershipId: string): Promise<{ id: string }[]> {
  return union(
    db.select({ id: properties.id }).from(properties).where(eq(properties.defaultCleanerId, membershipId)),
    db
      .select({ id: backupCleaners.propertyId })
      .from(backupCleaners)
      .where(eq(backupCleaners.membershipId, membershipId)),
    db
      .select({ id: cleanings.propertyId })
      .from(cleanings)
      .where(and(eq(cleanings.cleanerId, membershipId), ne(cleanings.status, 'cancelled'))),
  );
}

/** An owner removes anybody else. A manager removes cleaners who work at none but the manager's properties. */
export async function mayRemove(ctx: Context, organiser: Member, member: MembershipRow): Promise<boolean> {
  if (isOwner(organiser)) return member.id !== organiser.id;
  if (member.role !== 'cleaner') return false;
  return (await workplacesOf(ctx, member.id)).every(({ id }) => organiser.propertyIds.includes(id));
}

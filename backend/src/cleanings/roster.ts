import { sql } from 'drizzle-orm';

import type { Scene } from '@/contract/cleanings/change';
import { distinct } from '@/contract/lists';
import { after, DAY } from '@/contract/time';

import { prepared } from '../database/prepared';
import type { PropertyRow } from '../database/schema/properties';
import { memberships } from '../database/schema/teams';
import type { Transaction } from '../platform/transaction';

/** Everybody who has, or could be given, one of the cleanings in a batch. */
export interface Roster extends Pick<Scene, 'isManager' | 'isOff'> {
  backupsAt(propertyId: string): string[];
  userIdsOf(membershipIds: (string | null | undefined)[]): string[];
}

const propertyIds = sql.placeholder('propertyIds');

const rosterQuery = prepared((db) =>
  db
    .select({
      id: memberships.id,
      userId: memberships.userId,
      role: memberships.role,
      daysOff: sql<string[]>`array(
        select day::text from days_off
        where days_off.user_id = memberships.user_id and day >= ${sql.placeholder('since')})`,
      backupRanks: sql<Record<string, number> | null>`(
        select json_object_agg(property_id, rank) from backup_cleaners
        where membership_id = memberships.id and property_id = any(${propertyIds}))`,
    })
    .from(memberships)
    .where(
      sql`${memberships.id} = any(${sql.placeholder('ids')}::uuid[] || array(
        select membership_id from backup_cleaners where property_id = any(${propertyIds})))`,
    )
    .prepare('cleaning_roster'),
);

export async function loadRoster(
  tx: Transaction,
  places: PropertyRow[],
  cleanerIds: (string | null | undefined)[],
): Promise<Roster> {
  const members = await rosterQuery(tx.db).execute({
    propertyIds: places.map(({ id }) => id),
    ids: distinct([...cleanerIds, ...places.map(({ defaultCleanerId }) => defaultCleanerId)]),
    // It is still yesterday somewhere.
    since: after(tx.now, -DAY).toISOString().slice(0, 10),
  });
  const byId = new Map(members.map((member) => [member.id, member]));
  return {
    isManager: (id) => byId.get(id)?.role === 'manager',
    isOff: (id, day) => byId.get(id)?.daysOff.includes(day) ?? false,
    userIdsOf: (ids) => distinct(distinct(ids).map((id) => byId.get(id)?.userId)),
    backupsAt: (propertyId) =>
      members
        .flatMap(({ id, backupRanks }) => {
          const rank = backupRanks?.[propertyId];
          return rank === undefined ? [] : [{ id, rank }];
        })
        .sort((one, other) => one.rank - other.rank)
        .map(({ id }) => id),
  };
}

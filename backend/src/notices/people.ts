import { eq, sql } from 'drizzle-orm';

import { distinct } from '@/contract/lists';

import { isAnyOf, prepared } from '../database/prepared';
import { users } from '../database/schema/accounts';
import { memberships } from '../database/schema/teams';
import type { Context } from '../platform/context';

interface Person {
  userId: string | null;
  /** Null for a deleted account. */
  name: string | null;
  reachable: boolean;
}

const peopleQuery = prepared((db) =>
  db
    .select({
      id: memberships.id,
      userId: memberships.userId,
      name: sql<
        string | null
      >`coalesce(${users.name}, ${memberships.invitedName}, ${memberships.invitedPhone})`,
      reachable: sql<boolean>`${memberships.status} = 'active'`,
    })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(isAnyOf(memberships.id, sql.placeholder('ids')))
    .unionAll(
      db
        .select({ id: users.id, userId: users.id, name: users.name, reachable: sql<boolean>`true` })
        .from(users)
        .where(isAnyOf(users.id, sql.placeholder('ids'))),
    )
    .prepare('notice_people'),
);

/** Looks people up by the id of a membership or of a user. */
export async function findPeople(
  ctx: Context,
  given: (string | null | undefined)[],
): Promise<Map<string | null | undefined, Person>> {
  const ids = distinct(given);
  const people = ids.length > 0 ? await peopleQuery(ctx.db).execute({ ids }) : [];
  return new Map(people.map((person) => [person.id, person]));
}

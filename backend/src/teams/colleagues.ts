import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Colleague } from '@/contract/teams/shapes';

const NAME = sql`coalesce(colleague_user.name, colleague.invited_name, colleague.invited_phone, colleague_user.phone)`;

/** It runs for each row of a list. Without the limits, PostgreSQL hashes small tables afresh every time. */
function aboutMember<Value>(value: SQL, membershipId: SQLWrapper): SQL<Value> {
  // Nested, so that Drizzle keeps the column's table name even in a select from one table.
  return sql<Value>`(
    select ${value} from memberships colleague
    left join lateral (select name, phone from users where users.id = colleague.user_id limit 1) colleague_user on true
    where colleague.id = ${sql`${membershipId}`} limit 1)`;
}

/** What the others call the member in that column. Null for nobody, and for a deleted account. */
export function colleagueName(membershipId: SQLWrapper): SQL<string | null> {
  return aboutMember(NAME, membershipId);
}

/** The member in that column as the others see them. Null where the column is. */
export function colleague(membershipId: SQLWrapper): SQL<Colleague | null> {
  return aboutMember(
    sql`json_build_object('id', colleague.id, 'name', ${NAME}, 'status', colleague.status)`,
    membershipId,
  );
}

import { and, eq, inArray, ne, not, or, type SQL, sql } from 'drizzle-orm';

import type { TeamMember } from '@/contract/teams/shapes';

import { forbidden, isOwner } from '../access/rights';
import { users } from '../database/schema/accounts';
import { managerScopes } from '../database/schema/properties';
import { type MembershipRow, memberships, organisations } from '../database/schema/teams';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Member, Viewer } from '../platform/viewer';
import { colleagueName } from './colleagues';

/** Joined or invited: either can be given jobs. */
export const inTeam = ne(memberships.status, 'removed');

export async function listMembers(ctx: Context, reader: Member, only?: SQL): Promise<TeamMember[]> {
  const members = await ctx.db
    .select({
      id: memberships.id,
      name: sql<string>`${colleagueName(memberships.id)}`,
      phone: sql<string>`coalesce(${users.phone}, ${memberships.invitedPhone})`,
      role: memberships.role,
      status: memberships.status,
      completedCount: sql<number>`coalesce(${users.completedCount}, 0)`,
      propertyIds: sql<string[]>`array(
        select ${managerScopes.propertyId} from ${managerScopes} where ${and(
          eq(managerScopes.membershipId, memberships.id),
          isOwner(reader) ? undefined : inArray(managerScopes.propertyId, reader.propertyIds),
        )})`,
    })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.organisationId, reader.organisationId), inTeam, only));
  return members.sort((a, b) => a.name.localeCompare(b.name));
}

export async function describeMember(
  ctx: Context,
  reader: Member,
  membershipId: string,
): Promise<TeamMember> {
  const [member] = await listMembers(ctx, reader, eq(memberships.id, membershipId));
  return found(member);
}

export async function loadMember(ctx: Context, membershipId: string): Promise<MembershipRow> {
  const [member] = await ctx.db
    .select()
    .from(memberships)
    .where(and(eq(memberships.id, membershipId), inTeam));
  return found(member);
}

/** Changes to a team take turns, and the actor's role is read again. So two owners cannot remove each other. */
export async function lockTeam(tx: Transaction, actor: Member): Promise<void> {
  await tx.db
    .select()
    .from(organisations)
    .where(eq(organisations.id, actor.organisationId))
    .for('no key update');
  const { role } = await loadMember(tx, actor.id);
  if (role !== actor.role) throw forbidden();
}

/** Refuses unless all of them are in the team, and keeps them there until the transaction ends. */
export async function holdTeamMembers(
  tx: Transaction,
  organisationId: string,
  membershipIds: string[],
): Promise<MembershipRow[]> {
  const members = await tx.db
    .select()
    .from(memberships)
    .where(
      and(inArray(memberships.id, membershipIds), eq(memberships.organisationId, organisationId), inTeam),
    )
    .for('share');
  if (members.length < new Set(membershipIds).size) throw new Refusal(409, 'teams.notInTeam');
  return members;
}

/** Wipes the name and number from a person's former memberships, which then read as "former member". */
export async function forgetPerson(tx: Transaction, { userId, phone }: Viewer): Promise<void> {
  await tx.db
    .update(memberships)
    .set({ userId: null, invitedName: null, invitedPhone: null })
    .where(and(not(inTeam), or(eq(memberships.userId, userId), eq(memberships.invitedPhone, phone))));
}

/** Shows the organisers the change, and has the member's own apps connect again with their new rights. */
export async function announceRights(
  tx: Transaction,
  { organisationId, userId, invitedPhone }: Pick<MembershipRow, 'organisationId' | 'userId' | 'invitedPhone'>,
): Promise<void> {
  // An invited number may have an account, whose app shows the invitation.
  const invitees =
    !userId && invitedPhone ? await tx.db.select().from(users).where(eq(users.phone, invitedPhone)) : [];
  tx.live.refresh({ organisationIds: [organisationId] }, ['team', 'properties', 'cleanings']);
  tx.live.refresh({ userIds: invitees.map(({ id }) => id) }, ['organisations']);
  if (userId) tx.live.disconnect({ userIds: [userId] });
}

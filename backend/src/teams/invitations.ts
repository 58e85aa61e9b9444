import { and, eq, type SQL } from 'drizzle-orm';

import type { NoticeKind } from '@/contract/notices/kinds';
import type { Invitation, InvitationInput, Organisation } from '@/contract/teams/shapes';
import { DAY } from '@/contract/time';

import { type UserRow, users } from '../database/schema/accounts';
import { type MembershipRow, memberships, organisations } from '../database/schema/teams';
import { sendInvitation } from '../notices/invitation';
import { storeNotices } from '../notices/store';
import type { Context } from '../platform/context';
import { enforceRate, type Rate } from '../platform/rate-limit';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Member, Viewer } from '../platform/viewer';
import { announceRights, listMembers, lockTeam } from './members';
import { listOrganisations } from './organisations';
import { storeScope } from './roles';

const INVITATIONS: Rate = { name: 'invitations', limit: 50, period: DAY };

export function waitingFor(phone: string): SQL | undefined {
  return and(eq(memberships.invitedPhone, phone), eq(memberships.status, 'invited'));
}

export function listInvitations(ctx: Context, phone: string): Promise<Invitation[]> {
  return ctx.db
    .select({
      membershipId: memberships.id,
      organisationName: organisations.name,
      inviterName: users.name,
      role: memberships.role,
    })
    .from(memberships)
    .innerJoin(organisations, eq(organisations.id, memberships.organisationId))
    .leftJoin(users, eq(users.id, memberships.invitedBy))
    .where(waitingFor(phone))
    .orderBy(memberships.createdAt);
}

async function deliver(tx: Transaction, sender: Viewer, invited: MembershipRow): Promise<void> {
  await enforceRate(tx, INVITATIONS, sender.userId, 'teams.tooManyInvitations');
  await sendInvitation(tx, invited);
}

export async function invite(
  tx: Transaction,
  viewer: Viewer,
  inviter: Member,
  { phone, name, role, propertyIds }: InvitationInput,
): Promise<MembershipRow> {
  const [joined] = await listMembers(tx, inviter, eq(users.phone, phone));
  if (joined) throw new Refusal(409, 'teams.alreadyMember', { name: joined.name });

  const [invited] = await tx.db
    .insert(memberships)
    .values({
      organisationId: inviter.organisationId,
      role,
      status: 'invited',
      invitedPhone: phone,
      invitedName: name || null,
      invitedBy: viewer.userId,
      createdAt: tx.now,
    })
    .onConflictDoNothing()
    .returning();
  if (!invited) throw new Refusal(409, 'teams.alreadyInvited');
  if (role === 'manager') await storeScope(tx, invited.id, propertyIds);
  await deliver(tx, viewer, invited);
  await announceRights(tx, invited);
  return invited;
}

export async function resendInvitation(
  tx: Transaction,
  viewer: Viewer,
  invited: MembershipRow,
): Promise<void> {
  if (invited.status !== 'invited') throw new Refusal(409, 'teams.alreadyJoined');
  await deliver(tx, viewer, invited);
}

/** If the inviter has left, the owners are told. */
export async function tellInviter(tx: Transaction, kind: NoticeKind, invited: MembershipRow): Promise<void> {
  const { id, organisationId, invitedBy } = invited;
  const [inviter] = invitedBy
    ? await listOrganisations(tx, invitedBy, eq(organisations.id, organisationId))
    : [];
  const to = inviter && inviter.role !== 'cleaner' ? { membershipId: inviter.membershipId } : 'owners';
  await storeNotices(tx, [{ kind, to, organisationId, actorId: id }]);
}

/** Tells the inviter who joined, in case the number was wrong. */
export async function announceJoining(tx: Transaction, joined: MembershipRow): Promise<void> {
  await tellInviter(tx, 'memberJoined', joined);
  await announceRights(tx, joined);
}

export async function acceptInvitation(
  tx: Transaction,
  viewer: Viewer,
  membershipId: string,
): Promise<Organisation> {
  const thisOne = eq(memberships.id, membershipId);
  const [joined] = await tx.db
    .update(memberships)
    .set({ userId: viewer.userId, status: 'active' })
    .where(and(thisOne, waitingFor(viewer.phone)))
    .returning();
  if (joined) await announceJoining(tx, joined);
  const [organisation] = await listOrganisations(tx, viewer.userId, thisOne);
  return found(organisation);
}

/** Makes a cleaner of somebody who has asked to join. A place that they have, or are invited to, is kept. */
export async function admitCleaner(tx: Transaction, organiser: Member, user: UserRow): Promise<string> {
  await lockTeam(tx, organiser);
  const [member] = await listMembers(tx, organiser, eq(users.id, user.id));
  if (member) return member.id;

  const { organisationId } = organiser;
  const joining = { userId: user.id, status: 'active' } as const;
  const [invited] = await tx.db
    .update(memberships)
    .set(joining)
    .where(and(eq(memberships.organisationId, organisationId), waitingFor(user.phone)))
    .returning();
  const [joined] = invited
    ? [invited]
    : await tx.db
        .insert(memberships)
        .values({ ...joining, organisationId, role: 'cleaner', createdAt: tx.now })
        .returning();
  await announceRights(tx, found(joined));
  return found(joined).id;
}

import { z } from 'zod';

import { phoneNumber } from '../accounts/phone';
import { id, text } from '../shapes';

export const memberRole = z.enum(['owner', 'manager', 'cleaner']);
export type MemberRole = z.infer<typeof memberRole>;

export const memberStatus = z.enum(['invited', 'active', 'removed']);

export const organisationName = text(80).min(1);

/** An organisation, as one of its members sees it. */
export const organisationShape = z.object({
  id,
  name: z.string(),
  role: memberRole,
  membershipId: id,
  /** The one that this person started themselves. */
  own: z.boolean(),
  /** Those that the member organises, archived ones aside. */
  propertyCount: z.int(),
  archivedCount: z.int(),
  /** Nobody else owns it, so this member cannot leave without handing it over or closing it. */
  lastOwner: z.boolean(),
});
export type Organisation = z.infer<typeof organisationShape>;

/** An invitation that waits for the signed-in person's answer. */
export const invitationShape = z.object({
  membershipId: id,
  organisationName: z.string(),
  inviterName: z.string().nullable(),
  role: memberRole,
});
export type Invitation = z.infer<typeof invitationShape>;

/** A member as the others see them on a job, in a history or in a report. `id` is their membership's. */
export const colleagueShape = z.object({
  id,
  /** Their own name once they have joined, and before that what the inviter typed. Null for a deleted account. */
  name: z.string().nullable(),
  status: memberStatus,
});
export type Colleague = z.infer<typeof colleagueShape>;

/** A member as the organisers see them in the team. */
export const teamMemberShape = colleagueShape.extend({
  name: z.string(),
  phone: z.string(),
  role: memberRole,
  completedCount: z.int(),
  /** A manager's properties, as far as the reader may see them. */
  propertyIds: z.array(id),
});
export type TeamMember = z.infer<typeof teamMemberShape>;

const MAX_MANAGED = 5_000;
export const managedPropertyIds = z.array(id).max(MAX_MANAGED);

export const invitationInput = z.object({
  phone: phoneNumber,
  /** What to call them until they join. */
  name: text(80).default(''),
  role: memberRole.exclude(['owner']).default('cleaner'),
  /** The properties that a manager will run, or that a cleaner becomes the default cleaner of. */
  propertyIds: managedPropertyIds.default([]),
});
export type InvitationInput = z.infer<typeof invitationInput>;

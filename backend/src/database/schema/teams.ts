import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { memberRole, memberStatus } from '@/contract/teams/shapes';

import { moment, primaryId } from '../columns';
import { users } from './accounts';

export const memberRoleEnum = pgEnum('member_role', memberRole.enum);
export const memberStatusEnum = pgEnum('member_status', memberStatus.enum);

export const organisations = pgTable('organisations', {
  id: primaryId(),
  name: text().notNull(),
  /** Whose own organisation this is, for as long as they belong to it. A person has one at most. */
  founderId: uuid()
    .unique('organisations_one_a_founder')
    .references(() => users.id, { onDelete: 'set null' }),
  createdAt: moment().notNull(),
});

/** A column for a row that belongs to an organisation and goes with it. */
export const organisationReference = () =>
  uuid()
    .notNull()
    .references(() => organisations.id, { onDelete: 'cascade' });

/**
 * Jobs, history and evidence point at a membership and not at a user. So a number can be given jobs
 * before it joins, and a deleted account leaves a nameless row that reads as "former member".
 */
export const memberships = pgTable(
  'memberships',
  {
    id: primaryId(),
    organisationId: organisationReference(),
    /** Null until the person joins, even for a registered number, and again once they delete their account. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    role: memberRoleEnum().notNull(),
    status: memberStatusEnum().notNull(),
    invitedPhone: text(),
    invitedName: text(),
    invitedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.organisationId),
    index().on(table.invitedBy),
    index().on(table.invitedPhone),
    uniqueIndex('memberships_one_a_user')
      .on(table.organisationId, table.userId)
      .where(sql`status = 'active'`),
    uniqueIndex('memberships_one_invitation_a_phone')
      .on(table.invitedPhone, table.organisationId)
      .where(sql`status = 'invited'`),
    check('memberships_active_has_user', sql`status <> 'active' or user_id is not null`),
  ],
);
export type MembershipRow = typeof memberships.$inferSelect;

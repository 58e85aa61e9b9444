import { and, eq } from 'drizzle-orm';

import type { NewcomerSteps } from '../accounts/newcomers';
import { memberships } from '../database/schema/teams';

export const joinInvitingTeams: NewcomerSteps = {
  async onFirstSignIn(tx, user) {
    await tx.db
      .update(memberships)
      .set({ userId: user.id, status: 'active' })
      .where(and(eq(memberships.invitedPhone, user.phone), eq(memberships.status, 'invited')));
  },
  async onNamed(tx, user) {
    const joined = await tx.db.select().from(memberships).where(eq(memberships.userId, user.id));
    tx.afterCommit(() =>
      tx.live.refresh({ organisationIds: joined.map(({ organisationId }) => organisationId) }, ['team']),
    );
  },
};

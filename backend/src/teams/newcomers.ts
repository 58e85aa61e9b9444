import { and, eq, isNotNull } from 'drizzle-orm';

import type { NewcomerSteps } from '../accounts/newcomers';
import { memberships } from '../database/schema/teams';
import { announceJoining, waitingFor } from './invitations';
import { inTeam } from './members';

export const joinInvitingTeams: NewcomerSteps = {
  async onFirstSignIn(tx, user) {
    await tx.db.update(memberships).set({ userId: user.id, status: 'active' }).where(waitingFor(user.phone));
  },
  // The inviters are told only now, since it is the name that shows whether the right person joined.
  async onNamed(tx, user) {
    const joined = await tx.db
      .select()
      .from(memberships)
      .where(and(eq(memberships.userId, user.id), isNotNull(memberships.invitedPhone), inTeam));
    for (const membership of joined) await announceJoining(tx, membership);
  },
};

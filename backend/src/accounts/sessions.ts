import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { after, DAY } from '@/contract/time';

import { prepared } from '../database/prepared';
import { sessions, users } from '../database/schema/accounts';
import { managerScopes } from '../database/schema/properties';
import { memberships } from '../database/schema/teams';
import type { Context } from '../platform/context';
import type { Transaction } from '../platform/transaction';
import { hashToken, randomToken } from '../platform/vault';
import type { Member, Viewer } from '../platform/viewer';

/** A session ends after this long without use. Use renews it, at most once a day. */
const SESSION_LIFE = 180 * DAY;

const viewerByToken = prepared((db) =>
  db
    .select({
      userId: users.id,
      sessionId: sessions.id,
      name: users.name,
      phone: users.phone,
      language: users.language,
      expiresAt: sessions.expiresAt,
      memberships: sql<Member[]>`(
        select coalesce(json_agg(json_build_object(
          'id', ${memberships.id},
          'organisationId', ${memberships.organisationId},
          'role', ${memberships.role},
          'propertyIds', array(
            select ${managerScopes.propertyId} from ${managerScopes}
            where ${managerScopes.membershipId} = ${memberships.id})
        )), '[]')
        from ${memberships}
        where ${memberships.userId} = ${users.id} and ${memberships.status} = 'active')`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('viewer_by_token'),
);

export async function startSession(tx: Transaction, userId: string): Promise<string> {
  const token = randomToken();
  await tx.db
    .insert(sessions)
    .values({ userId, tokenHash: hashToken(token), expiresAt: after(tx.now, SESSION_LIFE) });
  return token;
}

export async function findViewer(ctx: Context, token: string): Promise<Viewer | undefined> {
  const now = ctx.clock.now();
  const [viewer] = await viewerByToken(ctx.db).execute({ tokenHash: hashToken(token), now });
  if (viewer && viewer.expiresAt < after(now, SESSION_LIFE - DAY)) {
    await ctx.db
      .update(sessions)
      .set({ expiresAt: after(now, SESSION_LIFE) })
      .where(eq(sessions.id, viewer.sessionId));
  }
  return viewer;
}

export async function endSession(ctx: Context, sessionId: string): Promise<void> {
  await ctx.db.delete(sessions).where(eq(sessions.id, sessionId));
  ctx.live.disconnect({ sessionIds: [sessionId] });
}

export async function endExpiredSessions(ctx: Context): Promise<void> {
  const ended = await ctx.db
    .delete(sessions)
    .where(lte(sessions.expiresAt, ctx.clock.now()))
    .returning({ id: sessions.id });
  ctx.live.disconnect({ sessionIds: ended.map(({ id }) => id) });
}

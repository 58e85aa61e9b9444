import { eq } from 'drizzle-orm';

import { rowsBy } from '../database/prepared';
import { type UserRow, users } from '../database/schema/accounts';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { NewcomerSteps } from './newcomers';

const usersById = rowsBy('users_by_id', users, users.id);

export async function loadUser(ctx: Context, userId: string): Promise<UserRow> {
  const [user] = await usersById(ctx.db, [userId]);
  return found(user);
}

export async function updateProfile(
  tx: Transaction,
  userId: string,
  changes: Partial<Pick<UserRow, 'name' | 'role' | 'language'>>,
  newcomer: NewcomerSteps,
): Promise<UserRow> {
  const [before] = await tx.db.select().from(users).where(eq(users.id, userId)).for('no key update');
  const user = { ...found(before), ...changes };
  await tx.db
    .update(users)
    .set({ name: user.name, role: user.role, language: user.language })
    .where(eq(users.id, userId));
  if (user.name && !before?.name) await newcomer.onNamed(tx, user);
  tx.live.refresh({ userIds: [userId] }, ['account']);
  return user;
}

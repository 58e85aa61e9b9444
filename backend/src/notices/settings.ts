import { eq, sql } from 'drizzle-orm';

import {
  channelsFor,
  noticeGroup,
  type NoticeSettings,
  type SettingsChange,
} from '@/contract/notices/settings';

import { isAnyOf } from '../database/prepared';
import { users } from '../database/schema/accounts';
import { noticeSettings } from '../database/schema/notices';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';

export type Preferences = NoticeSettings & { hasEmail: boolean };

/** Each person's settings, with the defaults filled in. */
export async function findSettings(ctx: Context, userIds: string[]): Promise<Map<string, Preferences>> {
  const rows = await ctx.db
    .select({ id: users.id, email: users.email, chosen: noticeSettings })
    .from(users)
    .leftJoin(noticeSettings, eq(noticeSettings.userId, users.id))
    .where(isAnyOf(users.id, userIds));
  return new Map(
    rows.map(({ id, email, chosen }) => {
      const hasEmail = email !== null;
      const channels = Object.fromEntries(
        noticeGroup.options.map((group) => [group, channelsFor(group, chosen?.channels ?? {}, hasEmail)]),
      ) as NoticeSettings['channels'];
      return [id, { channels, hasEmail, quietForAll: chosen?.quietForAll ?? false }];
    }),
  );
}

export async function loadSettings(ctx: Context, userId: string): Promise<NoticeSettings> {
  return found((await findSettings(ctx, [userId])).get(userId));
}

export async function changeSettings(
  ctx: Context,
  userId: string,
  { channels = {}, quietForAll }: SettingsChange,
): Promise<NoticeSettings> {
  await ctx.db
    .insert(noticeSettings)
    .values({ userId, channels, quietForAll })
    .onConflictDoUpdate({
      target: noticeSettings.userId,
      set: { channels: sql`${noticeSettings.channels} || excluded.channels`, quietForAll },
    });
  return loadSettings(ctx, userId);
}

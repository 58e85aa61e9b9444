import { eq } from 'drizzle-orm';

import { HOUR } from '@/contract/time';
import { translatorFor } from '@/locales/translator';

import { type UserRow, users } from '../database/schema/accounts';
import type { Context } from '../platform/context';
import { enforceRate, type Rate } from '../platform/rate-limit';
import { found } from '../platform/refusal';
import type { Viewer } from '../platform/viewer';
import { CODE_LIFE_MINUTES, issueCode, refuseUnsentCode, spendCode } from './codes';

const EMAIL_CODES: Rate = { name: 'e-mail codes', limit: 5, period: HOUR };

const verifying = (viewer: Viewer, email: string): string => `verify-email:${viewer.userId}:${email}`;

export async function sendEmailCode(ctx: Context, viewer: Viewer, email: string): Promise<void> {
  await enforceRate(ctx, EMAIL_CODES, viewer.userId, 'accounts.tooManyCodes');
  const t = translatorFor(viewer.language);
  const text = t('accounts.emailCode', {
    code: await issueCode(ctx, verifying(viewer, email)),
    minutes: CODE_LIFE_MINUTES,
  });
  await ctx.mail
    .send({ to: email, subject: t('accounts.emailSubject'), text })
    .catch((error: unknown) => refuseUnsentCode(ctx, error));
}

export async function verifyEmail(
  ctx: Context,
  viewer: Viewer,
  email: string,
  code: string,
): Promise<UserRow> {
  await spendCode(ctx, verifying(viewer, email), code);
  return storeEmail(ctx, viewer, email);
}

export function removeEmail(ctx: Context, viewer: Viewer): Promise<UserRow> {
  return storeEmail(ctx, viewer, null);
}

async function storeEmail(ctx: Context, viewer: Viewer, email: string | null): Promise<UserRow> {
  const [user] = await ctx.db.update(users).set({ email }).where(eq(users.id, viewer.userId)).returning();
  return found(user);
}

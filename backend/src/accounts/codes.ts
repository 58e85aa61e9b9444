import { randomInt } from 'node:crypto';

import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';

import { CODE_LENGTH } from '@/contract/accounts/shapes';
import { after, MINUTE } from '@/contract/time';

import { oneTimeCodes } from '../database/schema/accounts';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';

export const CODE_LIFE_MINUTES = 10;
export const MAX_TRIES = 5;

export function randomCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Makes a code for `purpose`, which ends any earlier one. */
export async function issueCode(ctx: Context, purpose: string): Promise<string> {
  const code = randomCode();
  const fresh = {
    codeHash: ctx.vault.sign(`${purpose}:${code}`),
    tries: 0,
    expiresAt: after(ctx.clock.now(), CODE_LIFE_MINUTES * MINUTE),
  };
  await ctx.db
    .insert(oneTimeCodes)
    .values({ subject: ctx.vault.sign(purpose), ...fresh })
    .onConflictDoUpdate({ target: oneTimeCodes.subject, set: fresh });
  return code;
}

/** Uses up the code, or refuses. Call it outside a transaction: a wrong try must stay counted. */
export async function spendCode(ctx: Context, purpose: string, code: string): Promise<void> {
  const ofPurpose = eq(oneTimeCodes.subject, ctx.vault.sign(purpose));
  const [stored] = await ctx.db
    .update(oneTimeCodes)
    .set({ tries: sql`${oneTimeCodes.tries} + 1` })
    .where(and(ofPurpose, lt(oneTimeCodes.tries, MAX_TRIES), gt(oneTimeCodes.expiresAt, ctx.clock.now())))
    .returning();
  if (!stored) throw new Refusal(400, 'accounts.codeExpired');

  if (!ctx.vault.verify(`${purpose}:${code}`, stored.codeHash)) {
    const count = MAX_TRIES - stored.tries;
    throw count > 0
      ? new Refusal(400, 'accounts.wrongCode', { count })
      : new Refusal(400, 'accounts.tooManyTries');
  }

  const spent = await ctx.db
    .delete(oneTimeCodes)
    .where(and(ofPurpose, eq(oneTimeCodes.codeHash, stored.codeHash)));
  if (!spent.rowCount) throw new Refusal(400, 'accounts.codeExpired');
}

export async function forgetExpiredCodes(ctx: Context): Promise<void> {
  await ctx.db.delete(oneTimeCodes).where(lte(oneTimeCodes.expiresAt, ctx.clock.now()));
}

export function refuseUnsentCode(ctx: Context, err: unknown): never {
  ctx.log.warn({ err }, 'code not sent');
  throw new Refusal(503, 'accounts.codeNotSent');
}

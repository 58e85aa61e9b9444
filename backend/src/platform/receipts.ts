import { setTimeout as sleep } from 'node:timers/promises';

import { eq, lte } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import { RETRY_HEADER } from '@/contract/call';
import { after, MINUTE } from '@/contract/time';

import { writeReceipts } from '../database/schema/platform';
import type { Context } from './context';

/** A write that has no reply by then went down with its process. */
const CLAIMED_FOR = 2 * MINUTE;
const KEPT_FOR = 30 * MINUTE;
const LOOK_AGAIN_MS = 250;

/** Claims a write. If an earlier try has it, waits for that try's reply instead. */
async function claimOrReply(ctx: Context, key: string): Promise<string | undefined> {
  for (;;) {
    const now = ctx.clock.now();
    const claim = { reply: null, expiresAt: after(now, CLAIMED_FOR) };
    const { rowCount } = await ctx.db
      .insert(writeReceipts)
      .values({ key, ...claim })
      .onConflictDoUpdate({
        target: writeReceipts.key,
        set: claim,
        setWhere: lte(writeReceipts.expiresAt, now),
      });
    if (rowCount) return undefined;

    const [earlier] = await ctx.db.select().from(writeReceipts).where(eq(writeReceipts.key, key));
    if (earlier?.reply) return ctx.vault.decrypt(earlier.reply);
    await sleep(LOOK_AGAIN_MS);
  }
}

/** Does a signed-in write once, however often it is sent with the same retry key. A refused one can be tried again. */
export async function answerOnce(
  ctx: Context,
  { method, url, headers, body }: FastifyRequest,
  answer: () => Promise<unknown>,
): Promise<unknown> {
  if (method === 'GET' || !headers[RETRY_HEADER]) return answer();
  const key = ctx.vault.sign(
    JSON.stringify([headers[RETRY_HEADER], headers.authorization, method, url, body]),
  );
  const earlier = await claimOrReply(ctx, key);
  if (earlier) return JSON.parse(earlier);

  const claimed = eq(writeReceipts.key, key);
  const reply = await answer().catch(async (error: unknown) => {
    await ctx.db.delete(writeReceipts).where(claimed);
    throw error;
  });
  await ctx.db
    .update(writeReceipts)
    .set({ reply: ctx.vault.encrypt(JSON.stringify(reply)), expiresAt: after(ctx.clock.now(), KEPT_FOR) })
    .where(claimed);
  return reply;
}

export async function forgetOldReceipts(ctx: Context): Promise<void> {
  await ctx.db.delete(writeReceipts).where(lte(writeReceipts.expiresAt, ctx.clock.now()));
}

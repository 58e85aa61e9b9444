import { lte, sql } from 'drizzle-orm';

import { after, MINUTE } from '@/contract/time';
import type { RefusalCode } from '@/locales/refusals';

import { rateCounters } from '../database/schema/platform';
import type { Context } from './context';
import { found, Refusal } from './refusal';

export interface Rate {
  name: string;
  limit: number;
  /** In milliseconds, counted from the first use. */
  period: number;
}

/** Counts one use by `subject`, across all processes. `used` includes this one. */
export async function countUse(
  ctx: Context,
  rate: Rate,
  subject: string,
): Promise<{ used: number; resetsAt: Date }> {
  const now = ctx.clock.now();
  const periodOver = lte(rateCounters.resetsAt, now);
  const [counter] = await ctx.db
    .insert(rateCounters)
    .values({ key: ctx.vault.sign(`${rate.name}:${subject}`), used: 1, resetsAt: after(now, rate.period) })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        used: sql`case when ${periodOver} then 1 else ${rateCounters.used} + 1 end`,
        resetsAt: sql`case when ${periodOver} then excluded.resets_at else ${rateCounters.resetsAt} end`,
      },
    })
    .returning();
  return found(counter);
}

/** Counts one use, and refuses past the limit. The sentence can use `{{limit}}` and `{{minutes}}`. */
export async function enforceRate(
  ctx: Context,
  rate: Rate,
  subject: string,
  refusal: RefusalCode,
): Promise<void> {
  const { used, resetsAt } = await countUse(ctx, rate, subject);
  if (used <= rate.limit) return;
  const minutes = Math.ceil((resetsAt.getTime() - ctx.clock.now().getTime()) / MINUTE);
  throw new Refusal(429, refusal, { limit: rate.limit, minutes });
}

/** How fast something may be done: `burst` times at once, and from then on once every `spacing` milliseconds. */
export interface Pace {
  name: string;
  burst: number;
  spacing: number;
}

/** Takes the next turn of `subject`, in one queue across all processes, and waits until it has come. */
export async function awaitTurn(
  ctx: Context,
  { name, burst, spacing }: Pace,
  subject: string,
): Promise<void> {
  const [queue] = await ctx.db
    .insert(rateCounters)
    .values({ key: ctx.vault.sign(`${name}:${subject}`), used: 1, resetsAt: after(ctx.clock.now(), spacing) })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        resetsAt: sql`greatest(excluded.resets_at, ${rateCounters.resetsAt} + ${spacing} * interval '1 millisecond')`,
      },
    })
    .returning();
  await ctx.clock.waitUntil(after(found(queue).resetsAt, -burst * spacing));
}

export async function forgetOldCounts(ctx: Context): Promise<void> {
  await ctx.db.delete(rateCounters).where(lte(rateCounters.resetsAt, ctx.clock.now()));
}

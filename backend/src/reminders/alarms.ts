// What is due is kept on each cleaning, in `dueAt`. So a restart, or a lost job, only delays it to the next sweep.

import { lte } from 'drizzle-orm';
import { z } from 'zod';

import type { Command } from '@/contract/cleanings/commands';

import { applyCommands } from '../cleanings/apply';
import { cleanings } from '../database/schema/cleanings';
import { gatherMessages } from '../notices/gathering';
import type { Context } from '../platform/context';
import { enqueue, type JobType } from '../platform/jobs';
import { transact, type Transaction } from '../platform/transaction';

/** Few enough that nobody waits long for a property's lock. */
const BATCH = 200;

export const ringAlarmsJob: JobType<unknown> = { name: 'ring-alarms', payload: z.unknown(), lane: 'prompt' };

function findDue(ctx: Context, limit: number): Promise<{ id: string }[]> {
  return ctx.db
    .select({ id: cleanings.id })
    .from(cleanings)
    .where(lte(cleanings.dueAt, ctx.clock.now()))
    .orderBy(cleanings.dueAt, cleanings.organisationId)
    .limit(limit);
}

export async function queueDueAlarms(ctx: Context): Promise<void> {
  const due = await findDue(ctx, 1);
  if (due.length > 0) await enqueue(ctx, ringAlarmsJob, [{ payload: {}, key: 'due' }]);
}

async function ringBatch(tx: Transaction): Promise<number> {
  const due = await findDue(tx, BATCH);
  const commands = due.map(({ id }): Command => ({ type: 'ringAlarms', cleaningId: id }));
  return (await applyCommands(tx, commands)).length;
}

/** Rings all that is due. The batches are gathered, so a person gets one message for all their clients. */
export function ringDueAlarms(ctx: Context): Promise<void> {
  return gatherMessages(ctx, async (gathering) => {
    let rung: number;
    do {
      rung = await transact(gathering, ringBatch);
    } while (rung === BATCH);
  });
}

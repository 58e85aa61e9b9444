import { eq } from 'drizzle-orm';

import type { Command } from '@/contract/cleanings/commands';

import { calendarSources, type SourceRow } from '../database/schema/calendars';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { lockProperty } from '../properties/load';
import { applyPlans, makePlan, type Tally, tallyOf } from './apply';
import { withoutSource } from './plan/decisions';
import { anyPollMinute } from './poll-times';

const MAX_SOURCES = 20;

type NewSource = Pick<SourceRow, 'kind' | 'name' | 'fingerprint'> &
  Partial<Pick<SourceRow, 'link' | 'host' | 'pollMinute'>>;

export async function loadSource(ctx: Context, sourceId: string): Promise<SourceRow> {
  const [source] = await ctx.db.select().from(calendarSources).where(eq(calendarSources.id, sourceId));
  return found(source);
}

/** Adds a source that is due at once. The listings of one account should share a `pollMinute`. */
export async function addSource(tx: Transaction, propertyId: string, source: NewSource): Promise<SourceRow> {
  const { organisationId } = await lockProperty(tx, propertyId);
  const count = await tx.db.$count(calendarSources, eq(calendarSources.propertyId, propertyId));
  if (count >= MAX_SOURCES) throw new Refusal(409, 'calendars.tooManyCalendars', { limit: MAX_SOURCES });
  const [added] = await tx.db
    .insert(calendarSources)
    .values({
      pollMinute: anyPollMinute(),
      ...source,
      organisationId,
      propertyId,
      createdAt: tx.now,
      nextPollAt: tx.now,
    })
    .returning();
  return found(added);
}

type Placed = Pick<SourceRow, 'id' | 'propertyId'>;

export async function previewRemoval(tx: Transaction, { id, propertyId }: Placed): Promise<Tally> {
  return tallyOf((await makePlan(tx, propertyId, withoutSource(id))).commands);
}

/** Cancels the cleanings after today that only this source supports. */
export async function removeSource(
  tx: Transaction,
  { id, propertyId }: Placed,
  actorId: string,
): Promise<Tally> {
  const planned = await makePlan(tx, propertyId, withoutSource(id));
  const commands = planned.commands.map((command): Command =>
    command.type === 'cancel' ? { ...command, reason: 'source_removed' } : command,
  );
  const tally = await applyPlans(tx, [{ ...planned, commands }], actorId);
  await tx.db.delete(calendarSources).where(eq(calendarSources.id, id));
  return tally;
}

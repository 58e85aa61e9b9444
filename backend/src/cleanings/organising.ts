import { randomUUID } from 'node:crypto';

import type { CallRequest } from '@/contract/call';
import type * as calls from '@/contract/calls';
import type { Command } from '@/contract/cleanings/commands';
import type { BulkResult, CleaningSummary } from '@/contract/cleanings/shapes';
import { atLocalTime, localDay } from '@/contract/time';

import { requireOrganiserAt, requireOrganiserOf } from '../access/rights';
import { ONE_CLEANING_A_CHECKOUT } from '../database/schema/cleanings';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { transact, violates } from '../platform/transaction';
import type { Member, Viewer } from '../platform/viewer';
import { loadProperty } from '../properties/load';
import { holdTeamMembers } from '../teams/members';
import { applyCommand, applyCommands, tally } from './apply';
import { loadCleaning, organisedCleanings } from './load';
import { loadSummary } from './summaries';

function act(ctx: Context, organiser: Member, command: Command): Promise<CleaningSummary> {
  return transact(ctx, async (tx) => {
    const cleanerId = 'cleanerId' in command ? command.cleanerId : null;
    if (cleanerId) await holdTeamMembers(tx, organiser.organisationId, [cleanerId]);
    await applyCommand(tx, command, organiser.id);
    return loadSummary(tx, command.cleaningId);
  });
}

/** Applies a command for one of the cleaning's organisers. */
export async function organise(ctx: Context, viewer: Viewer, command: Command): Promise<CleaningSummary> {
  const organiser = requireOrganiserOf(viewer, await loadCleaning(ctx, command.cleaningId));
  try {
    return await act(ctx, organiser, command);
  } catch (error) {
    throw violates(error, ONE_CLEANING_A_CHECKOUT) ? new Refusal(409, 'cleanings.dayTaken') : error;
  }
}

export async function createCleaning(
  ctx: Context,
  viewer: Viewer,
  { params: { propertyId }, body: { day, time, ...details } }: CallRequest<typeof calls.createCleaning>,
): Promise<CleaningSummary> {
  const property = await loadProperty(ctx, propertyId);
  const organiser = requireOrganiserAt(viewer, property);
  const { timeZone } = property;
  if (day < localDay(ctx.clock.now(), timeZone)) throw new Refusal(409, 'cleanings.inPast');
  const start = atLocalTime(day, time, timeZone);
  return act(ctx, organiser, { ...details, type: 'create', cleaningId: randomUUID(), propertyId, start });
}

export async function reschedule(
  ctx: Context,
  viewer: Viewer,
  { params: { cleaningId }, body: { day, time, durationMin } }: CallRequest<typeof calls.rescheduleCleaning>,
): Promise<CleaningSummary> {
  const cleaning = await loadCleaning(ctx, cleaningId);
  const organiser = requireOrganiserOf(viewer, cleaning);
  const { timeZone } = await loadProperty(ctx, cleaning.propertyId);
  return act(ctx, organiser, {
    type: 'reschedule',
    cleaningId,
    durationMin,
    start: atLocalTime(day, time, timeZone),
  });
}

export async function assignAll(
  ctx: Context,
  viewer: Viewer,
  { cleaningIds, cleanerId }: CallRequest<typeof calls.assignCleanings>['body'],
): Promise<BulkResult> {
  const { organised, organiser } = await organisedCleanings(ctx, viewer, cleaningIds);
  const commands = organised.map(({ id }): Command => ({ type: 'assign', cleaningId: id, cleanerId }));
  return transact(ctx, async (tx) => {
    if (cleanerId) await holdTeamMembers(tx, organiser.organisationId, [cleanerId]);
    return tally(await applyCommands(tx, commands, organiser.id));
  });
}

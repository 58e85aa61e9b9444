import { randomUUID } from 'node:crypto';

import type { Command, CommandType } from '@/contract/cleanings/commands';
import { localDay } from '@/contract/time';

import { applyCommands } from '../cleanings/apply';
import { lockProperties } from '../cleanings/lock';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import { transact, type Transaction } from '../platform/transaction';
import { type Plan, plan, type Revision } from './plan/plan';
import { takeReading } from './plan/readings';
import type { Setting, Stored } from './plan/state';
import { storeQuestions } from './questions';
import type { Reading } from './reading';
import { loadStored, storeCalendars } from './store';

interface Planned extends Plan {
  stored: Stored;
  setting: Setting;
}

export interface Tally {
  created: number;
  cancelled: number;
}

export function tallyOf(commands: Command[]): Tally {
  const count = (...types: CommandType[]): number =>
    commands.filter(({ type }) => types.includes(type)).length;
  return { created: count('createForCheckout', 'revive'), cancelled: count('cancel') };
}

/** Locks the property, so that no other process changes it meanwhile, and works out what a revision leads to. */
export async function makePlan(tx: Transaction, propertyId: string, revise: Revision): Promise<Planned> {
  const property = found((await lockProperties(tx, [propertyId]))[0]);
  const setting = { property, now: tx.now, today: localDay(tx.now, property.timeZone), newId: randomUUID };
  const stored = await loadStored(tx, propertyId, setting.today);
  return { ...plan(stored, revise, setting), stored, setting };
}

export async function applyPlan(tx: Transaction, planned: Planned, actorId?: string): Promise<Tally> {
  const { stored, setting, commands, questions, sources } = planned;
  await applyCommands(tx, commands, actorId);
  await storeCalendars(tx, stored, planned);
  await storeQuestions(tx, setting.property, stored, questions);

  const organisers = { organisationIds: [setting.property.organisationId] };
  const healthChanged = sources.some(
    ({ lastError }, index) => lastError !== stored.sources[index]?.lastError,
  );
  tx.afterCommit(() =>
    tx.live.refresh(organisers, healthChanged ? ['calendars', 'properties'] : ['calendars']),
  );
  return tallyOf(commands);
}

export async function replan(
  tx: Transaction,
  propertyId: string,
  revise: Revision,
  actorId?: string,
): Promise<Tally> {
  return applyPlan(tx, await makePlan(tx, propertyId, revise), actorId);
}

/** Takes in what some of a property's sources gave, all in one plan and one transaction. */
export async function applyReadings(ctx: Context, propertyId: string, readings: Reading[]): Promise<void> {
  if (readings.length === 0) return;
  await transact(ctx, (tx) =>
    replan(tx, propertyId, (stored, setting) =>
      readings.reduce((calendars, reading) => takeReading(calendars, reading, setting), stored),
    ),
  );
}

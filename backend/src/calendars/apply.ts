import { randomUUID } from 'node:crypto';

import type { Command, CommandType } from '@/contract/cleanings/commands';
import { localDay } from '@/contract/time';
import type { Topic } from '@/contract/topics';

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

/** Locks the properties, so that no other process changes them meanwhile, and plans each with its revision. */
async function makePlans(tx: Transaction, revisions: Map<string, Revision>): Promise<Planned[]> {
  const properties = await lockProperties(tx, [...revisions.keys()]);
  const storedOf = await loadStored(tx, [...revisions.keys()]);
  return properties.map((property) => {
    const setting = { property, now: tx.now, today: localDay(tx.now, property.timeZone), newId: randomUUID };
    const stored = storedOf(property.id);
    return { ...plan(stored, found(revisions.get(property.id)), setting), stored, setting };
  });
}

export async function makePlan(tx: Transaction, propertyId: string, revise: Revision): Promise<Planned> {
  const [planned] = await makePlans(tx, new Map([[propertyId, revise]]));
  return found(planned);
}

function changesHealth({ sources, stored }: Planned): boolean {
  return sources.some(({ lastError }, index) => lastError !== stored.sources[index]?.lastError);
}

export async function applyPlans(tx: Transaction, plans: Planned[], actorId?: string): Promise<Tally> {
  const commands = plans.flatMap((each) => each.commands);
  await applyCommands(tx, commands, actorId);
  await storeCalendars(
    tx,
    plans.map(({ stored }) => stored),
    plans,
  );
  for (const { setting, stored, questions } of plans)
    await storeQuestions(tx, setting.property, stored, questions);

  const organisationIds = plans.map(({ setting }) => setting.property.organisationId);
  const topics: Topic[] = plans.some(changesHealth) ? ['calendars', 'properties'] : ['calendars'];
  tx.live.refresh({ organisationIds }, topics);
  return tallyOf(commands);
}

export async function replan(
  tx: Transaction,
  propertyId: string,
  revise: Revision,
  actorId?: string,
): Promise<Tally> {
  return applyPlans(tx, [await makePlan(tx, propertyId, revise)], actorId);
}

function taking(readings: Reading[]): Revision {
  return (stored, setting) =>
    readings.reduce((calendars, each) => takeReading(calendars, each, setting), stored);
}

/** Takes in what sources gave, by property: one plan for each, and one transaction for all. */
export async function applyReadingsOf(ctx: Context, byProperty: Map<string, Reading[]>): Promise<void> {
  if (byProperty.size === 0) return;
  const revisions = new Map([...byProperty].map(([propertyId, readings]) => [propertyId, taking(readings)]));
  await transact(ctx, async (tx) => applyPlans(tx, await makePlans(tx, revisions)));
}

export function applyReadings(ctx: Context, propertyId: string, readings: Reading[]): Promise<void> {
  return applyReadingsOf(ctx, new Map([[propertyId, readings]]));
}

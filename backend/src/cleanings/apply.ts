import type { Scene } from '@/contract/cleanings/change';
import { type Command, isCreation } from '@/contract/cleanings/commands';
import { newCleaning } from '@/contract/cleanings/creation';
import type { BulkResult } from '@/contract/cleanings/shapes';
import { type Cleaning, MAX_EXTRA_TASKS } from '@/contract/cleanings/state';
import { type Outcome, transition } from '@/contract/cleanings/transition';
import { distinct } from '@/contract/lists';

import type { NoticeDraft } from '../notices/draft';
import { storeNotices } from '../notices/store';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { storeHistory } from './history';
import { findCleanings } from './load';
import { lockProperties } from './lock';
import { loadRoster, type Roster } from './roster';
import { storeCleanings } from './store';

interface Batch {
  /** By cleaning, as they were before the batch. */
  stored: Map<string, Cleaning>;
  /** By property. */
  scenes: Map<string, Scene>;
  roster: Roster;
}

async function lockBatch(tx: Transaction, commands: Command[], actorId: string | null): Promise<Batch> {
  const propertyIds = distinct(commands.filter(isCreation).map(({ propertyId }) => propertyId));
  const cleaningIds = distinct(commands.map((command) => (isCreation(command) ? null : command.cleaningId)));
  const places = await lockProperties(tx, propertyIds, cleaningIds);
  const stored = await findCleanings(tx, cleaningIds);
  const named = [...stored, ...commands].map((one) => ('cleanerId' in one ? one.cleanerId : null));
  const roster = await loadRoster(tx, places, named);
  const shared = { now: tx.now, actorId, isManager: roster.isManager, isOff: roster.isOff };
  return {
    roster,
    stored: new Map(stored.map((cleaning) => [cleaning.id, cleaning])),
    scenes: new Map(
      places.map((property) => [
        property.id,
        { ...shared, property, backupIds: roster.backupsAt(property.id) },
      ]),
    ),
  };
}

function decide(commands: Command[], { stored, scenes }: Batch): Outcome[] {
  const current = new Map(stored);
  return commands.map((command) => {
    const before = isCreation(command)
      ? newCleaning(command, found(scenes.get(command.propertyId)))
      : found(current.get(command.cleaningId));
    const outcome = transition(before, command, found(scenes.get(before.propertyId)));
    if (outcome.changed) current.set(before.id, outcome.cleaning);
    return outcome;
  });
}

function draftsOf({ told }: Outcome, cleaning: Cleaning, actorId: string | null): NoticeDraft[] {
  return told.map((telling) => ({
    actorId,
    propertyId: cleaning.propertyId,
    cleaningId: cleaning.id,
    seriesId: cleaning.seriesOffer ? cleaning.seriesId : null,
    start: cleaning.scheduledStart,
    ...telling,
  }));
}

async function write(
  tx: Transaction,
  changes: Outcome[],
  batch: Batch,
  actorId: string | null,
): Promise<void> {
  const latest = new Map(changes.map(({ cleaning }) => [cleaning.id, cleaning]));
  const rows = [...latest.values()];
  await storeCleanings(tx, rows, batch.stored);
  await storeHistory(
    tx,
    changes.flatMap(({ cleaning, events }) =>
      events.map((event) => ({ cleaningId: cleaning.id, actorId, ...event })),
    ),
  );
  const drafts = changes.flatMap((outcome) =>
    draftsOf(outcome, found(latest.get(outcome.cleaning.id)), actorId),
  );
  if (drafts.length > 0) await storeNotices(tx, drafts);

  const organisationIds = distinct(rows.map(({ organisationId }) => organisationId));
  const cleanerIds = rows.flatMap(({ id, cleanerId }) => [cleanerId, batch.stored.get(id)?.cleanerId]);
  tx.live.refresh({ organisationIds, userIds: batch.roster.userIdsOf(cleanerIds) }, ['cleanings']);
}

/**
 * The one writer of cleanings. It runs the commands in order, and stores what they change with its history and
 * notices, in the same few statements however many there are. A refused command is skipped: its outcome says why.
 */
export async function applyCommands(
  tx: Transaction,
  commands: Command[],
  actorId: string | null = null,
): Promise<Outcome[]> {
  if (commands.length === 0) return [];
  const batch = await lockBatch(tx, commands, actorId);
  const outcomes = decide(commands, batch);
  const changes = outcomes.filter(({ changed }) => changed);
  if (changes.length > 0) await write(tx, changes, batch, actorId);
  return outcomes;
}

export function unlessRefused(outcome: Outcome | undefined): Cleaning {
  const { cleaning, refusal } = found(outcome);
  if (refusal === 'tooManyTasks')
    throw new Refusal(409, 'cleanings.tooManyTasks', { limit: MAX_EXTRA_TASKS });
  if (refusal) throw new Refusal(refusal === 'notYours' ? 403 : 409, `cleanings.${refusal}`);
  return cleaning;
}

/** Applies what one person asks for, or refuses it with the reason. */
export async function applyCommand(
  tx: Transaction,
  command: Command,
  actorId: string | null = null,
): Promise<Cleaning> {
  const [outcome] = await applyCommands(tx, [command], actorId);
  return unlessRefused(outcome);
}

export function tally(outcomes: Outcome[], asked = outcomes.length): BulkResult {
  const done = outcomes.filter(({ refusal }) => !refusal).length;
  return { done, skipped: asked - done };
}

import { randomUUID } from 'node:crypto';

import { applyCommands } from '@/backend/src/cleanings/apply';
import { transact } from '@/backend/src/platform/transaction';
import type { Checkout, Command } from '@/contract/cleanings/commands';
import type { Person } from '@/dev/api-client';

import type { TestBackend } from '../../support/backend';
import { readCleaning } from '../../support/cleanings';
import { inboxOf } from '../../support/messages';
import { checkoutOn } from '../../unit/cleanings/support';

/** The kinds in somebody's inbox that are about cleanings, oldest first. */
export const toldTo = async (person: Person) =>
  (await inboxOf(person))
    .filter(({ subjects }) => subjects[0]?.cleaningId)
    .map(({ kind }) => kind)
    .reverse();

export const historyOf = async (organiser: Person, cleaningId: string) =>
  (await readCleaning(organiser, cleaningId)).history.map(({ kind }) => kind);

/** Applies commands as a calendar sync does. */
export const asSync = (backend: TestBackend, commands: Command[]) =>
  transact(backend.ctx, (tx) => applyCommands(tx, commands));

export async function addCheckout(
  backend: TestBackend,
  propertyId: string,
  day: string,
  facts: Partial<Checkout> = {},
) {
  const cleaningId = randomUUID();
  await asSync(backend, [
    { type: 'createForCheckout', cleaningId, propertyId, checkout: checkoutOn(day, facts) },
  ]);
  return cleaningId;
}

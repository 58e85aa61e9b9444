import { randomUUID } from 'node:crypto';

import pg from 'pg';
import { expect, test, vi } from 'vitest';

import type { Command } from '@/contract/cleanings/commands';
import { shiftDay } from '@/contract/time';

import { anOffer, readCleaning } from '../../support/cleanings';
import { backendForFile } from '../../support/shared-backend';
import { checkoutOn } from '../../unit/cleanings/support';
import { addCheckout, asSync, historyOf } from './support';

const backend = await backendForFile();

const moveTo = (cleaningId: string, day: string): Command => ({
  type: 'followCheckout',
  cleaningId,
  checkout: checkoutOn(day),
});

test('cleanings can swap and take over each other’s days in one batch', async () => {
  const { owner, property } = await anOffer(backend);
  const [a, b, c, d] = await Promise.all(
    [10, 12, 14, 16].map((day) => addCheckout(backend, property.id, `2027-03-${day}`)),
  );

  await asSync(backend, [
    moveTo(a, '2027-03-12'),
    moveTo(b, '2027-03-10'),
    moveTo(c, '2027-03-16'),
    { type: 'cancel', cleaningId: d, reason: 'stay_gone' },
  ]);

  expect(await Promise.all([a, b, c, d].map((id) => readCleaning(owner, id)))).toMatchObject([
    { checkoutDay: '2027-03-12' },
    { checkoutDay: '2027-03-10' },
    { checkoutDay: '2027-03-16', status: 'pending' },
    { checkoutDay: '2027-03-16', status: 'cancelled' },
  ]);
});

test('the database holds one live cleaning a property and checkout day', async () => {
  const { property } = await anOffer(backend);
  await addCheckout(backend, property.id, '2027-03-10');
  await expect(addCheckout(backend, property.id, '2027-03-10')).rejects.toMatchObject({
    cause: { constraint: 'cleanings_one_a_checkout_day' },
  });
});

test('a command that changes nothing leaves no trace', async () => {
  const { owner, property } = await anOffer(backend);
  const id = await addCheckout(backend, property.id, '2027-03-10');
  expect(await asSync(backend, [moveTo(id, '2027-03-10')])).toMatchObject([{ changed: false }]);
  expect(await historyOf(owner, id)).toEqual(['created', 'offered']);
});

test('300 cleanings take no more statements than one', async () => {
  async function statementsToCreate(count: number) {
    const { property } = await anOffer(backend);
    const commands = Array.from({ length: count }, (_, index): Command => ({
      type: 'createForCheckout',
      cleaningId: randomUUID(),
      propertyId: property.id,
      checkout: checkoutOn(shiftDay('2027-03-10', index)),
    }));
    const query = vi.spyOn(pg.Client.prototype, 'query');
    await asSync(backend, commands);
    const { calls, contexts } = query.mock;
    const [begin, commit] = ['begin', 'commit'].map((word) => calls.findIndex(([text]) => text === word));
    const statements = contexts
      .slice(begin + 1, commit)
      .filter((client) => client === contexts[begin]).length;
    query.mockRestore();
    return statements;
  }
  const forOne = await statementsToCreate(1);
  expect(forOne).toBeGreaterThan(0);
  expect(await statementsToCreate(300)).toBe(forOne);
});

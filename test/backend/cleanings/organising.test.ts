import { describe, expect, test } from 'vitest';

import * as calls from '@/contract/calls';
import { MAX_EXTRA_TASKS } from '@/contract/cleanings/state';
import { jobClient } from '@/dev/job-client';

import { newPhone } from '../../support/backend';
import { accept, addCleaning, aJob, anOffer, readCleaning, readOffer } from '../../support/cleanings';
import { aHost } from '../../support/host';
import { backendForFile } from '../../support/shared-backend';
import { addCheckout, historyOf, toldTo } from './support';

const backend = await backendForFile();

describe('Change cleaner', () => {
  test('resets an accepted job to pending, and tells both cleaners', async () => {
    const { owner, cleaner, params, addCleaner } = await aJob(backend);
    const marek = await addCleaner({ name: 'Marek' });

    const changed = await owner.call(calls.changeCleaner, {
      params,
      body: { cleanerId: marek.membershipId },
    });

    expect(changed).toMatchObject({ status: 'pending', cleaner: { name: 'Marek' } });
    expect(await toldTo(cleaner)).toEqual(['offered', 'takenAway']);
    expect(await toldTo(marek)).toEqual(['offered']);
  });

  test('is refused after check-in, and left out of a bulk assignment', async () => {
    const { owner, cleaner, property, cleaning, params, addCleaner } = await aJob(backend, {
      day: '2027-03-01',
    });
    const marek = await addCleaner({ name: 'Marek' });
    const others = [
      await addCleaning(owner, property.id),
      await addCleaning(owner, property.id, { day: '2027-03-11' }),
    ];
    await jobClient(backend, cleaner, cleaning.id).checkIn(null);

    const cleanerId = marek.membershipId;
    await expect(owner.call(calls.changeCleaner, { params, body: { cleanerId } })).rejects.toMatchObject({
      status: 409,
      code: 'cleanings.started',
    });
    const cleaningIds = [cleaning, ...others].map(({ id }) => id);
    expect(await owner.call(calls.assignCleanings, { body: { cleaningIds, cleanerId } })).toEqual({
      done: 2,
      skipped: 1,
    });
    expect(await toldTo(marek)).toEqual(['offered']);
  });

  test('takes nobody from another team', async () => {
    const [{ owner, params }, { cleaner }] = [await anOffer(backend), await anOffer(backend)];
    await expect(
      owner.call(calls.changeCleaner, { params, body: { cleanerId: cleaner.membershipId } }),
    ).rejects.toMatchObject({ code: 'teams.notInTeam' });
  });

  test('shows who is busy or off, and never for whom', async () => {
    const { owner, cleaning, addCleaner } = await anOffer(backend);
    const [ana, marek] = [await addCleaner({ name: 'Ana' }), await addCleaner({ name: 'Marek' })];
    await ana.call(calls.setDaysOff, { body: { days: ['2027-03-10'], off: true } });
    const rival = await aHost(backend, {}, 'Rival Rentals');
    const villa = await rival.addProperty({
      name: 'Rival Villa',
      defaultCleanerId: (await rival.join(marek)).membershipId,
    });
    await addCleaning(rival.owner, villa.id, { time: '12:00' });
    await addCleaning(rival.owner, villa.id, { time: '17:00' });

    const candidates = await owner.call(calls.listCandidates, { body: { cleaningIds: [cleaning.id] } });

    expect(candidates).toMatchObject([
      { name: 'Inês Carvalho', place: 'default', busy: [], daysOff: [] },
      { name: 'Olivia Hart', isReader: true },
      { name: 'Ana', daysOff: ['2027-03-10'] },
      { name: 'Marek', busy: [{ scheduledStart: '2027-03-10T12:00:00.000Z', durationMin: 120 }] },
    ]);
    expect(JSON.stringify(candidates)).not.toContain('Rival');
  });
});

test('a job given to oneself is accepted at once, and the owner hears when a manager does so', async () => {
  const { owner, property, params, addManager } = await anOffer(backend);
  const manager = await addManager([property.id]);

  const taken = await manager.call(calls.changeCleaner, {
    params,
    body: { cleanerId: manager.membershipId },
  });
  const moved = await manager.call(calls.rescheduleCleaning, {
    params,
    body: { day: '2027-03-11', time: '10:00' },
  });

  expect([taken.status, moved.status]).toEqual(['accepted', 'accepted']);
  expect(await toldTo(owner)).toEqual(['managerTookJob']);
  expect(await toldTo(manager)).toEqual([]);
});

test('a job for an invited number waits until they join', async () => {
  const { owner, addProperty, invite } = await aHost(backend);
  const phone = newPhone();
  const invited = await invite({ phone, name: 'Rita' });
  const { id } = await addCleaning(owner, (await addProperty()).id, { cleanerId: invited.id });
  await backend.runJobs();
  expect(backend.textsTo(phone)).toHaveLength(1);

  await accept(await backend.signIn({ phone, name: 'Rita Sousa', role: 'cleaner' }), id);
  expect(await readCleaning(owner, id)).toMatchObject({
    status: 'accepted',
    cleaner: { name: 'Rita Sousa' },
  });
});

test('a change of time is a new offer, and other edits only tell the cleaner', async () => {
  const { owner, cleaner, cleaning, params } = await aJob(backend);
  const body = { guests: 2, pet: true, note: 'The cot stays up.' };
  await owner.call(calls.editCleaning, { params, body });
  await owner.call(calls.editCleaning, { params, body });
  expect(await readOffer(cleaner, cleaning.id)).toMatchObject({
    ...body,
    status: 'accepted',
    version: cleaning.version,
  });

  await owner.call(calls.rescheduleCleaning, { params, body: { day: '2027-03-10', time: '13:00' } });
  expect(await readOffer(cleaner, cleaning.id)).toMatchObject({
    status: 'pending',
    movedFrom: cleaning.scheduledStart,
  });
  expect(await toldTo(cleaner)).toEqual(['offered', 'edited', 'moved']);
});

test('a cleaning is neither added on nor moved to a day that is over', async () => {
  const { owner, property, params } = await anOffer(backend);
  const body = { day: '2027-02-28', time: '23:00' };
  await expect(addCleaning(owner, property.id, body)).rejects.toMatchObject({ code: 'cleanings.inPast' });
  await expect(owner.call(calls.rescheduleCleaning, { params, body })).rejects.toMatchObject({
    code: 'cleanings.inPast',
  });
});

test('one-off tasks are added up to a limit, and removed', async () => {
  const { owner, cleaner, cleaning, params } = await anOffer(backend);
  const add = (title: string) =>
    owner.call(calls.editCleaning, { params, body: { addTask: { title, photoRequired: true } } });
  await Promise.all(Array.from({ length: MAX_EXTRA_TASKS }, (_, index) => add(`Window ${index}`)));
  await expect(add('One more')).rejects.toMatchObject({
    code: 'cleanings.tooManyTasks',
    values: { limit: MAX_EXTRA_TASKS },
  });

  const [first, ...rest] = (await readOffer(cleaner, cleaning.id)).extraTasks;
  await owner.call(calls.editCleaning, { params, body: { removeTaskId: first.id } });
  expect((await readOffer(cleaner, cleaning.id)).extraTasks).toEqual(rest);
});

describe('a cancelled cleaning', () => {
  test('is restored as a new offer', async () => {
    const { owner, cleaner, cleaning, params } = await aJob(backend);
    await owner.call(calls.cancelCleaning, { params });
    expect(await owner.call(calls.restoreCleaning, { params })).toMatchObject({ status: 'pending' });
    expect(await toldTo(cleaner)).toEqual(['offered', 'cancelled', 'offered']);
    expect((await historyOf(owner, cleaning.id)).slice(-3)).toEqual(['cancelled', 'restored', 'offered']);
  });

  test('is not restored beside another for the same checkout', async () => {
    const { owner, property } = await anOffer(backend);
    const params = { cleaningId: await addCheckout(backend, property.id, '2027-03-12') };
    await owner.call(calls.cancelCleaning, { params });
    await addCheckout(backend, property.id, '2027-03-12');
    await expect(owner.call(calls.restoreCleaning, { params })).rejects.toMatchObject({
      code: 'cleanings.dayTaken',
    });
  });
});

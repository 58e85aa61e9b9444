import { describe, expect, test } from 'vitest';

import * as calls from '@/contract/calls';

import {
  accept,
  addCleaning,
  aJob,
  anOffer,
  answer,
  decide,
  decline,
  propose,
  readCleaning,
  readOffer,
} from '../../support/cleanings';
import { aHost } from '../../support/host';
import { backendForFile } from '../../support/shared-backend';
import { addCheckout, historyOf, toldTo } from './support';

const backend = await backendForFile();

describe('an offer', () => {
  test('goes to the default cleaner, who sees it and accepts', async () => {
    const { owner, cleaner, cleaning, params } = await anOffer(backend);
    expect(await readOffer(cleaner, cleaning.id)).toMatchObject({
      status: 'pending',
      organisation: { name: 'Tagus Stays' },
      street: '12 Rua do Alecrim',
      scheduledStart: '2027-03-10T11:00:00.000Z',
      answerBy: '2027-03-02T19:00:00.000Z',
      guests: 4,
      guestsEstimated: true,
      seen: false,
    });

    await cleaner.call(calls.markOfferSeen, { params });
    await cleaner.call(calls.markOfferSeen, { params });
    await cleaner.call(calls.answerOffer, { params, body: { answer: 'accept', version: cleaning.version } });

    expect(await readCleaning(owner, cleaning.id)).toMatchObject({ status: 'accepted', answerBy: null });
    expect(await historyOf(owner, cleaning.id)).toEqual(['created', 'offered', 'seen', 'accepted']);
    expect(await toldTo(cleaner)).toEqual(['offered']);
    expect(await toldTo(owner)).toEqual(['accepted']);
  });

  test('shows the cleaner their jobs for other clients', async () => {
    const { cleaner, cleaning } = await anOffer(backend);
    const other = await aHost(backend);
    const { membershipId } = await other.join(cleaner);
    const cottage = await other.addProperty({ name: 'Pine Cottage', defaultCleanerId: membershipId });
    await addCleaning(other.owner, cottage.id, { time: '12:00' });

    expect((await readOffer(cleaner, cleaning.id)).otherJobs).toEqual([
      { scheduledStart: '2027-03-10T12:00:00.000Z', durationMin: 120, propertyName: 'Pine Cottage' },
    ]);
  });

  test('that has moved refuses the old answer, and says what changed', async () => {
    const { owner, cleaner, cleaning, params } = await anOffer(backend);
    await owner.call(calls.rescheduleCleaning, { params, body: { day: '2027-03-11', time: '14:00' } });

    await expect(
      cleaner.call(calls.answerOffer, { params, body: { answer: 'accept', version: cleaning.version } }),
    ).rejects.toMatchObject({
      code: 'cleanings.movedTo',
      values: { from: 'Wed 10 March, 11:00', to: 'Thu 11 March, 14:00' },
    });
  });

  test('is accepted with many others at once, except where it has changed or is another’s', async () => {
    const { owner, cleaner, property, cleaning, params } = await anOffer(backend);
    const second = await addCleaning(owner, property.id, { day: '2027-03-12' });
    const third = await addCleaning(owner, property.id, { day: '2027-03-13' });
    const anothers = await anOffer(backend);
    await owner.call(calls.rescheduleCleaning, { params, body: { day: '2027-03-11', time: '14:00' } });

    const offers = [cleaning, second, third, anothers.cleaning].map(({ id, version }) => ({
      cleaningId: id,
      version,
    }));
    expect(await cleaner.call(calls.acceptOffers, { body: { offers } })).toEqual({ done: 2, skipped: 2 });
    expect((await readOffer(cleaner, cleaning.id)).status).toBe('pending');
    expect((await readCleaning(anothers.owner, anothers.cleaning.id)).status).toBe('pending');
    expect(await toldTo(owner)).toEqual(['accepted']);
  });
});

describe('a proposal', () => {
  test('that is approved becomes the accepted start, even past the window’s end', async () => {
    const { owner, cleaner, property } = await anOffer(backend);
    const id = await addCheckout(backend, property.id, '2027-03-10');
    await propose(cleaner, id, '2027-03-11', '09:00', 'I am away on Wednesday.');
    expect(await readCleaning(owner, id)).toMatchObject({
      status: 'proposed',
      proposalNote: 'I am away on Wednesday.',
    });

    expect(await decide(owner, id, 'approve')).toMatchObject({
      status: 'accepted',
      day: '2027-03-11',
      scheduledStart: '2027-03-11T09:00:00.000Z',
      proposedStart: null,
    });
    expect((await toldTo(cleaner)).at(-1)).toBe('proposalApproved');
  });

  test('that is rejected leaves an accepted job pending, a tap from being confirmed again', async () => {
    const { owner, cleaner, cleaning } = await aJob(backend);
    await propose(cleaner, cleaning.id, '2027-03-11', '09:00');
    await decide(owner, cleaning.id, 'reject', 'The painter comes on Thursday.');

    expect(await readOffer(cleaner, cleaning.id)).toMatchObject({
      status: 'pending',
      scheduledStart: cleaning.scheduledStart,
      rejection: { start: '2027-03-11T09:00:00.000Z', note: 'The painter comes on Thursday.' },
    });
    await accept(cleaner, cleaning.id);
    expect(await readOffer(cleaner, cleaning.id)).toMatchObject({ status: 'accepted', rejection: null });
  });

  test('can be changed, which refuses a decision on the old one, and withdrawn', async () => {
    const { owner, cleaner, cleaning, params } = await aJob(backend);
    await propose(cleaner, cleaning.id, '2027-03-11', '09:00');
    const { version } = await readCleaning(owner, cleaning.id);
    await propose(cleaner, cleaning.id, '2027-03-12', '09:00');

    await expect(
      owner.call(calls.decideProposal, { params, body: { decision: 'approve', version } }),
    ).rejects.toMatchObject({ code: 'cleanings.proposalChanged' });
    await answer(cleaner, cleaning.id, { answer: 'withdraw' });
    expect(await readCleaning(owner, cleaning.id)).toMatchObject({ status: 'accepted', proposedStart: null });
  });

  test.each([
    ['2027-03-01', '08:59', 'cleanings.inPast'],
    ['2027-03-10', '10:59', 'cleanings.beforeCheckout'],
    ['2027-03-10', '11:00', 'cleanings.sameTime'],
    ['2072-03-11', '09:00', 'cleanings.tooFar'],
    ['0027-03-11', '09:00', 'cleanings.badYear'],
  ])('for %s at %s is refused with %s', async (day, time, code) => {
    const { cleaner, property } = await anOffer(backend);
    const id = await addCheckout(backend, property.id, '2027-03-10');
    await expect(propose(cleaner, id, day, time)).rejects.toMatchObject({ code });
  });

  test('is read on the property’s clock', async () => {
    const { owner, cleaner, addProperty } = await anOffer(backend);
    const bach = await addProperty({ timeZone: 'Pacific/Auckland', defaultCleanerId: cleaner.membershipId });
    const { id } = await addCleaning(owner, bach.id);
    await propose(cleaner, id, '2027-03-11', '09:00');
    expect(await decide(owner, id, 'approve')).toMatchObject({
      day: '2027-03-11',
      scheduledStart: '2027-03-10T20:00:00.000Z',
    });
  });
});

describe('declining', () => {
  test('passes the job down the backups in order, and then to "Needs a cleaner"', async () => {
    const { owner, cleaner, property, cleaning, addCleaner, setCleaners } = await aJob(backend);
    const [marek, ana] = [await addCleaner({ name: 'Marek' }), await addCleaner({ name: 'Ana' })];
    await setCleaners(property.id, cleaner.membershipId, [ana.membershipId, marek.membershipId]);

    await decline(cleaner, cleaning.id, 'I am ill.');
    expect(await readCleaning(owner, cleaning.id)).toMatchObject({
      status: 'pending',
      cleaner: { name: 'Ana' },
    });
    await decline(ana, cleaning.id);
    await decline(marek, cleaning.id);

    const { history, ...detail } = await readCleaning(owner, cleaning.id);
    expect(detail).toMatchObject({ status: 'pending', cleaner: null, answerBy: null });
    expect(history.find(({ kind }) => kind === 'handed_back')?.details).toEqual({ note: 'I am ill.' });
    expect(await toldTo(owner)).toEqual(['accepted', 'handedBack', 'declined', 'declined', 'needsCleaner']);
    await expect(readOffer(cleaner, cleaning.id)).rejects.toMatchObject({ code: 'cleanings.notYours' });
  });
});

test('a series is declined or accepted once, apart from a date that was moved', async () => {
  const { owner, addCleaner, addProperty, setCleaners, organisationId } = await aHost(backend);
  const [ines, marek, office] = [
    await addCleaner(),
    await addCleaner({ name: 'Marek' }),
    await addProperty(),
  ];
  await setCleaners(office.id, ines.membershipId, [marek.membershipId]);
  await owner.call(calls.createSeries, {
    params: { propertyId: office.id },
    body: { day: '2027-03-02', time: '18:00', recurrence: { every: 'week', interval: 1, weekdays: [2] } },
  });
  const query = { from: '2027-03-02', to: '2027-03-23' };
  const dates = async () =>
    (await owner.call(calls.listSchedule, { params: { organisationId }, query })).cleanings;
  const [first, second, third] = await dates();
  await owner.call(calls.rescheduleCleaning, {
    params: { cleaningId: second.id },
    body: { day: second.day, time: '19:00' },
  });

  await decline(ines, first.id);
  await accept(marek, first.id);
  await decline(marek, third.id);

  expect((await dates()).map(({ status, cleaner }) => [status, cleaner?.name])).toEqual([
    ['accepted', 'Marek'],
    ['pending', 'Inês Carvalho'],
    ['pending', undefined],
    ['accepted', 'Marek'],
  ]);
});

import { describe, expect, test } from 'vitest';

import type { Checkout } from '@/contract/cleanings/commands';
import type { Cleaning } from '@/contract/cleanings/state';

import { apply, checkoutOn, created, march, SCENE, told } from './support';

const sync = (cleaning: Cleaning, facts: Partial<Checkout> = {}, day = '2027-03-10', now = SCENE.now) =>
  apply(cleaning, null, { type: 'followCheckout', checkout: checkoutOn(day, facts) }, { now });

const pending = created().cleaning;
const accepted = apply(pending, 'ines', { type: 'accept' }).cleaning;

function agreedFor(start: Date, facts: Partial<Checkout> = {}) {
  const proposed = apply(created(facts).cleaning, 'ines', { type: 'propose', start, note: '' }).cleaning;
  return apply(proposed, 'olivia', { type: 'approve' }).cleaning;
}

describe('a new cleaning', () => {
  const at = (property: Partial<typeof SCENE.property>) => ({ property: { ...SCENE.property, ...property } });

  test('skips whoever is off that day', () => {
    const outcome = created(
      {},
      { backupIds: ['ana', 'marek'], isOff: (id, day) => id !== 'marek' && day === '2027-03-10' },
    );
    expect(told(outcome)).toEqual(['marek: offered']);
  });

  test('needs a cleaner where there is no default', () => {
    expect(told(created({}, at({ defaultCleanerId: null })))).toEqual(['organisers: needsCleaner']);
  });

  test('is accepted at once for somebody who made themselves the default', () => {
    expect(created({}, at({ defaultSelfChosen: true })).cleaning).toMatchObject({
      status: 'accepted',
      selfAssigned: true,
    });
  });
});

describe('sync', () => {
  test('changes nothing when the calendar says the same', () => {
    expect([pending, accepted, agreedFor(march(12, '09:00'))].map((job) => sync(job).changed)).toEqual([
      false,
      false,
      false,
    ]);
  });

  test('moves an agreed cleaning with its checkout, as a new offer', () => {
    const outcome = sync(agreedFor(march(11, '09:00')), {}, '2027-03-14');
    expect(outcome.cleaning).toMatchObject({
      status: 'pending',
      scheduledStart: march(14, '11:00'),
      windowEnd: march(14, '23:59'),
      movedFrom: march(11, '09:00'),
    });
    expect(told(outcome)).toEqual(['ines: moved']);
  });

  test('offers a moved cleaning again to the cleaner who declined its old day', () => {
    const declined = apply(pending, 'ines', { type: 'decline', note: '' }).cleaning;
    expect(told(sync(declined, {}, '2027-03-14'))).toEqual(['ines: offered']);
  });

  test('follows a later checkout time, and an earlier one only while no time is agreed', () => {
    const startAfter = (job: Cleaning, time: string) =>
      sync(job, { checkoutAt: march(10, time) }).cleaning.scheduledStart;
    expect(startAfter(accepted, '13:00')).toEqual(march(10, '13:00'));
    expect(startAfter(agreedFor(march(10, '14:00')), '13:00')).toEqual(march(10, '14:00'));
    expect(startAfter(pending, '09:00')).toEqual(march(10, '09:00'));
    expect(startAfter(accepted, '09:00')).toEqual(march(10, '11:00'));
  });

  test('narrows the window quietly while the cleaning still fits', () => {
    const outcome = sync(accepted, { nextArrival: march(10, '13:00') });
    expect(outcome.cleaning).toMatchObject({
      status: 'accepted',
      version: accepted.version,
      windowEnd: march(10, '13:00'),
    });
    expect(told(outcome)).toEqual([]);
  });

  test('returns an agreed cleaning to checkout time for a new arrival, and tells both sides', () => {
    const outcome = sync(agreedFor(march(11, '09:00')), { nextArrival: march(10, '16:00') });
    expect(outcome.cleaning).toMatchObject({ status: 'pending', scheduledStart: march(10, '11:00') });
    expect(told(outcome)).toEqual(['ines: movedForArrival', 'organisers: arrivalConflict']);
  });

  test('returns it to now, and not to a day that is over', () => {
    const outcome = sync(
      agreedFor(march(13, '09:00')),
      { nextArrival: march(11, '16:00') },
      '2027-03-10',
      march(11, '09:50'),
    );
    expect(outcome.cleaning.scheduledStart).toEqual(march(11, '10:00'));
  });

  test('keeps a late time that was approved knowing of the arrival', () => {
    const nextArrival = march(10, '16:00');
    expect(sync(agreedFor(march(10, '15:00'), { nextArrival }), { nextArrival }).changed).toBe(false);
  });

  test('takes the booking’s facts, except those set by hand', () => {
    const edited = apply(accepted, 'olivia', { type: 'edit', guests: 3, pet: true, baby: false }).cleaning;
    const outcome = sync(edited, { guests: 2, pet: false, baby: true });
    expect(outcome.cleaning).toMatchObject({
      status: 'accepted',
      guests: 3,
      guestsEstimated: false,
      pet: true,
      baby: true,
    });
    expect(told(outcome)).toEqual(['ines: edited']);
  });

  test('does not revive what an organiser cancelled', () => {
    const cancelled = apply(accepted, 'olivia', { type: 'cancel', reason: 'organiser' }).cleaning;
    expect(apply(cancelled, null, { type: 'revive', checkout: checkoutOn('2027-03-10') }).changed).toBe(
      false,
    );
  });
});

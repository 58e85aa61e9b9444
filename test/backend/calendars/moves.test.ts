import { describe, expect, test } from 'vitest';

import * as calls from '@/contract/calls';

import { blocked, booked, ics, march } from '../../support/calendars';
import { accept, decide, propose } from '../../support/cleanings';
import { rentalsForFile } from './support';

const { backend, rentalWith, begin } = await rentalsForFile();

const at = (day: number, time: string) => new Date(`${march(day)}T${time}Z`);
const leavingAt = (time: string) => ics(['UID:a', 'DTSTART:20270305T150000', `DTEND:20270310T${time}00`]);

describe('identity', () => {
  test('a stay under a new UID with the same checkout tells nobody anything', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 5, 10, { title: 'Booked' })] });
    await accept(rental.cleaner, (await rental.live())[0].id);
    const [{ id, version }] = await rental.live();
    await rental.sync({ airbnb: [booked('b', 6, 10, { title: 'Booked' })] });
    expect(await rental.all()).toMatchObject([{ id, version, status: 'accepted' }]);
    expect(await rental.news()).toEqual([]);
  });

  test('a block does not take over a stay that left on the same dates', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 5, 10)] });
    await rental.change(10, { needsCleaning: true });
    await rental.sync({ airbnb: [blocked(5, 10)] });
    expect(await rental.days()).toEqual([]);
  });

  test('stays that all share one UID each keep their cleaning as they come and go', async () => {
    const rental = await rentalWith({ site: [booked('x', 2, 5), booked('x', 7, 10)] });
    rental.at(5);
    await rental.sync({ site: [booked('x', 7, 11), booked('x', 14, 16)] });
    expect(await rental.days()).toEqual([5, 11, 16]);
    expect(await rental.all()).toHaveLength(3);
  });

  test('UIDs that are only positions in the list do not move a finished stay’s cleaning', async () => {
    const rental = await rentalWith({ site: [booked('1', 2, 5), booked('2', 7, 10)] });
    rental.at(5);
    await rental.sync({ site: [booked('1', 7, 10)] });
    expect(await rental.days()).toEqual([5, 10]);
    expect(await rental.news()).toEqual([]);
  });

  test('a reservation that is put off on its checkout day takes its cleaning along', async () => {
    const rental = await rentalWith({ airbnb: [booked('a1b2c3', 4, 5)] });
    rental.at(5);
    await rental.sync({ airbnb: [booked('a1b2c3', 11, 12)] });
    expect([await rental.days(), await rental.questions()]).toEqual([[12], ['leftEarly 5']]);
  });

  test('one sync is one message, however many jobs it brings', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 2, 5), booked('b', 5, 8), booked('c', 9, 12)] });
    await backend.runJobs();
    expect(rental.texts()).toEqual([expect.stringContaining('3 new jobs')]);
  });
});

describe('moves', () => {
  test('the same cleaning moves, returns to pending and re-notifies', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 5, 10)] });
    const [{ id, cleanerId }] = await rental.live();
    await accept(rental.cleaner, id);
    await rental.sync({ airbnb: [booked('a', 5, 12)] });
    expect(await rental.all()).toMatchObject([
      { id, cleanerId, status: 'pending', scheduledStart: at(12, '11:00') },
    ]);
    expect(await rental.news()).toEqual(['moved']);
  });

  test('a day that another calendar still supports keeps its cleaning, which merges once that follows', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 5, 10)], site: [booked('b', 5, 10)] });
    await rental.sync({ airbnb: [booked('a', 5, 12)] });
    expect(await rental.days()).toEqual([10, 12]);
    await rental.sync({ site: [booked('b', 5, 12)] });
    expect(await rental.all()).toMatchObject([
      { cancelReason: 'merged' },
      { day: march(12), status: 'pending' },
    ]);
  });

  test('a cleaning moves onto a day whose own was cancelled', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 5, 10), booked('b', 10, 12)] });
    const [{ id }] = await rental.live();
    await rental.sync({ airbnb: [booked('a', 5, 10)] });
    await rental.sync({ airbnb: [booked('a', 5, 12)] });
    expect(await rental.live()).toMatchObject([{ id, day: march(12) }]);
  });

  test('a stated checkout time moves an accepted cleaning only when it passes its start', async () => {
    const rental = await rentalWith({ site: leavingAt('1000') });
    await accept(rental.cleaner, (await rental.live())[0].id);
    await rental.sync({ site: leavingAt('0900') });
    expect(await rental.all()).toMatchObject([{ status: 'accepted', scheduledStart: at(10, '10:00') }]);
    await rental.sync({ site: leavingAt('1300') });
    expect(await rental.all()).toMatchObject([{ status: 'pending', scheduledStart: at(10, '13:00') }]);
  });

  test('a cleaning that has started stays, and the new day gets its own', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 5, 10)] });
    rental.at(10, '11:00');
    await begin((await rental.live())[0]);
    const [started] = await rental.live();
    await rental.sync({ airbnb: [booked('a', 5, 12)] });
    expect(await rental.all()).toMatchObject([{ ...started, status: 'in_progress' }, { day: march(12) }]);
  });

  test('cleanings follow a new checkout time of the property', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 5, 10)] });
    await rental.owner.call(calls.editProperty, { params: rental.params, body: { checkoutTime: '12:30' } });
    expect(await rental.all()).toMatchObject([{ scheduledStart: at(10, '12:30') }]);
  });
});

describe('windows', () => {
  test('a window ends at the next check-in of any calendar, or else with the day, and tells nobody', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 5, 10), blocked(10, 11)] });
    const windowEnd = async () => (await rental.live())[0].windowEnd;
    expect(await windowEnd()).toEqual(at(10, '23:59'));
    await rental.sync({ vrbo: [booked('b', 12, 15)] });
    expect(await windowEnd()).toEqual(at(12, '16:00'));
    await rental.news();
    await rental.sync({ vrbo: ics(['UID:b', 'DTSTART:20270310T143000', 'DTEND:20270315T110000']) });
    expect(await windowEnd()).toEqual(at(10, '14:30'));
    expect(await rental.news()).toEqual([]);
  });

  test('an agreed time stands until a new arrival comes before its end, and then both sides are told', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 5, 10)] });
    const [{ id }] = await rental.live();
    await propose(rental.cleaner, id, march(11), '09:00');
    await decide(rental.owner, id, 'approve');
    await rental.sync({ vrbo: [booked('b', 11, 15)] });
    expect((await rental.live())[0]).toMatchObject({ status: 'accepted', scheduledStart: at(11, '09:00') });

    await rental.sync({ vrbo: [booked('b', 10, 15)] });
    expect((await rental.live())[0]).toMatchObject({
      id,
      status: 'pending',
      scheduledStart: at(10, '11:00'),
    });
    expect(await rental.news()).toContain('movedForArrival');
    expect(await rental.news(rental.owner)).toContain('arrivalConflict');
  });
});

describe('what people decided', () => {
  test('unknown guests are the property’s maximum, as an estimate', async () => {
    const rental = await rentalWith({ airbnb: [booked('a1b2c3', 5, 10)] });
    const shown = { guests: 4, guestsEstimated: true, reservationCode: 'HMA1B2C3' };
    expect(await rental.all()).toMatchObject([shown]);
    expect((await rental.month()).entries).toMatchObject([shown]);
  });

  test('guests and a pet set by hand outlast the feed’s, while the rest follows it', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 5, 10, { details: ['Guests: 2'] })] });
    await rental.change(10, { guests: 3, pet: true });
    expect(await rental.news()).toEqual(['edited']);
    await rental.sync({ airbnb: [booked('a', 5, 12, { details: ['Guests: 1', 'Pets: 0', 'Infants: 1'] })] });
    expect(await rental.all()).toMatchObject([{ guests: 3, guestsEstimated: false, pet: true, baby: true }]);
  });

  test('a block switched to a cleaning, and a stay to none, stay so as their dates change', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 5, 10), blocked(14, 16)] });
    await rental.change(10, { needsCleaning: false });
    await rental.change(16, { needsCleaning: true, guests: 2 });
    expect(await rental.live()).toMatchObject([{ day: march(16), guests: 2 }]);
    await rental.sync({ airbnb: [booked('a', 5, 11), blocked(14, 17)] });
    expect(await rental.days()).toEqual([17]);
  });

  test('a cleaning that an organiser moved stays there', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 5, 10)] });
    await rental.move((await rental.live())[0].id, march(11), '14:00');
    await rental.sync({ airbnb: [booked('a', 4, 10), booked('b', 20, 22)] });
    expect(await rental.days()).toEqual([11, 22]);
  });

  test('one that an organiser cancelled stays cancelled until its entry is switched on again', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 5, 10)] });
    const [{ id }] = await rental.live();
    await rental.cancel(id);
    await rental.sync({ airbnb: [booked('a', 4, 10)], site: [booked('b', 4, 10)] });
    expect(await rental.days()).toEqual([]);
    await rental.change(10, { needsCleaning: true });
    expect(await rental.all()).toMatchObject([{ id, status: 'pending' }]);
  });

  test('other guests who later take those dates get a cleaning all the same', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 5, 10)] });
    await rental.cancel((await rental.live())[0].id);
    await rental.sync({ airbnb: [] });
    await rental.sync({ airbnb: [booked('b', 5, 10)] });
    expect(await rental.days()).toEqual([10]);
  });
});

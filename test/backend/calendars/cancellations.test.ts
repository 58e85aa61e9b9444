import { describe, expect, test } from 'vitest';

import * as calls from '@/contract/calls';

import { blocked, booked, ics, march } from '../../support/calendars';
import { accept } from '../../support/cleanings';
import { rentalsForFile } from './support';

const { rentalWith, begin } = await rentalsForFile();

const LATER = booked('later', 20, 24);
const withStatus = (status: string) =>
  ics(['UID:a', 'DTSTART:20270305', 'DTEND:20270310', `STATUS:${status}`]);

describe('a stay that goes', () => {
  test('is cancelled, and revives the same cleaning as pending when it returns, on whatever dates', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 5, 10)] });
    const [{ id }] = await rental.live();
    await accept(rental.cleaner, id);
    await rental.sync({ airbnb: [] });
    expect(await rental.news()).toEqual(['cancelled']);
    expect(await rental.questions()).toEqual([]);
    await rental.sync({ airbnb: [booked('a', 5, 11)] });
    expect(await rental.all()).toMatchObject([{ id, status: 'pending', day: march(11) }]);
    expect(await rental.news()).toEqual(['offered']);
  });

  test('on checkout day keeps its cleaning, even if a block takes its place', async () => {
    const rental = await rentalWith({ vrbo: [booked('a', 5, 10)] });
    rental.at(10, '00:10');
    await rental.sync({ vrbo: [booked('a', 5, 10, { title: 'Blocked' })] });
    expect(await rental.days()).toEqual([10]);
  });

  test('marked cancelled is cancelled even on checkout day, and the organiser is asked', async () => {
    const rental = await rentalWith({ site: withStatus('CONFIRMED') });
    rental.at(10);
    await rental.sync({ site: withStatus('CANCELLED') });
    expect(await rental.days()).toEqual([]);
    expect(await rental.questions()).toEqual(['leftEarly 10']);
  });

  test('marked cancelled leaves a cleaning in progress alone', async () => {
    const rental = await rentalWith({ site: withStatus('CONFIRMED') });
    rental.at(10, '11:00');
    await begin((await rental.live())[0]);
    await rental.sync({ site: withStatus('CANCELLED') });
    expect(await rental.all()).toMatchObject([{ status: 'in_progress' }]);
    expect(await rental.questions()).toEqual([]);
  });

  test('back to tentative loses its cleaning until it is confirmed', async () => {
    const rental = await rentalWith({ site: withStatus('CONFIRMED') });
    await rental.sync({ site: withStatus('TENTATIVE') });
    expect(await rental.days()).toEqual([]);
    await rental.sync({ site: withStatus('CONFIRMED') });
    expect(await rental.days()).toEqual([10]);
  });
});

describe('guests who had arrived', () => {
  async function cutShort(feed = [LATER]) {
    const rental = await rentalWith({ airbnb: [booked('a', 5, 10, { details: ['Pets: 1'] }), LATER] });
    rental.at(7, '10:05');
    await rental.sync({ airbnb: feed });
    return rental;
  }

  test('raise one question, and a yes makes a cleaning now', async () => {
    const rental = await cutShort();
    await rental.sync({ airbnb: [LATER] });
    expect(await rental.news(rental.owner)).toEqual(['stayCutShort']);
    await rental.answer(true);
    await rental.sync({ airbnb: [LATER] });
    expect((await rental.live())[0]).toMatchObject({
      scheduledStart: new Date('2027-03-07T11:15Z'),
      pet: true,
    });
    expect(await rental.questions()).toEqual([]);
  });

  test('need none on a no, and a second answer is refused', async () => {
    const rental = await cutShort();
    const [{ id: questionId }] = (await rental.tab()).questions;
    await rental.answer(false);
    await expect(
      rental.owner.call(calls.answerCalendarQuestion, {
        params: { questionId },
        body: { needsCleaning: true },
      }),
    ).rejects.toMatchObject({ code: 'calendars.alreadySettled' });
    expect(await rental.days()).toEqual([24]);
  });

  test('are no longer asked about once their stay returns', async () => {
    const rental = await cutShort();
    await rental.sync({ airbnb: [booked('a', 5, 10), LATER] });
    expect(await rental.questions()).toEqual([]);
  });

  test.each([
    ['their checkout moves into the past', booked('a', 5, 6)],
    ['their stay turns into a block', booked('a', 5, 10, { title: 'Blocked' })],
  ])('are asked about when %s', async (_, changed) => {
    const rental = await cutShort([changed, LATER]);
    await rental.sync({ airbnb: [changed, LATER] });
    expect(await rental.questions()).toEqual(['leftEarly 7']);
  });
});

describe('a suddenly empty feed', () => {
  async function emptiedTwice() {
    const rental = await rentalWith({ airbnb: [booked('a', 5, 10), LATER] });
    await rental.sync({ airbnb: [] });
    expect([await rental.errors(), await rental.questions()]).toEqual([['suddenlyEmpty'], []]);
    await rental.sync({ airbnb: [] });
    return rental;
  }

  test('is asked about at the second poll, and cancels on the organiser’s word', async () => {
    const rental = await emptiedTwice();
    expect(await rental.news(rental.owner)).toEqual(['calendarEmpty']);
    expect(await rental.days()).toEqual([10, 24]);
    await rental.answer(false);
    await rental.sync({ airbnb: [] });
    expect([await rental.days(), await rental.errors()]).toEqual([[], []]);
  });

  test('cancels nothing without it, even when only one stay is left ahead', async () => {
    const rental = await emptiedTwice();
    await rental.answer(true);
    rental.at(12);
    await rental.sync({ airbnb: [] });
    expect([await rental.days(), await rental.questions()]).toEqual([[10, 24], []]);
  });

  test('is forgotten when the stays return', async () => {
    const rental = await emptiedTwice();
    await rental.sync({ airbnb: [booked('a', 5, 10), LATER] });
    expect([await rental.errors(), await rental.questions(), await rental.news()]).toEqual([[], [], []]);
  });

  test.each([
    ['not yet begun', 4, [], []],
    ['that begins today', 5, [], []],
    ['begun before today', 6, [10], ['suddenlyEmpty']],
    ['that ends today', 10, [10], []],
  ])('that held one stay %s', async (_, today, days, errors) => {
    const rental = await rentalWith({ airbnb: [booked('a', 5, 10), blocked(12, 14)] });
    rental.at(today);
    await rental.sync({ airbnb: [] });
    expect([await rental.days(), await rental.errors()]).toEqual([days, errors]);
  });
});

test('an event whose dates turn unreadable keeps its cleaning, and the rest of the feed goes on', async () => {
  const rental = await rentalWith({ site: withStatus('CONFIRMED') });
  await rental.sync({
    site: ics(
      ['UID:a', 'DTSTART:20270305', 'DTEND:20270231'],
      ['UID:b', 'DTSTART:20270312', 'DTEND:20270314'],
    ),
  });
  expect(await rental.days()).toEqual([10, 14]);
  expect((await rental.tab()).calendars).toMatchObject([{ unreadable: 1, lastError: null }]);
});

test('a repeating event’s cleanings follow a moved occurrence, and outlast a rule that turns unreadable', async () => {
  const weekends = (rule: string) => ['UID:a', 'DTSTART:20270305', 'DTEND:20270307', `RRULE:${rule}`];
  const twice = weekends('FREQ=WEEKLY;COUNT=2');
  const moved = ['UID:a', 'RECURRENCE-ID:20270312', 'DTSTART:20270313', 'DTEND:20270315'];
  const rental = await rentalWith({ site: ics(twice) });
  await rental.sync({ site: ics(twice, moved) });
  await rental.sync({ site: ics(weekends('FREQ=SOMETIMES'), moved) });
  expect([await rental.days(), await rental.news()]).toEqual([[7, 15], ['moved']]);
});

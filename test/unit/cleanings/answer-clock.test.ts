import { expect, test } from 'vitest';

import { offerClock, quietUntil } from '@/contract/cleanings/answer-clock';
import { atLocalTime, localDateTime } from '@/contract/time';

import { apply, created, march, told } from './support';

const ZONES = ['Europe/Lisbon', 'America/Los_Angeles', 'Asia/Kathmandu'];

const at = (local: string, zone: string) => atLocalTime(`2027-${local.slice(0, 5)}`, local.slice(6), zone);
const read = (moment: Date, zone: string) => localDateTime(moment, zone).slice(5).replace('T', ' ');

test.each([
  // What it shows, offered, the job's start, reminder, answer by.
  ['30 minutes within 6 hours', '03-01 09:00', '03-01 15:00', '03-01 09:15', '03-01 09:30'],
  ['2 hours beyond 6 hours', '03-01 09:00', '03-01 15:01', '03-01 10:00', '03-01 11:00'],
  ['2 hours within 48 hours', '03-01 09:00', '03-03 09:00', '03-01 10:00', '03-01 11:00'],
  ['24 waking hours beyond', '03-01 09:00', '03-03 09:01', '03-01 21:00', '03-02 19:00'],
  ['a stop for the night', '03-01 20:30', '03-02 15:00', '03-02 07:30', '03-02 08:30'],
  ['a start in the morning', '03-02 02:00', '03-02 15:00', '03-02 08:00', '03-02 09:00'],
  ['a start 14 days before', '03-01 09:00', '05-20 11:00', '05-07 09:00', '05-07 21:00'],
  ['no longer than until an early job', '03-01 22:00', '03-02 08:00', '03-02 07:00', '03-02 08:00'],
  ['the same over a clock change', '03-27 12:00', '04-02 11:00', '03-28 10:00', '03-29 08:00'],
])('the answer-by clock gives %s', (_, offered, start, remindAt, answerBy) => {
  for (const zone of ZONES) {
    const clock = offerClock(at(offered, zone), at(start, zone), zone);
    expect([read(clock.remindAt, zone), read(clock.answerBy, zone)]).toEqual([remindAt, answerBy]);
  }
});

test('the clock stands still while a proposal waits, even one that is changed', () => {
  const { cleaning } = created();
  const proposeAt = (job: typeof cleaning, time: string, start: Date) =>
    apply(job, 'ines', { type: 'propose', start, note: '' }, { now: march(1, time) }).cleaning;
  const proposed = proposeAt(proposeAt(cleaning, '10:00', march(11, '09:00')), '15:00', march(12, '09:00'));
  const withdrawn = apply(proposed, 'ines', { type: 'withdraw' }, { now: march(4, '10:00') }).cleaning;

  expect(cleaning.answerBy).toEqual(march(2, '19:00'));
  expect(withdrawn.answerBy).toEqual(march(5, '19:00'));
});

test('a cleaner is reminded once when halfway falls on the evening before', () => {
  const { cleaning } = created({}, { now: march(9, '17:00') });
  const outcome = apply(cleaning, null, { type: 'ringAlarms' }, { now: march(9, '18:00') });
  expect(told(outcome)).toEqual(['ines: offerReminder', 'organisers: notAcceptedTomorrow']);
});

test('with no guests booked, a missing check-in is reported that evening', () => {
  const morning = { now: march(10, '08:00') };
  const { cleaning } = apply(created({}, morning).cleaning, 'ines', { type: 'accept' }, morning);
  expect(cleaning.dueAt).toEqual(march(10, '20:00'));
  expect(told(apply(cleaning, null, { type: 'ringAlarms' }, { now: march(10, '20:00') }))).toEqual([
    'organisers: noCheckIn',
  ]);
});

test('quiet hours run from 21:00 to 07:00', () => {
  const moments = [march(1, '20:59'), march(1, '21:00'), march(2, '06:59'), march(2, '07:00')];
  const morning = march(2, '07:00');
  expect(moments.map((now) => quietUntil(now, 'Europe/Lisbon'))).toEqual([
    undefined,
    morning,
    morning,
    undefined,
  ]);
});

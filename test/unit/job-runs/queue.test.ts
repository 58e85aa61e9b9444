import { describe, expect, test } from 'vitest';

import { actionShape } from '@/contract/job-runs/actions';
import { asSent, type Entry, nextParcels, withResults, withUploaded } from '@/store/job-queue/entries';

let order = 0;
const action = (id: string, type: string, more = {}) => ({
  id,
  cleaningId: 'loft',
  order: ++order,
  work: { type },
  madeAt: 0,
  offline: true,
  ...more,
});
const upload = (id: string, more = {}) => ({
  id,
  cleaningId: 'loft',
  order: ++order,
  kind: 'photo',
  taskId: null,
  required: false,
  file: {},
  ...more,
});
const refusal = { code: 'media.notMedia', values: {}, message: '' };

const sentNext = (entries: Entry[], failures = {}) =>
  nextParcels(entries, new Map(Object.entries(failures))).map((parcel) =>
    'upload' in parcel ? parcel.upload.id : parcel.actions.map(({ id }) => id),
  );

describe('what is sent next', () => {
  test('each job’s actions go together and in order', () => {
    const entries = [action('a', 'tick'), action('b', 'tick', { cleaningId: 'flat' }), action('c', 'finish')];
    expect(sentNext(entries)).toEqual([['a', 'c'], ['b']]);
  });

  test('a photo waits for its own job’s check-in only', () => {
    const entries = [action('in', 'checkIn'), upload('here'), upload('there', { cleaningId: 'flat' })];
    expect(sentNext(entries)).toEqual([['in'], 'there']);
  });

  test('a video holds up no photo, and a required photo goes first', () => {
    const entries = [
      upload('video', { kind: 'video' }),
      upload('extra'),
      upload('towels', { required: true }),
    ];
    expect(sentNext(entries)).toEqual(['towels', 'video']);
  });

  test('an upload that keeps failing gives way', () => {
    expect(sentNext([upload('stuck', { required: true }), upload('next')], { stuck: 1 })).toEqual(['next']);
  });

  test('what was refused stays for the user, and holds up nothing', () => {
    const entries = [
      action('a', 'tick'),
      action('b', 'undoCheckIn'),
      upload('bad'),
      upload('good'),
      action('c', 'finish'),
    ];
    const left = withResults(entries, [
      { id: 'a', refusal: null },
      { id: 'b', refusal },
      { id: 'bad', refusal },
    ]);
    expect(left.map(({ id }) => id)).toEqual(['b', 'bad', 'good', 'c']);
    expect(sentNext(left)).toEqual([['c'], 'good']);
  });

  test('the finish waits until each task that needs a photo has one on the server', () => {
    const towels = { taskId: 'towels', required: true };
    const second = upload('second', towels);
    const entries = [
      upload('first', { ...towels, refusal }),
      second,
      action('end', 'finish'),
      action('view', 'viewCode'),
    ];
    expect(sentNext(entries)).toEqual([['view'], 'second']);
    expect(sentNext(withUploaded(entries, second))).toEqual([['end', 'view']]);
  });
});

test('an action is sent with its age, which a clock that was put back cannot make negative', () => {
  const tick = action('a', 'tick', { madeAt: 5000 });
  expect(asSent(tick, 65_000)).toEqual({ id: 'a', work: tick.work, offline: true, ageMs: 60_000 });
  expect(asSent(tick, 1000).ageMs).toBe(0);
});

test('work done while a flat battery had reset the clock is still fit to send', () => {
  const { ageMs } = asSent(
    action('a', 'tick', { madeAt: Date.parse('2010-01-01') }),
    Date.parse('2027-03-10'),
  );
  expect(actionShape.shape.ageMs.safeParse(ageMs).success).toBe(true);
});

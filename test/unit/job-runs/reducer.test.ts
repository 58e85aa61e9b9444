import fc from 'fast-check';
import { expect, test } from 'vitest';

import { withDeeds } from '@/contract/job-runs/reducer';

const accepted = {
  status: 'accepted',
  checkIn: null,
  finishedAt: null,
  score: null,
  doneTaskIds: [],
  restocks: [],
  issues: [],
};
const checkIn = { type: 'checkIn', position: null, checklist: { tasks: [], seal: '' } };
const finish = { type: 'finish', score: 4, awaitedMediaIds: [] };
const deeds = (...works) => works.map((work, index) => ({ id: String(index), work, madeAt: index * 1000 }));

const anyWork = fc.oneof(
  fc.record({ type: fc.constant('tick'), taskId: fc.constantFrom('hob', 'bed'), done: fc.boolean() }),
  fc.record({ type: fc.constant('score'), score: fc.integer({ min: 1, max: 5 }) }),
  fc.nat(9).map((quantity) => ({ type: 'restock', restocks: [{ supplyId: 'soap', quantity }] })),
  fc.constant({ type: 'issue', kind: 'low', note: 'Soap', mediaId: null }),
);

test('the screen is the same whether or not the server already has some of the queue', () => {
  const comparable = (job) => ({ ...job, doneTaskIds: job.doneTaskIds.toSorted() });
  fc.assert(
    fc.property(
      fc.array(anyWork),
      fc.boolean(),
      fc.nat(12),
      fc.nat(12),
      (works, finished, answered, lost) => {
        const all = deeds(checkIn, ...works, ...(finished ? [finish] : []));
        const onServer = withDeeds(accepted, all.slice(0, answered + lost));
        expect(comparable(withDeeds(onServer, all.slice(answered)))).toEqual(
          comparable(withDeeds(accepted, all)),
        );
      },
    ),
    { seed: 1 },
  );
});

test('unsent work does not bring a cancelled or a closed job back', () => {
  for (const status of ['cancelled', 'done']) {
    const job = { ...accepted, status };
    expect(withDeeds(job, deeds(checkIn, { type: 'tick', taskId: 'hob', done: true }, finish))).toBe(job);
  }
});

test('a check-in that is undone leaves no trace', () => {
  expect(withDeeds(accepted, deeds(checkIn, { type: 'undoCheckIn' }))).toMatchObject(accepted);
});

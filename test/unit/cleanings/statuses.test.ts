import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import type { Action } from '@/contract/cleanings/commands';
import { type Cleaning, type CleaningStatus, cleaningStatus } from '@/contract/cleanings/state';
import { after, HOUR } from '@/contract/time';

import { apply, checkoutOn, created, march, type Step, told } from './support';

const THAT_MORNING = { now: march(10, '08:00') };
const ARRIVAL = {
  at: march(10, '11:00'),
  position: null,
  distanceM: null,
  place: 'no_location',
  receivedAt: null,
} as const;

const STEPS: Record<Action, [actor: string | null, Step]> = {
  followCheckout: [null, { type: 'followCheckout', checkout: checkoutOn('2027-03-12') }],
  revive: [null, { type: 'revive', checkout: checkoutOn('2027-03-10') }],
  assign: ['olivia', { type: 'assign', cleanerId: 'marek' }],
  reschedule: ['olivia', { type: 'reschedule', start: march(11, '12:00') }],
  edit: ['olivia', { type: 'edit', guests: 2 }],
  approve: ['olivia', { type: 'approve' }],
  reject: ['olivia', { type: 'reject', note: '' }],
  cancel: ['olivia', { type: 'cancel', reason: 'organiser' }],
  restore: ['olivia', { type: 'restore' }],
  close: ['olivia', { type: 'close' }],
  offerToDefault: ['olivia', { type: 'offerToDefault' }],
  release: ['olivia', { type: 'release' }],
  followProperty: ['olivia', { type: 'followProperty', formerTimeZone: 'Europe/Paris' }],
  see: ['ines', { type: 'see' }],
  accept: ['ines', { type: 'accept' }],
  propose: ['ines', { type: 'propose', start: march(13, '09:00'), note: '' }],
  withdraw: ['ines', { type: 'withdraw' }],
  decline: ['ines', { type: 'decline', note: '' }],
  checkIn: ['ines', { type: 'checkIn', ...ARRIVAL }],
  undoCheckIn: ['ines', { type: 'undoCheckIn' }],
  finish: ['ines', { type: 'finish', at: march(10, '13:00'), conditionScore: 4, receivedAt: null }],
  ringAlarms: [null, { type: 'ringAlarms' }],
};

const run = (cleaning: Cleaning, action: Action) => apply(cleaning, ...STEPS[action], THAT_MORNING);

function cleaningIn(status: CleaningStatus, action?: Action): Cleaning {
  const pending = created({}, THAT_MORNING).cleaning;
  const accepted = run(pending, 'accept').cleaning;
  const in_progress = run(accepted, 'checkIn').cleaning;
  const reason = action === 'revive' ? 'stay_gone' : 'organiser';
  return {
    pending,
    accepted,
    in_progress,
    proposed: apply(pending, 'ines', { type: 'propose', start: march(11, '09:00'), note: '' }, THAT_MORNING)
      .cleaning,
    done: run(in_progress, 'finish').cleaning,
    cancelled: apply(pending, null, { type: 'cancel', reason }).cleaning,
  }[status];
}

// The status that each action leads to, or a dash where it is refused.
const FLOW = `
                  pending    accepted     proposed   in_progress  done  cancelled
  followCheckout  pending    pending      pending    -            -     cancelled
  revive          -          -            -          -            -     pending
  assign          pending    pending      pending    -            -     -
  reschedule      pending    pending      pending    -            -     -
  edit            pending    accepted     proposed   -            -     -
  approve         -          -            accepted   -            -     -
  reject          -          -            pending    -            -     -
  cancel          cancelled  cancelled    cancelled  -            -     -
  restore         -          -            -          -            -     pending
  close           -          -            -          done         -     -
  offerToDefault  pending    -            -          -            -     -
  release         pending    pending      pending    -            -     cancelled
  followProperty  pending    accepted     proposed   -            -     cancelled
  see             pending    -            -          -            -     -
  accept          accepted   accepted     -          -            -     -
  propose         proposed   proposed     proposed   -            -     -
  withdraw        -          -            pending    -            -     -
  decline         pending    pending      pending    -            -     -
  checkIn         -          in_progress  -          -            -     -
  undoCheckIn     -          -            -          accepted     -     -
  finish          -          -            -          done         -     -
  ringAlarms      pending    accepted     proposed   -            -     -`;

const [columns, ...rows] = FLOW.trim()
  .split('\n')
  .map((line) => line.trim().split(/ +/));
const ACTIONS = Object.keys(STEPS) as Action[];

describe.each(ACTIONS)('%s', (action) => {
  test.each(cleaningStatus.options)('on a cleaning that is %s', (status) => {
    const before = cleaningIn(status, action);
    const outcome = run(before, action);
    expect(before.status).toBe(status);
    expect(outcome.refusal ? '-' : outcome.cleaning.status).toBe(
      rows.find(([name]) => name === action)?.[columns.indexOf(status) + 1],
    );
  });
});

test.each(ACTIONS.filter((action) => STEPS[action][0] === 'ines'))(
  'only the job’s own cleaner can %s',
  (action) => {
    for (const status of cleaningStatus.options) {
      expect(apply(cleaningIn(status), 'marek', STEPS[action][1]).refusal).toBe('notYours');
    }
  },
);

test('check-in opens on the job’s day at the property', () => {
  const checkInAt = (at: Date) =>
    apply(cleaningIn('accepted'), 'ines', { type: 'checkIn', ...ARRIVAL, at }).refusal;
  expect(
    [march(9, '23:59'), march(10, '00:00'), march(10, '23:59'), march(11, '00:00')].map(checkInAt),
  ).toEqual(['notToday', undefined, undefined, 'notToday']);
});

test('whatever is done in whatever order, a cleaning stays whole and silence is never acceptance', () => {
  const moves = fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(30)), { minLength: 10, maxLength: 40 });
  const holds = fc.property(moves, (story) => {
    let now = march(6, '09:00');
    let { cleaning } = created({}, { now });
    for (const [action, hours] of story) {
      now = after(now, hours * HOUR);
      const [role, step] = STEPS[action];
      const before = Object.freeze(cleaning);
      const outcome = apply(before, role === 'ines' ? before.cleanerId : role, step, {
        now,
        backupIds: ['ana'],
      });
      ({ cleaning } = outcome);

      expect(cleaning.proposedStart !== null).toBe(cleaning.status === 'proposed');
      if (!outcome.changed) expect([cleaning, outcome.events, told(outcome)]).toEqual([before, [], []]);
      if (before.status === 'done') expect(outcome.changed).toBe(false);
      if (!cleaning.cleanerId) expect(['pending', 'cancelled']).toContain(cleaning.status);
      if (cleaning.status === 'pending') expect(cleaning.answerBy !== null).toBe(cleaning.cleanerId !== null);
      if (before.status === 'pending' && cleaning.status === 'accepted') expect(action).toBe('accept');
      if (action === 'ringAlarms' && cleaning.dueAt) expect(cleaning.dueAt > now).toBe(true);
    }
  });
  fc.assert(holds, { seed: 4, numRuns: 200 });
});

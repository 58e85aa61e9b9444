import { and, eq, sql } from 'drizzle-orm';

import type { CallResponse } from '@/contract/call';
import type * as calls from '@/contract/calls';
import type { Action, ActionResult, Work } from '@/contract/job-runs/actions';
import { changesStatus } from '@/contract/job-runs/reducer';
import { after, MINUTE } from '@/contract/time';

import { requireSender, type Sender } from '../access/senders';
import { loadCleaning } from '../cleanings/load';
import { lockCleaning } from '../cleanings/lock';
import { among, prepared } from '../database/prepared';
import { jobActions } from '../database/schema/job-runs';
import { logOfflineView } from '../entry-codes/log';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Viewer } from '../platform/viewer';
import { recordRestocks } from '../supplies/restocks';
import { keepLateWork } from './addenda';
import { reportIssue } from './issues';
import { revisionOf } from './records';
import { checkIn, type Dating, finish, tick, undoCheckIn, updateRun } from './run';
import { showOrganisers } from './tell-organisers';

interface Deed extends Dating {
  id: string;
  work: Exclude<Work, { type: 'viewCode' }>;
}

const selectTaken = prepared((db) =>
  db
    .select({ id: jobActions.id })
    .from(jobActions)
    .where(and(eq(jobActions.cleaningId, sql.placeholder('cleaningId')), among(jobActions.id, 'ids')))
    .prepare('actions_taken'),
);

const insertTaken = prepared((db) =>
  db
    .insert(jobActions)
    .select(sql`select ${sql.placeholder('cleaningId')}::uuid, unnest(${sql.placeholder('ids')}::uuid[])`)
    .onConflictDoNothing()
    .prepare('take_actions'),
);

function datingOf({ ageMs, offline }: Action, now: Date): Dating {
  // A phone can take a dead signal for a live one, and then only the wait shows it.
  return { at: after(now, -ageMs), receivedAt: offline || ageMs > MINUTE ? now : null };
}

async function record(tx: Transaction, sender: Sender, { id, work, ...dating }: Deed): Promise<void> {
  const { cleaning } = sender;
  if (cleaning.status !== 'in_progress') {
    if (work.type !== 'checkIn') throw new Refusal(409, 'cleanings.notStarted');
    return checkIn(tx, sender, work, dating);
  }
  switch (work.type) {
    // From a second phone: the first check-in stands.
    case 'checkIn':
      return;
    case 'undoCheckIn':
      return undoCheckIn(tx, sender);
    case 'tick':
      return tick(tx, cleaning.id, work);
    case 'score':
      return updateRun(tx, cleaning.id, { score: work.score });
    case 'restock':
      return recordRestocks(tx, cleaning, work.restocks);
    case 'issue':
      return reportIssue(tx, sender, { ...work, id, reportedAt: dating.at, late: false });
    case 'finish':
      return finish(tx, sender, work, dating);
  }
}

/** Records a deed in the job, or else in an addendum. Every refusal comes before anything is written. */
async function takeIn(tx: Transaction, sender: Sender, deed: Deed): Promise<{ late: boolean }> {
  const { status, incomplete } = sender.cleaning;
  const finishedAlready = sender.hasJob && status === 'done' && !incomplete;
  if (finishedAlready && deed.work.type === 'finish') return { late: false };
  if (sender.hasJob && status !== 'done' && status !== 'cancelled') {
    try {
      await record(tx, sender, deed);
      return { late: false };
    } catch (error) {
      // The job was moved while the phone had no signal, so the work was done for a job that never started.
      const missedItsStart = error instanceof Refusal && status !== 'in_progress' && deed.receivedAt;
      if (!missedItsStart) throw error;
    }
  }
  const { id, work, at } = deed;
  if (work.type === 'issue') await reportIssue(tx, sender, { ...work, id, reportedAt: at, late: true });
  await keepLateWork(tx, sender, work, at);
  return { late: true };
}

async function resultOf(tx: Transaction, sender: Sender, action: Action): Promise<ActionResult> {
  const { id, work } = action;
  const dating = datingOf(action, tx.now);
  if (work.type === 'viewCode') {
    await logOfflineView(tx, { ...sender, viewedAt: dating.at });
    return { id, late: false, refusal: null };
  }
  try {
    return { id, ...(await takeIn(tx, sender, { id, work, ...dating })), refusal: null };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { id, late: false, refusal: error.toBody() };
  }
}

/** Takes a phone's actions in order. One that is refused holds up no other, and one seen before is passed over. */
export async function recordActions(
  tx: Transaction,
  viewer: Viewer,
  cleaningId: string,
  actions: Action[],
): Promise<CallResponse<typeof calls.recordJobActions>> {
  const sender = await requireSender(tx, viewer, await lockCleaning(tx, cleaningId));
  const earlier = await selectTaken(tx.db).execute({ cleaningId, ids: actions.map(({ id }) => id) });
  const taken = new Set(earlier.map(({ id }) => id));

  const results: ActionResult[] = [];
  for (const action of actions) {
    const { id, work } = action;
    const result = taken.has(id) ? { id, late: false, refusal: null } : await resultOf(tx, sender, action);
    results.push(result);
    if (!result.refusal) taken.add(id);
    if (changesStatus(work)) sender.cleaning = await loadCleaning(tx, cleaningId);
  }

  await insertTaken(tx.db).execute({ cleaningId, ids: [...taken] });
  showOrganisers(tx, sender.cleaning);
  return { results, revision: await revisionOf(tx, cleaningId) };
}

import { eq, sql } from 'drizzle-orm';

import type { WorkOf } from '@/contract/job-runs/actions';
import { withTick } from '@/contract/job-runs/reducer';
import { nothingRecorded, placeOfCheckIn, tasksLackingPhoto } from '@/contract/job-runs/rules';
import type { JobTask } from '@/contract/job-runs/shapes';
import { localDay } from '@/contract/time';
import { taskTitle } from '@/locales/checklist-words';
import { translatorFor } from '@/locales/translator';

import type { Sender } from '../access/senders';
import { loadUser } from '../accounts/profile';
import { markTasksDone } from '../checklists/due';
import { applyCommand, applyCommands } from '../cleanings/apply';
import { users } from '../database/schema/accounts';
import { type JobRunRow, jobRuns } from '../database/schema/job-runs';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { loadProperty } from '../properties/load';
import { tasksAsThingsStand, unsealChecklist } from './checklist';
import { describeRecord, rowsOfJob, runsByJob } from './records';

export interface Dating {
  at: Date;
  /** Set only for what was recorded without signal. */
  receivedAt: Date | null;
}

export async function updateRun(
  tx: Transaction,
  cleaningId: string,
  changes: Partial<JobRunRow>,
): Promise<void> {
  await tx.db.update(jobRuns).set(changes).where(eq(jobRuns.cleaningId, cleaningId));
}

export async function checkIn(
  tx: Transaction,
  { cleaning, membershipId }: Sender,
  { position, checklist }: WorkOf<'checkIn'>,
  dating: Dating,
): Promise<void> {
  const cleaningId = cleaning.id;
  const property = await loadProperty(tx, cleaning.propertyId);
  const offline = dating.receivedAt !== null;
  if (offline && localDay(dating.at, property.timeZone) === cleaning.day) {
    // A move within the day is a new offer, which a phone without signal never saw. Turning up answers it.
    await applyCommands(tx, [{ type: 'accept', cleaningId }], membershipId);
  }
  await applyCommand(
    tx,
    { type: 'checkIn', cleaningId, position, ...placeOfCheckIn(position, property), ...dating },
    membershipId,
  );

  const shown = offline ? unsealChecklist(tx, cleaningId, checklist) : undefined;
  const tasks = shown ?? found((await tasksAsThingsStand(tx, [cleaning])).get(cleaningId));
  await tx.db.insert(jobRuns).values({ cleaningId, tasks });
}

export async function undoCheckIn(tx: Transaction, { cleaning, membershipId }: Sender): Promise<void> {
  const rows = await rowsOfJob(tx, cleaning.id);
  if (!nothingRecorded({ ...describeRecord(tx, cleaning, rows, membershipId), restocks: rows.restocks })) {
    throw new Refusal(409, 'jobRuns.workRecorded');
  }
  await applyCommand(tx, { type: 'undoCheckIn', cleaningId: cleaning.id }, membershipId);
  await tx.db.delete(jobRuns).where(eq(jobRuns.cleaningId, cleaning.id));
}

/** A task that was deleted in the moment before check-in is not on the list, and its tick is passed over. */
export async function tick(tx: Transaction, cleaningId: string, work: WorkOf<'tick'>): Promise<void> {
  const [run] = await runsByJob(tx.db, [cleaningId]);
  if (run?.tasks.some(({ id }) => id === work.taskId)) {
    await updateRun(tx, cleaningId, { doneTaskIds: withTick(run.doneTaskIds, work) });
  }
}

async function photoMissing(tx: Transaction, userId: string, { title }: JobTask): Promise<Refusal> {
  const { language } = await loadUser(tx, userId);
  return new Refusal(409, 'jobRuns.photoMissing', { task: taskTitle(translatorFor(language), title) });
}

export async function finish(
  tx: Transaction,
  { cleaning, userId, membershipId }: Sender,
  { score, awaitedMediaIds }: WorkOf<'finish'>,
  dating: Dating,
): Promise<void> {
  const { run, media } = await rowsOfJob(tx, cleaning.id);
  const { tasks, doneTaskIds } = found(run);
  const [lacking] = tasksLackingPhoto(
    tasks,
    media.filter(({ late }) => !late),
  );
  if (lacking) throw await photoMissing(tx, userId, lacking);

  await applyCommand(
    tx,
    { type: 'finish', cleaningId: cleaning.id, conditionScore: score, ...dating },
    membershipId,
  );
  await updateRun(tx, cleaning.id, { score, awaitedMediaIds });
  // From the check-in, so that a weekly job that runs past midnight still has its weekly tasks next time.
  await markTasksDone(tx, doneTaskIds, found(cleaning.checkInAt));
  if (!cleaning.selfAssigned) {
    await tx.db
      .update(users)
      .set({ completedCount: sql`${users.completedCount} + 1` })
      .where(eq(users.id, userId));
  }
}

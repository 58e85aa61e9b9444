import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Work } from '@/contract/job-runs/actions';

import type { Sender } from '../access/senders';
import { lateWork } from '../database/schema/job-runs';
import type { Transaction } from '../platform/transaction';
import { unsealChecklist } from './checklist';
import { tellOrganisers } from './tell-organisers';

export function addendumExists(
  cleaningId: SQLWrapper | string,
  cleanerId: SQLWrapper | string,
): SQL<boolean> {
  const theirs = sql`sent.cleaning_id = ${cleaningId} and sent.cleaner_id = ${cleanerId}`;
  return sql`(exists(select from late_work sent where ${theirs})
    or exists(select from media sent where ${theirs} and sent.late))`;
}

/** Tells the organisers of somebody's first piece of late work. Call it before storing that. */
export async function announceAddendum(tx: Transaction, sender: Sender): Promise<void> {
  const { rowCount } = await tx.db.execute(
    sql`select where ${addendumExists(sender.cleaning.id, sender.membershipId)}`,
  );
  if (rowCount === 0) await tellOrganisers(tx, sender, { kind: 'addendum' });
}

export async function keepLateWork(tx: Transaction, sender: Sender, sent: Work, doneAt: Date): Promise<void> {
  const cleaningId = sender.cleaning.id;
  const cleanerId = sender.membershipId;
  const work =
    sent.type === 'checkIn' && !unsealChecklist(tx, cleaningId, sent.checklist)
      ? { ...sent, checklist: { tasks: [], seal: '' } }
      : sent;
  await announceAddendum(tx, sender);

  // The latest word on each matter replaces the earlier, so an addendum is never longer than its job.
  const matter = { type: work.type, ...(work.type === 'tick' && { taskId: work.taskId }) };
  await tx.db
    .delete(lateWork)
    .where(
      and(
        eq(lateWork.cleaningId, cleaningId),
        eq(lateWork.cleanerId, cleanerId),
        sql`${lateWork.work} @> ${JSON.stringify(matter)}`,
      ),
    );
  await tx.db.insert(lateWork).values({ cleaningId, cleanerId, work, doneAt, receivedAt: tx.now });
}

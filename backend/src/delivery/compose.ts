import { and, inArray, lte, sql } from 'drizzle-orm';

import { distinct, groupBy } from '@/contract/lists';
import { noticeKinds } from '@/contract/notices/kinds';
import type { Channel } from '@/contract/notices/settings';

import { isAnyOf } from '../database/prepared';
import { type NoticeRow, notices } from '../database/schema/notices';
import { composeMessagesJob } from '../notices/jobs';
import { type NewMessage, queueMessages } from '../notices/outbox';
import { findSettings, type Preferences } from '../notices/settings';
import { allowSms } from '../notices/sms-limit';
import type { Context } from '../platform/context';
import { enqueue } from '../platform/jobs';
import { transact, type Transaction } from '../platform/transaction';
import { noteInHistory } from './history';
import { findWaits } from './quiet-hours';
import { keepWhatIsStillTrue } from './still-true';

const NOTICES_AT_ONCE = 1000;

function channelsOf({ kind }: NoticeRow, preferences: Preferences | undefined): Channel[] {
  const { group } = noticeKinds[kind];
  return (group && preferences?.channels[group]) ?? [];
}

/** Until the transaction ends, no other process can take the same notices. */
function takeDueNotices(tx: Transaction, userIds: string[]): Promise<NoticeRow[]> {
  const due = tx.db
    .select({ id: notices.id })
    .from(notices)
    .where(and(isAnyOf(notices.userId, userIds), lte(notices.dueAt, tx.now)))
    .orderBy(notices.userId, notices.dueAt)
    .limit(NOTICES_AT_ONCE)
    .for('no key update');
  return tx.db
    .update(notices)
    .set({ dueAt: null, gatheringId: null })
    .where(inArray(notices.id, due))
    .returning();
}

/** Puts off the notices that must wait for the morning, and returns the rest. */
async function keepQuietHours(
  tx: Transaction,
  rows: NoticeRow[],
  people: Map<string, Preferences>,
): Promise<NoticeRow[]> {
  const waits = await findWaits(
    tx,
    rows.filter(({ kind, userId }) => noticeKinds[kind].reminder ?? people.get(userId)?.quietForAll),
  );
  if (waits.length === 0) return rows;
  await tx.db.execute(sql`
    update notices set due_at = wait.until
    from json_to_recordset(${JSON.stringify(waits)}::json) as wait(id uuid, until timestamptz)
    where notices.id = wait.id`);
  const waiting = new Set(waits.map(({ id }) => id));
  return rows.filter(({ id }) => !waiting.has(id));
}

/** Counts one SMS against each organisation that it speaks for, and returns the notices that may not go in it. */
async function pastSmsLimit(tx: Transaction, userId: string, rows: NoticeRow[]): Promise<NoticeRow[]> {
  const refused: NoticeRow[] = [];
  for (const id of distinct(rows.map(({ organisationId }) => organisationId))) {
    if (!(await allowSms(tx, id)))
      refused.push(...rows.filter(({ organisationId }) => organisationId === id));
  }
  if (refused.length > 0)
    await noteInHistory(tx, await keepWhatIsStillTrue(tx, userId, refused), 'sms', false);
  return refused;
}

async function messagesTo(
  tx: Transaction,
  userId: string,
  preferences: Preferences,
  rows: NoticeRow[],
): Promise<NewMessage[]> {
  const wants = (row: NoticeRow, channel: Channel): boolean => channelsOf(row, preferences).includes(channel);
  const refused = await pastSmsLimit(
    tx,
    userId,
    rows.filter((row) => wants(row, 'sms')),
  );
  const message = (channel: Channel, carries: (row: NoticeRow) => boolean): NewMessage[] => {
    const noticeIds = rows.filter(carries).map(({ id }) => id);
    return noticeIds.length > 0 ? [{ channel, userId, noticeIds }] : [];
  };
  return [
    ...message('sms', (row) => wants(row, 'sms') && !refused.includes(row)),
    ...message('email', (row) => wants(row, 'email') || (preferences.hasEmail && refused.includes(row))),
  ];
}

/** Puts all that is due for these people into one message a person and channel. */
export function composeMessages(ctx: Context, { userIds }: { userIds: string[] }): Promise<void> {
  return transact(ctx, async (tx) => {
    const due = await takeDueNotices(tx, userIds);
    if (due.length === 0) return;
    if (due.length === NOTICES_AT_ONCE) await enqueue(tx, composeMessagesJob, [{ payload: { userIds } }]);

    const people = await findSettings(tx, distinct(due.map(({ userId }) => userId)));
    const wanted = due.filter((row) => channelsOf(row, people.get(row.userId)).length > 0);
    const readyFor = groupBy(await keepQuietHours(tx, wanted, people), ({ userId }) => userId);
    const messages: NewMessage[] = [];
    for (const [userId, preferences] of people) {
      messages.push(...(await messagesTo(tx, userId, preferences, readyFor.get(userId) ?? [])));
    }
    await queueMessages(tx, messages);
  });
}

/** Picks up what waited for the morning, and what a process left behind when it died. */
export async function composeOverdue(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectDistinct({ userId: notices.userId })
    .from(notices)
    .where(lte(notices.dueAt, ctx.clock.now()));
  await enqueue(
    ctx,
    composeMessagesJob,
    due.map(({ userId }) => ({ payload: { userIds: [userId] }, key: userId })),
  );
}

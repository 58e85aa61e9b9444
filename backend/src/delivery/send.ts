import { and, eq, inArray, lte, sql } from 'drizzle-orm';

import { after, DAY, MINUTE } from '@/contract/time';

import { loadUser } from '../accounts/profile';
import { notices, outbox, type OutboxRow } from '../database/schema/notices';
import { sendMessageJob } from '../notices/jobs';
import type { Context } from '../platform/context';
import { enqueue } from '../platform/jobs';
import { transact } from '../platform/transaction';
import { noteInHistory } from './history';
import { sendInvitationSms } from './invitation';
import { writeLetter } from './letter';
import { mailContent } from './mail-content';
import { smsText } from './sms-text';
import { type CurrentNotice, keepWhatIsStillTrue } from './still-true';

/** Longer than a transport takes to time out, so that only a dead process loses its lease. */
const LEASE = 2 * MINUTE;
const FIRST_BACKOFF = 10_000;
const LONGEST_BACKOFF = 4 * MINUTE;
const GIVE_UP_AFTER = 2 * DAY;

async function lease(ctx: Context, messageId: string): Promise<OutboxRow | undefined> {
  const now = ctx.clock.now();
  const [message] = await ctx.db
    .update(outbox)
    .set({ attempts: sql`${outbox.attempts} + 1`, nextAttemptAt: after(now, LEASE) })
    .where(and(eq(outbox.id, messageId), lte(outbox.nextAttemptAt, now)))
    .returning();
  return message;
}

async function currentNotices(ctx: Context, { userId, noticeIds }: OutboxRow): Promise<CurrentNotice[]> {
  if (!userId) return [];
  const rows = await ctx.db
    .select()
    .from(notices)
    .where(inArray(notices.id, noticeIds))
    .orderBy(notices.serial);
  return keepWhatIsStillTrue(ctx, userId, rows);
}

/** Says whether there was still something to tell, and somewhere to send it. */
async function transmit(ctx: Context, message: OutboxRow, told: CurrentNotice[]): Promise<boolean> {
  const { id, channel, userId, invitationId } = message;
  if (invitationId) await sendInvitationSms(ctx, id, invitationId);
  if (!userId || told.length === 0) return false;
  const user = await loadUser(ctx, userId);
  const to = channel === 'sms' ? user.phone : user.email;
  if (!to) return false;

  const letter = await writeLetter(ctx, user, told);
  if (channel === 'sms') await ctx.sms.send({ id, to, text: smsText(letter) });
  else await ctx.mail.send({ to, ...mailContent(letter, ctx.settings.PUBLIC_URL) });
  return true;
}

function retryLater(
  ctx: Context,
  { id, channel, attempts, failed }: OutboxRow,
  told: CurrentNotice[],
): Promise<void> {
  const delay = Math.min(FIRST_BACKOFF * 2 ** (attempts - 1), LONGEST_BACKOFF);
  return transact(ctx, async (tx) => {
    await tx.db
      .update(outbox)
      .set({ failed: true, nextAttemptAt: after(tx.now, delay) })
      .where(eq(outbox.id, id));
    await enqueue(tx, sendMessageJob, [{ payload: { messageId: id }, key: id, delay }]);
    if (!failed) await noteInHistory(tx, told, channel, false);
  });
}

export async function sendMessage(ctx: Context, { messageId }: { messageId: string }): Promise<void> {
  const message = await lease(ctx, messageId);
  if (!message) return;
  const told = await currentNotices(ctx, message);
  let sent: boolean;
  try {
    sent = await transmit(ctx, message, told);
  } catch (err) {
    ctx.log.warn({ err, channel: message.channel, attempts: message.attempts }, 'message not sent');
    return retryLater(ctx, message, told);
  }
  await transact(ctx, async (tx) => {
    await tx.db.delete(outbox).where(eq(outbox.id, messageId));
    await noteInHistory(tx, told, message.channel, sent);
  });
}

/** Picks up the messages whose backoff or lease has run out. */
export async function sendOverdue(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  await ctx.db.delete(outbox).where(and(outbox.failed, lte(outbox.createdAt, after(now, -GIVE_UP_AFTER))));
  const due = await ctx.db
    .select({ messageId: outbox.id })
    .from(outbox)
    .where(lte(outbox.nextAttemptAt, now));
  await enqueue(
    ctx,
    sendMessageJob,
    due.map((payload) => ({ payload, key: payload.messageId })),
  );
}

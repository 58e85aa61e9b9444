import { and, desc, eq, getTableColumns, lt, type SQL, sql } from 'drizzle-orm';

import type { CallResponse } from '@/contract/call';
import type * as calls from '@/contract/calls';
import { messageEvent } from '@/contract/chat/events';
import type { Message, MessageInput } from '@/contract/chat/shapes';
import { distinct } from '@/contract/lists';
import { MINUTE } from '@/contract/time';

import { memberThread } from '../access/threads';
import { users } from '../database/schema/accounts';
import { chatMessages, threadReads, type ThreadRow, threads } from '../database/schema/chat';
import { dropChatNotices } from '../notices/inbox';
import { storeNotices } from '../notices/store';
import type { Context } from '../platform/context';
import { enforceRate, type Rate } from '../platform/rate-limit';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Viewer } from '../platform/viewer';
import { organiserUserIds, threadState } from './threads';

const PAGE_SIZE = 50;
const MESSAGES: Rate = { name: 'chat', limit: 60, period: MINUTE };

export function roomOf(threadId: string): string {
  return `thread:${threadId}`;
}

async function findMessages(ctx: Context, threadId: string, where: SQL | undefined): Promise<Message[]> {
  const rows = await ctx.db
    .select({ ...getTableColumns(chatMessages), senderName: users.name })
    .from(chatMessages)
    .leftJoin(users, eq(users.id, chatMessages.senderId))
    .where(and(eq(chatMessages.threadId, threadId), where))
    .orderBy(desc(chatMessages.sequence))
    .limit(PAGE_SIZE);
  return rows.map((row) => ({ ...row, sentAt: row.sentAt.toISOString() }));
}

export async function listMessages(
  ctx: Context,
  thread: ThreadRow,
  before: number | undefined,
): Promise<CallResponse<typeof calls.listMessages>> {
  const messages = await findMessages(ctx, thread.id, before ? lt(chatMessages.sequence, before) : undefined);
  const oldest = messages.at(-1)?.sequence ?? 1;
  return { messages, next: oldest > 1 ? oldest : null };
}

export async function markRead(
  tx: Transaction,
  userId: string,
  threadId: string,
  sequence: number,
): Promise<void> {
  await tx.db
    .insert(threadReads)
    .values({ threadId, userId, sequence })
    .onConflictDoUpdate({
      target: [threadReads.threadId, threadReads.userId],
      set: { sequence: sql`greatest(${threadReads.sequence}, excluded.sequence)` },
    });
  await dropChatNotices(tx, userId, threadId);
  tx.live.refresh({ userIds: [userId] }, ['chat', 'notices']);
}

/** Only those who had read everything get a notice, so that a run of messages is one. */
async function announce(tx: Transaction, thread: ThreadRow, message: Message): Promise<void> {
  const { id: threadId, organisationId } = thread;
  const userIds = distinct([thread.cleanerUserId, ...(await organiserUserIds(tx, thread))]);
  const reads = await tx.db.select().from(threadReads).where(eq(threadReads.threadId, threadId));
  const readUpTo = new Map(reads.map(({ userId, sequence }) => [userId, sequence]));
  await storeNotices(
    tx,
    userIds
      .filter((userId) => (readUpTo.get(userId) ?? 0) === message.sequence - 1)
      .map((userId) => ({
        kind: 'chatMessage',
        to: { userId },
        actorId: message.senderId,
        note: message.text,
        organisationId,
        threadId,
      })),
  );
  tx.live.emit({ rooms: [roomOf(threadId)] }, messageEvent.name, message);
  tx.live.refresh({ userIds }, ['chat']);
}

/** Stores a message as its thread's next. A repeat answers with the first. */
export async function sendMessage(tx: Transaction, viewer: Viewer, input: MessageInput): Promise<Message> {
  const thread = await memberThread(tx, viewer, input.threadId);
  const [locked] = await tx.db
    .select({ state: threadState, sequence: sql<number>`${threads.lastSequence} + 1` })
    .from(threads)
    .where(eq(threads.id, thread.id))
    .for('no key update');
  const { state, sequence } = found(locked);
  const stored = async (): Promise<Message | undefined> =>
    (await findMessages(tx, thread.id, eq(chatMessages.id, input.id)))[0];

  const earlier = await stored();
  if (earlier) return earlier;
  if (state !== 'open') throw new Refusal(409, `chat.${state}`);
  await enforceRate(tx, MESSAGES, viewer.userId, 'chat.tooMany');

  await tx.db.insert(chatMessages).values({ ...input, sequence, senderId: viewer.userId, sentAt: tx.now });
  await tx.db
    .update(threads)
    .set({ lastSequence: sequence, activeAt: tx.now })
    .where(eq(threads.id, thread.id));
  await markRead(tx, viewer.userId, thread.id, sequence);
  const message = found(await stored());
  await announce(tx, thread, message);
  return message;
}

import { type OutboxRow, outbox } from '../database/schema/notices';
import { enqueue } from '../platform/jobs';
import type { Transaction } from '../platform/transaction';
import { sendMessageJob } from './jobs';

export type NewMessage = Pick<OutboxRow, 'channel'> &
  ({ invitationId: string } | { userId: string; noticeIds: string[] });

export async function queueMessages(tx: Transaction, messages: NewMessage[]): Promise<void> {
  if (messages.length === 0) return;
  const queued = await tx.db
    .insert(outbox)
    .values(messages.map((message) => ({ ...message, createdAt: tx.now, nextAttemptAt: tx.now })))
    .returning({ messageId: outbox.id });
  await enqueue(
    tx,
    sendMessageJob,
    queued.map((payload) => ({ payload })),
  );
}

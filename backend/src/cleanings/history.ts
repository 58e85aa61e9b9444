import { desc, eq, sql } from 'drizzle-orm';

import type { HistoryEvent } from '@/contract/cleanings/history';
import type { HistoryEntry } from '@/contract/cleanings/shapes';
import { distinct } from '@/contract/lists';
import type { Channel } from '@/contract/notices/settings';

import { isAnyOf, prepared } from '../database/prepared';
import { cleaningHistory, cleanings } from '../database/schema/cleanings';
import type { Context } from '../platform/context';
import type { Transaction } from '../platform/transaction';
import { colleague } from '../teams/colleagues';

const ENTRIES_SHOWN = 200;

interface HistoryLine extends HistoryEvent {
  cleaningId: string;
  actorId?: string | null;
}

interface Delivery {
  cleaningId: string;
  cleanerId: string | null;
  channel: Channel;
  sent: boolean;
}

export async function storeHistory(tx: Transaction, lines: HistoryLine[]): Promise<void> {
  if (lines.length === 0) return;
  await tx.db.execute(sql`
    insert into cleaning_history (cleaning_id, kind, actor_id, cleaner_id, details, at)
    select *, ${tx.now}::timestamptz from json_to_recordset(${JSON.stringify(lines)}::json)
      as line("cleaningId" uuid, kind text, "actorId" uuid, "cleanerId" uuid, details jsonb)`);
}

/** Notes that a message to a cleaner went out, or could not be sent. */
export async function recordDelivery(tx: Transaction, deliveries: Delivery[]): Promise<void> {
  if (deliveries.length === 0) return;
  // A message can outlive its cleaning, when an organisation is closed.
  const remaining = await tx.db
    .select({ id: cleanings.id, organisationId: cleanings.organisationId })
    .from(cleanings)
    .where(
      isAnyOf(
        cleanings.id,
        deliveries.map(({ cleaningId }) => cleaningId),
      ),
    );
  const remainingIds = new Set(remaining.map(({ id }) => id));
  await storeHistory(
    tx,
    deliveries
      .filter(({ cleaningId }) => remainingIds.has(cleaningId))
      .map(({ channel, sent, ...line }) => ({
        ...line,
        kind: sent ? 'sent' : 'not_sent',
        details: { channel },
      })),
  );
  const organisationIds = distinct(remaining.map(({ organisationId }) => organisationId));
  tx.live.refresh({ organisationIds }, ['cleanings']);
}

const latestEntries = prepared((db) => {
  const { sequence, at, kind, details, actorId, cleanerId } = cleaningHistory;
  return db
    .select({ sequence, at, kind, details, actor: colleague(actorId), cleaner: colleague(cleanerId) })
    .from(cleaningHistory)
    .where(eq(cleaningHistory.cleaningId, sql.placeholder('cleaningId')))
    .orderBy(desc(sequence))
    .limit(ENTRIES_SHOWN)
    .prepare('latest_history');
});

/** The latest entries, oldest first. */
export async function listHistory(ctx: Context, cleaningId: string): Promise<HistoryEntry[]> {
  const rows = await latestEntries(ctx.db).execute({ cleaningId });
  return rows.reverse().map((row) => ({ ...row, at: row.at.toISOString(), details: row.details ?? {} }));
}

import { eq } from 'drizzle-orm';

import { groupBy } from '@/contract/lists';

import { makePlan, tallyOf } from '../calendars/apply';
import { withoutSource } from '../calendars/plan/decisions';
import { removeSource } from '../calendars/sources';
import { type ConnectionRow, connections } from '../database/schema/management';
import type { Transaction } from '../platform/transaction';
import type { Member } from '../platform/viewer';
import { holdConnection } from './connections';
import { linksOf } from './listings';

export async function previewDisconnection(
  tx: Transaction,
  connection: ConnectionRow,
): Promise<{ cancelled: number }> {
  let cancelled = 0;
  for (const [propertyId, links] of groupBy(await linksOf(tx, connection.id), (link) => link.propertyId)) {
    const { commands } = await makePlan(tx, propertyId, (stored, setting) =>
      links.reduce((calendars, { sourceId }) => withoutSource(sourceId)(calendars, setting), stored),
    );
    cancelled += tallyOf(commands).cancelled;
  }
  return { cancelled };
}

/** Erases the keys and removes the listings' calendars. The properties stay. */
export async function disconnect(
  tx: Transaction,
  owner: Member,
  connection: ConnectionRow,
): Promise<{ cancelled: number }> {
  await holdConnection(tx, connection);
  let cancelled = 0;
  for (const { sourceId, propertyId } of await linksOf(tx, connection.id))
    cancelled += (await removeSource(tx, { id: sourceId, propertyId }, owner.id)).cancelled;
  await tx.db.delete(connections).where(eq(connections.id, connection.id));
  return { cancelled };
}

import { stillToDo } from '../database/cleaning-expressions';
import type { PropertyRow } from '../database/schema/properties';
import { storeNotices } from '../notices/store';
import type { Transaction } from '../platform/transaction';
import { nextJobsAt } from '../properties/next-jobs';

const WORTH_A_NOTICE = ['cleanerNotes', 'street', 'town'] as const;

/** Refreshes the phones of all who have a job there. New notes or a new address also get each of them one notice. */
export async function tellCleaners(
  tx: Transaction,
  before: PropertyRow,
  property: PropertyRow,
  actorId: string,
): Promise<void> {
  const { drafts, userIds } = await nextJobsAt(tx, property.id, stillToDo(tx.now));
  if (WORTH_A_NOTICE.some((detail) => property[detail] !== before[detail])) {
    await storeNotices(
      tx,
      drafts.map((draft) => ({ ...draft, kind: 'edited', actorId })),
    );
  }
  tx.live.refresh({ organisationIds: [property.organisationId], userIds }, ['cleanings']);
}

import { and, eq } from 'drizzle-orm';
import { cleanings } from '../database/schema/cleanings';
import type { PropertyRow } from '../database/schema/properties';
import { memberships } from '../database/schema/teams';
import { storeNotices } from '../notices/store';
import type { Transaction } from '../platform/transaction';
import { stillToDo } from '../teams/still-to-do';

const WORTH_A_NOTICE = ['cleanerNotes', 'street', 'town'] as const;

/** Refreshes the phones of all who have a job there. New notes or a new address also get each of them one notice. */
export async function tellCleaners(
  tx: Transaction,
  before: PropertyRow,
  property: PropertyRow,
  actorId: string,
): Promise<void> {
  const nextJobs = await tx.db
    .selectDistinctOn([memberships.id], {
      membershipId: memberships.id,
      userId: memberships.userId,
      job: { propertyId: cleanings.propertyId, cleaningId: cleanings.id, start: cleanings.scheduledStart },
    })
    .from(cleanings)
    .innerJoin(memberships, eq(memberships.id, cleanings.cleanerId))
    .where(and(eq(cleanings.propertyId, property.id), stillToDo(tx.now)))
    .orderBy(memberships.id, cleanings.scheduledStart);

  if (WORTH_A_NOTICE.some((detail) => property[detail] !== before[detail])) {
    await storeNotices(
      tx,
      nextJobs.map(({ membershipId, job }) => ({ kind: 'edited', to: { membershipId }, actorId, ...job })),
    );
  }
  const audience = {
    organisationIds: [property.organisationId],
    userIds: nextJobs.flatMap(({ userId }) => userId ?? []),
  };
  tx.live.refresh(audience, ['cleanings']);
}

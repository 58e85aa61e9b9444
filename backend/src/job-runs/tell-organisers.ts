import type { Cleaning } from '@/contract/cleanings/state';
import type { Topic } from '@/contract/topics';

import type { Sender } from '../access/senders';
import type { NoticeDraft } from '../notices/draft';
import { storeNotices } from '../notices/store';
import type { Transaction } from '../platform/transaction';

export function tellOrganisers(
  tx: Transaction,
  { cleaning, membershipId }: Sender,
  news: Pick<NoticeDraft, 'kind' | 'note'>,
): Promise<unknown> {
  const { id: cleaningId, propertyId, scheduledStart: start } = cleaning;
  return storeNotices(tx, [
    { ...news, to: 'organisers', actorId: membershipId, propertyId, cleaningId, start },
  ]);
}

/** Brings organisers' open screens up to date. Until there is a report, only the job's progress is read again. */
export function showOrganisers(tx: Transaction, { organisationId, status }: Cleaning): void {
  const topics: Topic[] = status === 'done' ? ['job-progress', 'reports'] : ['job-progress'];
  tx.live.refresh({ organisationIds: [organisationId] }, topics);
}

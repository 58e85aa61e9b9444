import { noticeKinds, type Premise } from '@/contract/notices/kinds';
import type { Channel } from '@/contract/notices/settings';

import { recordDelivery } from '../cleanings/history';
import type { Transaction } from '../platform/transaction';
import type { CurrentNotice } from './still-true';

const TO_THE_CLEANER: (Premise | undefined)[] = ['offered', 'theirs', 'lost'];

/** Writes in each cleaning's history whether word of it went out to its cleaner. */
export function noteInHistory(
  tx: Transaction,
  told: CurrentNotice[],
  channel: Channel,
  sent: boolean,
): Promise<void> {
  const lines = told
    .filter(({ kind }) => TO_THE_CLEANER.includes(noticeKinds[kind].premise))
    .flatMap(({ jobs, membershipId = null }) =>
      jobs.map(({ id }) => ({ cleaningId: id, cleanerId: membershipId, channel, sent })),
    );
  return recordDelivery(tx, [...new Map(lines.map((line) => [line.cleaningId, line])).values()]);
}

import { DAY } from '@/contract/time';

import { countUse } from '../platform/rate-limit';
import type { Transaction } from '../platform/transaction';
import { storeNotices } from './store';

/** Counts one SMS against an organisation's day, and says whether it may go. The first refusal tells the owners. */
export async function allowSms(tx: Transaction, organisationId: string): Promise<boolean> {
  const limit = tx.settings.SMS_DAILY_LIMIT;
  const { used } = await countUse(tx, { name: 'sms', limit, period: DAY }, organisationId);
  if (used === limit + 1) {
    await storeNotices(tx, [{ kind: 'smsLimit', to: 'owners', organisationId, label: String(limit) }]);
  }
  return used <= limit;
}

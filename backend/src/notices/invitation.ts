import { eq } from 'drizzle-orm';

import { users } from '../database/schema/accounts';
import type { MembershipRow } from '../database/schema/teams';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { queueMessages } from './outbox';
import { allowSms } from './sms-limit';
import { storeNotices } from './store';

type Invitation = Pick<MembershipRow, 'id' | 'organisationId' | 'invitedPhone' | 'invitedBy'>;

/** Queues the SMS for an invited number, and tells its account if it has one. Refuses past the SMS limit. */
export async function sendInvitation(tx: Transaction, invitation: Invitation): Promise<void> {
  const { id, organisationId, invitedPhone, invitedBy } = invitation;
  if (!(await allowSms(tx, organisationId))) {
    throw new Refusal(429, 'notices.smsLimit', { limit: tx.settings.SMS_DAILY_LIMIT });
  }
  await queueMessages(tx, [{ channel: 'sms', invitationId: id }]);
  const accounts = await tx.db
    .select({ userId: users.id })
    .from(users)
    .where(eq(users.phone, found(invitedPhone)));
  await storeNotices(
    tx,
    accounts.map((to) => ({ kind: 'invited', to, organisationId, actorId: invitedBy })),
  );
}

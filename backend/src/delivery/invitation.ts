import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { translatorFor } from '@/locales/translator';

import { users } from '../database/schema/accounts';
import { memberships, organisations } from '../database/schema/teams';
import type { Context } from '../platform/context';
import { withPlainMarks } from './sms-text';

const inviters = alias(users, 'inviters');

/** Sends nothing for an invitation that has since been taken up or withdrawn. */
export async function sendInvitationSms(
  ctx: Context,
  messageId: string,
  membershipId: string,
): Promise<void> {
  const [invitation] = await ctx.db
    .select({
      to: memberships.invitedPhone,
      organisation: organisations.name,
      person: inviters.name,
      ownLanguage: users.language,
      inviterLanguage: inviters.language,
    })
    .from(memberships)
    .innerJoin(organisations, eq(organisations.id, memberships.organisationId))
    .leftJoin(inviters, eq(inviters.id, memberships.invitedBy))
    .leftJoin(users, eq(users.phone, memberships.invitedPhone))
    .where(and(eq(memberships.id, membershipId), eq(memberships.status, 'invited')));
  if (!invitation?.to) return;

  const { to, organisation, person, ownLanguage, inviterLanguage } = invitation;
  const t = translatorFor(ownLanguage ?? inviterLanguage ?? 'en');
  // A lone host's organisation bears their own name.
  const sentence = person && person !== organisation ? 'delivery.invitation' : 'delivery.invitationToTeam';
  const text = t(sentence, { person, organisation, link: ctx.settings.PUBLIC_URL });
  await ctx.sms.send({ id: messageId, to, text: withPlainMarks(text) });
}

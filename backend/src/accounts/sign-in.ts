import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { CallRequest, CallResponse } from '@/contract/call';
import type * as calls from '@/contract/calls';
import { HOUR } from '@/contract/time';
import { translatorFor } from '@/locales/translator';

import { type UserRow, users } from '../database/schema/accounts';
import type { Context } from '../platform/context';
import { enforceRate, type Rate } from '../platform/rate-limit';
import { found } from '../platform/refusal';
import { transact } from '../platform/transaction';
import { CODE_LIFE_MINUTES, issueCode, refuseUnsentCode, spendCode } from './codes';
import type { NewcomerSteps } from './newcomers';
import { startSession } from './sessions';

const CODES_A_NUMBER: Rate = { name: 'codes a number', limit: 5, period: HOUR };
const CODES_AN_ADDRESS: Rate = { name: 'codes an address', limit: 30, period: HOUR };

const signInAs = (phone: string): string => `sign-in:${phone}`;

async function userWithPhone(ctx: Context, phone: string): Promise<UserRow | undefined> {
  const [user] = await ctx.db.select().from(users).where(eq(users.phone, phone));
  return user;
}

/** An account without a verified address gets an SMS whatever was asked, so the reply gives nothing away. */
export async function sendSignInCode(
  ctx: Context,
  { phone, language, channel }: CallRequest<typeof calls.requestCode>['body'],
  clientAddress: string,
): Promise<void> {
  await enforceRate(ctx, CODES_AN_ADDRESS, clientAddress, 'accounts.tooManyCodesFromHere');
  await enforceRate(ctx, CODES_A_NUMBER, phone, 'accounts.tooManyCodes');

  const t = translatorFor(language);
  const text = t('accounts.signInCode', {
    code: await issueCode(ctx, signInAs(phone)),
    minutes: CODE_LIFE_MINUTES,
  });
  const sendSms = (): Promise<void> =>
    ctx.sms.send({ id: randomUUID(), to: phone, text, lifeSeconds: CODE_LIFE_MINUTES * 60 });

  const email = channel === 'email' && (await userWithPhone(ctx, phone))?.email;
  const sending = email
    ? ctx.mail.send({ to: email, subject: t('accounts.signInSubject'), text }).catch(sendSms)
    : sendSms();
  await sending.catch((error: unknown) => refuseUnsentCode(ctx, error));
}

export async function signIn(
  ctx: Context,
  { phone, code, language }: CallRequest<typeof calls.verifyCode>['body'],
  newcomer: NewcomerSteps,
): Promise<CallResponse<typeof calls.verifyCode>> {
  await spendCode(ctx, signInAs(phone), code);
  return transact(ctx, async (tx) => {
    const [created] = await tx.db
      .insert(users)
      .values({ phone, language, createdAt: tx.now })
      .onConflictDoNothing()
      .returning();
    if (created) await newcomer.onFirstSignIn(tx, created);
    const user = created ?? found(await userWithPhone(tx, phone));
    return { token: await startSession(tx, user.id), user };
  });
}

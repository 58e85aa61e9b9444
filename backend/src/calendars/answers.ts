import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { roundUp } from '@/contract/cleanings/timing';
import { after, HOUR, MINUTE } from '@/contract/time';

import { applyCommand } from '../cleanings/apply';
import { bookings, calendarQuestions, type QuestionRow } from '../database/schema/calendars';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Member } from '../platform/viewer';
import { lockProperty } from '../properties/load';
import { replan } from './apply';
import { partyOf } from './plan/checkouts';
import { withAnswer } from './plan/decisions';

export async function loadQuestion(ctx: Context, questionId: string): Promise<QuestionRow> {
  const [question] = await ctx.db
    .select()
    .from(calendarQuestions)
    .where(eq(calendarQuestions.id, questionId));
  if (!question) throw new Refusal(404, 'calendars.alreadySettled');
  return question;
}

/** It starts in an hour, which leaves a cleaner time to answer and to get there. */
async function cleanAfterStay(
  tx: Transaction,
  organiser: Member,
  propertyId: string,
  bookingId: string,
): Promise<void> {
  const { guests, pet, baby } = partyOf(
    await tx.db.select().from(bookings).where(eq(bookings.id, bookingId)),
  );
  const start = roundUp(after(tx.now, HOUR), 15 * MINUTE);
  await applyCommand(
    tx,
    { type: 'create', cleaningId: randomUUID(), propertyId, start, guests: guests ?? undefined, pet, baby },
    organiser.id,
  );
}

export async function answerQuestion(
  tx: Transaction,
  organiser: Member,
  { id, propertyId }: QuestionRow,
  needsCleaning: boolean,
): Promise<void> {
  await lockProperty(tx, propertyId);
  // A sync or another organiser may have settled it while the lock was awaited.
  const question = await loadQuestion(tx, id);
  await replan(tx, propertyId, withAnswer(question, needsCleaning), organiser.id);
  if (question.kind === 'leftEarly' && question.bookingId && needsCleaning)
    await cleanAfterStay(tx, organiser, propertyId, question.bookingId);
}

import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';

import type { CalendarQuestion, QuestionKind } from '@/contract/calendars/shapes';
import type { NoticeKind } from '@/contract/notices/kinds';

import { calendarQuestions, calendarSources } from '../database/schema/calendars';
import { properties, type PropertyRow } from '../database/schema/properties';
import { storeNotices } from '../notices/store';
import type { Context } from '../platform/context';
import type { Transaction } from '../platform/transaction';
import type { Question } from './plan/questions';
import type { Stored } from './plan/state';

const NOTICES: Record<QuestionKind, NoticeKind> = {
  sameGuests: 'sameGuests',
  hiddenCheckout: 'sameGuests',
  leftEarly: 'stayCutShort',
  emptyCalendar: 'calendarEmpty',
};

/** Open questions, the most pressing first. `where` is on their own table. */
export function findQuestions(
  ctx: Context,
  where: SQL | undefined,
  limit: number,
): Promise<CalendarQuestion[]> {
  const { id, kind, day, propertyId, sourceId } = calendarQuestions;
  return ctx.db
    .select({ id, kind, day, calendarName: calendarSources.name })
    .from(calendarQuestions)
    .innerJoin(properties, eq(properties.id, propertyId))
    .innerJoin(calendarSources, eq(calendarSources.id, sourceId))
    .where(and(where, isNull(properties.archivedAt)))
    .orderBy(day, id)
    .limit(limit);
}

function keyOf({ kind, sourceId, bookingId, day }: Question): string {
  return bookingId ? kind + bookingId + day : kind + sourceId;
}

function without<One extends Question>(questions: One[], others: Question[]): One[] {
  const keys = new Set(others.map(keyOf));
  return questions.filter((question) => !keys.has(keyOf(question)));
}

/** Asks the organisers what is newly open, and withdraws what no longer is. */
export async function storeQuestions(
  tx: Transaction,
  { id: propertyId, organisationId }: PropertyRow,
  stored: Stored,
  open: Question[],
): Promise<void> {
  const settled = without(stored.questions, open).map(({ id }) => id);
  if (settled.length > 0) await tx.db.delete(calendarQuestions).where(inArray(calendarQuestions.id, settled));

  const asked = without(open, stored.questions);
  if (asked.length === 0) return;
  await tx.db
    .insert(calendarQuestions)
    .values(asked.map((each) => ({ ...each, organisationId, propertyId })));
  // A question goes with its turnover when a range splits or fuses, and is no news then.
  const news = asked.filter(
    ({ kind, day }) => !stored.questions.some((old) => old.kind === kind && old.day === day),
  );
  await storeNotices(
    tx,
    news.map(({ kind, sourceId }) => ({
      kind: NOTICES[kind],
      to: 'organisers',
      propertyId,
      label: stored.sources.find(({ id }) => id === sourceId)?.name,
    })),
  );
}

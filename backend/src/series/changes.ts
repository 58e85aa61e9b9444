import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import { allows, type Command } from '@/contract/cleanings/commands';
import type { Cleaning } from '@/contract/cleanings/state';
import type { SeriesInput } from '@/contract/series/shapes';
import { atLocalTime, earlierDay, laterDay, localDay, shiftDay } from '@/contract/time';

import { applyCommands } from '../cleanings/apply';
import type { PropertyRow } from '../database/schema/properties';
import { series, type SeriesRow } from '../database/schema/series';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Member } from '../platform/viewer';
import { lockProperty } from '../properties/load';
import { holdTeamMembers } from '../teams/members';
import { datesFrom, horizon, missingDates } from './dates';
import { holderOf } from './holder';
import { loadSeries, type SeriesDate } from './load';
import { daysOfSeries } from './recurrence';

/** Longer than the gap between two dates of any series. */
const LONGEST_GAP_DAYS = 70;

type Terms = Omit<SeriesRow, 'id' | 'propertyId' | 'createdAt'>;

async function lockForChange(
  tx: Transaction,
  organiser: Member,
  propertyId: string,
  { cleanerId }: SeriesInput,
): Promise<PropertyRow> {
  if (cleanerId) await holdTeamMembers(tx, organiser.organisationId, [cleanerId]);
  const property = await lockProperty(tx, propertyId);
  if (property.archivedAt) throw new Refusal(409, 'cleanings.archived');
  return property;
}

function termsOf(input: SeriesInput, property: PropertyRow, now: Date): Terms {
  const { day, time, recurrence, lastDay, note, durationMin = property.durationMin } = input;
  if (day < localDay(now, property.timeZone)) throw new Refusal(409, 'cleanings.inPast');
  const firstDay = daysOfSeries(
    { recurrence, firstDay: day, lastDay },
    day,
    shiftDay(day, LONGEST_GAP_DAYS),
  ).find((date) => atLocalTime(date, time, property.timeZone) > now);
  if (!firstDay) throw new Refusal(409, 'series.noDates');
  // A series that starts beyond the horizon still has its first date, by which it is offered and changed.
  return {
    recurrence,
    firstDay,
    lastDay,
    time,
    durationMin,
    note,
    plannedThrough: laterDay(horizon(now), firstDay),
  };
}

export async function createSeries(
  tx: Transaction,
  organiser: Member,
  propertyId: string,
  input: SeriesInput,
): Promise<SeriesRow> {
  const property = await lockForChange(tx, organiser, propertyId, input);
  const row = { ...termsOf(input, property, tx.now), id: randomUUID(), propertyId, createdAt: tx.now };
  await tx.db.insert(series).values(row);

  const { cleanerId = property.defaultCleanerId } = input;
  const plan = { from: row.firstDay, timeZone: property.timeZone, cleanerId };
  await applyCommands(tx, await missingDates(tx, row, plan), organiser.id);
  return row;
}

interface Revision {
  before: SeriesRow & { cleanerId: string | null };
  after: SeriesRow & { cleanerId: string | null };
  timeZone: string;
}

/** A date that was moved or handed on by itself keeps that, unless the same thing now changes for all. */
function revise(date: Cleaning, { before, after, timeZone }: Revision): Command[] {
  const { time, durationMin, cleanerId, note } = after;
  const cleaningId = date.id;
  const commands: Command[] = [];
  // The cleaner comes first, so that one who loses the series does not also hear of its new time.
  if (date.seriesOffer || cleanerId !== before.cleanerId) {
    commands.push({ type: 'assign', cleaningId, cleanerId, withSeries: true });
  }
  if (date.seriesOffer || time !== before.time || durationMin !== before.durationMin) {
    const start = atLocalTime(date.day, time, timeZone);
    commands.push({ type: 'reschedule', cleaningId, start, durationMin, withSeries: true });
  }
  if (note !== before.note) commands.push({ type: 'edit', cleaningId, note });
  return commands;
}

function drop({ id }: Cleaning): Command {
  return { type: 'cancel', cleaningId: id, reason: 'series_changed' };
}

/** Dates that the new rule also has are kept, so the cleaner hears only of what really changes. */
export async function changeSeries(
  tx: Transaction,
  organiser: Member,
  date: SeriesDate,
  input: SeriesInput,
): Promise<void> {
  const property = await lockForChange(tx, organiser, date.propertyId, input);
  const { timeZone } = property;
  const holder = await holderOf(tx, date.seriesId);
  const before = { ...(await loadSeries(tx, date.seriesId)), cleanerId: holder?.cleaner.id ?? null };
  const terms = termsOf(input, property, tx.now);
  terms.plannedThrough = laterDay(terms.plannedThrough, before.plannedThrough);
  await tx.db.update(series).set(terms).where(eq(series.id, date.seriesId));

  const { cleanerId = before.cleanerId } = input;
  const after = { ...before, ...terms, cleanerId };
  const days = new Set<string | null>(
    daysOfSeries({ ...after, firstDay: input.day }, input.day, after.plannedThrough),
  );
  const following = await datesFrom(tx, date.seriesId, earlierDay(date.seriesDay, input.day));
  const revisions = following.flatMap((one) =>
    days.has(one.seriesDay) ? revise(one, { before, after, timeZone }) : drop(one),
  );
  const additions = await missingDates(tx, after, { from: after.firstDay, timeZone, cleanerId });
  await applyCommands(tx, [...revisions, ...additions], organiser.id);
}

export async function endSeries(
  tx: Transaction,
  organiser: Member,
  { propertyId, seriesId, seriesDay }: SeriesDate,
): Promise<void> {
  await lockProperty(tx, propertyId);
  const lastDay = sql`least(${series.lastDay}, ${shiftDay(seriesDay, -1)})`;
  await tx.db.update(series).set({ lastDay }).where(eq(series.id, seriesId));
  const following = await datesFrom(tx, seriesId, seriesDay);
  await applyCommands(tx, following.filter((date) => allows(date, 'cancel')).map(drop), organiser.id);
}

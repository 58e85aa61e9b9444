import { and, eq, inArray, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Candidate } from '@/contract/cleanings/shapes';
import type { Cleaning } from '@/contract/cleanings/state';
import { overlap } from '@/contract/cleanings/timing';
import { distinct } from '@/contract/lists';
import { shiftDay } from '@/contract/time';

import { unfinished } from '../database/cleaning-expressions';
import { among, prepared } from '../database/prepared';
import { cleanings, daysOff } from '../database/schema/cleanings';
import { backupCleaners, properties } from '../database/schema/properties';
import { memberships } from '../database/schema/teams';
import type { Context } from '../platform/context';
import type { Member } from '../platform/viewer';
import { listMembers } from '../teams/members';

interface Commitment {
  membershipId: string;
  scheduledStart: string;
  durationMin: number;
  propertyName: string;
}

/** The same person's memberships in every organisation. */
const anywhere = alias(memberships, 'anywhere');

/** A job can run past midnight, so another can overlap it from the day before or after. */
export function daysAround(jobs: Cleaning[]): string[] {
  return distinct(jobs.flatMap(({ day }) => [shiftDay(day, -1), day, shiftDay(day, 1)]));
}

const selectCommitments = prepared((db) => {
  const { id, day, scheduledStart, durationMin } = cleanings;
  return db
    .select({ membershipId: memberships.id, scheduledStart, durationMin, propertyName: properties.name })
    .from(memberships)
    .innerJoin(anywhere, or(eq(anywhere.id, memberships.id), eq(anywhere.userId, memberships.userId)))
    .innerJoin(cleanings, eq(cleanings.cleanerId, anywhere.id))
    .innerJoin(properties, eq(properties.id, cleanings.propertyId))
    .where(
      and(
        among(memberships.id, 'membershipIds'),
        ne(anywhere.status, 'removed'),
        unfinished,
        sql`${day} = any(${sql.placeholder('days')}) and ${id} <> all(${sql.placeholder('exceptIds')})`,
      ),
    )
    .orderBy(scheduledStart)
    .prepare('commitments');
});

/** What these members have to do on these days, for whichever client, apart from the cleanings in `exceptIds`. */
export async function findCommitments(
  ctx: Context,
  membershipIds: string[],
  days: string[],
  exceptIds: string[],
): Promise<Commitment[]> {
  const rows = await selectCommitments(ctx.db).execute({ membershipIds, days, exceptIds });
  return rows.map((row) => ({ ...row, scheduledStart: row.scheduledStart.toISOString() }));
}

export function findDaysOff(
  ctx: Context,
  membershipIds: string[],
  days: string[],
): Promise<{ membershipId: string; day: string }[]> {
  return ctx.db
    .select({ membershipId: memberships.id, day: daysOff.day })
    .from(memberships)
    .innerJoin(daysOff, eq(daysOff.userId, memberships.userId))
    .where(and(inArray(memberships.id, membershipIds), inArray(daysOff.day, days)))
    .orderBy(daysOff.day);
}

/** The default cleaner and then the backups, when all the cleanings are at one property. */
async function lineUp(ctx: Context, jobs: Cleaning[]): Promise<(string | null)[]> {
  const [propertyId, ...others] = distinct(jobs.map((job) => job.propertyId));
  if (!propertyId || others.length > 0) return [];
  const rows = await ctx.db
    .select({ defaultId: properties.defaultCleanerId, backupId: backupCleaners.membershipId })
    .from(properties)
    .leftJoin(backupCleaners, eq(backupCleaners.propertyId, properties.id))
    .where(eq(properties.id, propertyId))
    .orderBy(backupCleaners.rank);
  return [rows[0]?.defaultId ?? null, ...rows.map(({ backupId }) => backupId)];
}

/** The team, with those who are free first: the property's own cleaners, the others, and then organisers. */
export async function listCandidates(ctx: Context, reader: Member, jobs: Cleaning[]): Promise<Candidate[]> {
  const members = await listMembers(ctx, reader);
  const ids = members.map(({ id }) => id);
  const days = distinct(jobs.map(({ day }) => day));

  const [commitments, off, regulars] = await Promise.all([
    findCommitments(
      ctx,
      ids,
      daysAround(jobs),
      jobs.map(({ id }) => id),
    ),
    findDaysOff(ctx, ids, days),
    lineUp(ctx, jobs),
  ]);
  const candidates = members.map(({ id, name, status, completedCount }): Candidate => ({
    id,
    name,
    status,
    completedCount,
    isReader: id === reader.id,
    place: id === regulars[0] ? 'default' : regulars.includes(id) ? 'backup' : null,
    declined: jobs.some(({ declinedBy }) => declinedBy.includes(id)),
    daysOff: off.filter(({ membershipId }) => membershipId === id).map(({ day }) => day),
    busy: commitments
      .filter((other) => other.membershipId === id && jobs.some((job) => overlap(job, other)))
      .map(({ scheduledStart, durationMin }) => ({ scheduledStart, durationMin })),
  }));
  const hindered = (one: Candidate): number =>
    Number(one.declined || one.daysOff.length + one.busy.length > 0);
  const organiserIds = members.filter(({ role }) => role !== 'cleaner').map(({ id }) => id);
  const rank = ({ id, place }: Candidate): number =>
    place ? regulars.indexOf(id) : regulars.length + Number(organiserIds.includes(id));
  return candidates.sort((one, other) => hindered(one) - hindered(other) || rank(one) - rank(other));
}

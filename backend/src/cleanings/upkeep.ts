// What a change to a property or the team means for cleanings. Call each after making that change.

import { and, eq, gte, inArray, isNull, type SQL } from 'drizzle-orm';

import type { Command } from '@/contract/cleanings/commands';
import { UNSTARTED_STATUSES } from '@/contract/cleanings/state';
import { localDay } from '@/contract/time';

import { notStarted } from '../database/cleaning-expressions';
import { cleanings } from '../database/schema/cleanings';
import { properties, type PropertyRow } from '../database/schema/properties';
import type { MembershipRow } from '../database/schema/teams';
import type { Transaction } from '../platform/transaction';
import { applyCommands } from './apply';
import { lockProperties } from './lock';

const unstarted = inArray(cleanings.status, UNSTARTED_STATUSES);

interface Selection {
  propertyIds: string[];
  where: SQL | undefined;
  actorId: string | null | undefined;
}

async function applyToEach(
  tx: Transaction,
  { propertyIds, where, actorId }: Selection,
  commandFor: (cleaningId: string) => Command,
): Promise<void> {
  await lockProperties(tx, propertyIds);
  const rows = await tx.db
    .select({ id: cleanings.id })
    .from(cleanings)
    .where(and(inArray(cleanings.propertyId, propertyIds), where));
  await applyCommands(
    tx,
    rows.map(({ id }) => commandFor(id)),
    actorId,
  );
}

export function offerUnassigned(tx: Transaction, propertyId: string, actorId?: string | null): Promise<void> {
  const where = and(notStarted, isNull(cleanings.cleanerId));
  return applyToEach(tx, { propertyIds: [propertyId], where, actorId }, (cleaningId) => ({
    type: 'offerToDefault',
    cleaningId,
  }));
}

export function cancelAtProperty(
  tx: Transaction,
  propertyId: string,
  actorId?: string | null,
): Promise<void> {
  return applyToEach(tx, { propertyIds: [propertyId], where: notStarted, actorId }, (cleaningId) => ({
    type: 'cancel',
    cleaningId,
    reason: 'archived',
  }));
}

export function followProperty(tx: Transaction, before: PropertyRow, actorId?: string | null): Promise<void> {
  const where = and(unstarted, gte(cleanings.day, localDay(tx.now, before.timeZone)));
  return applyToEach(tx, { propertyIds: [before.id], where, actorId }, (cleaningId) => ({
    type: 'followProperty',
    cleaningId,
    formerTimeZone: before.timeZone,
  }));
}

/** Sends a former member's jobs that have not started back to "Needs a cleaner". */
export async function releaseJobs(
  tx: Transaction,
  member: Pick<MembershipRow, 'id' | 'organisationId'>,
  actorId?: string | null,
): Promise<void> {
  // Every property is locked, so that a sync under way cannot give them one more job unseen.
  const places = await tx.db
    .select({ id: properties.id })
    .from(properties)
    .where(eq(properties.organisationId, member.organisationId));
  const where = and(unstarted, eq(cleanings.cleanerId, member.id));
  await applyToEach(tx, { propertyIds: places.map(({ id }) => id), where, actorId }, (cleaningId) => ({
    type: 'release',
    cleaningId,
  }));
}

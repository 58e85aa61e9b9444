import { type NewProperty, propertyDetails } from '@/contract/properties/shapes';

import { copyChecklist } from '../checklists/copy';
import { startChecklist } from '../checklists/start';
import type { PropertyRow } from '../database/schema/properties';
import type { Transaction } from '../platform/transaction';
import type { Member } from '../platform/viewer';
import { backupCleanerIdsOf } from '../properties/describe';
import { insertProperty } from '../properties/store';
import { copySupplies, startSupplies } from '../supplies/items';
import { holdTeamMembers } from '../teams/members';
import { setCleaners } from './cleaners';

/** `actorId` is the membership that adds it, which may be its own default cleaner. */
export async function addProperty(
  tx: Transaction,
  organisationId: string,
  given: NewProperty,
  actorId?: string,
): Promise<PropertyRow> {
  const { defaultCleanerId } = given;
  if (defaultCleanerId) await holdTeamMembers(tx, organisationId, [defaultCleanerId]);
  const defaultSelfChosen = defaultCleanerId !== undefined && defaultCleanerId === actorId;
  const property = await insertProperty(tx, organisationId, { ...given, defaultSelfChosen });
  await startChecklist(tx, property);
  await startSupplies(tx, property);
  return property;
}

/** Calendars, stock and the entry code belong to one place only, so they are not copied. */
export async function duplicateProperty(
  tx: Transaction,
  owner: Member,
  source: PropertyRow,
  name: string,
): Promise<PropertyRow> {
  const details = propertyDetails.parse({ ...source, name });
  const copy = await insertProperty(tx, owner.organisationId, { ...details, defaultSelfChosen: false });
  await copyChecklist(tx, { from: source.id, to: copy.id });
  await copySupplies(tx, source.id, copy);
  return setCleaners(tx, owner, copy.id, {
    defaultCleanerId: source.defaultCleanerId,
    backupCleanerIds: await backupCleanerIdsOf(tx, source.id),
  });
}

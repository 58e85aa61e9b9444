import type { NewProperty } from '@/contract/properties/shapes';

import type { PropertyRow } from '../database/schema/properties';
import type { Transaction } from '../platform/transaction';
import { insertProperty } from '../properties/store';
import { holdTeamMembers } from '../teams/members';

export async function addProperty(
  tx: Transaction,
  organisationId: string,
  given: NewProperty,
): Promise<PropertyRow> {
  if (given.defaultCleanerId) await holdTeamMembers(tx, organisationId, [given.defaultCleanerId]);
  const property = await insertProperty(tx, organisationId, given);
  return property;
}

import { eq } from 'drizzle-orm';

import { requireOrganiserAt, requireOwner } from '../access/rights';
import { rowsBy } from '../database/prepared';
import { properties, type PropertyRow } from '../database/schema/properties';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Viewer } from '../platform/viewer';

const propertiesById = rowsBy('properties_by_id', properties, properties.id);

export async function loadProperty(ctx: Context, propertyId: string): Promise<PropertyRow> {
  const [property] = await propertiesById(ctx.db, [propertyId]);
  return found(property);
}

/** The property, which nobody else can change until the transaction ends. */
export async function lockProperty(tx: Transaction, propertyId: string): Promise<PropertyRow> {
  const [property] = await tx.db
    .select()
    .from(properties)
    .where(eq(properties.id, propertyId))
    .for('no key update');
  return found(property);
}

/** The property, for its owners and managers. */
export async function organisedProperty(
  ctx: Context,
  viewer: Viewer,
  propertyId: string,
): Promise<PropertyRow> {
  const property = await loadProperty(ctx, propertyId);
  requireOrganiserAt(viewer, property);
  return property;
}

/** The property, for its owners only. */
export async function ownedProperty(ctx: Context, viewer: Viewer, propertyId: string): Promise<PropertyRow> {
  const property = await loadProperty(ctx, propertyId);
  requireOwner(viewer, property.organisationId);
  return property;
}

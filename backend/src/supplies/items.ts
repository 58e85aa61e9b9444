import { eq, sql } from 'drizzle-orm';

import {
  MAX_SUPPLIES,
  type StockEntry,
  type Supply,
  type SupplyInput,
  usualSupply,
} from '@/contract/supplies/shapes';
import { USUAL_SUPPLIES } from '@/contract/supplies/usual';

import { requireOrganiserOf } from '../access/rights';
import { rowsBy } from '../database/prepared';
import type { PropertyRow } from '../database/schema/properties';
import { supplies, type SupplyRow } from '../database/schema/supplies';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Viewer } from '../platform/viewer';
import { suppliesChanged } from './alerts';

type Place = Pick<SupplyRow, 'organisationId' | 'propertyId'>;

const suppliesAt = rowsBy('supplies_at', supplies, supplies.propertyId, [supplies.sequence]);

const placeOf = ({ id, organisationId }: PropertyRow): Place => ({ organisationId, propertyId: id });

export async function suppliesOf(ctx: Context, propertyIds: string[]): Promise<(SupplyRow & Supply)[]> {
  const rows = await suppliesAt(ctx.db, propertyIds);
  return rows.map((row) => ({ ...row, low: row.alertedAt !== null }));
}

/** The supply, locked, for the organisers of its property. */
export async function organisedSupply(tx: Transaction, viewer: Viewer, supplyId: string): Promise<SupplyRow> {
  const [row] = await tx.db.select().from(supplies).where(eq(supplies.id, supplyId)).for('update');
  const supply = found(row);
  requireOrganiserOf(viewer, supply);
  return supply;
}

export async function startSupplies(tx: Transaction, property: PropertyRow): Promise<void> {
  const fitting = usualSupply.options.filter(
    (usual) => property.kind === 'rental' || !USUAL_SUPPLIES[usual].forGuestsOnly,
  );
  await tx.db.insert(supplies).values(
    fitting.map((usual) => {
      const { perGuest, alertThreshold } = USUAL_SUPPLIES[usual];
      return { ...placeOf(property), usual, perGuest, alertThreshold };
    }),
  );
}

/** The copy has the same list, and a cupboard of its own that is yet to be counted. */
export async function copySupplies(tx: Transaction, fromPropertyId: string, to: PropertyRow): Promise<void> {
  const copies = (await suppliesOf(tx, [fromPropertyId])).map(
    ({ usual, name, unit, perGuest, alertThreshold }) => ({
      ...placeOf(to),
      usual,
      name,
      unit,
      perGuest,
      alertThreshold,
    }),
  );
  if (copies.length > 0) await tx.db.insert(supplies).values(copies);
}

export async function addSupply(
  tx: Transaction,
  property: PropertyRow,
  input: SupplyInput,
): Promise<SupplyRow> {
  if ((await tx.db.$count(supplies, eq(supplies.propertyId, property.id))) >= MAX_SUPPLIES) {
    throw new Refusal(409, 'supplies.tooMany', { limit: MAX_SUPPLIES });
  }
  const [supply] = await tx.db
    .insert(supplies)
    .values({ ...placeOf(property), ...input })
    .returning();
  await suppliesChanged(tx, placeOf(property));
  return found(supply);
}

export async function editSupply(
  tx: Transaction,
  supply: SupplyRow,
  changes: Partial<SupplyInput>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await tx.db.update(supplies).set(changes).where(eq(supplies.id, supply.id));
  await suppliesChanged(tx, supply);
}

export async function enterStock(
  tx: Transaction,
  supply: SupplyRow,
  { kind, amount }: StockEntry,
): Promise<void> {
  const stock = kind === 'recount' ? amount : sql`coalesce(${supplies.stock}, 0) + ${amount}`;
  await tx.db.update(supplies).set({ stock }).where(eq(supplies.id, supply.id));
  await suppliesChanged(tx, supply);
}

export async function removeSupply(tx: Transaction, supply: SupplyRow): Promise<void> {
  await tx.db.delete(supplies).where(eq(supplies.id, supply.id));
  await suppliesChanged(tx, supply);
}

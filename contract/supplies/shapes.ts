import { z } from 'zod';

import { id, text } from '../shapes';
import { USUAL_SUPPLIES, type UsualSupply } from './usual';

export const MAX_SUPPLIES = 100;

export const supplyAmount = z.number().min(0).max(100_000);

export const usualSupply = z.enum(Object.keys(USUAL_SUPPLIES) as UsualSupply[]);

/** While the name or unit of a usual supply is empty, it is shown in the reader's language. */
const supplyLabelShape = z.object({ usual: usualSupply.nullable(), name: z.string(), unit: z.string() });
export type SupplyLabel = z.infer<typeof supplyLabelShape>;

/** A supply as the cleaner sees it. */
export const restockableShape = supplyLabelShape.extend({ id, perGuest: z.number() });
export type Restockable = z.infer<typeof restockableShape>;

export const supplyShape = restockableShape.extend({
  /** Null until it is first entered. Only then is the supply tracked. */
  stock: z.number().nullable(),
  alertThreshold: z.number(),
  low: z.boolean(),
  /** After how many of the next two cleanings none is left, if that soon. 0 is now. */
  runsOutIn: z.int().nullable(),
});
export type Supply = z.infer<typeof supplyShape>;

export const restockShape = supplyLabelShape.extend({ supplyId: id, quantity: z.number() });
export type Restock = z.infer<typeof restockShape>;

export const supplyInput = z.object({
  name: text(60).min(1),
  unit: text(20),
  stock: supplyAmount.nullable(),
  perGuest: supplyAmount,
  alertThreshold: supplyAmount,
});
export type SupplyInput = z.infer<typeof supplyInput>;

/** A purchase adds to the stock, and a recount replaces it. */
export const stockEntryInput = z.object({ kind: z.enum(['purchase', 'recount']), amount: supplyAmount });
export type StockEntry = z.infer<typeof stockEntryInput>;

export function suggestedRestock({ perGuest }: Pick<Supply, 'perGuest'>, guests: number): number {
  // Rounded, since 0.1 × 3 is not 0.3 in floating point.
  return Number((perGuest * guests).toFixed(3));
}

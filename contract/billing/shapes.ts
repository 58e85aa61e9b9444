import { z } from 'zod';

import { day, instant } from '../shapes';

// Amounts are in the currency's smallest unit.

export const planShape = z.object({
  properties: z.int(),
  freeProperties: z.int(),
  /** For each property past the free ones, a month. Null where everything is free. */
  price: z.int().nullable(),
  monthlyAmount: z.int(),
  currency: z.string(),
});
export type Plan = z.infer<typeof planShape>;

export const invoiceShape = z.object({
  number: z.int(),
  /** The first day of the month that it covers. */
  month: day,
  properties: z.int(),
  amount: z.int(),
  currency: z.string(),
  paidAt: instant.nullable(),
});
export type Invoice = z.infer<typeof invoiceShape>;

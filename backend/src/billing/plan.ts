import { and, eq, isNull } from 'drizzle-orm';

import { smallestUnitsIn } from '@/contract/billing/currency';
import type { Plan } from '@/contract/billing/shapes';

import { properties } from '../database/schema/properties';
import type { Context } from '../platform/context';
import type { Settings } from '../platform/settings';

export function planFor(propertyCount: number, settings: Settings): Plan {
  const { BILLING_FREE_PROPERTIES: freeProperties, BILLING_PRICE, BILLING_CURRENCY: currency } = settings;
  const price = BILLING_PRICE ? Math.round(BILLING_PRICE * smallestUnitsIn(currency)) : null;
  const monthlyAmount = Math.max(0, propertyCount - freeProperties) * (price ?? 0);
  return { properties: propertyCount, freeProperties, price, currency, monthlyAmount };
}

export async function currentPlan(ctx: Context, organisationId: string): Promise<Plan> {
  const inUse = and(eq(properties.organisationId, organisationId), isNull(properties.archivedAt));
  return planFor(await ctx.db.$count(properties, inUse), ctx.settings);
}

import { count, desc, eq, isNull, max, sql } from 'drizzle-orm';

import type { Invoice } from '@/contract/billing/shapes';
import { firstDayOf, localDay, monthOf } from '@/contract/time';

import { billedMonths, type InvoiceRow, invoices } from '../database/schema/billing';
import { properties } from '../database/schema/properties';
import { organisations } from '../database/schema/teams';
import type { Context } from '../platform/context';
import { transact } from '../platform/transaction';
import { planFor } from './plan';

/** Once a UTC month, bills each organisation for the properties that it then has. */
export async function issueMonthlyInvoices(ctx: Context): Promise<void> {
  await transact(ctx, async (tx) => {
    const month = firstDayOf(monthOf(localDay(tx.now, 'UTC')));
    const claim = await tx.db.insert(billedMonths).values({ month }).onConflictDoNothing();
    if (!claim.rowCount) return;

    const customers = await tx.db
      .select({ organisationId: organisations.id, organisationName: organisations.name, properties: count() })
      .from(organisations)
      .innerJoin(properties, eq(properties.organisationId, organisations.id))
      .where(isNull(properties.archivedAt))
      .groupBy(organisations.id)
      .orderBy(organisations.createdAt);
    const [last] = await tx.db.select({ number: max(invoices.number) }).from(invoices);

    let number = last?.number ?? 0;
    for (const customer of customers) {
      const { monthlyAmount: amount, currency } = planFor(customer.properties, tx.settings);
      if (amount === 0) continue;
      number += 1;
      await tx.db.insert(invoices).values({ ...customer, number, month, amount, currency });
    }
  });
}

export async function invoicesOf(ctx: Context, organisationId: string): Promise<Invoice[]> {
  const rows = await ctx.db
    .select()
    .from(invoices)
    .where(eq(invoices.organisationId, organisationId))
    .orderBy(desc(invoices.number));
  return rows.map((row) => ({ ...row, paidAt: row.paidAt?.toISOString() ?? null }));
}

export function unpaidInvoices(ctx: Context): Promise<InvoiceRow[]> {
  return ctx.db.select().from(invoices).where(isNull(invoices.paidAt)).orderBy(invoices.number);
}

/** Resolves to false if there is no such invoice. One that is paid already keeps its date. */
export async function markPaid(ctx: Context, number: number): Promise<boolean> {
  const { rowCount } = await ctx.db
    .update(invoices)
    .set({ paidAt: sql`coalesce(${invoices.paidAt}, ${ctx.clock.now()})` })
    .where(eq(invoices.number, number));
  return Boolean(rowCount);
}

import { and, desc, eq, inArray, lt } from 'drizzle-orm';

import type { CallResponse } from '@/contract/call';
import type * as calls from '@/contract/calls';

import { cutPage } from '../database/pages';
import { codeLog, entryCodes } from '../database/schema/entry-codes';
import type { Context } from '../platform/context';
import type { Transaction } from '../platform/transaction';
import { colleague } from '../teams/colleagues';

const PAGE_SIZE = 50;

export async function logCodeEvent(
  tx: Transaction,
  organisationId: string,
  event: typeof codeLog.$inferInsert,
): Promise<void> {
  await tx.db.insert(codeLog).values(event);
  tx.live.refresh({ organisationIds: [organisationId] }, ['entry-codes']);
}

interface OfflineView {
  cleaning: { organisationId: string; propertyId: string };
  membershipId: string;
  viewedAt: Date;
}

/** A phone showed its saved copy while it had no signal. */
export function logOfflineView(
  tx: Transaction,
  { cleaning, membershipId, viewedAt }: OfflineView,
): Promise<void> {
  const { organisationId, propertyId } = cleaning;
  return logCodeEvent(tx, organisationId, { propertyId, membershipId, kind: 'offlineView', at: viewedAt });
}

export async function readCodeLog(
  ctx: Context,
  propertyId: string,
  before: number | undefined,
): Promise<CallResponse<typeof calls.listCodeLog>> {
  const rows = await ctx.db
    .select({
      sequence: codeLog.sequence,
      kind: codeLog.kind,
      at: codeLog.at,
      person: colleague(codeLog.membershipId),
    })
    .from(codeLog)
    .where(
      and(
        eq(codeLog.propertyId, propertyId),
        before === undefined ? undefined : lt(codeLog.sequence, before),
      ),
    )
    .orderBy(desc(codeLog.sequence))
    .limit(PAGE_SIZE + 1);
  const { page, last } = cutPage(rows, PAGE_SIZE);
  return {
    items: page.map((row) => ({ ...row, at: row.at.toISOString() })),
    next: last?.sequence ?? null,
  };
}

/** The properties whose present code this member knows, even if they learned it at another door. */
export async function propertiesWithCodeSeenBy(ctx: Context, membershipId: string): Promise<string[]> {
  const learned = ctx.db
    .select({ fingerprint: codeLog.fingerprint })
    .from(codeLog)
    .where(eq(codeLog.membershipId, membershipId));
  const rows = await ctx.db
    .select({ propertyId: entryCodes.propertyId })
    .from(entryCodes)
    .where(inArray(entryCodes.fingerprint, learned));
  return rows.map(({ propertyId }) => propertyId);
}

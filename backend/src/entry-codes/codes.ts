import { and, eq, gte } from 'drizzle-orm';

import type { CallResponse } from '@/contract/call';
import type * as calls from '@/contract/calls';
import type { CodeLogKind } from '@/contract/entry-codes/shapes';
import { atLocalTime, localDay, shiftDay } from '@/contract/time';

import { requireDoorAccess } from '../access/rights';
import { unfinished } from '../database/cleaning-expressions';
import { type CleaningRow, cleanings } from '../database/schema/cleanings';
import { entryCodes } from '../database/schema/entry-codes';
import type { PropertyRow } from '../database/schema/properties';
import { storeNotices } from '../notices/store';
import type { Context } from '../platform/context';
import type { Transaction } from '../platform/transaction';
import type { Member, Viewer } from '../platform/viewer';
import { loadProperty } from '../properties/load';
import { nextJobsAt } from '../properties/next-jobs';
import { logCodeEvent } from './log';

async function storedCode(
  ctx: Context,
  propertyId: string,
): Promise<typeof entryCodes.$inferSelect | undefined> {
  const [stored] = await ctx.db.select().from(entryCodes).where(eq(entryCodes.propertyId, propertyId));
  return stored;
}

export async function codeSetAt(ctx: Context, propertyId: string): Promise<string | null> {
  return (await storedCode(ctx, propertyId))?.setAt.toISOString() ?? null;
}

/** The only way to a code in the clear. It is returned only if its log row commits. */
export async function readCode(
  tx: Transaction,
  propertyId: string,
  reader: Member,
  kind: CodeLogKind,
): Promise<string | null> {
  const stored = await storedCode(tx, propertyId);
  if (!stored) return null;
  const { fingerprint } = stored;
  await logCodeEvent(tx, reader.organisationId, {
    propertyId,
    membershipId: reader.id,
    kind,
    fingerprint,
    at: tx.now,
  });
  return tx.vault.decrypt(stored.encryptedCode);
}

export async function readCodeForJob(
  tx: Transaction,
  viewer: Viewer,
  job: CleaningRow,
  kind: CodeLogKind,
): Promise<CallResponse<typeof calls.readJobEntryCode>> {
  const { timeZone } = await loadProperty(tx, job.propertyId);
  const cleaner = requireDoorAccess(viewer, job, localDay(tx.now, timeZone));
  return {
    code: await readCode(tx, job.propertyId, cleaner, kind),
    validForMs: atLocalTime(shiftDay(job.day, 1), '00:00', timeZone).getTime() - tx.now.getTime(),
  };
}

/** Each cleaner with work to come there hears once, about their next job. */
async function tellCleaners(tx: Transaction, property: PropertyRow, owner: Member): Promise<void> {
  const toCome = and(unfinished, gte(cleanings.day, localDay(tx.now, property.timeZone)));
  const { drafts, userIds } = await nextJobsAt(tx, property.id, toCome);
  await storeNotices(
    tx,
    drafts.map((draft) => ({ ...draft, kind: 'entryCodeChanged', actorId: owner.id })),
  );
  tx.live.refresh({ userIds }, ['properties']);
}

export async function setCode(
  tx: Transaction,
  property: PropertyRow,
  owner: Member,
  code: string,
): Promise<void> {
  const propertyId = property.id;
  const fingerprint = code ? tx.vault.sign(`entry code:${property.organisationId}:${code}`) : undefined;
  const [former] = await tx.db.delete(entryCodes).where(eq(entryCodes.propertyId, propertyId)).returning();
  if (fingerprint) {
    await tx.db
      .insert(entryCodes)
      .values({ propertyId, fingerprint, encryptedCode: tx.vault.encrypt(code), setAt: tx.now });
  }
  const kind = code ? 'change' : 'removal';
  await logCodeEvent(tx, property.organisationId, {
    propertyId,
    membershipId: owner.id,
    kind,
    fingerprint,
    at: tx.now,
  });
  if (former?.fingerprint !== fingerprint) await tellCleaners(tx, property, owner);
}

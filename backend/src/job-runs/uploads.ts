import { and, arrayContains, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { CallRequest, CallResponse } from '@/contract/call';
import type * as calls from '@/contract/calls';

import { forbidden } from '../access/rights';
import { requireSender, type Sender } from '../access/senders';
import { loadCleaning } from '../cleanings/load';
import { lockCleaning } from '../cleanings/lock';
import { jobRuns } from '../database/schema/job-runs';
import { media, type MediaRow, type StoredUpload } from '../database/schema/media';
import { folderOf } from '../media/layout';
import { receiveUpload } from '../media/receive';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import { transact, type Transaction } from '../platform/transaction';
import type { Viewer } from '../platform/viewer';
import { announceAddendum } from './addenda';
import { describeMedia, revisionOf } from './records';
import { showOrganisers } from './tell-organisers';

const MAX_MEDIA = 1000;

type Upload = CallRequest<typeof calls.uploadJobMedia> & { viewer: Viewer; request: FastifyRequest };

async function findMedia(
  { db }: Context,
  { cleaningId, mediaId }: Upload['params'],
): Promise<MediaRow | undefined> {
  const [row] = await db
    .select()
    .from(media)
    .where(and(eq(media.cleaningId, cleaningId), eq(media.id, mediaId)));
  return row;
}

/** A finished report takes only what was already on its way. */
async function joinsReport({ db }: Context, { cleaning, hasJob }: Sender, mediaId: string): Promise<boolean> {
  if (!hasJob) return false;
  const awaited = and(eq(jobRuns.cleaningId, cleaning.id), arrayContains(jobRuns.awaitedMediaIds, [mediaId]));
  return cleaning.status === 'in_progress' || (await db.$count(jobRuns, awaited)) > 0;
}

/** The job is read again, since a file can take an hour to arrive. A twin that was quicker stands. */
async function storeRow(
  tx: Transaction,
  { viewer, params, query }: Upload,
  file: StoredUpload,
): Promise<MediaRow> {
  const { cleaningId, mediaId: id } = params;
  const sender = await requireSender(tx, viewer, await lockCleaning(tx, cleaningId));
  const twin = await findMedia(tx, params);
  if (twin) return twin;

  const late = !(await joinsReport(tx, sender, id));
  if (late) await announceAddendum(tx, sender);
  const [row] = await tx.db
    .insert(media)
    .values({
      ...file,
      ...query,
      id,
      cleaningId,
      cleanerId: sender.membershipId,
      late,
      serverTimestamp: tx.now,
    })
    .returning();
  showOrganisers(tx, sender.cleaning);
  return found(row);
}

async function receive(ctx: Context, { cleaning, membershipId }: Sender, upload: Upload): Promise<MediaRow> {
  const sent = await ctx.db.$count(
    media,
    and(eq(media.cleaningId, cleaning.id), eq(media.cleanerId, membershipId)),
  );
  if (sent >= MAX_MEDIA) throw new Refusal(409, 'jobRuns.tooManyMedia', { limit: MAX_MEDIA });

  const file = await receiveUpload(
    ctx,
    upload.request,
    `${folderOf('organisations', cleaning.organisationId)}${cleaning.id}/`,
  );
  // After a failure the file stays: a commit whose answer was lost may have stored its row.
  const row = await transact(ctx, (tx) => storeRow(tx, upload, file));
  if (row.folder !== file.folder) await ctx.mediaStore.remove(file.folder);
  return row;
}

export async function receiveJobMedia(
  ctx: Context,
  upload: Upload,
): Promise<CallResponse<typeof calls.uploadJobMedia>> {
  const { viewer, params } = upload;
  const sender = await requireSender(ctx, viewer, await loadCleaning(ctx, params.cleaningId));
  const row = (await findMedia(ctx, params)) ?? (await receive(ctx, sender, upload));
  if (row.cleanerId !== sender.membershipId) throw forbidden();
  return {
    media: describeMedia(ctx, row, sender.membershipId),
    late: row.late,
    revision: await revisionOf(ctx, params.cleaningId),
  };
}

import { refreshTopics } from '@/api/cache';
import { request, upload } from '@/api/client';
import { ApiError, isRefusal } from '@/api/errors';
import { updateJob } from '@/api/job-runs';
import type { AnyInput, CallResponse } from '@/contract/call';
import * as calls from '@/contract/job-runs/calls';
import { changesStatus, withDeeds, withMedia } from '@/contract/job-runs/reducer';
import { sizeRefusal } from '@/contract/media/shapes';
import type { RefusalBody } from '@/contract/shapes';
import { dropFile, keptFileForm } from '@/device/kept-files';
import type { RefusalCode } from '@/locales/refusals';

import {
  asSent,
  type Parcel,
  type QueuedAction,
  type QueuedUpload,
  withResults,
  withUploaded,
} from './entries';
import { changeQueue } from './queue';
import { watchUpload } from './upload-progress';

/** Signed out, timed out, too many requests: the same request may well succeed later. */
const PASSING_STATUSES = [401, 408, 429];
const TOO_LARGE = 413;

const refusal = (code: RefusalCode, values = {}): RefusalBody => ({ code, values, message: '' });

/** The reason, if this failure is a "no" that trying again would not change. */
function refusalIn(error: unknown): RefusalBody | undefined {
  if (!(error instanceof ApiError) || error.status >= 500 || PASSING_STATUSES.includes(error.status))
    return undefined;
  // Only the backend's own word is final. A proxy or a hotel's Wi-Fi can answer anything.
  return error.refusal ?? (error.status === TOO_LARGE ? refusal('media.tooLargeForServer') : undefined);
}

async function sendActions(cleaningId: string, actions: QueuedAction[], signal: AbortSignal): Promise<void> {
  const body = { actions: actions.map((action) => asSent(action, Date.now())) };
  const { results, revision } = await request(
    calls.recordJobActions,
    { params: { cleaningId }, body },
    { signal },
  );
  const taken = actions.filter(({ id }) =>
    results.some((result) => result.id === id && !result.late && !result.refusal),
  );

  // The saved job gains them before the queue loses them, so that the screen never steps back.
  updateJob(cleaningId, revision, (job) => withDeeds(job, taken));
  changeQueue((entries) => withResults(entries, results));
  if (taken.length < actions.length || taken.some(({ work }) => changesStatus(work))) {
    void refreshTopics(calls.recordJobActions.topics);
  }
}

/** Another tab, or a launch that was cut short, may have sent the file. The server then answers without it. */
async function sendWithoutFile(
  input: AnyInput,
  signal: AbortSignal,
): Promise<CallResponse<typeof calls.uploadJobMedia>> {
  try {
    return await request(calls.uploadJobMedia, input, { signal });
  } catch (error) {
    throw isRefusal(error, 'media.incomplete') ? new ApiError(410, refusal('media.gone')) : error;
  }
}

async function sendUpload(entry: QueuedUpload, signal: AbortSignal): Promise<void> {
  const { id, cleaningId, kind, step, taskId, file } = entry;
  const oversize = sizeRefusal(kind, file.bytes);
  if (oversize) throw new ApiError(TOO_LARGE, refusal(oversize.code, oversize.values));
  const form = await keptFileForm(file.name);

  const input = { params: { cleaningId, mediaId: id }, query: { step, taskId: taskId ?? undefined } };
  const { media, late, revision } = form
    ? await watchUpload(id, signal, (watching) => upload(calls.uploadJobMedia, input, { form, ...watching }))
    : await sendWithoutFile(input, signal);

  if (late) void refreshTopics(calls.getJob.topics);
  else updateJob(cleaningId, revision, (job) => withMedia(job, media));
  changeQueue((entries) => withUploaded(entries, entry));
  await dropFile(file.name);
}

/** Sends a parcel and settles its entries. False means that they are still waiting, for another try. */
export async function deliver(parcel: Parcel, signal: AbortSignal): Promise<boolean> {
  try {
    await ('upload' in parcel
      ? sendUpload(parcel.upload, signal)
      : sendActions(parcel.cleaningId, parcel.actions, signal));
    return true;
  } catch (error) {
    const reason = refusalIn(error);
    if (!reason) return false;
    const refused = 'upload' in parcel ? [parcel.upload] : parcel.actions;
    changeQueue((entries) =>
      withResults(
        entries,
        refused.map(({ id }) => ({ id, refusal: reason })),
      ),
    );
    return true;
  }
}

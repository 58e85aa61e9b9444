import { createHash, randomUUID } from 'node:crypto';
import { finished } from 'node:stream/promises';

import type { FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';

import { type MediaKind, sizeRefusal } from '@/contract/media/shapes';

import type { StoredUpload } from '../database/schema/media';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { fileKey } from './layout';
import { saveThumbnail } from './thumbnail';

const KIND_OF_TYPE: Record<string, MediaKind> = {
  'image/jpeg': 'photo',
  'image/png': 'photo',
  'image/webp': 'photo',
  'video/mp4': 'video',
  'video/quicktime': 'video',
  'video/x-m4v': 'video',
  'video/webm': 'video',
  'video/3gpp': 'video',
};

/** As much as file-type needs to tell any format. */
const SAMPLE_BYTES = 4100;
/** More than the boundaries and headers around a file ever take. */
const ENVELOPE_BYTES = 64 * 1024;
const DRAIN_BEFORE_REPLY = 2000;

/** The bytes of the request's file. Whatever goes wrong in reading them is the sender's doing. */
async function* chunksOf(request: FastifyRequest): AsyncGenerator<Buffer> {
  try {
    // The limit depends on the kind, which only the content tells, so it is enforced further on.
    const part = await request.file({ limits: { fileSize: Infinity, fields: 0 } });
    yield* part?.file ?? [];
  } catch {
    throw new Refusal(400, 'media.incomplete');
  }
}

/** file-type's own stream judges by the first chunk alone, which on a weak signal can be a few bytes. */
async function takeSample(chunks: AsyncGenerator<Buffer>): Promise<Buffer> {
  let sample = Buffer.alloc(0);
  while (sample.length < SAMPLE_BYTES) {
    const { done, value } = await chunks.next();
    if (done) break;
    sample = Buffer.concat([sample, value]);
  }
  return sample;
}

function refuseOversize(kind: MediaKind, bytes: number): void {
  const refusal = sizeRefusal(kind, bytes);
  if (refusal) throw new Refusal(413, refusal.code, refusal.values);
}

/**
 * Streams the request's file into a new folder of the media store below `parent`, with a thumbnail for a
 * photo. Only the content decides its type. Call it within `answeringUpload`.
 */
export async function receiveUpload(
  ctx: Context,
  request: FastifyRequest,
  parent: string,
  { photoOnly = false } = {},
): Promise<StoredUpload> {
  const chunks = chunksOf(request);
  const sample = await takeSample(chunks);
  const contentType = (await fileTypeFromBuffer(sample).catch(() => undefined))?.mime ?? '';
  const kind = KIND_OF_TYPE[contentType];
  if (photoOnly && kind !== 'photo') throw new Refusal(415, 'media.notPhoto');
  if (!kind) throw new Refusal(415, 'media.notMedia');
  refuseOversize(kind, Number(request.headers['content-length'] ?? 0) - ENVELOPE_BYTES);

  const folder = `${parent}${randomUUID()}/`;
  const hash = createHash('sha256').update(sample);
  let bytes = sample.length;
  const measured = async function* (): AsyncGenerator<Buffer> {
    yield sample;
    for await (const chunk of chunks) {
      bytes += chunk.length;
      refuseOversize(kind, bytes);
      hash.update(chunk);
      yield chunk;
    }
  };

  try {
    await ctx.mediaStore.save(fileKey(folder, 'original'), measured());
    const thumbnailBytes = kind === 'photo' ? await saveThumbnail(ctx, folder) : null;
    return { folder, kind, contentType, bytes, thumbnailBytes, sha256: hash.digest('hex') };
  } catch (error) {
    await ctx.mediaStore.remove(folder);
    throw error;
  }
}

/**
 * Runs an upload's route, then discards what it left unread. Browsers and proxies read the reply only
 * once they have sent everything, and would otherwise see a broken connection in place of a refusal.
 */
export async function answeringUpload<Answer>(
  { raw }: FastifyRequest,
  answer: () => Promise<Answer>,
): Promise<Answer> {
  try {
    return await answer();
  } finally {
    raw.unpipe().resume();
    await Promise.allSettled([finished(raw, { signal: AbortSignal.timeout(DRAIN_BEFORE_REPLY) })]);
  }
}

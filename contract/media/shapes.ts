import { z } from 'zod';

import { id, instant } from '../shapes';

export const mediaKind = z.enum(['photo', 'video']);
export type MediaKind = z.infer<typeof mediaKind>;

export const MEGABYTE = 1024 * 1024;
export const MAX_MEGABYTES: Record<MediaKind, number> = { photo: 25, video: 200 };

/** The step of the job at which it was taken. */
export const mediaStep = z.enum(['asFound', 'task', 'issue', 'extra']);
export type MediaStep = z.infer<typeof mediaStep>;

export const mediaShape = z.object({
  id,
  kind: mediaKind,
  step: mediaStep,
  taskId: id.nullable(),
  /** When the server had the whole file. No time from the phone is kept. */
  serverTimestamp: instant,
  /** Of the bytes received, in hexadecimal. */
  sha256: z.string(),
  /** Signed paths on the backend, which work for at least half an hour. */
  path: z.string(),
  /** A video has none. */
  thumbnailPath: z.string().nullable(),
});
export type Media = z.infer<typeof mediaShape>;

/** The refusal for a file of that size, if it is over the limit. The app asks before it spends the data. */
export function sizeRefusal(
  kind: MediaKind,
  bytes: number,
): { code: `media.${MediaKind}TooLarge`; values: { megabytes: number } } | undefined {
  const megabytes = MAX_MEGABYTES[kind];
  return bytes > megabytes * MEGABYTE ? { code: `media.${kind}TooLarge`, values: { megabytes } } : undefined;
}

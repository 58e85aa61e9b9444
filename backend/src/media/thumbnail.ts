import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import sharp from 'sharp';

import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { fileKey } from './layout';

/** Large enough to print at a third of a page. */
const LONGEST_SIDE = 640;

// No picture is read twice, so a cache would only hold memory.
sharp.cache(false);

/** Stores a small JPEG beside a photo, and returns its size. It carries none of the photo's metadata. */
export async function saveThumbnail({ mediaStore }: Context, folder: string): Promise<number> {
  const photo = await buffer(await mediaStore.read(fileKey(folder, 'original')));
  // Some phones' cameras write flaws that every viewer forgives, so only a cut-off picture is refused.
  const thumbnail = await sharp(photo, { failOn: 'truncated', autoOrient: true })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 72 })
    .toBuffer()
    .catch(() => {
      throw new Refusal(415, 'media.damaged');
    });
  await mediaStore.save(fileKey(folder, 'thumbnail'), Readable.from(thumbnail));
  return thumbnail.length;
}

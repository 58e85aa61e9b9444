import { z } from 'zod';

import { id } from '@/contract/shapes';

import { enqueue, handle, type JobType } from '../platform/jobs';
import type { Transaction } from '../platform/transaction';

const folderShape = z.object({ of: z.enum(['organisations', 'users']), id });
type Folder = z.infer<typeof folderShape>;

const ERASE_MEDIA: JobType<Folder> = { name: 'erase-media', lane: 'prompt', payload: folderShape };

export const erasingMedia = handle(ERASE_MEDIA, (ctx, folder) =>
  ctx.mediaStore.remove(`${folder.of}/${folder.id}/`),
);

/** Queued, so that the files go only if the rows do, and go even if the process stops right after. */
export function eraseMedia(tx: Transaction, payload: Folder): Promise<void> {
  return enqueue(tx, ERASE_MEDIA, [{ payload }]);
}

import { z } from 'zod';

import { id } from '@/contract/shapes';

import { folderOf } from '../media/layout';
import { enqueue, handle, type JobType } from '../platform/jobs';
import type { Transaction } from '../platform/transaction';

const folderShape = z.object({ of: z.enum(['organisations', 'users']), id });
type Folder = z.infer<typeof folderShape>;

const eraseMediaJob: JobType<Folder> = { name: 'erase-media', lane: 'prompt', payload: folderShape };

export const erasingMedia = handle(eraseMediaJob, (ctx, folder) =>
  ctx.mediaStore.remove(folderOf(folder.of, folder.id)),
);

/** Queued, so that the files go only if the rows do, and go even if the process stops right after. */
export function eraseMedia(tx: Transaction, payload: Folder): Promise<void> {
  return enqueue(tx, eraseMediaJob, [{ payload }]);
}

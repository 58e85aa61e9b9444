import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createScratchDatabase } from './databases';
import { type StagedBackend, type StageOptions, startStagedBackend } from './staged-backend';

/** A staged backend on a database and a media folder of its own, which go when it is closed. */
export async function startScratchBackend(options?: StageOptions): Promise<StagedBackend> {
  const database = await createScratchDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'stayswept-media-'));
  const backend = await startStagedBackend({ databaseUrl: database.url, mediaDir }, options);
  return {
    ...backend,
    async close() {
      await backend.close();
      await Promise.all([database.drop(), rm(mediaDir, { recursive: true, force: true })]);
    },
  };
}

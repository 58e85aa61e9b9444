import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { DAY } from '@/contract/time';

import type { MediaStore } from '../platform/services';

/** A path for a file that is still arriving. Those that a killed process left there are removed after a day. */
async function unfinishedFileIn(folder: string): Promise<string> {
  await mkdir(folder, { recursive: true });
  const abandoned = (await readdir(folder)).filter((name) => parseInt(name, 10) < Date.now() - DAY);
  await Promise.all(abandoned.map((name) => rm(join(folder, name), { force: true })));
  return join(folder, `${Date.now()}-${randomUUID()}`);
}

export function mediaFolder(folder: string): MediaStore {
  return {
    async save(key, content) {
      const path = join(folder, key);
      const unfinished = await unfinishedFileIn(join(folder, 'unfinished'));
      try {
        await writeFile(unfinished, content, { flush: true });
        await mkdir(dirname(path), { recursive: true });
        await rename(unfinished, path);
      } finally {
        await rm(unfinished, { force: true });
      }
    },
    read: async (key, range) => (await open(join(folder, key))).createReadStream(range),
    remove: (key) => rm(join(folder, key), { force: true, recursive: true }),
  };
}

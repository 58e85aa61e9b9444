import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { expect, it, onTestFinished } from 'vitest';

import { mediaFolder } from '@/backend/src/services/media-folder';
import { HOUR } from '@/contract/time';

it('removes an upload that a killed process left a day ago, and not one that may still be arriving', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'stayswept-media-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const save = (key) => mediaFolder(folder).save(key, Readable.from(['photo']));
  const [abandoned, arriving] = [25, 1].map((hours) => `${Date.now() - hours * HOUR}-upload`);

  await save('first');
  for (const name of [abandoned, arriving]) await writeFile(join(folder, 'unfinished', name), 'half');
  await save('second');

  expect(await readdir(join(folder, 'unfinished'))).toEqual([arriving]);
});

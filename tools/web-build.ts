import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { expoExport } from './expo';
import { addServiceWorker } from './service-worker';

/** The backend serves these copies to browsers that accept them. */
async function addCompressedCopies(folder: string): Promise<void> {
  const names = await readdir(folder, { recursive: true });
  const files = names.filter((name) => /\.(html|js|css|ttf)$/.test(name)).map((name) => join(folder, name));
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
    }),
  );
}

export async function buildWeb(folder = 'dist/web'): Promise<void> {
  console.error(`Building the web app into ${folder}…`);
  expoExport(folder, ['--platform', 'web']);
  await addServiceWorker(folder);
  await addCompressedCopies(folder);
}

// Plays feed cases through the real backend on a scratch database, and prints one JSON line a step.

import { resolve } from 'node:path';

import { exitOnSetupError, SetupError } from '@/backend/src/platform/settings';

import { loadCase } from './replay-case';
import { playCase } from './replay-player';
import { startScratchBackend } from './scratch-backend';

async function replay(folders: string[]): Promise<void> {
  if (folders.length === 0)
    throw new SetupError('Name one or more folders with a case.json: npm run replay -- DIR...');
  // npm runs scripts in the project's root, and says in INIT_CWD where it was called from.
  const cases = await Promise.all(
    folders.map((folder) => loadCase(resolve(process.env.INIT_CWD ?? '', folder))),
  );
  const backend = await startScratchBackend({ settings: { LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent' } });
  try {
    for (const feedCase of cases) {
      for await (const result of playCase(backend, feedCase)) console.log(JSON.stringify(result));
    }
  } finally {
    await backend.close();
  }
}

await replay(process.argv.slice(2)).catch(exitOnSetupError);

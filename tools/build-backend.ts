import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

const outdir = 'dist/backend';

await rm(outdir, { recursive: true, force: true });
await build({
  entryPoints: ['backend/src/main.ts', 'backend/src/operator.ts'],
  outdir,
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  logLevel: 'info',
});

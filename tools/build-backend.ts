import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

import { BACKEND_BUNDLE } from './backend-bundle';

// Within backend/, where Node finds the libraries that npm did not hoist to the root.
const outdir = 'backend/dist';

await rm(outdir, { recursive: true, force: true });
await build({
  ...BACKEND_BUNDLE,
  entryPoints: ['backend/src/main.ts', 'backend/src/operator.ts'],
  outdir,
  sourcemap: true,
  logLevel: 'info',
});

import type { BuildOptions } from 'esbuild';

/** How the backend is bundled: the project's own code in one file, and its libraries from `node_modules`. */
export const BACKEND_BUNDLE = {
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
} satisfies BuildOptions;

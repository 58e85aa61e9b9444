import { afterAll, beforeEach } from 'vitest';

import type { StageOptions } from '@/dev/staged-backend';

import { START, startBackend } from './backend';

/** One backend for a whole test file. Each test starts at the same time, and makes its own people. */
export async function backendForFile(options: StageOptions = {}) {
  const backend = await startBackend(options);
  beforeEach(() => backend.clock.set(options.now ?? START));
  afterAll(() => backend.close());
  return backend;
}

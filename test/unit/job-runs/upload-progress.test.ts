import { once } from 'node:events';

import { afterEach, expect, test, vi } from 'vitest';

import { MINUTE } from '@/contract/time';
import { useUploadProgress, watchUpload } from '@/store/job-queue/upload-progress';

afterEach(() => vi.useRealTimers());

test('a slow upload runs on, and one that stalls is given up', async () => {
  vi.useFakeTimers();
  let watching;
  const ended = watchUpload('video', new AbortController().signal, (given) =>
    once((watching = given).signal, 'abort'),
  );

  for (const share of [0.1, 0.2, 0.3]) {
    vi.advanceTimersByTime(MINUTE);
    watching.onProgress(share);
  }
  expect(watching.signal.aborted).toBe(false);
  expect(useUploadProgress.getState().video).toBe(0.3);

  vi.advanceTimersByTime(2 * MINUTE);
  await ended;
  expect(useUploadProgress.getState().video).toBeUndefined();
});

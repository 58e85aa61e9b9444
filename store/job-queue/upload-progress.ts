import { create } from 'zustand';

import { MINUTE } from '@/contract/time';

/** A connection that has died gives no error. It only goes quiet. */
const LONGEST_SILENCE = 2 * MINUTE;

/** The share sent so far of each upload that is under way, by its id. */
export const useUploadProgress = create<Record<string, number | undefined>>(() => ({}));

interface Watching {
  signal: AbortSignal;
  onProgress(share: number): void;
}

/** Runs an upload and shows its progress. It is aborted with `signal`, or once it stalls, to free its lane. */
export async function watchUpload<Reply>(
  id: string,
  signal: AbortSignal,
  start: (watching: Watching) => Promise<Reply>,
): Promise<Reply> {
  const attempt = new AbortController();
  const abort = (): void => attempt.abort();
  let silence = setTimeout(abort, LONGEST_SILENCE);
  signal.addEventListener('abort', abort);
  if (signal.aborted) abort();

  function onProgress(share: number): void {
    // Reports are throttled, so the last can come after the upload has ended.
    if (attempt.signal.aborted) return;
    clearTimeout(silence);
    silence = setTimeout(abort, LONGEST_SILENCE);
    useUploadProgress.setState({ [id]: share });
  }

  try {
    return await start({ signal: attempt.signal, onProgress });
  } finally {
    abort();
    clearTimeout(silence);
    signal.removeEventListener('abort', abort);
    useUploadProgress.setState({ [id]: undefined });
  }
}

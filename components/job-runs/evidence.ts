import { useMemo } from 'react';

import type { Job } from '@/contract/job-runs/shapes';
import type { Media } from '@/contract/media/shapes';
import type { QueuedUpload } from '@/store/job-queue/entries';
import { useUploads } from '@/store/job-queue/hooks';

/** A photo or a video, on the server or still on the phone. */
export type Evidence = Media | QueuedUpload;

export const isSent = (item: Evidence): item is Media => 'serverTimestamp' in item;

/** What is waiting counts, and what was refused does not. */
export const counts = (item: Evidence): boolean => isSent(item) || !item.refusal;

export function useEvidence({ id, media }: Job): Evidence[] {
  const uploads = useUploads(id);
  // An upload whose reply was lost is in both until it has been sent again.
  return useMemo(
    () => [...media, ...uploads.filter((upload) => !media.some((sent) => sent.id === upload.id))],
    [media, uploads],
  );
}

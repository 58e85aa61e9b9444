import { useEffect } from 'react';

import { useJobsAhead } from '@/api/job-runs';
import { eraseStaleCopies, keepCopiesFor } from '@/store/entry-code-copies';
import { recoverCapture } from '@/store/job-queue/capture';
import { openQueue } from '@/store/job-queue/queue';
import { keepSending } from '@/store/job-queue/sender';
import { i18n } from '@/store/language';
import { useUser } from '@/store/session';
import { useNow } from '@/utils/use-now';

import { toast } from '../toast';

async function startQueue(userId: string, signal: AbortSignal): Promise<void> {
  keepSending(signal);
  await openQueue(userId, signal);
  if (await recoverCapture(userId)) toast(i18n.t('media.recovered'));
}

/** For as long as somebody is signed in: sends their queued work, and keeps their jobs and codes on the phone. */
export function JobUpkeep(): null {
  const userId = useUser().id;
  const { data: jobs, dataUpdatedAt } = useJobsAhead();
  const now = useNow();

  useEffect(() => {
    const session = new AbortController();
    void startQueue(userId, session.signal);
    return () => {
      session.abort();
      void eraseStaleCopies();
    };
  }, [userId]);

  // Also as time passes, since a day's end takes codes away and its start brings new ones.
  useEffect(
    () => void (jobs ? keepCopiesFor(userId, jobs) : eraseStaleCopies()),
    [userId, jobs, dataUpdatedAt, now],
  );

  return null;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useJobQueue } from '@/store/job-queue/queue';

import { Fact } from '../fact';
import { Row } from '../layout';
import { Strip } from '../strip';
import { useWaitingSentence } from './use-waiting-sentence';

/** Warns that the phone could not store unsent work. */
export function UnsavedStrip(): ReactElement | null {
  const { t } = useTranslation();
  const unsaved = useJobQueue((queue) => queue.unsaved);
  return unsaved ? <Strip tone="red" icon="warning-outline" label={t('jobRuns.unsent.notSaved')} /> : null;
}

/** What of a job is waiting to be sent. It keeps its line when nothing is, so that a tick moves nothing. */
export function SendingLine({ cleaningId }: { cleaningId: string }): ReactElement | null {
  const { t } = useTranslation();
  const waiting = useWaitingSentence(cleaningId);
  const refused = useJobQueue(({ entries }) =>
    entries.some((entry) => entry.cleaningId === cleaningId && entry.refusal),
  );
  if (refused && !waiting) return null;
  return (
    <Row justify="center">
      <Fact
        icon={waiting ? 'cloud-upload-outline' : 'cloud-done-outline'}
        tone={waiting ? 'amber' : 'muted'}
        label={waiting ?? t('jobRuns.unsent.allSent')}
      />
    </Row>
  );
}

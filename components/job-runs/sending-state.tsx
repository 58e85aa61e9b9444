import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '@/api/online';
import { useJobQueue } from '@/store/job-queue/queue';

import { Fact } from '../fact';
import { Row } from '../layout';
import { Strip } from '../strip';
import { useWaitingSentence } from './unsent-line';

/** Says that work is safe without signal, or warns that it is not. */
export function SafetyStrip(): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const unsaved = useJobQueue((queue) => queue.unsaved);
  if (unsaved) return <Strip tone="red" icon="warning-outline" label={t('jobRuns.unsent.notSaved')} />;
  return online ? null : (
    <Strip tone="slate" icon="cloud-offline-outline" label={t('jobRuns.unsent.noSignal')} />
  );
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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '@/contract/job-runs/shapes';

import { Callout } from '../callout';
import { Card } from '../card';
import { Text } from '../text';
import { CameraButtons } from './camera-buttons';
import type { Evidence } from './evidence';
import { EvidenceRows } from './evidence-row';
import { ScorePicker } from './score-picker';

/** Right after check-in: the state in which the guests left the place. */
export function AsFoundStep({ job, evidence }: { job: Job; evidence: readonly Evidence[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {job.note ? (
        <Callout tone="primary" icon="chatbox-outline" title={t('cleanings.offer.note')}>
          {job.note}
        </Callout>
      ) : null}
      <Card>
        <ScorePicker job={job} />
      </Card>
      <Card>
        <Text variant="heading">{t('jobRuns.asFound.title')}</Text>
        <Text variant="small" tone="muted">
          {t('jobRuns.asFound.why')}
        </Text>
        <EvidenceRows
          items={evidence.filter(({ step }) => step === 'asFound')}
          timeZone={job.property.timeZone}
        />
        <CameraButtons cleaningId={job.id} step="asFound" variant="tinted" />
      </Card>
    </>
  );
}

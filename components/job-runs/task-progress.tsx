import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { JobRecord } from '@/contract/job-runs/shapes';

import { Fact } from '../fact';
import { Row } from '../layout';
import { ProgressBar } from '../progress-bar';
import { Text } from '../text';
import { useTimeSpent } from './use-time-spent';

/** "14 of 26 tasks", the time spent, and a bar. */
export function TaskProgress({ job, total }: { job: JobRecord; total: number }): ReactElement {
  const { t } = useTranslation();
  const spent = useTimeSpent(job);
  const done = job.doneTaskIds.length;
  const label = t('jobRuns.tasks.progress', { done, count: total });
  return (
    <>
      <Row justify="space-between">
        <Text variant="strong">{label}</Text>
        <Fact icon="time-outline" iconLabel={t('jobRuns.summary.duration')} label={spent} />
      </Row>
      <ProgressBar value={done} max={total} label={label} />
    </>
  );
}

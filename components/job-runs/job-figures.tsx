import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BEST_SCORE, type JobRecord } from '@/contract/job-runs/shapes';

import { Row, Stack } from '../layout';
import { Text } from '../text';
import { useTimeSpent } from './use-time-spent';

function Figure({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Stack gap="none">
      <Text variant="lead" weight="bold" center>
        {value}
      </Text>
      <Text variant="caption" tone="muted" center>
        {label}
      </Text>
    </Stack>
  );
}

/** What a finished job came to: its duration, its tasks out of `total`, and its score. */
export function JobFigures({ job, total }: { job: JobRecord; total: number }): ReactElement {
  const { t } = useTranslation();
  const spent = useTimeSpent(job);
  return (
    <Row justify="space-around" wrap>
      <Figure value={spent} label={t('jobRuns.summary.duration')} />
      <Figure value={`${job.doneTaskIds.length}/${total}`} label={t('jobRuns.summary.tasks')} />
      {job.score !== null && (
        <Figure value={`${job.score}/${BEST_SCORE}`} label={t('jobRuns.summary.condition')} />
      )}
    </Row>
  );
}

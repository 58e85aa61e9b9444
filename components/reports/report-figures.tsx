import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BEST_SCORE, type JobRecord } from '@/contract/job-runs/shapes';

import { useTimeSpent } from '../job-runs/task-progress';
import { Columns, Stack } from '../layout';
import { Text } from '../text';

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
export function ReportFigures({ job, total }: { job: JobRecord; total: number }): ReactElement {
  const { t } = useTranslation();
  // A narrow column breaks between the hours and the minutes, and not before a unit.
  const spent = useTimeSpent(job).replace(/(\d) /g, '$1\u00A0');
  return (
    <Columns>
      <Figure value={spent} label={t('jobRuns.summary.duration')} />
      <Figure value={`${job.doneTaskIds.length}/${total}`} label={t('jobRuns.summary.tasks')} />
      {job.score !== null && (
        <Figure value={`${job.score}/${BEST_SCORE}`} label={t('jobRuns.asFound.step')} />
      )}
    </Columns>
  );
}
